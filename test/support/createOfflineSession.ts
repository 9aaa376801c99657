import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { createMemoryStorage } from '../../dev/simulation/createMemoryStorage';
import { MemoryFileSystem } from '../../dev/simulation/MemoryFileSystem';
import { openNodeDatabase } from '../../dev/simulation/openNodeDatabase';
import { storePulledPage } from '../../src/database/pulledRows';
import { serverCopies, syncItems } from '../../src/database/tables/queueTables';
import { syncedTables } from '../../src/database/tables/syncedTables';
import { SessionManager } from '../../src/services/session/SessionManager';
import { buildPullResponse, FakeServer } from './FakeServer';

/** Core adapters with one in-memory database, which outlives a restart of the app. */
export function createCoreAdapters(server) {
  const connection = { ...openNodeDatabase(':memory:'), close: async () => undefined };
  return {
    httpDefaults: { adapter: server.adapter },
    appVersion: '0.1.0',
    openDatabase: async () => connection,
    openFileStore: new MemoryFileSystem().openFileStore,
    secureStorage: createMemoryStorage(),
    createUuid: randomUUID,
    getDeviceTimeMs: () => Date.now(),
  };
}

/** Signs a member in against a fake server that then answers no sync request. */
export async function createOfflineSession(roles = ['admin']) {
  const server = new FakeServer(roles);
  const adapters = createCoreAdapters(server);
  const sessionManager = new SessionManager(adapters, () => undefined);
  await sessionManager.signIn(server.member.phone, '123456');
  const { session } = sessionManager;

  /** Runs `work`, and leaves its rows as if a completed pull had delivered them. */
  async function addSyncedRows(work) {
    const result = await session.write(work);
    await session.database.write('silent', async (db) => {
      await db.delete(syncItems);
      await db.delete(serverCopies);
      for (const table of Object.values(syncedTables))
        await db.run(sql`UPDATE ${table} SET sync_state = 'synced'`);
      await storePulledPage(db, buildPullResponse(), []);
    });
    return result;
  }

  return {
    server,
    adapters,
    session,
    addSyncedRows,
    read: (work) => session.database.read(work),
    write: (work) => session.write(work),
  };
}
