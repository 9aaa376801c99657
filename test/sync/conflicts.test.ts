import { setTimeout as delay } from 'node:timers/promises';

import { saveFarmer } from '../../src/database/repositories/farmerRepository';
import { farmers } from '../../src/database/tables/farmers';
import { listLocalRows, synchronizeWithTimeout } from '../support/devices';
import { addFarmer, buildFarmerFields } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';

const HOUR_MS = 60 * 60 * 1000;
const fixture = setUpBackend();
let farmerId, firstDevice, secondDevice;

beforeEach(async () => {
  farmerId = await fixture.organisation.writeAsAdmin(addFarmer);
  firstDevice = await fixture.organisation.createDevice();
  secondDevice = await fixture.organisation.createDevice();
});

const renameFarmer = (device, name) =>
  device.write((context) => saveFarmer(context, farmerId, buildFarmerFields({ name })));

async function synchronizeAndListNames() {
  for (const device of [firstDevice, secondDevice, firstDevice]) await device.synchronize();
  const rows = [
    ...(await listLocalRows(firstDevice, farmers)),
    ...(await listLocalRows(secondDevice, farmers)),
  ];
  return rows.map((row) => row.name);
}

it('keeps the later edit when it arrives first', async () => {
  await renameFarmer(secondDevice, 'Earlier');
  await delay(200);
  await renameFarmer(firstDevice, 'Later');
  expect(await synchronizeAndListNames()).toEqual(['Later', 'Later']);
});

it('keeps the edit of a device that is one hour slow', async () => {
  firstDevice.clockErrorMs = -HOUR_MS;
  await firstDevice.synchronize();
  await renameFarmer(firstDevice, 'Slow clock');
  expect(await synchronizeAndListNames()).toEqual(['Slow clock', 'Slow clock']);
});

it('lets a later edit win over one from a device set to next year', async () => {
  firstDevice.clockErrorMs = 365 * 24 * HOUR_MS;
  await renameFarmer(firstDevice, 'Fast clock');
  await firstDevice.synchronize();
  await secondDevice.synchronize();
  await renameFarmer(secondDevice, 'Later');
  expect(await synchronizeAndListNames()).toEqual(['Later', 'Later']);
});

it('ends with the second edit when the first is resent after a lost response', async () => {
  await renameFarmer(firstDevice, 'First');
  await synchronizeWithTimeout(firstDevice, '/sync', { isDelivered: true });
  await secondDevice.synchronize();
  await renameFarmer(secondDevice, 'Second');
  await secondDevice.synchronize();
  expect(await synchronizeAndListNames()).toEqual(['Second', 'Second']);
});

it('keeps an edit that is made while a pull of the same row is in flight', async () => {
  await renameFarmer(secondDevice, 'Pulled');
  await secondDevice.synchronize();
  firstDevice.interceptRequest = async (_config, send) => {
    const response = await send();
    await renameFarmer(firstDevice, 'Edited');
    return response;
  };
  await firstDevice.synchronize();
  expect(await listLocalRows(firstDevice, farmers)).toMatchObject([
    { name: 'Edited', sync_state: 'pending' },
  ]);
});
