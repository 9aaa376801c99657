import type { Pool } from 'pg';

import { runTransaction, type Transaction } from './transaction';

/** Runs `work` as the role of DATABASE_URL instead of the application role. Only operator commands use it. */
export function runOwnerTransaction<Result>(
  pool: Pool,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, {}, async (transaction) => {
    await transaction.query('SET LOCAL ROLE NONE');
    return work(transaction);
  });
}
