/** Returns the id of a row of `table` that matches the SQL `condition`. */
export async function findRowId(organisation, table, condition = 'true') {
  const [row] = await organisation.runSql(
    `SELECT id FROM ${table} WHERE org_id = get_org_id() AND ${condition} LIMIT 1`,
  );
  return row.id;
}

/** Opens the select field labelled `label`, and chooses the option named `optionName`. */
export async function selectOption(app, label, optionName) {
  await app.pressButton(`${label}: `);
  await app.page.getByRole('dialog').getByRole('button', { name: optionName }).first().click();
}

export function selectChip(app, name) {
  return app.page.getByRole('radio', { name, exact: true }).click();
}

export function fillWeighedQuantity(app, qtyKg) {
  return app.page
    .getByRole('textbox', { name: app.t('stock.weighing.label') })
    .first()
    .fill(qtyKg);
}

/** Opens the form that corrects the only rejected change. */
export async function openRejectedChange(app) {
  await app.openPath('/sync');
  await app.pressButton(app.t('sync.editAndRetry'));
}
