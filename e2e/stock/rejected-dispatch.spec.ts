import { addDispatch, addStockedWarehouse } from '../../test/support/stockRecords';
import { expect, test } from '../support/fixtures';

test('explains a rejected offline dispatch and syncs its correction', async ({
  app,
  context,
  organisation,
  page,
}) => {
  const ids = await organisation.writeAsAdmin(addStockedWarehouse);
  await app.signIn(await organisation.addMember(['warehouse']));
  await context.setOffline(true);
  await app.pressButton('Shirur warehouse');
  await app.pressButton('Dispatch');
  await app.fillFields({ Quantity: '500' });
  await app.pressButton('Save dispatch');
  await expect(page.getByTestId('warehouse-total')).toHaveText('315 kg');
  await organisation.writeAsAdmin((writeContext) => addDispatch(writeContext, ids, '600'));

  await context.setOffline(false);
  await expect(page.getByTestId('warehouse-total')).toHaveText('215 kg');
  await app.pressButton('Back');
  await app.openTab('Sync');
  await expect(app.getText(/^Only 215 kg of Wheat A .* Anita Deshmukh took out 600 kg/)).toBeVisible();
  await app.pressButton('Edit and retry');
  await app.fillFields({ Quantity: '200' });
  await app.pressButton('Save dispatch');

  await expect
    .poll(async () => (await organisation.listServerRows('stock_movements')).map((row) => row.balance_kg))
    .toContain('15.00');
  await expect(app.getButton('Edit and retry')).toHaveCount(0);
});
