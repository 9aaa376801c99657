import { gzipSync } from 'node:zlib';

import { beforeEach, expect, it } from 'vitest';

import { buildFarmerItem } from './support/items';
import { createAdmin } from './support/members';
import { api } from './support/server';

let admin;

beforeEach(async () => {
  admin = await createAdmin();
});

const postGzipped = (body) =>
  admin
    .post('/sync')
    .type('application/gzip')
    .send(gzipSync(JSON.stringify(body)));

it('reports health', async () => {
  expect((await api.get('/health')).body).toEqual({ status: 'ok' });
});

it('answers an unknown path with a code', async () => {
  expect(await api.get('/unknown')).toMatchObject({ status: 404, body: { code: 'route_not_found' } });
});

it('names the invalid field', async () => {
  const response = await api.post('/auth/otp/request').send({ phone: 12 });
  expect(response).toMatchObject({
    status: 400,
    body: { code: 'invalid_field', params: { field: 'phone' } },
  });
});

it('refuses a body that is not JSON', async () => {
  const response = await admin.post('/sync').type('json').send('{"items":');
  expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
});

it('accepts a gzipped body', async () => {
  const response = await postGzipped({ items: [buildFarmerItem()] });
  expect(response.body.results).toMatchObject([{ status: 'applied' }]);
});

it('refuses a body that exceeds 5 MB after decompression', async () => {
  const response = await postGzipped({ items: [], padding: 'x'.repeat(6_000_000) });
  expect(response).toMatchObject({ status: 413, body: { code: 'request_too_large' } });
});

it('refuses more than 500 items', async () => {
  const response = await postGzipped({ items: Array.from({ length: 501 }, () => buildFarmerItem()) });
  expect(response).toMatchObject({ status: 400, body: { params: { field: 'items' } } });
});

it('refuses a malformed cursor', async () => {
  const response = await admin.get('/changes?since=yesterday');
  expect(response).toMatchObject({ status: 400, body: { params: { field: 'since' } } });
});
