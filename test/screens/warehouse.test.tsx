import { act, screen, waitFor } from '@testing-library/react-native';

import { listNextBatch, storePushResults } from '../../src/database/queue/pushQueue';
import { voidCollection } from '../../src/database/repositories/collectionRepository';
import { collections } from '../../src/database/tables/collections';
import { stockMovements, warehouses } from '../../src/database/tables/stockTables';
import { expectText, fillFields, pressControl, renderApp } from '../support/renderApp';
import {
  addPickup,
  addReceipt,
  buildLine,
  addStockedWarehouse,
  addStockReferenceData,
  getStockKg,
} from '../support/stockRecords';

function renderWarehouse(subpath, options = {}) {
  return renderApp({
    seed: addStockedWarehouse,
    path: (ids) => `warehouses/${ids.shirurId}${subpath}`,
    ...options,
  });
}

const expectStock = (app, expectedKg) =>
  waitFor(async () => expect(await getStockKg(app, app.ids.shirurId)).toBe(expectedKg));

it('warns at 90% of the capacity', async () => {
  await renderWarehouse('');
  expect(await screen.findByTestId('capacity-warning')).toHaveTextContent(/90% full\. 85 kg of space left/);
});

it("lists a warehouse's stock by grade", async () => {
  await renderApp({ seed: addStockedWarehouse, path: 'warehouses' });
  await expectText('A 815');
});

it('leads from a dispatch without stock to receiving', async () => {
  await renderWarehouse('/dispatch', { seed: addStockReferenceData });
  await pressControl('Receive collections');
  await expectText('2 waiting');
});

it('counts nearly full warehouses on the Home tile', async () => {
  await renderApp({ roles: ['warehouse'], seed: addStockedWarehouse });
  await expectText('1 nearly full');
});

it('tells a manager without a warehouse to ask the admin', async () => {
  await renderApp({ roles: ['warehouse'], path: 'warehouses' });
  await expectText('Ask your admin to add a warehouse in Settings.');
});

it('saves a warehouse with a capacity typed in Indian grouping', async () => {
  const { listRows } = await renderApp({ path: 'settings/warehouses/form' });
  await fillFields({ Name: 'Pabal store', Capacity: '1,00,000' });
  await pressControl('Save');
  await waitFor(async () =>
    expect(await listRows(warehouses)).toMatchObject([{ capacity_kg: '100000.00', lat: null }]),
  );
});

describe('receiving', () => {
  const renderReceive = (options) => renderWarehouse('/receive', { seed: addStockReferenceData, ...options });

  async function receiveWithWeight(weighedKg) {
    await pressControl(/Shirur yard/, 'checkbox');
    await expectText('2 receipts');
    await pressControl('Continue');
    await fillFields({ 'Weighed on arrival: Wheat A': weighedKg });
    await pressControl('Add to stock');
  }

  it('records the difference of a weighed quantity', async () => {
    const app = await renderReceive();
    await receiveWithWeight('810');
    await expectStock(app, '810.00');
    expect(await app.listRows(stockMovements)).toContainEqual(
      expect.objectContaining({ kind: 'adjustment', qty_kg: '-5.00' }),
    );
  });

  it('asks before saving a weight that is far from the receipts', async () => {
    await renderReceive();
    await receiveWithWeight('8.1');
    await expectText('Is this weight right?');
  });

  it('does not offer a collection that is loaded on a trip', async () => {
    await renderReceive({ queue: (context, ids) => addPickup(context, ids, { statuses: ['loaded'] }) });
    await expectText('1 waiting');
  });

  it('retries a rejected intake with the collections that are still available, and without its weight', async () => {
    const app = await renderApp({
      seed: addStockReferenceData,
      async queue(context, ids) {
        await addReceipt(context, ids, { weighed_load: [buildLine(ids, '810')] });
        const [{ id }] = await listNextBatch(context.db, 1);
        const error = { code: 'collection_not_available', params: { receipt_no: 'R', status: 'void' } };
        await storePushResults(context.db, { version: 1, results: [{ id, status: 'rejected', error }] });
        await voidCollection(context, ids.collectionIds[1], 'Wrong weight');
      },
      path: 'sync',
    });
    await pressControl('Edit and retry');
    await expectText('1 receipt');
    await pressControl('Continue');
    await pressControl('Add to stock');
    await expectStock(app, '515.00');
  });

  it('takes a typed receipt number when the camera is blocked', async () => {
    const [collection] = await (await renderReceive()).listRows(collections);
    await pressControl('Scan receipt');
    await expectText('Camera access is turned off');
    await fillFields({ 'Receipt number': ` ${collection.receipt_no.toLowerCase()} ` });
    await pressControl('Find');
    await expectText('Added: Ramesh Patil · Wheat A · 515 kg');
  });

  it('adds a code once while it stays in front of the camera', async () => {
    const Preview = jest.fn(() => null);
    const qrScanner = {
      getPermission: async () => 'requestable',
      requestPermission: async () => 'granted',
      Preview,
    };
    const [collection] = await (await renderReceive({ adapters: { qrScanner } })).listRows(collections);
    await pressControl('Scan receipt');
    await pressControl('Allow camera');
    const scanCode = () => act(async () => Preview.mock.lastCall[0].onScan(collection.receipt_no));
    await scanCode();
    await expectText(/^Added/);
    await scanCode();
    expect(screen.queryByText(/^Already chosen/)).toBeNull();
  });
});

