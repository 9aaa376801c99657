import { z } from 'zod';

import { DomainError } from '../../../domain/errors';
import { parseInput } from '../../../domain/fields';
import { hasPermission } from '../../../domain/permissions';
import { getOperationKey } from '../../../domain/sync/operation';
import type { MemberContext } from '../auth/authenticateMember';
import { getRow } from '../database/rows';
import { translateDatabaseError } from '../database/translateDatabaseError';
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

export interface ParsedItem {
  table: SyncTable;
  handler: SyncHandler;
  payload: { id: string };
}

/** Finds an item's handler and validates its payload. Throws a DomainError when either fails. */
export function parseItem(item: unknown): ParsedItem {
  const { payload, ...operation } = parseInput(operationSchema, item);
  const target = handlersByKey.get(getOperationKey(operation));
  if (!target) throw new DomainError('unknown_operation');
  return { ...target, payload: parseInput(target.handler.operation.payloadSchema, payload) };
}

/** Runs the handler in a savepoint, so that a rejection leaves no partial write. Returns a rejection's error. */
export async function applyItem(
  context: MemberContext,
  { table, handler, payload }: ParsedItem,
  needsRow = false,
): Promise<HandlerOutcome | DomainError> {
  const { transaction, member } = context;
  if (!hasPermission(member, handler.operation.permission)) return new DomainError('permission_denied');
  await transaction.query('SAVEPOINT sync_item');
  try {
    if (needsRow) await getRow(transaction, table.name, payload.id);
    const outcome = await handler.apply(context, payload);
    await transaction.query('RELEASE SAVEPOINT sync_item');
    return outcome;
  } catch (error) {
    const rejection =
      error instanceof DomainError ? error : translateDatabaseError(error, table.uniqueConstraintErrors);
    if (!rejection) throw error;
    await transaction.query('ROLLBACK TO SAVEPOINT sync_item; RELEASE SAVEPOINT sync_item');
    return rejection;
  } finally {
    if (!handler.keepsReadCache) context.readCache.clear();
  }
}
