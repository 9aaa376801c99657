import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

/** Longer than the app's sync interval and a proxy's usual 60 s, so that neither reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export function createHttpServer(app: RequestListener): Server {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  // server.close() ends only the connections that are idle when it is called.
  server.on('request', (_request, response) => {
    response.once('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });
  return server;
}

/** Refuses new connections, and resolves when each request in progress has its response. */
export async function drainHttpServer(server: Server): Promise<void> {
  await once(server.close(), 'close');
}
