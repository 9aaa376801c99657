import { gunzipSync } from 'node:zlib';

import { listNextBatch } from '../../src/database/queue/pushQueue';
import { getQueueCounts } from '../../src/database/queue/queueStatus';
import { collections } from '../../src/database/tables/collections';
import { createTimeoutError, listLocalRows, listQueue, synchronizeWithTimeout } from '../support/devices';
import { addFarm } from '../support/farms';
import { createCircle } from '../support/geometry';
import { addCollection, addCollections, addRate } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';

const fixture = setUpBackend();
let organisation, ids, collector, device;

beforeEach(async () => {
  ({ organisation } = fixture);
  ids = await organisation.addReferenceData();
  collector = await organisation.addMember(['collector']);
  device = await organisation.createDevice(collector);
});

const recordOne = () => device.write((context) => addCollection(context, ids));

it('stores one record when the response is lost and the item is resent', async () => {
  await recordOne();
  await synchronizeWithTimeout(device, '/sync', { isDelivered: true });
  await device.synchronize();
  expect(await organisation.listServerRows('collections')).toHaveLength(1);
  expect(await listQueue(device)).toEqual([]);
});

// Recording 1,200 receipts one by one takes most of the time, and 40 s on a loaded machine.
it('delivers 1,200 items before the sync resolves', async () => {
  await device.write((context) => addCollections(context, ids, 1200));
  await device.synchronize();
  expect(await organisation.listServerRows('collections')).toHaveLength(1200);
}, 240_000);

it('gives one agent distinct receipt numbers on two devices', async () => {
  const devices = [device, await organisation.createDevice(collector)];
  for (const each of devices) await each.write((context) => addCollection(context, ids));
  for (const each of devices) await each.synchronize();
  const rows = await organisation.listServerRows('collections');
  expect(new Set(rows.map((row) => row.receipt_no)).size).toBe(2);
});

it('syncs a receipt at the rate that the offline device knew', async () => {
  await organisation.writeAsAdmin((context) => addRate(context, ids.commodity_id, { rate_per_kg: '23.00' }));
  await recordOne();
  await device.synchronize();
  expect(await listLocalRows(device, collections)).toMatchObject([
    { amount: '13132.50', sync_state: 'synced' },
  ]);
});

it('keeps an applied receipt visible while the pull fails', async () => {
  await recordOne();
  await synchronizeWithTimeout(device, '/changes');
  expect(await listLocalRows(device, collections)).toMatchObject([{ sync_state: 'synced' }]);
  expect(await device.read(getQueueCounts)).toEqual({ waitingCount: 0, rejectedCount: 0 });
});

it('keeps the queue across a restart', async () => {
  await recordOne();
  await device.restart();
  await device.synchronize();
  expect(await organisation.listServerRows('collections')).toHaveLength(1);
});

it('halves the batch after each timeout', async () => {
  await device.write((context) => addCollections(context, ids, 8));
  const batchSizes = [];
  device.interceptRequest = async (config) => {
    batchSizes.push(JSON.parse(gunzipSync(config.data)).items.length);
    throw createTimeoutError();
  };
  for (let index = 0; index < 3; index += 1) await device.synchronize();
  expect(batchSizes).toEqual([8, 4, 2]);
});

it('shows an item as failed after 5 attempts', async () => {
  await recordOne();
  const states = [];
  for (let index = 0; index < 5; index += 1) {
    await synchronizeWithTimeout(device, '/sync');
    states.push((await listQueue(device))[0].state);
  }
  expect(states).toEqual(['pending', 'pending', 'pending', 'pending', 'failed']);
});

it('keeps sending an item that has failed', async () => {
  await recordOne();
  for (let index = 0; index < 5; index += 1) await synchronizeWithTimeout(device, '/sync');
  await device.synchronize();
  expect(await organisation.listServerRows('collections')).toHaveLength(1);
});

it('counts no attempt while offline', async () => {
  await recordOne();
  device.session.syncService.setOnline(false);
  await device.synchronize();
  expect(await listQueue(device)).toMatchObject([{ attempts: 0 }]);
});

it("leaves the queue intact after a captive portal's page", async () => {
  await recordOne();
  device.interceptRequest = async (config) => ({
    status: 200,
    data: '<html>Log in</html>',
    headers: {},
    config,
  });
  await device.synchronize();
  expect(await listQueue(device)).toMatchObject([
    { state: 'pending', last_error: { code: 'unexpected_response' } },
  ]);
});

it('ends a batch early when its items are large', async () => {
  const { adminDevice } = organisation;
  for (let index = 0; index < 3; index += 1)
    await adminDevice.write((context) => addFarm(context, ids.farmer_id, { boundary: createCircle(200) }));
  expect(await adminDevice.read((db) => listNextBatch(db, 10))).toHaveLength(2);
});
