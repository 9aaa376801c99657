import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { Backend } from '../../dev/backend/Backend';
import { getConfiguredDatabaseUrl, replaceDatabaseName, withClient } from '../../dev/backend/databases';
import { generateLogin } from '../../dev/backend/organisations';
import { findFreePort, LOOPBACK_HOST } from '../../dev/backend/ports';
import { saveFarm } from '../../src/database/repositories/farmRepository';
import { saveMember } from '../../src/database/repositories/memberRepository';
import { agentShortId } from '../../src/database/repositories/profileRepository';
import { decideRejectedRecord } from '../../src/database/repositories/reviewRepository';
import { collections } from '../../src/database/tables/collections';
import { farmers } from '../../src/database/tables/farmers';
import { retainedItems, syncItems } from '../../src/database/tables/queueTables';
import { createBackup, restoreBackup } from '../support/backups';
import { listLocalRows, listQueue } from '../support/devices';
import { addFarm, addObservation, buildFarmFields } from '../support/farms';
import { addCollection, addCollections, addFarmer } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';
import { TestOrganisation } from '../support/TestOrganisation';

const DAY_MS = 24 * 60 * 60 * 1000;

const fixture = setUpBackend();
const backupDirectory = mkdtempSync(path.join(tmpdir(), 'kothar-backups-'));
let organisation, referenceIds, collector, device, backup;

afterAll(() => rmSync(backupDirectory, { recursive: true }));

async function writeAndSynchronize(writer, work) {
  const result = await writer.write(work);
  await writer.synchronize();
  return result;
}

const issueReceipt = (writer, overrides) =>
  writeAndSynchronize(writer, (context) => addCollection(context, referenceIds, overrides));
const countServerRows = async (table) => (await organisation.listServerRows(table)).length;

async function setUpCollector() {
  ({ organisation } = fixture);
  referenceIds = await organisation.addReferenceData();
  collector = await organisation.addMember(['collector', 'field']);
  device = await organisation.createDevice(collector);
}

