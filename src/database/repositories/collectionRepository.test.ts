import { createOfflineSession } from '../../../test/support/createOfflineSession';
import {
  addCollection,
  addCollections,
  addFarmer,
  addRate,
  addReferenceData,
} from '../../../test/support/records';
import { getQueueCounts } from '../queue/queueStatus';
import { getCollectionTotals, listCollections } from './collectionQueries';
import { voidCollection } from './collectionRepository';

let read, write, ids;

beforeEach(async () => {
  const offlineSession = await createOfflineSession();
  ({ read, write } = offlineSession);
  ids = await offlineSession.addSyncedRows(addReferenceData);
});

async function listRows(filter = {}) {
  const items = await read((db) => listCollections(db, filter, { offset: 0, limit: 50 }));
  return items.map((item) => item.collection);
}

const recordAt = (timestamp) =>
  write((context) => addCollection({ ...context, now: new Date(timestamp) }, ids));

describe('recordCollection', () => {
  it('records one collection when it is saved twice', async () => {
    const id = await write((context) => addCollection(context, ids));
    await write((context) => addCollection(context, ids, { id }));
    expect(await read(getQueueCounts)).toMatchObject({ waitingCount: 1 });
  });

  it('uses the new rate and the new day at 00:10 IST', async () => {
    await write((context) =>
      addRate(context, ids.commodity_id, { rate_per_kg: '26', valid_from: '2026-04-01' }),
    );
    await recordAt('2026-03-31T18:40:00Z');
    expect(await listRows()).toMatchObject([{ rate_per_kg: '26.00', receipt_no: 'SFP-K7-260401-001' }]);
  });

  it('uses a rate that corrects another of the same day', async () => {
    await write(async (context) => {
      await addRate(context, ids.commodity_id, { rate_per_kg: '255', valid_from: '2026-02-01' });
      await addRate(context, ids.commodity_id, { rate_per_kg: '25.50', valid_from: '2026-02-01' });
      await addCollection(context, ids);
    });
    expect(await listRows()).toMatchObject([{ rate_per_kg: '25.50' }]);
  });

  it('refuses a grade without a rate', async () => {
    await expect(write((context) => addCollection(context, ids, { grade: 'C' }))).rejects.toThrow(
      'No rate set for this grade',
    );
  });

  it('uses no receipt number for a refused collection', async () => {
    await write((context) => addCollection(context, ids, { bags: 0 })).catch(() => undefined);
    await recordAt('2027-01-10T05:00:00Z');
    expect(await listRows()).toMatchObject([{ receipt_no: 'SFP-K7-270110-001' }]);
  });
});

describe('getCollectionTotals', () => {
  it('sums one Indian day', async () => {
    for (const time of ['09T18:29:59', '09T18:30:00', '10T18:29:59', '10T18:30:00'])
      await recordAt(`2027-01-${time}Z`);
    const totals = await read((db) => getCollectionTotals(db, { businessDate: '2027-01-10' }));
    expect(totals).toEqual({ receiptCount: 2, netKg: '1030.00', amount: '26265.00' });
  });

  it('leaves a void collection out', async () => {
    await write(async (context) =>
      voidCollection(context, await addCollection(context, ids), 'Wrong farmer'),
    );
    expect(await read((db) => getCollectionTotals(db, {}))).toEqual({
      receiptCount: 0,
      netKg: '0.00',
      amount: '0.00',
    });
  });
});

describe('searching', () => {
  it.each(['sunita', 'sfp-k7-270110-003', '003'])('finds one receipt by "%s"', async (searchText) => {
    await write(async (context) => {
      const pastContext = { ...context, now: new Date('2027-01-10T05:00:00Z') };
      await addCollections(pastContext, ids, 2);
      await addCollection(pastContext, {
        ...ids,
        farmer_id: await addFarmer(context, { name: 'Sunita Jadhav', member_code: 'X' }),
      });
    });
    expect(await listRows({ searchText })).toMatchObject([{ receipt_no: 'SFP-K7-270110-003' }]);
  });
});
