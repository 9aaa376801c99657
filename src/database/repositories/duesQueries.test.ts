import { eq } from 'drizzle-orm';

import { createOfflineSession } from '../../../test/support/createOfflineSession';
import { addAdvance, addCorrection, addPayment } from '../../../test/support/ledgerRecords';
import { addCollection, addFarmer, addReferenceData } from '../../../test/support/records';
import { storeServerRows } from '../pulledRows';
import { storePushResults } from '../queue/pushQueue';
import { ALL_ROWS } from '../sqlHelpers';
import { collections } from '../tables/collections';
import { ledgerEntries } from '../tables/ledgerTables';
import { syncItems } from '../tables/queueTables';
import { refreshBalanceCache } from './balanceCache';
import { voidCollection } from './collectionRepository';
import { type BalanceFilter, getBalanceSummary, listBalances } from './duesQueries';
import { getFarmerTotals } from './farmerBalances';
import { deleteFarmer } from './farmerRepository';
import { listEntries } from './paymentQueries';
import { reverseEntry } from './paymentRepository';
import { getStatement } from './statementQueries';

let session, read, write, ids, farmerId;

beforeEach(async () => {
  const offlineSession = await createOfflineSession();
  ({ session, read, write } = offlineSession);
  ids = await offlineSession.addSyncedRows(addReferenceData);
  farmerId = ids.farmer_id;
});

/** Records a collection of 13,132.50 at `timestamp`. */
function collectAt(timestamp: string, farmer_id = farmerId): Promise<string> {
  return write((context) => addCollection({ ...context, now: new Date(timestamp) }, { ...ids, farmer_id }));
}

const payFarmer = (amount: string, overrides = {}) =>
  write((context) => addPayment(context, farmerId, amount, overrides));

async function listRows(filter: Partial<BalanceFilter> = {}): Promise<string[]> {
  await refreshBalanceCache(session.database);
  const rows = await read((db) => listBalances(db, { status: 'due', searchText: '', ...filter }, ALL_ROWS));
  return rows.map(({ farmer, balance, unpaidSince }) => `${farmer.name} ${balance} ${unpaidSince}`);
}

async function rejectLastItem(): Promise<void> {
  await session.database.write('sync', async (db) => {
    const item = (await db.select().from(syncItems).orderBy(syncItems.position)).at(-1);
    const error = { code: 'permission_denied', message: '', params: {} };
    await storePushResults(db, { version: 1, results: [{ id: item.id, status: 'rejected', error }] });
  });
}

describe('the oldest unpaid date', () => {
  beforeEach(async () => {
    await collectAt('2026-11-01T06:00:00Z');
    await collectAt('2026-12-01T06:00:00Z');
    await listRows();
  });

  it('stays while a paisa of the oldest receipt is unpaid', async () => {
    await payFarmer('13132.49');
    expect(await listRows()).toEqual(['Ramesh Patil 13132.51 2026-11-01']);
  });

  it('moves on when the oldest receipt is paid', async () => {
    await payFarmer('13132.50');
    expect(await listRows()).toEqual(['Ramesh Patil 13132.50 2026-12-01']);
  });

  it('returns when that payment is reversed', async () => {
    const paymentId = await payFarmer('13132.50');
    await write((context) => reverseEntry(context, paymentId, 'Cheque failed'));
    expect(await listRows()).toEqual(['Ramesh Patil 26265.00 2026-11-01']);
  });

  it('is the date of an earlier opening balance', async () => {
    await write((context) => addCorrection(context, farmerId, '100', { entry_date: '2026-04-01' }));
    expect(await listRows()).toEqual(['Ramesh Patil 26365.00 2026-04-01']);
  });

  it('ignores a reversed correction', async () => {
    const correctionId = await write((context) => addCorrection(context, farmerId, '30000'));
    await write((context) => reverseEntry(context, correctionId, 'Wrong farmer'));
    expect(await listRows()).toEqual(['Ramesh Patil 26265.00 2026-11-01']);
  });
});

