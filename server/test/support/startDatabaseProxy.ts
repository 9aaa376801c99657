import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { inject, onTestFinished } from 'vitest';

/** Starts a TCP proxy to the test database, through which one server sees an outage that no other test does. */
export async function startDatabaseProxy() {
  const { hostname, port: databasePort } = new URL(inject('databaseUrl'));
  const sockets = [];
  const server = createServer((clientSocket) => {
    const databaseSocket = connect(Number(databasePort || 5432), hostname);
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    for (const socket of [clientSocket, databaseSocket]) {
      sockets.push(socket);
      socket.on('error', () => socket.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  function stopListening() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(stopListening);

  return {
    databaseUrl: Object.assign(new URL(inject('databaseUrl')), { hostname: '127.0.0.1', port }).href,
    /** Closes every connection and refuses new ones, as a stopped PostgreSQL does. */
    stopListening,
    resumeListening: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    /** Leaves the current connections open without forwarding, as after a failover to another host. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
}
