import pg from 'pg';

import type { ServerConfig } from '../config';

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
/** How PostgreSQL writes a timestamp in a session whose zone is UTC. */
const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d+))?\+00$/;

const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the locks of an instance whose host failed inside a transaction, and so never closed its socket. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** A pull converts hundreds of thousands of timestamps, so the usual form skips the slower `Date`. */
export function convertToIsoTimestamp(text: string): string {
  const [, date, time, fraction = ''] = UTC_TIMESTAMP.exec(text) ?? [];
  return date
    ? `${date}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}Z`
    : parseTimestamp(text).toISOString();
}

/** Creates a pool that returns values in their API form: dates and timestamps as ISO strings. */
export function createPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, (text) => text);
  types.setTypeParser(TIMESTAMPTZ, convertToIsoTimestamp);
  types.setTypeParser(INT8, Number);
  return new pg.Pool({
    connectionString: databaseUrl,
    types,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...options,
  });
}

/** Creates the pool that serves requests. Unlike an operator command, a request has time limits. */
export function createRequestPool(config: ServerConfig): pg.Pool {
  return createPool(config.DATABASE_URL, {
    max: config.DATABASE_POOL_SIZE,
    statement_timeout: config.STATEMENT_TIMEOUT_MS,
    // PostgreSQL enforces statement_timeout. This one is enforced by the client, for a host that stops responding.
    query_timeout: 2 * config.STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
}
