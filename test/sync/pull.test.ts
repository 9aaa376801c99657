import { SimulatedDevice } from '../../dev/simulation/SimulatedDevice';
import { getInitialPullPhase, pullProgress } from '../../src/database/pulledRows';
import { collections } from '../../src/database/tables/collections';
import { gradeRates } from '../../src/database/tables/referenceTables';
import { syncedTables } from '../../src/database/tables/syncedTables';
import { createTimeoutError, listLocalRows } from '../support/devices';
import { addCollections, addRate } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';

const fixture = setUpBackend();
let organisation, ids;

beforeEach(async () => {
  ({ organisation } = fixture);
  ids = await organisation.addReferenceData();
  await organisation.writeAsAdmin((context) => addCollections(context, ids, 20));
});

/** Signs in, and loses the network after the first page of 10 rows. */
async function createInterruptedDevice() {
  const device = new SimulatedDevice(fixture.backend);
  organisation.devices.push(device);
  await device.signIn(organisation.admin);
  device.interceptRequest = async (config, send) => {
    if (config.params.since) throw createTimeoutError();
    config.params.limit = 10;
    return send();
  };
  await device.synchronize();
  device.interceptRequest = null;
  return device;
}

it('gives the writing device and a new device the same rows', async () => {
  const newDevice = await organisation.createDevice();
  const listSortedRows = (device, table) => device.read((db) => db.select().from(table).orderBy(table.id));
  for (const table of Object.values(syncedTables)) {
    expect(await listSortedRows(organisation.adminDevice, table)).toEqual(
      await listSortedRows(newDevice, table),
    );
  }
});

it('allows collections before the history has arrived', async () => {
  const device = await createInterruptedDevice();
  expect(await device.read(getInitialPullPhase)).toBe('history');
});

it('resumes an interrupted pull after a restart', async () => {
  const device = await createInterruptedDevice();
  await device.restart();
  await device.synchronize();
  expect(await listLocalRows(device, collections)).toHaveLength(20);
  expect(device.session.syncService.activity.pulledRowCount).toBe(17);
});

it('also pulls what changed in the finished tables of an interrupted pull', async () => {
  const device = await createInterruptedDevice();
  await organisation.writeAsAdmin((context) => addRate(context, ids.commodity_id));
  await device.synchronize();
  expect(await listLocalRows(device, gradeRates)).toHaveLength(3);
});

it('removes the rows that a changed role may not read', async () => {
  const member = await organisation.addMember(['collector']);
  const device = await organisation.createDevice(member);
  await organisation.setMemberRoles(member, ['field']);
  await device.synchronize();
  expect(await listLocalRows(device, gradeRates)).toEqual([]);
});

it('makes one request when there is nothing to do', async () => {
  const device = organisation.adminDevice;
  device.interceptRequest = jest.fn((_config, send) => send());
  await device.synchronize();
  expect(device.interceptRequest).toHaveBeenCalledTimes(1);
});

it('stores the progress of an interrupted pull', async () => {
  const device = await createInterruptedDevice();
  expect(await device.read((db) => pullProgress.get(db))).toBe(10 / 27);
});

it('requests the next page before the current one is stored', async () => {
  const device = new SimulatedDevice(fixture.backend);
  organisation.devices.push(device);
  await device.signIn(organisation.admin);
  const events = [];
  device.session.database.subscribe(() => events.push('stored'));
  device.interceptRequest = (config, send) => {
    events.push('requested');
    config.params.limit = 20;
    return send();
  };
  await device.synchronize();
  expect(events).toEqual(['requested', 'requested', 'stored', 'stored']);
});
