/** Reads what is stored, whatever the policies say. */
import pg from 'pg';
import { afterAll, inject } from 'vitest';

const superuserPool = new pg.Pool({ connectionString: inject('superuserDatabaseUrl'), max: 2 });
afterAll(() => superuserPool.end());

export async function runAsSuperuser(statement, values) {
  return (await superuserPool.query(statement, values)).rows;
}

/** Lists the organisation's rows in `table` that have the column values of `filter`. */
export async function listStoredRows(table, orgId, filter = {}) {
  const rows = await runAsSuperuser(
    `SELECT to_jsonb(stored) AS json FROM ${table} stored WHERE org_id = $1 AND to_jsonb(stored) @> $2 ORDER BY 1`,
    [orgId, filter],
  );
  return rows.map(({ json }) => json);
}
