import { addStockedWarehouse } from '../../test/support/stockRecords';
import { expect, test } from '../support/fixtures';

test('refuses a dispatch of 900 kg when 815 kg is in stock', async ({ app, organisation }) => {
  await organisation.writeAsAdmin(addStockedWarehouse);
  await app.signIn(await organisation.addMember(['warehouse']));

  await app.pressButton('Shirur warehouse');
  await app.pressButton('Dispatch');
  await app.fillFields({ Quantity: '900' });
  await app.pressButton('Save dispatch');

  await expect(app.getText('Only 815 kg of Wheat A is in stock at Shirur warehouse.')).toBeVisible();
  expect(await organisation.listServerRows('stock_movements')).toMatchObject([
    { kind: 'receipt' },
    { kind: 'receipt' },
  ]);
});