describe('the dues list', () => {
  it('dates a receipt issued at 00:10 in India on that day', async () => {
    await collectAt('2026-11-30T18:40:00Z');
    expect(await listRows()).toEqual(['Ramesh Patil 13132.50 2026-12-01']);
  });

  it('lists the oldest dues first', async () => {
    await collectAt('2026-12-01T06:00:00Z');
    await collectAt(
      '2026-11-01T06:00:00Z',
      await write((context) => addFarmer(context, { name: 'Vitthal More' })),
    );
    expect(await listRows()).toEqual([
      'Vitthal More 13132.50 2026-11-01',
      'Ramesh Patil 13132.50 2026-12-01',
    ]);
  });

  it('omits a farmer who is fully paid', async () => {
    await collectAt('2026-12-01T06:00:00Z');
    await payFarmer('13132.50');
    expect(await listRows()).toEqual([]);
  });

  it('keeps a deleted farmer with dues', async () => {
    await collectAt('2026-12-01T06:00:00Z');
    await write((context) => deleteFarmer(context, farmerId));
    expect(await listRows({ searchText: 'ramesh' })).toHaveLength(1);
  });

  it('lists a farmer as owing after their paid receipt is voided', async () => {
    const collectionId = await collectAt('2026-12-01T06:00:00Z');
    await payFarmer('5000');
    await listRows();
    await write((context) => voidCollection(context, collectionId, 'Wrong farmer'));
    expect(await listRows({ status: 'owes' })).toEqual(['Ramesh Patil -5000.00 null']);
  });

  it('gives no date to a balance whose reversed payment is not pulled yet', async () => {
    const paymentId = await payFarmer('5000');
    await write((context) => reverseEntry(context, paymentId, 'Cheque failed'));
    await write(({ db }) => db.delete(ledgerEntries).where(eq(ledgerEntries.id, paymentId)));
    expect(await listRows()).toEqual(['Ramesh Patil 5000.00 null']);
  });

  it('totals what farmers owe as a positive amount', async () => {
    await write((context) => addAdvance(context, farmerId, '2000'));
    await refreshBalanceCache(session.database);
    expect(await read((db) => getBalanceSummary(db, { status: 'owes', searchText: '' }))).toEqual({
      farmerCount: 1,
      total: '2000.00',
    });
  });
});

describe('the balance cache', () => {
  beforeEach(async () => {
    await collectAt('2026-12-01T06:00:00Z');
    await listRows();
  });

  it('follows a pulled collection', async () => {
    await session.database.write('sync', async (db) => {
      const [collection] = await db.select().from(collections);
      await storeServerRows(db, 'collections', [{ ...collection, id: session.createUuid() }]);
    });
    expect(await listRows()).toEqual(['Ramesh Patil 26265.00 2026-12-01']);
  });

  it('drops a rejected receipt', async () => {
    await rejectLastItem();
    expect(await listRows()).toEqual([]);
  });

  it('drops a rejected payment', async () => {
    await payFarmer('5000');
    await listRows();
    await rejectLastItem();
    expect(await listRows()).toEqual(['Ramesh Patil 13132.50 2026-12-01']);
  });

  it('drops a rejected reversal', async () => {
    const paymentId = await payFarmer('5000');
    await write((context) => reverseEntry(context, paymentId, 'Wrong amount'));
    await listRows();
    await rejectLastItem();
    expect(await listRows()).toEqual(['Ramesh Patil 8132.50 2026-12-01']);
  });

  it('recomputes nothing when no record changed', async () => {
    const onProgress = jest.fn();
    await refreshBalanceCache(session.database, { onProgress });
    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe("a farmer's account", () => {
  it('leaves reversed entries out of paid and corrections', async () => {
    await collectAt('2026-12-01T06:00:00Z');
    await write(async (context) => {
      await addAdvance(context, farmerId, '2000');
      await addCorrection(context, farmerId, '132.50', { direction: 'decrease' });
      await reverseEntry(context, await addPayment(context, farmerId, '5000'), 'Wrong farmer');
      await reverseEntry(context, await addCorrection(context, farmerId, '70'), 'Wrong farmer');
    });
    expect(await read((db) => getFarmerTotals(db, farmerId))).toEqual({
      supplied: '13132.50',
      paid: '2000.00',
      corrections: '-132.50',
      balance: '11000.00',
    });
  });

  it('records a payment once when it is saved twice with one id', async () => {
    const id = session.createUuid();
    await Promise.all([payFarmer('5000', { id }), payFarmer('5000', { id })]);
    expect(await read((db) => db.$count(syncItems))).toBe(1);
  });

  it('refuses a second reversal', async () => {
    const paymentId = await payFarmer('5000');
    const reversePayment = () => write((context) => reverseEntry(context, paymentId, 'Wrong amount'));
    await reversePayment();
    await expect(reversePayment()).rejects.toMatchObject({ code: 'entry_already_reversed' });
  });

  it('lists a void receipt on the statement without effect', async () => {
    const collectionId = await collectAt('2026-12-01T06:00:00Z');
    await write((context) => voidCollection(context, collectionId, 'Wrong farmer'));
    expect((await read((db) => getStatement(db, farmerId))).lines).toMatchObject([{ balance: '0.00' }]);
  });

  it('leaves a rejected payment off the statement', async () => {
    await payFarmer('5000');
    await rejectLastItem();
    expect((await read((db) => getStatement(db, farmerId))).lines).toEqual([]);
  });

  it('finds a recent entry by the end of its reference', async () => {
    await payFarmer('100', { reference: 'UTR4471' });
    expect(await read((db) => listEntries(db, '471', ALL_ROWS))).toHaveLength(1);
  });

  it('finds an entry by its reference', async () => {
    await payFarmer('100', { reference: 'UTR4471' });
    await payFarmer('200');
    expect(await read((db) => listEntries(db, 'utr44', ALL_ROWS))).toMatchObject([
      { entry: { amount: '100.00' } },
    ]);
  });
});
