import { beforeEach, describe, expect, it } from 'vitest';

import { buildFarmerItem } from '../support/items';
import { createAdmin } from '../support/members';
import { startServer } from '../support/release';
import { pool } from '../support/server';
import { startDatabaseProxy } from '../support/startDatabaseProxy';
import { runAsSuperuser } from '../support/storedRows';
import { holdVersionLock } from '../support/versionLock';

const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'internal_error' } };
const APPLIED_RESPONSE = { status: 200, body: { results: [{ status: 'applied' }] } };

let admin, item, proxy;

beforeEach(async () => {
  admin = await createAdmin();
  item = buildFarmerItem();
  proxy = await startDatabaseProxy();
});

describe('while PostgreSQL is down', () => {
  let server;

  beforeEach(async () => {
    server = await startServer({ DATABASE_URL: proxy.databaseUrl });
    proxy.stopListening();
  });

  it('fails the health check with 503', async () => {
    expect(await server.api.get('/health')).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  it('answers a token refresh with 503, which ends no session', async () => {
    const response = await server.api.post('/auth/refresh').send({ refresh_token: admin.refreshToken });
    expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  it('applies a failed push when it is resent after the restart', async () => {
    await server.pushItems(admin, item).expect(503);
    await proxy.resumeListening();
    expect(await server.pushItems(admin, item)).toMatchObject(APPLIED_RESPONSE);
  });
});

describe('when PostgreSQL terminates the connection of a push', () => {
  let server, response;

  beforeEach(async () => {
    // With one connection, a broken one that stayed in the pool would fail the next request.
    server = await startServer({ DATABASE_POOL_SIZE: '1' });
    const lock = await holdVersionLock(admin.orgId);
    const request = await lock.sendBlockedRequest(server.pushItems(admin, item));
    await runAsSuperuser('SELECT pg_terminate_backend($1)', [request.pid]);
    response = await request.response;
    await lock.release();
  });

  it('answers with 503', () => {
    expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  it('stores the resent item once', async () => {
    await server.pushItems(admin, item).expect(200);
    expect(await admin.listRows('farmers')).toHaveLength(1);
  });
});

describe('with STATEMENT_TIMEOUT_MS', () => {
  let server;

  beforeEach(async () => {
    server = await startServer({
      DATABASE_URL: proxy.databaseUrl,
      DATABASE_POOL_SIZE: '1',
      STATEMENT_TIMEOUT_MS: '1000',
    });
  });

  it('has PostgreSQL cancel a slow statement', async () => {
    await holdVersionLock(admin.orgId);
    expect(await server.pushItems(admin, item)).toMatchObject(UNAVAILABLE_RESPONSE);
    expect(await server.waitForLogEntry('Request failed')).toMatchObject({
      err: { cause: { code: '57014' } },
    });
  });

  it('records no result for an item that timed out', async () => {
    const lock = await holdVersionLock(admin.orgId);
    await server.pushItems(admin, item).expect(503);
    await lock.release();
    expect(await server.pushItems(admin, item)).toMatchObject(APPLIED_RESPONSE);
  });

  it('replaces a connection whose host stops responding', async () => {
    proxy.stallConnections();
    await server.pushItems(admin, item).expect(503);
    expect(await server.pushItems(admin, item)).toMatchObject(APPLIED_RESPONSE);
  });
});

it('has PostgreSQL end a transaction that stays idle for 60 s', async () => {
  const { rows } = await pool.query('SHOW idle_in_transaction_session_timeout');
  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
});
