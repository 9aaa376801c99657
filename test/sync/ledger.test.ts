import { refreshBalanceCache } from '../../src/database/repositories/balanceCache';
import { voidCollection } from '../../src/database/repositories/collectionRepository';
import { getFarmerTotals } from '../../src/database/repositories/farmerBalances';
import { deleteFarmer } from '../../src/database/repositories/farmerRepository';
import { findEntrySummary } from '../../src/database/repositories/paymentQueries';
import { reverseEntry } from '../../src/database/repositories/paymentRepository';
import {
  decideRejectedRecord,
  listOpenRejectedRecords,
} from '../../src/database/repositories/reviewRepository';
import { ALL_ROWS } from '../../src/database/sqlHelpers';
import { cachedBalances, ledgerEntries } from '../../src/database/tables/ledgerTables';
import { reviewFlags } from '../../src/database/tables/reviewTables';
import { listLocalRows, listQueue, synchronizeWithTimeout } from '../support/devices';
import { addAdvance, addCorrection, addPayment } from '../support/ledgerRecords';
import { addCollection } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';

const fixture = setUpBackend();
let organisation, farmerId, collectionId, secondAdmin, firstDevice, secondDevice;

beforeEach(async () => {
  ({ organisation } = fixture);
  const ids = await organisation.addReferenceData();
  farmerId = ids.farmer_id;
  collectionId = await organisation.writeAsAdmin((context) => addCollection(context, ids));
  firstDevice = organisation.adminDevice;
  secondAdmin = await organisation.addMember(['admin']);
  secondDevice = await organisation.createDevice(secondAdmin);
});

async function synchronizeBoth(): Promise<void> {
  for (const device of [firstDevice, secondDevice, firstDevice]) await device.synchronize();
}

async function listBalances(): Promise<string[]> {
  const totals = await Promise.all(
    [firstDevice, secondDevice].map((device) => device.read((db) => getFarmerTotals(db, farmerId))),
  );
  return totals.map(({ balance }) => balance);
}

async function listFlagReasons(): Promise<string[]> {
  return (await listLocalRows(firstDevice, reviewFlags)).map((flag) => flag.reason);
}

const payFarmer = (device, amount: string) =>
  device.write((context) => addPayment(context, farmerId, amount));

describe('an advance and a payment from one offline device', () => {
  beforeEach(async () => {
    await firstDevice.write((context) => addAdvance(context, farmerId, '2000'));
    await payFarmer(firstDevice, '5000');
    await synchronizeBoth();
  });

  it('give both devices the same balance', async () => {
    expect(await listBalances()).toEqual(['6132.50', '6132.50']);
  });

  it('are not flagged', async () => {
    expect(await listFlagReasons()).toEqual([]);
  });
});

describe('two offline payments of the same dues', () => {
  beforeEach(async () => {
    await payFarmer(firstDevice, '13132.50');
    await payFarmer(secondDevice, '13132.50');
    await synchronizeBoth();
  });

  it('are both kept', async () => {
    expect(await listBalances()).toEqual(['-13132.50', '-13132.50']);
  });

  it('are both flagged', async () => {
    expect(await listFlagReasons()).toEqual(['concurrent_payment', 'concurrent_payment']);
  });
});

describe('two offline reversals of one payment', () => {
  beforeEach(async () => {
    const paymentId = await payFarmer(firstDevice, '5000');
    await synchronizeBoth();
    for (const device of [firstDevice, secondDevice])
      await device.write((context) => reverseEntry(context, paymentId, 'Wrong amount'));
    await synchronizeBoth();
  });

  it('count once on both devices', async () => {
    expect(await listBalances()).toEqual(['13132.50', '13132.50']);
  });

  it('tell the second admin who was first', async () => {
    expect(await listQueue(secondDevice)).toMatchObject([
      { last_error: { code: 'entry_already_reversed', params: { name: 'Anita Deshmukh' } } },
    ]);
  });
});