describe('after a restore', () => {
  const takeBackup = async () => (backup = await createBackup(fixture.backend, backupDirectory));
  const restore = () => restoreBackup(fixture.backend, backup);

  beforeEach(async () => {
    await setUpCollector();
    await takeBackup();
  });

  it('has the 300 receipts that were issued since the backup on the server again', async () => {
    await writeAndSynchronize(device, (context) => addCollections(context, referenceIds, 300));
    await restore();
    expect(await countServerRows('collections')).toBe(0);

    await device.synchronize();

    expect(await countServerRows('collections')).toBe(300);
    expect(await listLocalRows(device, collections)).toHaveLength(300);
    expect(await listQueue(device)).toEqual([]);
  });

  it('applies no item of the backup a second time', async () => {
    await issueReceipt(device);
    await takeBackup();
    await restore();
    await device.synchronize();
    expect(await countServerRows('collections')).toBe(1);
    expect(await listQueue(device)).toEqual([]);
  });

  it('replays a farmer before the unsent receipt that needs them', async () => {
    const farmer_id = await writeAndSynchronize(device, addFarmer);
    await restore();
    await issueReceipt(device, { farmer_id });
    expect(await countServerRows('collections')).toBe(1);
    expect(await countServerRows('rejected_records')).toBe(0);
  });

  it('pulls new rows whose version is lower than its cursor', async () => {
    for (let count = 0; count < 5; count += 1) await issueReceipt(device);
    await restore();
    await organisation.writeAsAdmin(addFarmer);
    await device.synchronize();
    expect(await listLocalRows(device, farmers)).toHaveLength(2);
  });

  it('replays the receipts of a member who had signed out', async () => {
    await issueReceipt(device);
    await device.sessionManager.signOut();
    await restore();
    await device.signIn(collector);
    await device.synchronize();
    expect(await countServerRows('collections')).toBe(1);
  });

  it('accepts the receipts of a member who was invited after the backup', async () => {
    const login = generateLogin('Meera Jadhav');
    const fields = { name: login.name, phone: login.phoneNumber, email: login.email, roles: ['collector'] };
    await organisation.writeAsAdmin((context) => saveMember(context, randomUUID(), fields, []));
    const newDevice = await organisation.createDevice(login);
    await issueReceipt(newDevice);
    await restore();
    await newDevice.synchronize();
    expect(newDevice.state).toEqual({ status: 'signedOut', endCode: 'token_invalid' });

    await organisation.adminDevice.synchronize();
    await newDevice.signIn(login);
    await newDevice.synchronize();

    expect(await countServerRows('collections')).toBe(1);
  });

  it('reuses no short id, also when one backup is restored twice', async () => {
    const allocateShortId = async () => (await organisation.createDevice()).read(agentShortId.get);
    const shortIds = new Set([await allocateShortId()]);
    for (let count = 0; count < 2; count += 1) {
      await restore();
      shortIds.add(await allocateShortId());
    }
    expect(shortIds.size).toBe(3);
  });

  it("replays the admin's acceptance of a rejected receipt", async () => {
    await organisation.setMemberRoles(collector, ['field']);
    await takeBackup();
    await issueReceipt(device);
    const [record] = await organisation.listServerRows('rejected_records');
    await organisation.writeAsAdmin((context) => decideRejectedRecord(context, record.id, 'accepted'));
    await device.synchronize();
    await restore();

    for (const synced of [device, organisation.adminDevice, device]) await synced.synchronize();

    expect(await countServerRows('collections')).toBe(1);
    expect(await listQueue(device)).toEqual([]);
  });

  it('reports a held receipt to the admin again', async () => {
    await organisation.writeAsAdmin((context) => addFarmer(context, { member_code: 'TAKEN' }));
    await takeBackup();
    await issueReceipt(device, {
      farmer_id: await device.write((context) => addFarmer(context, { member_code: 'TAKEN' })),
    });
    await restore();
    await device.synchronize();
    expect(await organisation.listServerRows('rejected_records')).toMatchObject([
      { table_name: 'collections', status: 'open' },
    ]);
  });

  describe("a receipt for another device's farmer", () => {
    beforeEach(async () => {
      const farmer_id = await organisation.writeAsAdmin(addFarmer);
      await device.synchronize();
      await issueReceipt(device, { farmer_id });
      await restore();
      await device.synchronize();
    });

    it('is rejected, and reaches the admin, while the farmer is missing', async () => {
      expect(await listLocalRows(device, collections)).toMatchObject([{ sync_state: 'rejected' }]);
      expect(await organisation.listServerRows('rejected_records')).toMatchObject([{ status: 'open' }]);
    });

    it('is applied without a retry once the farmer is replayed', async () => {
      await organisation.adminDevice.synchronize();
      await device.synchronize();
      expect(await countServerRows('collections')).toBe(1);
      expect(await organisation.listServerRows('rejected_records')).toMatchObject([{ status: 'replaced' }]);
    });
  });

  describe("the admin's edit of an officer's new farm", () => {
    beforeEach(async () => {
      const farmId = await writeAndSynchronize(device, (context) => addFarm(context, referenceIds.farmer_id));
      const fields = buildFarmFields(referenceIds.farmer_id, { name: 'Well plot' });
      await organisation.writeAsAdmin((context) => saveFarm(context, farmId, fields));
      await restore();
      await organisation.adminDevice.synchronize();
    });

    it('waits for the farm, so that the officer stays its creator', async () => {
      await device.synchronize();
      await organisation.adminDevice.synchronize();
      expect(await organisation.listServerRows('farms')).toMatchObject([
        { name: 'Well plot', created_by: collector.id },
      ]);
    });

    it('creates the farm when the officer has not synced for 7 days', async () => {
      await organisation.writeAsAdmin(async (context) => {
        await context.db.update(syncItems).set({ replay_until: context.now.toISOString() });
        await addFarmer(context);
      });
      expect(await organisation.listServerRows('farms')).toMatchObject([{ name: 'Well plot' }]);
    });
  });

  describe('a photo', () => {
    async function uploadPhoto() {
      const photoId = randomUUID();
      const image = sharp({ create: { width: 80, height: 60, channels: 3, background: 'green' } });
      await device.session.photoFiles.saveUnsentPhoto(photoId, await image.jpeg().toBuffer());
      const observationId = await writeAndSynchronize(device, async (context) =>
        addObservation(context, await addFarm(context, referenceIds.farmer_id), { photo_ids: [photoId] }),
      );
      return [observationId, photoId];
    }

    it('is uploaded again from the cache', async () => {
      const ids = await uploadPhoto();
      await restore();
      await device.synchronize();
      expect(await device.session.photoFiles.downloadPhoto(...ids)).toMatch(/^memory:/);
    });

    it('is not needed from the device when the backup has it', async () => {
      const ids = await uploadPhoto();
      await takeBackup();
      device.fileSystem.clearCache();
      await restore();
      await device.synchronize();
      expect(await listQueue(device)).toEqual([]);
      expect(await device.session.photoFiles.downloadPhoto(...ids)).toMatch(/^memory:/);
    });

    it('is not reported as missing by an author who can no longer read its observation', async () => {
      await uploadPhoto();
      await organisation.setMemberRoles(collector, ['collector']);
      await takeBackup();
      device.fileSystem.clearCache();
      await restore();
      await device.synchronize();
      expect(await listQueue(device)).toEqual([]);
    });

    it('is shown as rejected when neither the backup nor the cache has it', async () => {
      await uploadPhoto();
      device.fileSystem.clearCache();
      await restore();
      await device.synchronize();
      expect(await listQueue(device)).toMatchObject([{ last_error: { code: 'photo_missing' } }]);
    });
  });
});

