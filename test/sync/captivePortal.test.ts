import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import sharp from 'sharp';

import { listenOnLoopback, LOOPBACK_HOST } from '../../dev/backend/ports';
import { loadStoredSession } from '../../src/services/session/storedSession';
import { invalidateTokens, listQueue } from '../support/devices';
import { addFarm, addObservation } from '../support/farms';
import { addFarmer } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';

const LOGIN_PAGE = { status: 200, headers: { 'Content-Type': 'text/html' }, body: '<html>Log in</html>' };
const repliesByName = {
  'a page with status 200': LOGIN_PAGE,
  'a page with status 401': { ...LOGIN_PAGE, status: 401 },
  'a page with status 403': { ...LOGIN_PAGE, status: 403 },
  'a page with status 511': { ...LOGIN_PAGE, status: 511 },
  'a redirect to a page': { status: 302, headers: { Location: '/login' } },
  'an empty body': { status: 204 },
  'JSON of its own': {
    status: 200,
    headers: { 'Content-Type': 'application/json' },
    body: '{"captive":true}',
  },
};

const fixture = setUpBackend();
let portalUrl, portalReply, device, photoId, observationId;

const portal = createServer((request, response) => {
  const { status, headers, body } = request.url === '/login' ? LOGIN_PAGE : portalReply;
  response.writeHead(status, headers).end(body);
});

beforeAll(async () => {
  portalUrl = `http://${LOOPBACK_HOST}:${await listenOnLoopback(portal, 0)}`;
});
afterAll(() => once(portal.close(), 'close'));

beforeEach(async () => {
  device = await fixture.organisation.createDevice();
  photoId = randomUUID();
  const photo = sharp({ create: { width: 80, height: 60, channels: 3, background: 'green' } });
  await device.session.photoFiles.saveUnsentPhoto(photoId, await photo.jpeg().toBuffer());
  observationId = await device.write(async (context) =>
    addObservation(context, await addFarm(context, await addFarmer(context)), { photo_ids: [photoId] }),
  );
});

/** Sends the device's requests whose path starts with `pathPrefix` to the portal, which gives `reply`. */
function divertRequests(pathPrefix, reply) {
  portalReply = reply;
  device.interceptRequest = (config, send) => {
    if (config.url.startsWith(pathPrefix)) config.baseURL = portalUrl;
    return send();
  };
}

const listQueueStates = async () => (await listQueue(device)).map((item) => item.state);

it.each(Object.entries(repliesByName))('keeps the queue and the session after %s', async (_name, reply) => {
  divertRequests('/', reply);
  await device.synchronize();
  expect(device.session.syncService.activity.failure).toMatchObject({ code: 'unexpected_response' });
  expect(await listQueueStates()).toEqual(['pending', 'pending', 'pending', 'pending']);
  expect(device.state.status).toBe('signedIn');
});

it('empties the queue once the portal lets requests through', async () => {
  divertRequests('/', LOGIN_PAGE);
  await device.synchronize();
  device.interceptRequest = null;
  await device.synchronize();
  expect(await listQueue(device)).toEqual([]);
});

it.each(['a page with status 401', 'JSON of its own'])(
  'keeps the stored session when a token refresh gets %s',
  async (name) => {
    await invalidateTokens(device, ['accessToken']);
    const storedSession = await loadStoredSession(device.adapters.secureStorage);
    divertRequests('/auth/refresh', repliesByName[name]);
    await device.synchronize();
    expect(await loadStoredSession(device.adapters.secureStorage)).toEqual(storedSession);
  },
);

it("does not take the portal's JSON for the receipt of a photo", async () => {
  divertRequests('/photos', repliesByName['JSON of its own']);
  await device.synchronize();
  expect(await listQueue(device)).toMatchObject([{ action: 'upload_photo', state: 'pending' }]);
});

it("does not cache the portal's reply as a photo", async () => {
  divertRequests('/photos', { status: 200, headers: { 'Content-Type': 'text/plain' }, body: 'Log in' });
  await expect(device.session.photoFiles.downloadPhoto(observationId, photoId)).rejects.toMatchObject({
    code: 'unexpected_response',
  });
});
