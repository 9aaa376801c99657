import { endpoints } from '../../src/endpoints';
import { CLEAN_ROWS, createCsv } from './farmerFiles';
import { createClient } from './members';
import { JPEG_CONTENT } from './populatedOrganisation';
import { api } from './server';

export const endpointsByKey = Object.fromEntries(
  endpoints.map((endpoint) => [`${endpoint.method.toUpperCase()} ${endpoint.path}`, endpoint]),
);

export const EXPORT_RANGE = { from: '2020-01-01', to: '2100-01-01' };

/**
 * Each builds a valid request in a populated organisation: `parameters` for the path and query, a JSON `body`,
 * or a `file`. `privateText` is data of the organisation that the response to its admin contains.
 */
const requestBuilders = {
  'GET /health': () => ({}),
  'POST /auth/otp/request': ({ collector }) => ({ body: { phone: collector.phone } }),
  'POST /auth/otp/verify': ({ collector }) => ({ body: { phone: collector.phone, code: '123456' } }),
  'POST /auth/refresh': ({ collector }) => ({ body: { refresh_token: collector.refreshToken } }),
  'POST /auth/sign-out': async ({ collector }) => ({
    body: { refresh_token: (await createClient(collector)).refreshToken },
  }),
  'POST /sync': () => ({ body: { items: [{ id: 'item-2', depends_on: ['item-1'], is_held: false }] } }),
  'GET /changes': () => ({ parameters: { limit: 1 } }),
  'GET /members/{memberId}/devices': ({ collector }) => ({
    parameters: { memberId: collector.id },
    privateText: collector.deviceId,
  }),
  'GET /devices/agent-sync': ({ collector }) => ({ privateText: collector.id }),
  'POST /devices/revoke': async ({ collector }) => ({
    body: { id: (await createClient(collector)).deviceId },
  }),
  'GET /audit': ({ collection }) => ({
    parameters: { row_id: collection.id },
    privateText: collection.receipt_no,
  }),
  'PUT /photos/{observationId}': ({ observationId, photoId }) => ({
    parameters: { observationId, photo_id: photoId },
    file: JPEG_CONTENT,
  }),
  'GET /photos/{observationId}/{photoId}': ({ observationId, photoId }) => ({
    parameters: { observationId, photoId },
  }),
  'GET /weather': () => ({ parameters: { lat: '-45', lng: '-120' } }),
  'POST /farmers/import/parse': () => ({ file: createCsv(CLEAN_ROWS) }),
  'GET /farmers/import/template': () => ({}),
  'GET /exports/row-counts': () => ({ parameters: EXPORT_RANGE, privateText: '"trips":1' }),
  'GET /exports/registers/{register}': ({ collection }) => ({
    parameters: { register: 'collections', ...EXPORT_RANGE },
    privateText: collection.receipt_no,
  }),
  'GET /exports/farms': () => ({ privateText: 'Canal plot' }),
};

export async function buildSampleRequest(endpointKey, organisation) {
  const buildRequest = requestBuilders[endpointKey];
  if (!buildRequest) throw new Error(`requestBuilders has no entry for ${endpointKey}`);
  return buildRequest(organisation);
}

/** Sends a request as `actor`. `parameters` are not encoded, and a string as `body` is sent as it is. */
export function sendRequest(endpointKey, actor, { parameters = {}, body, file, mediaType }) {
  const { method, path, upload } = endpointsByKey[endpointKey];
  const query = Object.entries(parameters)
    .filter(([name]) => !path.includes(`{${name}}`))
    .map(([name, value]) => `${name}=${value}`);
  const url = `${path.replace(/\{(\w+)\}/g, (_match, name) => parameters[name])}?${query.join('&')}`;

  const request = api[method](url).responseType('blob');
  if (actor) request.auth(actor.accessToken, { type: 'bearer' });
  const content = file ?? body;
  if (content === undefined) return request;
  return request
    .type(mediaType ?? upload?.mediaType ?? 'json')
    .serialize((data) => (Buffer.isBuffer(data) ? data : JSON.stringify(data)))
    .send(content);
}

/** Returns "ok" for status 200, and otherwise the error code. */
export function getResponseOutcome({ status, body }) {
  return status === 200 ? 'ok' : JSON.parse(body).code;
}
