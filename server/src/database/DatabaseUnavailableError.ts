import pg from 'pg';

const QUERY_CANCELED = '57014';

/** PostgreSQL is unreachable or too slow. The same request may succeed later. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('The database of DATABASE_URL is unavailable', { cause });
    this.name = 'DatabaseUnavailableError';
  }
}

export function isStatementTimeout(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === QUERY_CANCELED;
}
