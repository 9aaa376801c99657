import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';

import { buildObservationItem, createFarmFixture } from './support/farmItems';
import { createAdmin, createMember } from './support/members';
import { api } from './support/server';

let admin, officer, observationId, photoIds;

beforeEach(async () => {
  const fixture = await createFarmFixture();
  ({ admin, officer } = fixture);
  photoIds = [randomUUID(), randomUUID()];
  const item = buildObservationItem(fixture.farmId, { photo_ids: photoIds });
  observationId = item.payload.id;
  await officer.push(item);
});

const createImage = (width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } });

function uploadPhoto(content, { client = officer, photoId = photoIds[0] } = {}) {
  return api
    .put(`/photos/${observationId}`)
    .query({ photo_id: photoId })
    .auth(client.accessToken, { type: 'bearer' })
    .type('image/jpeg')
    .send(content);
}

const downloadPhoto = (client) => client.get(`/photos/${observationId}/${photoIds[0]}`);

async function uploadAndReadMetadata(image) {
  await uploadPhoto(await image.jpeg().toBuffer()).expect(200);
  return sharp((await downloadPhoto(admin)).body).metadata();
}

it('stores a 4000×3000 photo with orientation 6 upright as 1200×1600', async () => {
  expect(await uploadAndReadMetadata(createImage(4000, 3000).withMetadata({ orientation: 6 }))).toMatchObject(
    { width: 1200, height: 1600 },
  );
});

it('does not enlarge an 800×600 photo', async () => {
  expect(await uploadAndReadMetadata(createImage())).toMatchObject({ width: 800, height: 600 });
});

it('strips metadata', async () => {
  const metadata = await uploadAndReadMetadata(
    createImage().withExif({ IFD3: { GPSLatitude: '18/1 31/1 0/1' } }),
  );
  expect(metadata.exif).toBeUndefined();
});

it('lists each photo once after concurrent uploads and resends', async () => {
  const content = await createImage().jpeg().toBuffer();
  await Promise.all(
    [...photoIds, ...photoIds].map((photoId) => uploadPhoto(content, { photoId }).expect(200)),
  );
  expect((await officer.listRows('observations'))[0].photo_paths).toHaveLength(2);
});

it.each([
  ['a PNG', () => createImage().png().toBuffer(), 'invalid_photo'],
  ['a truncated JPEG', async () => (await createImage().jpeg().toBuffer()).subarray(0, 600), 'invalid_photo'],
  ['a body over 5 MB', async () => Buffer.alloc(5 * 1024 * 1024 + 1), 'request_too_large'],
])('refuses %s', async (_name, createContent, expectedCode) => {
  expect((await uploadPhoto(await createContent())).body.code).toBe(expectedCode);
});

it('refuses a photo that the observation does not list', async () => {
  const response = await uploadPhoto(await createImage().jpeg().toBuffer(), { photoId: randomUUID() });
  expect(response.body.params.field).toBe('photo_id');
});

it('refuses an upload by anyone but the author', async () => {
  expect((await uploadPhoto(await createImage().jpeg().toBuffer(), { client: admin })).status).toBe(403);
});

it.each([
  ['another field officer', () => createMember(admin, ['field'])],
  ['a collector', () => createMember(admin, ['collector'])],
  ["another organisation's admin", createAdmin],
])('serves no photo to %s', async (_name, createClient) => {
  await uploadPhoto(await createImage().jpeg().toBuffer()).expect(200);
  expect((await downloadPhoto(await createClient())).status).toBe(404);
});
