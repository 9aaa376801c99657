import { z } from 'zod';

import { DomainError } from '../../../domain/errors';
import { parseInput } from '../../../domain/fields';
import { hasPermission } from '../../../domain/permissions';
import { getOperationKey } from '../../../domain/sync/operation';
import type { MemberContext } from '../auth/authenticateMember';
import { translateDatabaseError } from '../database/translateDatabaseError';
import { keepRejectedRecord } from '../review/rejectedRecords';
import type { HandlerOutcome, SyncHandler, SyncTable } from './syncTable';
import { syncTables } from './syncTables';

const operationSchema = z.object({
  table: z.string(),
  op: z.string(),
  action: z.string(),
  payload: z.unknown(),
});

const handlersByKey = new Map(
  syncTables.flatMap((table) =>
    table.handlers.map((handler) => [getOperationKey(handler.operation), { table, handler }]),
  ),
);

/** Runs `handler` in a savepoint, so that a rejection leaves no partial write and the batch continues. */
async function runHandler(
  context: MemberContext,
  { table, handler }: { table: SyncTable; handler: SyncHandler },
  payload: { id: string },
): Promise<HandlerOutcome> {
  const { transaction, member } = context;
  await transaction.query('SAVEPOINT sync_item');
  try {
    if (!hasPermission(member, handler.operation.permission)) throw new DomainError('permission_denied');
    const outcome = await handler.apply(context, payload);
    await transaction.query('RELEASE SAVEPOINT sync_item');
    return outcome;
  } catch (error) {
    const rejection =
      error instanceof DomainError ? error : translateDatabaseError(error, table.uniqueConstraintErrors);
    if (!rejection) throw error;
    await transaction.query('ROLLBACK TO SAVEPOINT sync_item; RELEASE SAVEPOINT sync_item');
    if (handler.keepsRejectedPayload)
      await keepRejectedRecord(transaction, table.name, payload, rejection.code);
    throw rejection;
  }
}

/** Validates and applies one sync item. Throws a DomainError when the item is rejected. */
export async function applyItem(context: MemberContext, item: unknown): Promise<HandlerOutcome> {
  const { payload, ...operation } = parseInput(operationSchema, item);
  const target = handlersByKey.get(getOperationKey(operation));
  if (!target) throw new DomainError('unknown_operation');
  return runHandler(context, target, parseInput(target.handler.operation.payloadSchema, payload));
}
