import type { ErrorCode } from '../../../domain/errors';
import type { Transaction } from '../database/transaction';

/** Keeps a rejected payload for the admin. A retry of the same record adds no second row. */
export async function keepRejectedRecord(
  transaction: Transaction,
  table: string,
  payload: { id: string },
  errorCode: ErrorCode,
): Promise<void> {
  await transaction.query(
    `INSERT INTO rejected_records (table_name, row_id, payload, error_code) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [table, payload.id, JSON.stringify(payload), errorCode],
  );
}
