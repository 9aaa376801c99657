import { discardRejectedItem, retryRejectedItem } from '../../src/database/queue/rejectedItems';
import { getCollectionTotals } from '../../src/database/repositories/collectionQueries';
import { voidCollection } from '../../src/database/repositories/collectionRepository';
import { saveFarmer } from '../../src/database/repositories/farmerRepository';
import { collections } from '../../src/database/tables/collections';
import { farmers } from '../../src/database/tables/farmers';
import { listLocalRows, listQueue } from '../support/devices';
import { addAdvance } from '../support/ledgerRecords';
import { addCollection, addFarmer, buildFarmerFields } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';

const fixture = setUpBackend();
let organisation, ids, member, device;

beforeEach(async () => {
  ({ organisation } = fixture);
  ids = await organisation.addReferenceData();
  member = await organisation.addMember(['field', 'collector']);
  device = await organisation.createDevice(member);
  await organisation.writeAsAdmin((context) => addFarmer(context, { name: 'Other', member_code: 'TAKEN' }));
});

const addInvalidFarmer = () =>
  device.write((context) => addFarmer(context, { name: 'Invalid', member_code: 'TAKEN' }));

async function discardFirstItem() {
  const [item] = await listQueue(device);
  await device.write((context) => discardRejectedItem(context, item.id));
}

describe('an invalid farmer, their collection and an unrelated collection', () => {
  let farmerId;

  beforeEach(async () => {
    farmerId = await addInvalidFarmer();
    await device.write((context) => addCollection(context, { ...ids, farmer_id: farmerId }));
    await device.write((context) => addCollection(context, ids));
    await device.synchronize();
  });

  it('syncs only the unrelated collection', async () => {
    expect(await organisation.listServerRows('collections')).toMatchObject([{ farmer_id: ids.farmer_id }]);
    expect(await listQueue(device)).toMatchObject([
      { table: 'farmers', state: 'rejected', last_error: { code: 'duplicate_member_code' } },
      { table: 'collections', state: 'held' },
    ]);
  });

  it('syncs the rest after the farmer is corrected', async () => {
    await device.write((context) =>
      saveFarmer(context, farmerId, buildFarmerFields({ member_code: 'FREE' })),
    );
    await device.synchronize();
    expect(await organisation.listServerRows('collections')).toHaveLength(2);
    expect(await listQueue(device)).toEqual([]);
  });

  it('refuses to discard the farmer of an issued receipt', async () => {
    await expect(discardFirstItem()).rejects.toThrow('Receipts depend on');
  });
});

describe('an invalid farmer and their advance', () => {
  beforeEach(async () => {
    device = await organisation.createDevice();
    await organisation.writeAsAdmin((context) => addFarmer(context, { name: 'Third', member_code: 'LATE' }));
    const farmerId = await device.write((context) =>
      addFarmer(context, { name: 'Invalid', member_code: 'LATE' }),
    );
    await device.write((context) => addAdvance(context, farmerId, '2000.00'));
    await device.synchronize();
  });

  it('keeps the advance on the server for review', async () => {
    expect(await organisation.listServerRows('rejected_records')).toMatchObject([
      { table_name: 'ledger_entries' },
    ]);
  });

  it('refuses to discard the farmer', async () => {
    await expect(discardFirstItem()).rejects.toThrow('Receipts depend on');
  });
});

it('removes a discarded farmer', async () => {
  await addInvalidFarmer();
  await device.synchronize();
  await discardFirstItem();
  expect((await listLocalRows(device, farmers)).map((farmer) => farmer.name).sort()).toEqual([
    'Other',
    'Ramesh Patil',
  ]);
});

it('refuses to discard an item that is not rejected', async () => {
  await addInvalidFarmer();
  await expect(discardFirstItem()).rejects.toThrow('is not rejected');
});

it("rolls a rejected edit back to the server's row", async () => {
  await device.write((context) =>
    saveFarmer(context, ids.farmer_id, buildFarmerFields({ member_code: 'TAKEN' })),
  );
  await device.synchronize();
  const rows = await listLocalRows(device, farmers);
  expect(rows.find((row) => row.id === ids.farmer_id)).toMatchObject({
    member_code: 'SFP-0412',
    sync_state: 'synced',
  });
});

it('does not hold a collection back for a rejected edit of its farmer', async () => {
  await device.write((context) =>
    saveFarmer(context, ids.farmer_id, buildFarmerFields({ member_code: 'TAKEN' })),
  );
  await device.write((context) => addCollection(context, ids));
  await device.synchronize();
  expect(await organisation.listServerRows('collections')).toHaveLength(1);
});

it("shows the server's reason after a void loses to another", async () => {
  const collectionId = await device.write((context) => addCollection(context, ids));
  await device.synchronize();
  await organisation.writeAsAdmin((context) => voidCollection(context, collectionId, 'By admin'));
  await device.write((context) => voidCollection(context, collectionId, 'By agent'));
  await device.synchronize();
  expect(await listLocalRows(device, collections)).toMatchObject([{ void_reason: 'By admin' }]);
});

describe('a collection of a member who lost the role', () => {
  beforeEach(async () => {
    await device.write((context) => addCollection(context, ids));
    await organisation.setMemberRoles(member, ['field']);
    await device.synchronize();
  });

  it('stays visible and counts in no total', async () => {
    expect(await listLocalRows(device, collections)).toMatchObject([{ sync_state: 'rejected' }]);
    expect(await device.read((db) => getCollectionTotals(db, {}))).toMatchObject({ receiptCount: 0 });
  });

  it('syncs on a retry after the role is restored', async () => {
    await organisation.setMemberRoles(member, ['collector']);
    const [item] = await listQueue(device);
    await device.write((context) => retryRejectedItem(context, item.id));
    await device.synchronize();
    expect(await organisation.listServerRows('collections')).toHaveLength(1);
  });
});
