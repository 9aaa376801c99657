import { listQueue } from '../support/devices';
import { fillStorage } from '../support/fillStorage';
import { addCollection } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';

const fixture = setUpBackend();
let device, freeStorage;

beforeEach(async () => {
  const referenceIds = await fixture.organisation.addReferenceData();
  device = await fixture.organisation.createDevice(await fixture.organisation.addMember(['collector']));
  const openDatabase = jest.spyOn(device.adapters, 'openDatabase');
  await device.restart();
  await device.write((context) => addCollection(context, referenceIds));
  freeStorage = await fillStorage(await openDatabase.mock.results[0].value);
  await device.synchronize();
});

it('still delivers a receipt whose result cannot be stored', async () => {
  expect(await fixture.organisation.listServerRows('collections')).toHaveLength(1);
});

it('reports the full storage as the failure of the sync', () => {
  expect(device.session.syncService.activity.failure).toMatchObject({ code: 'storage_full' });
});

it('settles the item without a duplicate once there is space', async () => {
  await freeStorage();
  await device.synchronize();
  expect(await listQueue(device)).toEqual([]);
  expect(await fixture.organisation.listServerRows('collections')).toHaveLength(1);
});
