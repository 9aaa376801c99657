import { eq } from 'drizzle-orm';

import { createOfflineSession } from '../../../../test/support/createOfflineSession';
import { addCollection, addFarmer, addReferenceData } from '../../../../test/support/records';
import { addDeductionTerms, addOnion, setBusinessTime } from '../../../../test/support/reportRecords';
import { ALL_ROWS } from '../../sqlHelpers';
import { collections } from '../../tables/collections';
import { farmers } from '../../tables/farmers';
import { listCollections } from '../collectionQueries';
import { voidCollection } from '../collectionRepository';
import { deleteFarmer } from '../farmerRepository';
import { saveCommodity } from '../referenceRepository';
import {
  buildGroupFilter,
  dimensions,
  getCollectionSummary,
  listGroupTotals,
  listIntervalTotals,
} from './collectionReports';
import { getDaySummary } from './daySummary';

const dateRange = { from: '2026-06-01', to: '2026-06-03' };
let session;
let ids;

beforeEach(async () => {
  session = await createOfflineSession();
  ids = await session.addSyncedRows(addReferenceData);
});

function addCollectionAt(time = '2026-06-02T10:00', overrides = {}) {
  return session.write((context) => addCollection(setBusinessTime(context, time), ids, overrides));
}

const addCollectionWith = (overrides) => addCollectionAt(undefined, overrides);
const updateCollection = (id, fields) =>
  session.write(({ db }) => db.update(collections).set(fields).where(eq(collections.id, id)));
const addVillager = (village) => session.write((context) => addFarmer(context, { village }));
const readSummary = () => session.read((db) => getCollectionSummary(db, { dateRange }));
const readGroups = (dimension) => session.read((db) => listGroupTotals(db, { dateRange }, dimension));

describe('the summary', () => {
  it('counts a farmer with two receipts once', async () => {
    await addCollectionAt();
    await addCollectionAt();
    expect(await readSummary()).toMatchObject({
      receiptCount: 2,
      farmerCount: 1,
      bagCount: 20,
      netKg: '1030.00',
      amount: '26265.00',
    });
  });

  it('includes the first and last minute of the range in Asia/Kolkata, and no other', async () => {
    for (const time of ['2026-05-31T23:59', '2026-06-01T00:00', '2026-06-03T23:59', '2026-06-04T00:00'])
      await addCollectionAt(time);
    expect((await readSummary()).receiptCount).toBe(2);
  });

  it('excludes a void collection', async () => {
    const id = await addCollectionAt();
    await session.write((context) => voidCollection(context, id, 'Wrong weight'));
    expect(await readSummary()).toMatchObject({ receiptCount: 0, amount: '0.00' });
  });

  it('excludes a rejected collection', async () => {
    await updateCollection(await addCollectionAt(), { sync_state: 'rejected' });
    expect(await readSummary()).toMatchObject({ receiptCount: 0, amount: '0.00' });
  });

  it('totals deductions apart from the amount', async () => {
    await session.write((context) => addDeductionTerms(context, ids.commodity_id));
    await addCollectionWith({ moisture_percent: '14.5' });
    expect(await readSummary()).toMatchObject({
      amount: '13132.50',
      moistureDeduction: '328.31',
      handlingCharge: '50.00',
      netPayable: '12754.19',
    });
  });
});

describe('interval totals', () => {
  it('put a collection at 00:10 in Asia/Kolkata on that day, between days without any', async () => {
    await addCollectionAt('2026-06-02T00:10');
    const days = await session.read((db) => listIntervalTotals(db, { dateRange }, 'day'));
    expect(days.map((totals) => totals.netKg)).toEqual(['0.00', '515.00', '0.00']);
  });

  it('add up the days of each month', async () => {
    for (const time of ['2026-05-31T23:59', '2026-06-01T00:00', '2026-06-30T12:00'])
      await addCollectionAt(time);
    const filter = { dateRange: { from: '2026-05-01', to: '2026-06-30' } };
    const months = await session.read((db) => listIntervalTotals(db, filter, 'month'));
    expect(months.map((totals) => totals.amount)).toEqual(['13132.50', '26265.00']);
  });
});

