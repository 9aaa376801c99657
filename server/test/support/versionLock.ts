import pg from 'pg';
import { inject, onTestFinished } from 'vitest';

import { waitUntil } from './release';
import { runAsSuperuser } from './storedRows';

/** Takes the organisation's version lock, which keeps each of its pushes in progress until `release`. */
export async function holdVersionLock(orgId) {
  const client = new pg.Client(inject('superuserDatabaseUrl'));
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  const { rows } = await client.query(
    'SELECT pg_backend_pid() AS pid FROM organisation_counters WHERE org_id = $1 FOR UPDATE',
    [orgId],
  );

  async function findBlockedPid() {
    const statement = 'SELECT pid FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))';
    return (await runAsSuperuser(statement, [rows[0].pid]))[0]?.pid;
  }

  return {
    release: () => client.query('ROLLBACK'),
    /** Sends `request` and resolves once it waits for the lock. `pid` is its PostgreSQL process. */
    async sendBlockedRequest(request) {
      const response = request.then(
        ({ status, body }) => ({ status, body }),
        (error) => ({ errorCode: error.code }),
      );
      return { response, pid: await waitUntil(findBlockedPid) };
    },
  };
}
