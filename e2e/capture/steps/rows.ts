/** Returns the id of a row of `table` that matches the SQL `condition`. */
export async function findRowId(organisation, table, condition = 'true') {
  const [row] = await organisation.runSql(
    `SELECT id FROM ${table} WHERE org_id = get_org_id() AND ${condition} LIMIT 1`,
  );
  return row.id;
}

/** Returns the id of the demo member who signs in with `phoneNumber`. */
export function findMemberId(demo, { phoneNumber }) {
  return findRowId(demo, 'members', `phone = '+91${phoneNumber}'`);
}
