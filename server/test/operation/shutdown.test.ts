import { Agent } from 'node:http';

import { expect, it } from 'vitest';

import { buildFarmerItem } from '../support/items';
import { createAdmin } from '../support/members';
import { startServer } from '../support/release';
import { holdVersionLock } from '../support/versionLock';

/** Starts a server and sends it SIGTERM while a push is in progress on a keep-alive connection. */
async function shutDownDuringPush(environmentOverrides) {
  const admin = await createAdmin();
  const server = await startServer(environmentOverrides);
  const lock = await holdVersionLock(admin.orgId);
  const { response } = await lock.sendBlockedRequest(
    server.pushItems(admin, buildFarmerItem()).agent(new Agent({ keepAlive: true })),
  );
  server.sendSignal('SIGTERM');
  await server.waitForLogEntry('Shutting down');
  return { admin, server, lock, response };
}

it.each(['SIGTERM', 'SIGINT'])('exits with code 0 on %s', async (signal) => {
  const server = await startServer();
  server.sendSignal(signal);
  expect(await server.exit).toEqual({ exitCode: 0, errorOutput: '' });
});

it('completes a request that is in progress', async () => {
  const { lock, response } = await shutDownDuringPush();
  await lock.release();
  expect(await response).toMatchObject({ status: 200, body: { results: [{ status: 'applied' }] } });
});

it('completes the request despite a second signal', async () => {
  const { server, lock, response } = await shutDownDuringPush();
  server.sendSignal('SIGTERM');
  await lock.release();
  expect(await response).toMatchObject({ status: 200 });
});

it('refuses a new connection while it drains', async () => {
  const { server } = await shutDownDuringPush();
  await expect(server.api.get('/health')).rejects.toThrow('ECONNREFUSED');
});

it('exits after the last response, although its client keeps the connection open', async () => {
  const { server, lock } = await shutDownDuringPush();
  await lock.release();
  expect(await server.exit).toEqual({ exitCode: 0, errorOutput: '' });
});

it('exits with code 1 when a request outlasts SHUTDOWN_TIMEOUT_MS', async () => {
  const { server } = await shutDownDuringPush({ SHUTDOWN_TIMEOUT_MS: '100' });
  expect(await server.exit).toEqual({
    exitCode: 1,
    errorOutput: 'Requests were still in progress after SHUTDOWN_TIMEOUT_MS\n',
  });
});
