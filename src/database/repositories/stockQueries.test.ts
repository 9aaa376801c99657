import { addBusinessDays, getBusinessDate } from '../../../domain/date';
import { createOfflineSession } from '../../../test/support/createOfflineSession';
import { addDispatch, addStockedWarehouse, addTrip, getStockKg } from '../../../test/support/stockRecords';
import { storeServerRows } from '../pulledRows';
import { stockMovements } from '../tables/stockTables';
import { listLedgerEntries } from './ledgerQueries';
import { listTrips } from './tripQueries';

let session, ids;

beforeEach(async () => {
  session = await createOfflineSession();
  ids = await session.write(addStockedWarehouse);
});

async function listBalances(filter = {}) {
  const entries = await session.read((db) =>
    listLedgerEntries(db, { warehouseId: ids.shirurId, ...filter }, { offset: 0, limit: 30 }),
  );
  return entries.map(({ movement }) => movement.balance_kg);
}

describe('the ledger', () => {
  const today = getBusinessDate(new Date());

  beforeEach(() => session.write((context) => addDispatch(context, ids, '15')));

  it('keeps the running balance when it is filtered by kind', async () => {
    expect(await listBalances({ kind: 'dispatch' })).toEqual(['800.00']);
  });

  it('filters by commodity', async () => {
    expect(await listBalances({ commodityId: ids.buyerId })).toEqual([]);
  });

  it('includes both ends of a date range', async () => {
    expect(await listBalances({ dateRange: { from: today, to: addBusinessDays(today, 1) } })).toEqual([
      '800.00',
      '815.00',
      '515.00',
    ]);
  });

  it('excludes movements outside a date range', async () => {
    const yesterday = addBusinessDays(today, -1);
    expect(await listBalances({ dateRange: { from: yesterday, to: yesterday } })).toEqual([]);
  });

  it("adds pending movements to another device's pulled balance", async () => {
    await session.write(async ({ db, createUuid }) => {
      const row = await db.select().from(stockMovements).get();
      await storeServerRows(db, 'stock_movements', [
        { ...row, id: createUuid(), sequence: 1, qty_kg: '100', balance_kg: '100' },
      ]);
    });
    expect(await listBalances()).toEqual(['900.00', '915.00', '615.00', '100.00']);
  });
});

it('changes nothing when loading exceeds the balance on the device', async () => {
  const loading = session.write((context) => addTrip(context, ids, '815.01', { statuses: ['loaded'] }));
  await expect(loading).rejects.toMatchObject({ code: 'insufficient_stock' });
  expect(await getStockKg(session, ids.shirurId)).toBe('815.00');
});

it('pages trips across statuses, those under way first', async () => {
  for (const statuses of [['cancelled'], [], ['loaded', 'in_transit'], [], ['loaded']]) {
    await session.write((context) => addTrip(context, ids, '1.00', { statuses }));
  }
  const pages = await Promise.all(
    [0, 2, 4].map((offset) => session.read((db) => listTrips(db, undefined, { offset, limit: 2 }))),
  );
  expect(pages.flat().map((trip) => trip.status)).toEqual([
    'in_transit',
    'loaded',
    'planned',
    'planned',
    'cancelled',
  ]);
});
