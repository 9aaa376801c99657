import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { getQueueCounts } from '../../src/database/queue/queueStatus';
import { observations } from '../../src/database/tables/farmTables';
import { invalidateTokens, listLocalRows, listQueue, synchronizeWithTimeout } from '../support/devices';
import { addFarm, addObservation } from '../support/farms';
import { addFarmer } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';

const fixture = setUpBackend();
let organisation, officer, device, photoIds, observationId;

beforeEach(async () => {
  ({ organisation } = fixture);
  officer = await organisation.addMember(['field']);
  device = await organisation.createDevice(officer);
  photoIds = [randomUUID(), randomUUID()];
  const jpeg = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
  for (const photoId of photoIds) await device.session.photoFiles.saveUnsentPhoto(photoId, jpeg);
  observationId = await device.write(async (context) =>
    addObservation(context, await addFarm(context, await addFarmer(context)), { photo_ids: photoIds }),
  );
});

const listServerPhotoPaths = async () => (await organisation.listServerRows('observations'))[0].photo_paths;

it('counts photos as waiting changes', async () => {
  await device.session.syncService.synchronize();
  expect(await device.read(getQueueCounts)).toMatchObject({ waitingCount: 2 });
});

it('uploads both photos after the cache is cleared and the app restarts', async () => {
  device.fileSystem.clearCache();
  await device.restart();
  await device.synchronize();
  expect(await listServerPhotoPaths()).toHaveLength(2);
  expect(await listQueue(device)).toEqual([]);
});

it('uploads no photo before its record', async () => {
  await synchronizeWithTimeout(device, '/sync');
  expect((await listQueue(device)).filter((item) => item.action === 'upload_photo')).toMatchObject([
    { attempts: 0 },
    { attempts: 0 },
  ]);
});

it('adds no duplicate when a response is lost', async () => {
  await synchronizeWithTimeout(device, `/photos/${observationId}`, { isDelivered: true });
  await device.synchronize();
  expect(await listServerPhotoPaths()).toHaveLength(2);
});

it('syncs another item while an upload hangs', async () => {
  await device.session.syncService.synchronize();
  let resumeUpload;
  const resumption = new Promise((resolve) => (resumeUpload = resolve));
  device.interceptRequest = (config, send) => (config.method === 'put' ? resumption.then(send) : send());
  const upload = device.session.photoUploader.uploadPhotos();

  await device.write(addFarmer);
  await device.session.syncService.synchronize();

  expect(await organisation.listServerRows('farmers')).toHaveLength(2);
  resumeUpload();
  await upload;
});

it('rejects a damaged photo and uploads the other', async () => {
  await device.session.photoFiles.saveUnsentPhoto(photoIds[0], new Uint8Array([1, 2, 3]));
  await device.synchronize();
  expect(await listQueue(device)).toMatchObject([
    { state: 'rejected', last_error: { code: 'invalid_photo' } },
  ]);
  expect((await listLocalRows(device, observations))[0].photo_paths).toEqual([
    `${observationId}/${photoIds[1]}`,
  ]);
});

it('keeps unsent photos across a sign-out', async () => {
  await device.sessionManager.signOut();
  await device.signIn(officer);
  await device.synchronize();
  expect(await listServerPhotoPaths()).toHaveLength(2);
});

it('deletes the file of a discarded form on the next start', async () => {
  const photoId = randomUUID();
  await device.session.photoFiles.saveUnsentPhoto(photoId, new Uint8Array([1]));
  await device.restart();
  expect(await device.session.photoFiles.findLocalUri(photoId)).toBeNull();
});

it('downloads a photo on another device, also with an expired access token', async () => {
  await device.synchronize();
  const adminDevice = await organisation.createDevice();
  await invalidateTokens(adminDevice, ['accessToken']);
  expect(await adminDevice.session.photoFiles.downloadPhoto(observationId, photoIds[0])).toMatch(
    /^memory:\/\/cache/,
  );
});
