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