describe('group totals', () => {
  it('come heaviest first', async () => {
    await addCollectionAt();
    await addCollectionWith({ commodity_id: await session.write(addOnion), gross_kg: '605' });
    expect(await readGroups('commodity')).toMatchObject([
      { name: 'Onion', netKg: '600.00', amount: '6000.00' },
      { name: 'Wheat', netKg: '515.00', amount: '13132.50' },
    ]);
  });

  it('keep a renamed commodity in one group under its current name', async () => {
    await addCollectionAt();
    await session.write((context) =>
      saveCommodity(context, ids.commodity_id, { name: 'Gahu', icon: 'wheat' }),
    );
    await addCollectionAt();
    expect(await readGroups('commodity')).toMatchObject([{ name: 'Gahu', receiptCount: 2 }]);
  });

  it('merge villages that differ only in case', async () => {
    await addCollectionAt();
    await addCollectionWith({ farmer_id: await addVillager('SHIRUR') });
    expect(await readGroups('village')).toMatchObject([{ receiptCount: 2, netKg: '1030.00' }]);
  });

  it("keep a deleted farmer's receipts in their village", async () => {
    await addCollectionAt();
    await session.write((context) => deleteFarmer(context, ids.farmer_id));
    expect(await readGroups('village')).toMatchObject([{ name: 'Shirur', receiptCount: 1 }]);
  });

  it.each(dimensions)('by %s each select exactly their own receipts', async (dimension) => {
    const missingFarmerId = await addVillager('Nighoj');
    await addCollectionAt();
    await addCollectionWith({ farmer_id: await addVillager('shirur') });
    await addCollectionWith({
      farmer_id: await addVillager('पाबळ'),
      commodity_id: await session.write(addOnion),
    });
    await updateCollection(await addCollectionWith({ farmer_id: missingFarmerId }), {
      agent_id: 'other',
      collection_point_id: 'other',
    });
    await session.write(({ db }) => db.delete(farmers).where(eq(farmers.id, missingFarmerId)));

    const groups = await readGroups(dimension);
    const listedCounts = [];
    for (const { key } of groups) {
      const filter = { ...buildGroupFilter(dimension, key), dateRange, isCounted: true };
      listedCounts.push((await session.read((db) => listCollections(db, filter, ALL_ROWS))).length);
    }

    const expectedCounts = dimension === 'village' ? [2, 1, 1] : [3, 1];
    expect([groups.map((group) => group.receiptCount), listedCounts]).toEqual([
      expectedCounts,
      expectedCounts,
    ]);
  });
});

describe('the day summary', () => {
  const readDaySummary = () =>
    session.read((db) => getDaySummary(db, session.server.member.id, '2026-06-02'));

  it("omits other agents' receipts and other days", async () => {
    await addCollectionAt();
    await addCollectionAt('2026-06-01T23:59');
    await updateCollection(await addCollectionAt(), { agent_id: 'other' });
    expect(await readDaySummary()).toMatchObject({ totals: { receiptCount: 1 }, pendingCount: 1 });
  });

  it('totals bags and weight by commodity', async () => {
    await addCollectionAt();
    await addCollectionWith({ commodity_id: await session.write(addOnion), bags: 2, gross_kg: '105' });
    expect((await readDaySummary()).commodities).toMatchObject([
      { name: 'Wheat', bagCount: 10, netKg: '515.00' },
      { name: 'Onion', bagCount: 2, netKg: '100.00' },
    ]);
  });

  it('reports a day whose only receipt is void', async () => {
    const id = await addCollectionAt();
    await session.write((context) => voidCollection(context, id, 'Wrong weight'));
    expect(await readDaySummary()).toMatchObject({
      isEmpty: false,
      totals: { amount: '0.00' },
      voidCollections: [{ void_reason: 'Wrong weight' }],
    });
  });

  it('counts a rejected receipt apart from the totals', async () => {
    await updateCollection(await addCollectionAt(), { sync_state: 'rejected' });
    expect(await readDaySummary()).toMatchObject({
      rejectedCount: 1,
      pendingCount: 0,
      totals: { receiptCount: 0 },
    });
  });
});