describe('dispatching', () => {
  it('shows the balance after the dispatch', async () => {
    await renderWarehouse('/dispatch');
    await fillFields({ Quantity: '500' });
    await expectText('315 kg');
  });

  it('asks before saving a quintal price as the sale rate', async () => {
    const app = await renderWarehouse('/dispatch');
    await fillFields({ Quantity: '500', 'Sale rate': '2800' });
    await pressControl('Save dispatch');
    await expectText('Is this sale rate right?');
    await pressControl('Yes, save it');
    await expectStock(app, '315.00');
  });

  it('saves the buyer and the sale rate', async () => {
    const app = await renderWarehouse('/dispatch');
    await fillFields({ Quantity: '500', 'Sale rate': '28' });
    await pressControl('Buyer: No buyer');
    await pressControl(/Godavari Mills/);
    await pressControl('Save dispatch');
    await expectStock(app, '315.00');
    expect((await app.listRows(stockMovements)).at(-1)).toMatchObject({
      buyer_id: app.ids.buyerId,
      sale_rate_per_kg: '28.00',
    });
  });
});

describe('adjusting', () => {
  it('sets the balance to a counted quantity', async () => {
    const app = await renderWarehouse('/adjust');
    await fillFields({ 'Counted quantity': '800', Reason: 'Monthly count' });
    await pressControl('Save adjustment');
    await expectStock(app, '800.00');
  });

  it('requires a reason', async () => {
    await renderWarehouse('/adjust');
    await fillFields({ 'Counted quantity': '800' });
    await pressControl('Save adjustment');
    await expectText('Required');
  });

  it('refuses to remove more than the balance', async () => {
    await renderWarehouse('/adjust');
    await pressControl('Remove', 'radio');
    await fillFields({ 'Quantity to remove': '816', Reason: 'Spoilage' });
    await pressControl('Save adjustment');
    await expectText('Only 815 kg of Wheat A is in stock at Shirur warehouse.');
  });
});

describe('a received receipt', () => {
  const renderReceipt = (role) =>
    renderApp({
      roles: [role],
      seed: addStockedWarehouse,
      path: (ids) => `collections/${ids.collectionIds[0]}`,
    });

  it('shows a manager where its produce went', async () => {
    await renderReceipt('warehouse');
    await expectText('515 kg still in stock');
  });

  it('shows a collector no stock', async () => {
    await renderReceipt('collector');
    await expectText('In warehouse');
    expect(screen.queryByText('Where it went')).toBeNull();
  });
});

it('opens a receipt from its number in the collections list', async () => {
  const [collection] = await (
    await renderApp({ seed: addStockReferenceData, path: 'collections' })
  ).listRows(collections);
  await pressControl('Scan receipt');
  await fillFields({ 'Receipt number': collection.receipt_no });
  await pressControl('Find');
  await expectText('Gross weight');
});
