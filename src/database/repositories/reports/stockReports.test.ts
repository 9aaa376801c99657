import { stockFlowTerms } from '../../../../domain/reports/stockFlow';
import { sumQuantities } from '../../../../domain/stock/stockLine';
import { createOfflineSession } from '../../../../test/support/createOfflineSession';
import { setBusinessTime } from '../../../../test/support/reportRecords';
import {
  addAdjustment,
  addDispatch,
  addReceipt,
  addStockReferenceData,
  addTrip,
  addWeighedTrip,
  buildLine,
} from '../../../../test/support/stockRecords';
import { ALL_ROWS } from '../../sqlHelpers';
import { getIntakeLoss, getTransitLoss, listTransitLosses } from './lossReports';
import { getStockReport, listReportMovements } from './stockReports';

const dateRange = { from: '2026-06-02', to: '2026-06-03' };
let session;
let ids;

beforeEach(async () => {
  session = await createOfflineSession();
  ids = await session.addSyncedRows(addStockReferenceData);
});

/** Calls a helper of `stockRecords` with the clock at `time`. */
function writeAt(time, addRecord, ...helperArguments) {
  return session.write((context) => addRecord(setBusinessTime(context, time), ids, ...helperArguments));
}

describe('the stock report', () => {
  beforeEach(async () => {
    await writeAt('2026-06-01T23:59', addReceipt, { collection_ids: [ids.collectionIds[0]] });
    await writeAt('2026-06-02T00:00', addReceipt, { collection_ids: [ids.collectionIds[1]] });
    await writeAt('2026-06-02T10:00', addDispatch, '200.00');
    await writeAt('2026-06-03T23:59', addAdjustment, 'decrease', '15.50');
    await writeAt('2026-06-04T00:00', addDispatch, '100.00');
  });

  const readTotal = async (filter) =>
    (await session.read((db) => getStockReport(db, { dateRange, ...filter }))).total;

  it('leads from the opening to the closing stock of a past period', async () => {
    expect(await readTotal()).toEqual({
      opening: '515.00',
      inbound: '300.00',
      outbound: '-200.00',
      adjustments: '-15.50',
      closing: '599.50',
    });
  });

  it('carries the stock through a period without movements', async () => {
    const total = await readTotal({ dateRange: { from: '2026-07-01', to: '2026-07-31' } });
    expect(total).toMatchObject({ opening: '499.50', closing: '499.50' });
  });

  it('dates a movement by its own time, although it was posted after later ones', async () => {
    await writeAt('2026-06-01T12:00', addAdjustment, 'increase', '5.00');
    expect(await readTotal()).toMatchObject({ opening: '520.00', adjustments: '-15.50', closing: '604.50' });
  });

  it('shows a transfer as inbound at its destination', async () => {
    await writeAt('2026-06-03T12:00', addTrip, '50.00', { statuses: ['loaded', 'in_transit', 'delivered'] });
    expect(await readTotal({ warehouseId: ids.nashikId })).toMatchObject({
      opening: '0.00',
      inbound: '50.00',
      outbound: '0.00',
      closing: '50.00',
    });
  });

  it('has no line for a grade that never had stock', async () => {
    const { lines } = await session.read((db) => getStockReport(db, { dateRange }));
    expect(lines).toMatchObject([{ commodity: 'Wheat', grade: 'A' }]);
  });

  it.each(stockFlowTerms)('lists the movements that add up to %s', async (term) => {
    const entries = await session.read((db) => listReportMovements(db, { dateRange }, term, ALL_ROWS));
    expect(sumQuantities(entries.map((entry) => entry.movement))).toBe((await readTotal())[term]);
  });
});

describe('the intake loss', () => {
  const readLoss = () => session.read((db) => getIntakeLoss(db, { dateRange }));

  it('keeps an excess from hiding a shortage', async () => {
    const [firstId, secondId] = ids.collectionIds;
    await writeAt('2026-06-02T10:00', addReceipt, {
      collection_ids: [firstId],
      weighed_load: [buildLine(ids, '510.00')],
    });
    await writeAt('2026-06-02T11:00', addReceipt, {
      collection_ids: [secondId],
      weighed_load: [buildLine(ids, '302.00')],
    });
    expect(await readLoss()).toEqual({ recordedKg: '815.00', shortageKg: '5.00', excessKg: '2.00' });
  });

  it("excludes a stock count and a trip's weighing", async () => {
    await writeAt('2026-06-02T10:00', addReceipt);
    await writeAt('2026-06-02T11:00', addAdjustment, 'count', '800.00');
    await writeAt('2026-06-02T12:00', addWeighedTrip, '500.00', '497.00');
    expect((await readLoss()).shortageKg).toBe('0.00');
  });
});

describe('the transit loss', () => {
  beforeEach(() => writeAt('2026-06-01T10:00', addReceipt));

  const readLoss = (filter) => session.read((db) => getTransitLoss(db, { dateRange, ...filter }));
  const buildBuyerDestination = () => ({ dest_warehouse_id: null, buyer_id: ids.buyerId });

  it('includes a delivery to a buyer, which posts no adjustment', async () => {
    await writeAt('2026-06-02T10:00', addWeighedTrip, '500.00', '497.00');
    await writeAt('2026-06-02T11:00', addWeighedTrip, '100.00', '99.00', buildBuyerDestination());
    expect(await readLoss()).toEqual({ recordedKg: '600.00', shortageKg: '4.00', excessKg: '0.00' });
  });

  it('excludes a trip that is delivered after the period', async () => {
    await writeAt('2026-06-04T00:00', addWeighedTrip, '500.00', '497.00');
    expect((await readLoss()).recordedKg).toBe('0.00');
  });

  it('of one warehouse excludes trips that neither start nor end there', async () => {
    await writeAt('2026-06-02T11:00', addWeighedTrip, '100.00', '99.00', buildBuyerDestination());
    expect((await readLoss({ warehouseId: ids.nashikId })).shortageKg).toBe('0.00');
  });

  it('lists only the trips whose weight differs', async () => {
    await writeAt('2026-06-02T10:00', addWeighedTrip, '100.00', '100');
    const id = await writeAt('2026-06-02T11:00', addWeighedTrip, '500.00', '497.00');
    const items = await session.read((db) => listTransitLosses(db, { dateRange }, ALL_ROWS));
    expect(items).toMatchObject([{ trip: { id }, differences: [{ qty_kg: '-3.00' }] }]);
  });
});
