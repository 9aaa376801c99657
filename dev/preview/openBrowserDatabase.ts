import type { SqliteConnection } from '../../src/device/deviceAdapters';
import { openDatabase } from '../../src/device/native/openDatabase';

/** `paused` holds every statement and `failing` rejects it, which shows the screens' loading and error states. */
const DATABASE_FAULT_KEY = 'preview.databaseFault';
const POLL_INTERVAL_MS = 50;

async function applyFault(): Promise<void> {
  while (localStorage.getItem(DATABASE_FAULT_KEY) === 'paused')
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  if (localStorage.getItem(DATABASE_FAULT_KEY) === 'failing') throw new Error('Simulated disk I/O error');
}

/** Opens SQLite as a phone does, with a fault that a key in localStorage switches on. */
export async function openBrowserDatabase(fileName: string): Promise<SqliteConnection> {
  const connection = await openDatabase(fileName);
  return {
    ...connection,
    async executeStatement(statement, params) {
      if (statement !== 'ROLLBACK') await applyFault();
      return connection.executeStatement(statement, params);
    },
  };
}