it.each([
  [29, 1],
  [31, 0],
])('after %i days, retains %i applied items', async (dayCount, expectedCount) => {
  await setUpCollector();
  await issueReceipt(device);
  const retained_at = new Date(Date.now() - dayCount * DAY_MS).toISOString();
  await writeAndSynchronize(device, ({ db }) => db.update(retainedItems).set({ retained_at }));
  expect(await listLocalRows(device, retainedItems)).toHaveLength(expectedCount);
});

describe('a database whose owner is not a superuser', () => {
  const ownerName = `kothar_test_${randomUUID().slice(0, 8)}`;
  const backupRoleName = `${ownerName}_backup`;
  const password = randomUUID();
  const getUrl = (username) =>
    Object.assign(new URL(replaceDatabaseName(getConfiguredDatabaseUrl(), ownerName)), { username, password })
      .href;
  const runSql = (statement) => withClient(fixture.backend.databaseUrl, (client) => client.query(statement));
  let backend;

  beforeAll(async () => {
    await runSql(`
      CREATE ROLE ${ownerName} LOGIN CREATEDB PASSWORD '${password}' IN ROLE kothar_app;
      CREATE ROLE ${backupRoleName} LOGIN BYPASSRLS PASSWORD '${password}' IN ROLE pg_read_all_data`);
    const port = await findFreePort();
    backend = await Backend.start({
      databaseUrl: getUrl(ownerName),
      host: LOOPBACK_HOST,
      port,
      watchesSource: false,
    });
  });

  afterAll(async () => {
    await backend.destroy();
    await runSql(`DROP ROLE ${ownerName}, ${backupRoleName}`);
  });

  it('is dumped by the backup role and restored by the owner', async () => {
    organisation = await TestOrganisation.create(backend);
    referenceIds = await organisation.addReferenceData();
    backup = await createBackup(backend, backupDirectory, getUrl(backupRoleName));
    await issueReceipt(organisation.adminDevice);

    await restoreBackup(backend, backup);
    await organisation.adminDevice.synchronize();

    expect(await countServerRows('collections')).toBe(1);
    await organisation.destroy();
  });
});
