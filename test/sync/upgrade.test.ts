/** A device and its server, both of the first schema version, are upgraded while items are queued. */
import sharp from 'sharp';

import { Backend } from '../../dev/backend/Backend';
import { withClient } from '../../dev/backend/databases';
import { SERVER_DIRECTORY } from '../../dev/backend/paths';
import { findFreePort, LOOPBACK_HOST } from '../../dev/backend/ports';
import { SimulatedDevice } from '../../dev/simulation/SimulatedDevice';
import { createBaselineDatabase } from '../../server/test/support/baseline';
import { saveFarmer } from '../../src/database/repositories/farmerRepository';
import { collections } from '../../src/database/tables/collections';
import { installBaselineFiles, UNSENT_PHOTO_ID } from '../support/baselineDevice';
import { listLocalRows, listQueue } from '../support/devices';
import { addCollection } from '../support/records';

let backend, device;

beforeEach(async () => {
  const { url: databaseUrl } = await createBaselineDatabase(SERVER_DIRECTORY);
  const port = await findFreePort();
  backend = await Backend.start({ databaseUrl, host: LOOPBACK_HOST, port, watchesSource: false });
  device = new SimulatedDevice(backend);
  const photo = sharp({ create: { width: 80, height: 60, channels: 3, background: 'green' } });
  await installBaselineFiles(device.adapters, await photo.jpeg().toBuffer());
  await device.restart();
});

afterEach(async () => {
  await device.destroy();
  await backend.destroy();
});

const queryServer = async (statement) =>
  (await withClient(backend.databaseUrl, (client) => client.query(statement))).rows;

/** Lists the receipts of the device, whose agent short id is AB, in the order of issue. */
async function listServerReceipts() {
  const statement = `SELECT concat_ws(' ', net_kg, net_payable, status) AS summary FROM collections
                     WHERE receipt_no LIKE '%-AB-%' ORDER BY split_part(receipt_no, '-', 4)::int`;
  return (await queryServer(statement)).map(({ summary }) => summary);
}

const listQueueStates = async () =>
  (await listQueue(device)).map(({ action, state }) => `${action} ${state}`);

it('keeps the state of each queued item', async () => {
  expect(await listQueueStates()).toEqual([
    'save rejected',
    'dispatch rejected',
    'record held',
    'record failed',
    'record failed',
    'record pending',
    'receive pending',
    'void pending',
    'save pending',
    'record pending',
    'upload_photo pending',
  ]);
});

it('leaves only the rejected and held items after a sync', async () => {
  await device.synchronize();
  expect(await listQueueStates()).toEqual(['save rejected', 'dispatch rejected', 'record held']);
});

it('stores each receipt once, also the one whose response was lost before the upgrade', async () => {
  await device.synchronize();
  expect(await listServerReceipts()).toEqual([
    '515.00 13132.50 void',
    '515.00 12360.00 recorded',
    '50.00 1275.00 recorded',
    '60.00 1530.00 recorded',
    '100.35 2558.93 recorded',
    '400.00 10200.00 in_warehouse',
  ]);
});

it('uploads the unsent photo', async () => {
  await device.synchronize();
  expect(await queryServer(`SELECT photo_paths FROM observations WHERE type = 'disease'`)).toEqual([
    { photo_paths: [expect.stringContaining(UNSENT_PHOTO_ID)] },
  ]);
});

it('syncs the held receipt once its rejected farmer is corrected', async () => {
  const [{ payload: farmer }] = await listQueue(device);
  await device.write((context) => saveFarmer(context, farmer.id, { ...farmer, member_code: 'SFP-0501' }));
  await device.synchronize();
  expect(await listServerReceipts()).toContain('200.00 5100.00 recorded');
});

it('continues the receipt sequence', async () => {
  const [{ farmer_id, commodity_id, collection_point_id }] = await listLocalRows(device, collections);
  const id = await device.write((context) =>
    addCollection(context, { farmer_id, commodity_id, collection_point_id }),
  );
  const rows = await listLocalRows(device, collections);
  expect(rows.find((row) => row.id === id).receipt_no).toMatch(/-AB-\d{6}-0*8$/);
});
