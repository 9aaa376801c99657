import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection } from '../device/deviceAdapters';
import { runMigrations } from './migrations/runMigrations';

/** Runs queries. It is valid only inside the `read` or `write` callback that received it. */
export type Db = SqliteRemoteDatabase;

/**
 * `user`: a queued write or a retry. `sync`: a push result or pulled rows. `history`: one of the many pages of
 * a long pull. `status`: only the time of the latest sync. `silent`: nothing that a screen shows.
 */
export type WriteSource = 'user' | 'sync' | 'history' | 'status' | 'silent';

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL; -- A committed receipt must survive a dead battery.
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -16000; -- KiB. It holds the index pages that one pulled page changes.
  PRAGMA temp_store = MEMORY; -- The default of expo-sqlite on Android, set so that every platform behaves alike.
  PRAGMA wal_autocheckpoint = 8000; -- Pages. A long pull then copies each index page to the file less often.
  PRAGMA journal_size_limit = 48000000; -- Bytes. Above the checkpoint size, because regrowing the WAL file slows commits.
`;

/** One member's SQLite file. A mutex gives each callback the connection to itself. */
export class LocalDatabase {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<(source: WriteSource) => void>();
  private readonly db: Db;

  private constructor(private readonly connection: SqliteConnection) {
    this.db = drizzle(async (statement, params, method) => {
      const rows = await connection.executeStatement(statement, params);
      // For `get`, drizzle expects the row itself, or undefined, although its type does not say so.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    });
  }

  static async open(connection: SqliteConnection): Promise<LocalDatabase> {
    await connection.executeScript(CONNECTION_SETTINGS);
    await runMigrations(connection);
    return new LocalDatabase(connection);
  }

  /** Rejects without running `work` when `signal` is aborted while it waits for the connection. */
  read<Result>(work: (db: Db) => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (signal?.aborted) throw new Error('The read was aborted');
      return work(this.db);
    });
  }

  /** Runs `work` in one transaction, then notifies the listeners. */
  async write<Result>(source: WriteSource, work: (db: Db) => Promise<Result>): Promise<Result> {
    const result = await this.mutex.runExclusive(() => this.runTransaction(work));
    if (source !== 'silent') this.listeners.forEach((listener) => listener(source));
    return result;
  }

  /** Calls `listener` after each committed write. Returns a function that unsubscribes. */
  subscribe(listener: (source: WriteSource) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }

  private async runTransaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    await this.connection.executeStatement('BEGIN', []);
    try {
      const result = await work(this.db);
      await this.connection.executeStatement('COMMIT', []);
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back. ROLLBACK then fails, and must not replace `error`.
      await this.connection.executeStatement('ROLLBACK', []).catch(() => undefined);
      throw error;
    }
  }
}
