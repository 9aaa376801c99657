import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { discardRejectedItem, retryRejectedItem } from '../../src/database/queue/rejectedItems';
import { voidCollection } from '../../src/database/repositories/collectionRepository';
import { assignFarms } from '../../src/database/repositories/farmRepository';
import {
  decideRejectedRecord,
  listOpenRejectedRecords,
} from '../../src/database/repositories/reviewRepository';
import { ALL_ROWS } from '../../src/database/sqlHelpers';
import { collections } from '../../src/database/tables/collections';
import { listLocalRows, listQueue } from '../support/devices';
import { addFarm, addObservation } from '../support/farms';
import { addCollection, addCollections, addFarmer } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';

const fixture = setUpBackend();
let organisation, ids, member, device;

beforeEach(async () => {
  ({ organisation } = fixture);
  ids = await organisation.addReferenceData();
  member = await organisation.addMember(['field', 'collector']);
  device = await organisation.createDevice(member);
});

async function loseRolesAndSynchronize() {
  await organisation.setMemberRoles(member, ['warehouse']);
  await device.synchronize();
}

const listOpenRecords = () => organisation.writeAsAdmin(({ db }) => listOpenRejectedRecords(db, ALL_ROWS));

async function decideRecords(status, recordCount = Infinity) {
  const records = (await listOpenRecords()).slice(0, recordCount);
  await organisation.writeAsAdmin(async (context) => {
    for (const record of records) await decideRejectedRecord(context, record.id, status);
  });
}

describe('40 receipts of a collector who lost the role while offline', () => {
  beforeEach(async () => {
    await device.write((context) => addCollections(context, ids, 40));
    await loseRolesAndSynchronize();
  });

  it('are rejected and reach the admin', async () => {
    expect((await listQueue(device)).map((item) => item.state)).toEqual(Array(40).fill('rejected'));
    expect(await listOpenRecords()).toHaveLength(40);
  });

  it('are accepted with their numbers and their agent', async () => {
    await decideRecords('accepted');
    const listKeys = (rows) => rows.map((row) => `${row.receipt_no} ${row.agent_id}`).sort();
    expect(listKeys(await organisation.listServerRows('collections'))).toEqual(
      listKeys(await listLocalRows(device, collections)),
    );
  });

  it("leave the collector's queue once accepted", async () => {
    await decideRecords('accepted');
    await device.synchronize();
    expect(await listQueue(device)).toEqual([]);
    expect((await listLocalRows(device, collections)).map((row) => row.sync_state)).toEqual(
      Array(40).fill('synced'),
    );
  });

  it('name the admin in the audit log once accepted', async () => {
    await decideRecords('accepted', 1);
    const { entries } = await organisation.adminDevice.session.api.request({
      url: '/audit',
      params: { table: 'collections' },
    });
    expect(entries).toMatchObject([{ member_id: organisation.adminDevice.session.memberId }]);
  });

  it('are named by their number in the audit log once dismissed', async () => {
    const [record] = await listOpenRecords();
    await decideRecords('dismissed', 1);
    const { entries } = await organisation.adminDevice.session.api.request({
      url: '/audit',
      params: { row_id: record.row_id },
    });
    expect(entries).toMatchObject([{ row_label: record.payload.receipt_no }]);
  });

  it('are not stored when dismissed', async () => {
    await decideRecords('dismissed');
    expect([await listOpenRecords(), await organisation.listServerRows('collections')]).toEqual([[], []]);
  });

  it("leave the admin's list one by one as retries succeed", async () => {
    await organisation.setMemberRoles(member, ['collector']);
    const [item] = await listQueue(device);
    await device.write((context) => retryRejectedItem(context, item.id));
    await device.synchronize();
    expect(await listOpenRecords()).toHaveLength(39);
  });
});

it('accepts a receipt together with its void', async () => {
  await device.write(async (context) =>
    voidCollection(context, await addCollection(context, ids), 'Wrong weight'),
  );
  await loseRolesAndSynchronize();
  await decideRecords('accepted', 1);
  expect(await organisation.listServerRows('collections')).toMatchObject([{ status: 'void' }]);
});

it('accepts a receipt that waited behind its rejected farmer', async () => {
  await device.write(async (context) =>
    addCollection(context, { ...ids, farmer_id: await addFarmer(context) }),
  );
  await loseRolesAndSynchronize();
  await decideRecords('accepted');
  await device.synchronize();
  expect(await organisation.listServerRows('collections')).toHaveLength(1);
  expect(await listQueue(device)).toEqual([]);
});

describe('a receipt that was issued after its farmer was rejected for a taken member ID', () => {
  beforeEach(async () => {
    const farmerId = await device.write((context) => addFarmer(context, { member_code: 'TAKEN' }));
    await organisation.writeAsAdmin((context) => addFarmer(context, { member_code: 'TAKEN' }));
    await organisation.setMemberRoles(member, ['collector']);
    await device.synchronize();
    await device.write((context) => addCollection(context, { ...ids, farmer_id: farmerId }));
    await device.synchronize();
  });

  it('reaches the admin', async () => {
    expect((await listOpenRecords()).map((record) => record.table_name)).toEqual(['farmers', 'collections']);
  });

  it('is stored when the admin gives the farmer another member ID', async () => {
    const [farmerRecord] = await listOpenRecords();
    await organisation.writeAsAdmin((context) =>
      decideRejectedRecord(context, farmerRecord.id, 'accepted', 'FREE'),
    );
    await decideRecords('accepted');
    await device.synchronize();
    expect(await organisation.listServerRows('collections')).toHaveLength(1);
    expect(await listQueue(device)).toEqual([]);
  });

  it("leaves nothing in the admin's queue when it is dismissed after a failed acceptance", async () => {
    await decideRecords('accepted');
    await decideRecords('dismissed');
    expect(await listQueue(organisation.adminDevice)).toEqual([]);
  });

  it('can be discarded by its author once it is dismissed', async () => {
    await decideRecords('dismissed');
    await device.synchronize();
    const [farmerItem] = await listQueue(device);
    await device.write((context) => discardRejectedItem(context, farmerItem.id));
    expect(await listQueue(device)).toEqual([]);
  });
});

it('accepts an observation of a reassigned farm, and then takes its photo', async () => {
  const farmId = await organisation.writeAsAdmin((context) => addFarm(context, ids.farmer_id));
  await organisation.writeAsAdmin((context) => assignFarms(context, [farmId], member.id));
  await device.synchronize();
  const photoId = randomUUID();
  await device.session.photoFiles.saveUnsentPhoto(
    photoId,
    await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
      .jpeg()
      .toBuffer(),
  );
  await device.write((context) => addObservation(context, farmId, { photo_ids: [photoId] }));
  await organisation.writeAsAdmin((context) => assignFarms(context, [farmId], null));
  await device.synchronize();

  await decideRecords('accepted');
  await device.synchronize();

  expect(await organisation.listServerRows('observations')).toMatchObject([
    { author_id: member.id, photo_paths: [expect.any(String)] },
  ]);
});
