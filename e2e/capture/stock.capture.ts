import { archiveWarehouseOperation } from '../../domain/stock/warehouse';
import { setArchived } from '../../src/database/repositories/referenceRepository';
import { addDispatch, addStockedWarehouse } from '../../test/support/stockRecords';
import { selectChip, selectOption } from './steps/controls';
import { setAirplaneMode } from './steps/network';
import { findRowId } from './steps/rows';
import { fillWeighedQuantity, openRejectedChange } from './steps/stock';
import { demoLogins, expect, test } from './support/fixtures';

async function getShirurPath(app, demo) {
  return `/warehouses/${await findRowId(demo, 'warehouses', `name = '${app.getName('Shirur warehouse')}'`)}`;
}

test('warehouses and their ledger', async ({ app, demo, t }) => {
  const warehousePath = await getShirurPath(app, demo);
  await app.signIn(demoLogins.warehouse);
  await app.captureQueryStates('stock-ledger', `${warehousePath}/ledger`);
  await app.captureQueryStates('warehouse', warehousePath);
  await app.openPath('/warehouses');
  await app.capture('warehouses-filled');
  await app.pressButton(app.getName('Shirur warehouse'));
  await app.capture('warehouse-filled');
  await app.pressButton(t('stock.seeAll'));
  await app.capture('stock-ledger-filled');
  await selectChip(app, t('stock.kinds.dispatch'));
  await app.pressButton(app.getName('Bhima Agro Foods'));
  await app.capture('stock-movement-dispatch');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('stock.ledger.filterByDate'));
  await selectChip(app, t('stock.kinds.transfer_in'));
  await app.capture('stock-ledger-no-results');
  await app.openPath(`/movements/${await findRowId(demo, 'stock_movements', `kind = 'transfer_in'`)}`);
  await app.capture('stock-movement-transfer');
});

test('receiving collections', async ({ app, demo, page, t }) => {
  await app.signIn(demoLogins.warehouse);
  await app.openPath(`${await getShirurPath(app, demo)}/receive`);
  await page.getByRole('checkbox').nth(1).click();
  await app.capture('receive-stock-filled');
  await page.getByRole('searchbox').fill('zzz');
  await app.capture('receive-stock-no-results');
  await app.setCameraPermission('blocked');
  await app.pressButton(t('collections.scan.title'));
  await app.capture('receive-stock-permission-denied');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('common.continue'));
  await fillWeighedQuantity(app, '0');
  await app.pressButton(t('stock.receive.save'));
  await app.capture('receive-stock-validation-error');
  await fillWeighedQuantity(app, '90');
  await app.capture('receive-stock-weighing');
  await app.pressButton(t('stock.receive.save'));
  await app.capture('receive-stock-confirmation');
});

test('dispatching and adjusting stock', async ({ app, demo, page, t }) => {
  const warehousePath = await getShirurPath(app, demo);
  await app.signIn(demoLogins.warehouse);
  await setAirplaneMode(app, true);
  await app.openPath(warehousePath);
  await page.getByRole('button', { name: t('stock.dispatch.action'), exact: true }).click();
  await selectOption(app, t('fields.stock_key'), app.getName('Onion'));
  await selectOption(app, t('fields.buyer_id'), app.getName('Bhima Agro Foods'));
  await app.fillFields({ [t('fields.qty_kg')]: '9000000', [t('fields.sale_rate_per_kg')]: '19.75' });
  await app.pressButton(t('stock.dispatch.save'));
  await app.capture('dispatch-stock-validation-error');
  await app.fillFields({ [t('fields.qty_kg')]: '250' });
  await app.capture('dispatch-stock-filled');
  await app.pressButton(t('stock.dispatch.save'));
  await expect(app.getButton(t('sync.states.pending'))).toBeVisible();
  await app.capture('warehouse-pending');
  await app.getButton(t('sync.states.pending')).click();
  await app.capture('stock-movement-pending');
  await app.openPath(`${warehousePath}/adjust`);
  await app.pressButton(t('stock.adjust.save'));
  await app.capture('adjust-stock-validation-error');
  await selectOption(app, t('fields.stock_key'), app.getName('Wheat'));
  await selectChip(app, t('stock.adjust.methods.decrease'));
  await app.fillFields({ [t('stock.adjust.quantityLabels.decrease')]: '42' });
  await app.pressButton(t('stock.adjust.reasons.moisture'));
  await app.capture('adjust-stock-filled');
});

test('empty, full and archived warehouses', async ({ app, organisation, t }) => {
  await app.signIn(organisation.admin);
  await app.openPath('/warehouses');
  await app.capture('warehouses-empty');
  const ids = await organisation.writeAsAdmin(addStockedWarehouse);
  await app.openPath('/sync');
  await app.pressButton(t('sync.syncNow'));
  await app.openPath(`/warehouses/${ids.shirurId}`);
  await expect(app.getText(t('stock.stock'))).toBeVisible();
  await app.capture('warehouse-nearly-full');
  await app.openPath(`/warehouses/${ids.nashikId}`);
  await app.capture('warehouse-empty');
  for (const [name, screenPath] of [
    ['receive-stock', 'receive'],
    ['dispatch-stock', 'dispatch'],
    ['stock-ledger', 'ledger'],
  ]) {
    await app.openPath(`/warehouses/${ids.nashikId}/${screenPath}`);
    await app.capture(`${name}-empty`);
  }
});

test('rejected dispatch', async ({ app, organisation, t }) => {
  const ids = await organisation.writeAsAdmin(addStockedWarehouse);
  await organisation.writeAsAdmin((writeContext) =>
    setArchived(writeContext, archiveWarehouseOperation, ids.shirurId, true),
  );
  await app.signIn(await organisation.addMember(['warehouse']));
  await setAirplaneMode(app, true);
  await app.openPath(`/warehouses/${ids.shirurId}`);
  await app.capture('warehouse-archived');
  await app.pressButton(t('stock.dispatch.action'));
  await app.fillFields({ [t('fields.qty_kg')]: '500' });
  await app.pressButton(t('stock.dispatch.save'));
  await expect(app.getButton(t('sync.states.pending'))).toBeVisible();
  await organisation.writeAsAdmin((writeContext) => addDispatch(writeContext, ids, '600'));
  await setAirplaneMode(app, false);
  await openRejectedChange(app);
  await app.capture('dispatch-stock-rejected');
});
