/** Opens the select field labelled `label`, and chooses the option named `optionName`. */
export async function selectOption(app, label, optionName) {
  await app.pressButton(`${label}: `);
  await app.page.getByRole('dialog').getByRole('button', { name: optionName }).first().click();
}

export function selectChip(app, name) {
  return app.page.getByRole('radio', { name, exact: true }).click();
}
