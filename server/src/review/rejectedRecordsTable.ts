import { z } from 'zod';

import { DomainError } from '../../../domain/errors';
import { parseInput } from '../../../domain/fields';
import { decideRejectedRecordOperation, rejectedRecordStatuses } from '../../../domain/review';
import { deriveId } from '../../../domain/stock/movement';
import { getOperationKey, type SyncOperation } from '../../../domain/sync/operation';
import type { MemberContext } from '../auth/authenticateMember';
import { collectionsTable } from '../collections/collectionsTable';
import { findRow, getRow, updateRow } from '../database/rows';
import { applySettings, type Transaction } from '../database/transaction';
import { farmersTable } from '../farmers/farmersTable';
import { createErrorBody, errorSchema } from '../http/errorResponse';
import { defineHandler, type SyncTable } from '../sync/syncTable';
import { getAcceptableHandler } from './acceptableHandlers';

const rejectedRecordSchema = z
  .object({
    id: z.uuid(),
    position: z.int(),
    member_id: z.uuid(),
    item_id: z.string(),
    table_name: z.string(),
    op: z.string(),
    action: z.string(),
    row_id: z.uuid(),
    payload: z.looseObject({ id: z.uuid() }),
    error: errorSchema,
    status: z.enum(rejectedRecordStatuses),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'RejectedRecord' });
type RejectedRecord = z.output<typeof rejectedRecordSchema>;

export interface TriedItem {
  itemId: string;
  operation: SyncOperation;
  payload: { id: string };
}

/** The id follows from the item, so that a decision which is replayed after a restore finds its record. */
export async function keepRejectedRecord(
  { transaction, member }: MemberContext,
  { itemId, operation, payload }: TriedItem,
  error: DomainError,
): Promise<void> {
  await transaction.query(
    `INSERT INTO rejected_records (item_id, table_name, op, action, row_id, payload, error, id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING`,
    [
      itemId,
      operation.table,
      operation.op,
      operation.action,
      payload.id,
      JSON.stringify(payload),
      JSON.stringify(createErrorBody(error)),
      deriveId(member.id, itemId),
    ],
  );
}

/** Takes the member's open records off the admin's list when `triedItems` sent the same writes again. */
export async function closeReplacedRecords(
  transaction: Transaction,
  triedItems: TriedItem[],
  rejectedItemIds: string[],
): Promise<void> {
  await transaction.query(
    `UPDATE rejected_records SET status = 'replaced'
     WHERE member_id = get_member_id() AND status = 'open' AND item_id <> ALL($3)
       AND (row_id, action) IN (SELECT * FROM unnest($1::uuid[], $2::text[]))`,
    [
      triedItems.map(({ payload }) => payload.id),
      triedItems.map(({ operation }) => operation.action),
      rejectedItemIds,
    ],
  );
}

/** Applies a record in its author's name, with the admin's permissions. The audit log still names the admin. */
async function applyRecord(context: MemberContext, record: RejectedRecord): Promise<void> {
  const { transaction, member } = context;
  const isAlreadyStored =
    record.action === 'record' && (await findRow(transaction, record.table_name, record.row_id));
  if (isAlreadyStored) return;

  const handler = getAcceptableHandler(getOperationKey({ ...record, table: record.table_name }));
  // After a failure, the item's savepoint restores this setting.
  await applySettings(transaction, { member_id: record.member_id });
  const author = { ...member, id: record.member_id, roles: ['admin' as const] };
  await handler.apply(
    { ...context, member: author },
    parseInput(handler.operation.payloadSchema, record.payload),
  );
  await applySettings(transaction, { member_id: member.id });
}

const decideHandler = defineHandler({
  operation: decideRejectedRecordOperation,
  async apply(context, { id, status, member_code }) {
    const { transaction } = context;
    const record = await getRow<RejectedRecord>(transaction, 'rejected_records', id);
    if (record.status === status || record.status === 'replaced') return 'superseded';
    if (record.status === 'accepted') throw new DomainError('record_already_accepted');

    // The author's writes to one row share a decision, so a receipt is never accepted without its void.
    // The row's creation comes first, even when a retry has given it a later position.
    const { rows: relatedRecords } = await transaction.query<RejectedRecord>(
      `SELECT * FROM rejected_records WHERE member_id = $1 AND row_id = $2 AND status = $3
       ORDER BY action <> 'record', position`,
      [record.member_id, record.row_id, record.status],
    );
    for (const decidedRecord of relatedRecords) {
      const payload = member_code ? { ...decidedRecord.payload, member_code } : decidedRecord.payload;
      if (status === 'accepted') await applyRecord(context, { ...decidedRecord, payload });
      await updateRow(transaction, 'rejected_records', { id: decidedRecord.id, status });
    }
    return 'applied';
  },
});

export const rejectedRecordsTable: SyncTable = {
  name: 'rejected_records',
  rowSchema: rejectedRecordSchema,
  handlers: [decideHandler],
  uniqueConstraintErrors: {
    ...farmersTable.uniqueConstraintErrors,
    ...collectionsTable.uniqueConstraintErrors,
  },
};
