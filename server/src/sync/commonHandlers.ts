import type { SyncOperation } from '../../../domain/sync/operation';
import { capTimestamp } from '../../../domain/sync/timestamps';
import type { MemberContext } from '../auth/authenticateMember';
import { findRow, insertRow, updateRow } from '../database/rows';
import { defineHandler, type HandlerOutcome, type SyncHandler } from './syncTable';

interface TimestampedPayload {
  id: string;
  updated_at: string;
}

/**
 * Creates a row, or updates it unless the stored `updated_at` is later. On a tie the payload wins.
 * `creationFields` are set on a new row and never changed by an edit.
 */
export async function saveWithLastWriteWins<Payload extends TimestampedPayload>(
  { transaction, getCurrentTime }: MemberContext,
  table: string,
  payload: Payload,
  creationFields: object = {},
): Promise<HandlerOutcome> {
  const row = { ...payload, updated_at: capTimestamp(payload.updated_at, getCurrentTime()) };
  const storedRow = await findRow<TimestampedPayload>(transaction, table, payload.id);
  if (storedRow && storedRow.updated_at > payload.updated_at) {
    await transaction.query(`SELECT write_audit_entry($1, 'superseded', $2, $3)`, [
      table,
      JSON.stringify(storedRow),
      JSON.stringify(row),
    ]);
    return 'superseded';
  }
  await (storedRow
    ? updateRow(transaction, table, row)
    : insertRow(transaction, table, { ...row, ...creationFields }));
  return 'applied';
}

/** Handles an operation whose payload holds a row's descriptive fields. */
export function createSaveHandler<Payload extends TimestampedPayload>(
  operation: SyncOperation<Payload>,
): SyncHandler {
  return defineHandler({
    operation,
    apply: (context, payload) => saveWithLastWriteWins(context, operation.table, payload),
  });
}

/** Handles an operation whose payload holds a state change, which applies in order of arrival. */
export function createUpdateHandler(operation: SyncOperation): SyncHandler {
  return defineHandler({
    operation,
    async apply({ transaction }, payload) {
      await updateRow(transaction, operation.table, payload);
      return 'applied';
    },
  });
}

/** Marks a row as deleted. It stays, because receipts and history refer to it. */
export function createDeleteHandler(operation: SyncOperation): SyncHandler {
  return defineHandler({
    operation,
    async apply({ transaction }, { id }) {
      await updateRow(transaction, operation.table, { id, deleted: true });
      return 'applied';
    },
  });
}
