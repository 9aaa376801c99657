import {
  addDispatch,
  addReceipt,
  addStockedWarehouse,
  addStockReferenceData,
} from '../../test/support/stockRecords';
import { expect, test } from '../support/fixtures';

test('clears a weight when another phone receives one of its collections', async ({
  app,
  context,
  organisation,
  page,
}) => {
  const ids = await organisation.writeAsAdmin(addStockReferenceData);
  await app.signIn(await organisation.addMember(['warehouse']));
  await app.pressButton('Nashik warehouse');
  await context.setOffline(true);
  await app.pressButton('Receive');
  await app.pressButton('Select all');
  await expect(app.getText('2 receipts')).toBeVisible();
  await app.pressButton('Continue');
  await app.fillFields({ 'Weighed on arrival: Wheat A': '810' });
  await organisation.writeAsAdmin((writeContext) =>
    addReceipt(writeContext, ids, { collection_ids: [ids.collectionIds[1]] }),
  );

  await context.setOffline(false);

  await expect(app.getText('Some receipts are left out')).toBeVisible();
  await expect(page.getByLabel('Weighed on arrival: Wheat A')).toHaveValue('');
  await app.pressButton('Add to stock');
  await expect(page.getByTestId('warehouse-total')).toHaveText('515 kg');
});

test('refuses a count when a dispatch arrives after it was typed', async ({ app, context, organisation }) => {
  const ids = await organisation.writeAsAdmin(addStockedWarehouse);
  await app.signIn(await organisation.addMember(['warehouse']));
  await app.pressButton('Shirur warehouse');
  await context.setOffline(true);
  await app.pressButton('Adjust');
  await app.fillFields({ 'Counted quantity': '800', Reason: 'Monthly count' });
  await organisation.writeAsAdmin((writeContext) => addDispatch(writeContext, ids, '500'));
  await context.setOffline(false);
  await expect(app.getText(/\+485 kg/)).toBeVisible();

  await app.pressButton('Save adjustment');

  await expect(app.getText(/^The stock changed before your count arrived/)).toBeVisible();
});
