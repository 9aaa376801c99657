import type { Pool, PoolClient } from 'pg';

import { DomainError } from '../../../domain/errors';
import { DatabaseUnavailableError, isStatementTimeout } from './DatabaseUnavailableError';

export type Transaction = Pick<PoolClient, 'query'>;

/** The `app.*` settings that policies, defaults and triggers read. */
export interface TransactionSettings {
  org_id?: string;
  member_id?: string;
  /** The member and device that the audit log names. */
  actor_id?: string;
  device_id?: string;
  roles?: string;
  is_photo_upload?: 'true';
  change_version?: string;
  phone_number?: string;
  refresh_token_hash?: string;
}

export async function applySettings(transaction: Transaction, settings: TransactionSettings): Promise<void> {
  await transaction.query(`SELECT set_config('app.' || key, value, true) FROM json_each_text($1)`, [
    JSON.stringify(settings),
  ]);
}

/** Runs `work` under row-level security. Commits when it resolves and rolls back when it throws. */
export async function runTransaction<Result>(
  pool: Pool,
  settings: TransactionSettings,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });
  let isConnectionBroken = false;
  const markConnectionBroken = (): void => {
    isConnectionBroken = true;
  };
  // A checked-out client that loses its connection emits 'error', which ends the process if unhandled.
  client.on('error', markConnectionBroken);
  try {
    await client.query('BEGIN ISOLATION LEVEL READ COMMITTED; SET LOCAL ROLE kothar_app');
    await applySettings(client, settings);
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(markConnectionBroken);
    throw isConnectionBroken || isStatementTimeout(error) ? new DatabaseUnavailableError(error) : error;
  } finally {
    client.off('error', markConnectionBroken);
    client.release(isConnectionBroken);
  }
}

/**
 * Increments the organisation's version and holds its row lock until the transaction ends.
 * This serialises the organisation's writes, so that change_version follows commit order.
 */
export async function lockNextChangeVersion(transaction: Transaction): Promise<number> {
  const { rows } = await transaction.query<{ change_version: number }>(
    'UPDATE organisation_counters SET change_version = change_version + 1 RETURNING change_version',
  );
  const [counters] = rows;
  if (!counters) throw new DomainError('token_invalid');
  await applySettings(transaction, { change_version: String(counters.change_version) });
  return counters.change_version;
}

export async function assertRowSecurityActive(pool: Pool): Promise<void> {
  const { rows } = await runTransaction(pool, {}, (transaction) =>
    transaction.query<{ is_active: boolean }>(`SELECT row_security_active('members') AS is_active`),
  );
  if (!rows[0]?.is_active) throw new Error('Row-level security is not active for the role kothar_app');
}
