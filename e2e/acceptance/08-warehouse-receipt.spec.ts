import { addStockReferenceData } from '../../test/support/stockRecords';
import { expect, test } from '../support/fixtures';

test('raises stock by 815 kg and marks both collections in_warehouse', async ({
  app,
  page,
  organisation,
}) => {
  await organisation.writeAsAdmin(addStockReferenceData);
  await app.signIn(await organisation.addMember(['warehouse']));

  await app.pressButton(/^Warehouse/);
  await app.pressButton('Shirur warehouse');
  await app.pressButton('Receive · 2');
  await page.getByRole('checkbox', { name: '515 kg' }).click();
  await page.getByRole('checkbox', { name: '300 kg' }).click();
  await expect(app.getText('815 kg')).toHaveCount(2);
  await app.pressButton('Continue');
  await app.pressButton('Add to stock');

  await expect(page.getByTestId('warehouse-total')).toHaveText('815 kg');
  await expect
    .poll(() => organisation.listServerRows('collections'))
    .toMatchObject([{ status: 'in_warehouse' }, { status: 'in_warehouse' }]);
  for (const quantity of ['+515 kg', '+300 kg']) {
    await app.pressButton(quantity);
    await app.pressButton(/^Receipt T/);
    await expect(app.getText('In warehouse')).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton('Back');
  }
});