it('stores a payment once when its response is lost', async () => {
  await payFarmer(firstDevice, '5000');
  await synchronizeWithTimeout(firstDevice, '/sync', { isDelivered: true });
  await synchronizeBoth();
  expect(await listBalances()).toEqual(['8132.50', '8132.50']);
});

it('accepts a payment to a farmer who was deleted meanwhile', async () => {
  await firstDevice.write((context) => deleteFarmer(context, farmerId));
  await payFarmer(secondDevice, '5000');
  await synchronizeBoth();
  expect(await listBalances()).toEqual(['8132.50', '8132.50']);
});

it('flags an offline payment of a receipt that another device voided', async () => {
  await firstDevice.write((context) => voidCollection(context, collectionId, 'Wrong weight'));
  await payFarmer(secondDevice, '5000');
  await synchronizeBoth();
  expect(await listFlagReasons()).toEqual(['payment_exceeds_dues']);
});

describe('an admin who loses the role while offline', () => {
  async function loseRoleAndSynchronize(): Promise<void> {
    await organisation.setMemberRoles(secondAdmin, ['collector']);
    await secondDevice.synchronize();
  }

  function acceptAllRecords(): Promise<void> {
    return organisation.writeAsAdmin(async (context) => {
      for (const record of await listOpenRejectedRecords(context.db, ALL_ROWS)) {
        await decideRejectedRecord(context, record.id, 'accepted');
      }
    });
  }

  it('counts their rejected payment in no total', async () => {
    await payFarmer(secondDevice, '5000');
    await loseRoleAndSynchronize();
    expect(await listBalances()).toEqual(['13132.50', '13132.50']);
  });

  it('does not count the reversal of their rejected payment', async () => {
    const paymentId = await payFarmer(secondDevice, '5000');
    await secondDevice.write((context) => reverseEntry(context, paymentId, 'Wrong amount'));
    await loseRoleAndSynchronize();
    expect(await listBalances()).toEqual(['13132.50', '13132.50']);
  });

  it('has their payment accepted in their name by another admin', async () => {
    await payFarmer(secondDevice, '5000');
    await loseRoleAndSynchronize();
    await acceptAllRecords();
    expect(await listLocalRows(firstDevice, ledgerEntries)).toMatchObject([
      { amount: '5000.00', created_by: secondAdmin.id },
    ]);
  });

  it('has their payment cancelled by its reversal when another admin accepts all', async () => {
    const paymentId = await payFarmer(secondDevice, '5000');
    await secondDevice.write((context) => reverseEntry(context, paymentId, 'Wrong farmer'));
    await loseRoleAndSynchronize();
    await acceptAllRecords();
    expect((await firstDevice.read((db) => getFarmerTotals(db, farmerId))).balance).toBe('13132.50');
  });

  it('gives another admin the farmer and amount of their rejected payment, to describe its reversal', async () => {
    const paymentId = await payFarmer(secondDevice, '5000');
    await loseRoleAndSynchronize();
    await firstDevice.synchronize();
    expect(await firstDevice.read((db) => findEntrySummary(db, paymentId))).toEqual({
      farmer_id: farmerId,
      amount: '5000.00',
    });
  });

  it('has their correction accepted by another admin', async () => {
    await secondDevice.write((context) => addCorrection(context, farmerId, '100'));
    await loseRoleAndSynchronize();
    await acceptAllRecords();
    expect((await firstDevice.read((db) => getFarmerTotals(db, farmerId))).balance).toBe('13232.50');
  });

  it('keeps no entry and no cached balance on their device', async () => {
    await payFarmer(firstDevice, '5000');
    await synchronizeBoth();
    await refreshBalanceCache(secondDevice.session.database);
    await loseRoleAndSynchronize();
    expect(await listLocalRows(secondDevice, ledgerEntries)).toEqual([]);
    expect(await listLocalRows(secondDevice, cachedBalances)).toEqual([]);
  });
});
