import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

/** Starts `server` on the loopback interface and returns its port. Port 0 takes any free one. */
export async function listenOnLoopback(server: Server, port: number): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Returns `preferredPort` when it is free, and otherwise any free port. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server, preferredPort).catch(() => listenOnLoopback(server, 0));
  await once(server.close(), 'close');
  return port;
}

export async function waitUntilResponding(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (
    !(await fetch(url).then(
      (response) => response.ok,
      () => false,
    ))
  ) {
    if (Date.now() > deadline) throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms`);
    await delay(POLL_INTERVAL_MS);
  }
}
