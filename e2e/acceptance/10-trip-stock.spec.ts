import { addStockedWarehouse } from '../../test/support/stockRecords';
import { expect, test } from '../support/fixtures';

test('moves the load between two warehouses and no longer offers cancelling', async ({
  app,
  page,
  organisation,
}) => {
  await organisation.writeAsAdmin(addStockedWarehouse);
  await app.signIn(await organisation.addMember(['logistics', 'warehouse']));

  await app.pressButton('Plan trip');
  await app.pressButton('From: Choose');
  await app.pressButton('Shirur warehouse');
  await app.pressButton('To: Choose');
  await app.pressButton('Nashik warehouse');
  await app.fillFields({ 'Wheat A': '500' });
  await app.pressButton('Save trip');
  await expect(app.getButton('Cancel trip')).toBeVisible();
  for (const action of ['Mark as loaded', 'Mark as in transit']) {
    await app.pressButton(action);
    await page.getByRole('dialog').getByRole('button', { name: action }).click();
  }
  await app.pressButton('Mark as delivered');
  await app.pressButton('Confirm delivery');

  await expect(app.getText('Delivered')).toHaveCount(2);
  await expect(app.getButton('Cancel trip')).toHaveCount(0);
  await app.pressButton('Back');
  await expect(app.getButton('Shirur warehouse 315 kg')).toBeVisible();
  await expect(app.getButton('Nashik warehouse 500 kg')).toBeVisible();
  await expect
    .poll(() =>
      organisation.runSql(
        `SELECT kind, balance_kg FROM stock_movements WHERE org_id = get_org_id() AND trip_id IS NOT NULL ORDER BY kind`,
      ),
    )
    .toEqual([
      { kind: 'transfer_in', balance_kg: '500.00' },
      { kind: 'transfer_out', balance_kg: '315.00' },
    ]);
});
