import { z } from 'zod';

import { DomainError } from '../../../domain/errors';
import { MAX_PUSH_ITEM_COUNT } from '../../../domain/sync/operation';
import type { MemberContext } from '../auth/authenticateMember';
import type { Transaction } from '../database/transaction';
import { defineMemberEndpoint } from '../http/endpoint';
import { createErrorBody, errorSchema } from '../http/errorResponse';
import { isKeptForReview } from '../review/acceptableHandlers';
import { closeReplacedRecords, keepRejectedRecord, type TriedItem } from '../review/rejectedRecordsTable';
import { applyItem, type ParsedItem, parseItem } from './applyItem';
import { syncEpochSchema } from './cursor';
import { readSyncState } from './readChanges';

const itemIdSchema = z.string().regex(/^[\w-]{1,64}$/);

const itemSchema = z
  .looseObject({
    id: itemIdSchema,
    depends_on: z
      .array(itemIdSchema)
      .optional()
      .meta({ description: 'Ids of earlier items in this request' }),
    is_held: z
      .boolean()
      .optional()
      .meta({ description: 'Depends on an item that an earlier request had rejected' }),
    is_replay: z
      .boolean()
      .optional()
      .meta({ description: 'Was saved before a restore. A rejection is not final, and is not recorded.' }),
    needs_row: z
      .boolean()
      .optional()
      .meta({ description: 'Reject a save of a missing row, and do not create it' }),
  })
  .meta({ id: 'SyncItem', description: 'The other fields are those of one SyncOperation.' });
type Item = z.output<typeof itemSchema>;

/** A request needs only each item's id, so that one bad item cannot fail the others. */
const requestItemSchema = itemSchema.or(z.looseObject({ id: itemIdSchema }));
type RequestItem = z.output<typeof requestItemSchema>;

const resultSchema = z
  .discriminatedUnion('status', [
    z.object({ id: z.string(), status: z.enum(['applied', 'superseded']) }),
    z.object({ id: z.string(), status: z.literal('rejected'), error: errorSchema }),
  ])
  .meta({ id: 'SyncResult' });
type Result = z.output<typeof resultSchema>;

function createRejection(item: RequestItem, error: DomainError): Result {
  return { id: item.id, status: 'rejected', error: createErrorBody(error) };
}

/** Applies an item, unless its dependency was rejected. `triedItem` is absent when it could not be parsed. */
async function resolveItem(
  context: MemberContext,
  item: Item,
  hasRejectedDependency: boolean,
): Promise<{ result: Result; triedItem?: TriedItem }> {
  let parsedItem: ParsedItem;
  try {
    parsedItem = parseItem(item);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { result: createRejection(item, error) };
  }

  const { handler, payload } = parsedItem;
  const triedItem = { itemId: item.id, operation: handler.operation, payload };
  const outcome = hasRejectedDependency
    ? new DomainError('dependency_rejected')
    : await applyItem(context, parsedItem, item.needs_row);
  if (!(outcome instanceof DomainError)) return { result: { id: item.id, status: outcome }, triedItem };
  if (isKeptForReview(handler, outcome.code)) await keepRejectedRecord(context, triedItem, outcome);
  return { result: createRejection(item, outcome), triedItem };
}

async function loadRecordedResults(
  transaction: Transaction,
  items: RequestItem[],
): Promise<Map<string, Result>> {
  const { rows } = await transaction.query<{ result: Result }>(
    'SELECT result FROM sync_results WHERE item_id = ANY($1)',
    [items.map((item) => item.id)],
  );
  return new Map(rows.map(({ result }) => [result.id, result]));
}

async function recordResults(transaction: Transaction, results: Result[]): Promise<void> {
  await transaction.query(
    'INSERT INTO sync_results (item_id, result) SELECT * FROM unnest($1::text[], $2::json[])',
    [results.map((result) => result.id), results.map((result) => JSON.stringify(result))],
  );
}

async function pushItems(context: MemberContext, items: RequestItem[]): Promise<Result[]> {
  const { transaction } = context;
  const resultsById = await loadRecordedResults(transaction, items);
  const isRejected = (itemId: string): boolean => resultsById.get(itemId)?.status === 'rejected';
  const finalResults: Result[] = [];
  const triedItems: TriedItem[] = [];

  for (const requestItem of items) {
    if (resultsById.has(requestItem.id)) continue;
    const { data: item, error } = itemSchema.safeParse(requestItem);
    if (!item) {
      const field = String(error.issues[0]?.path[0]);
      resultsById.set(
        requestItem.id,
        createRejection(requestItem, new DomainError('invalid_field', { field, reason: 'Malformed' })),
      );
      continue;
    }
    const hasRejectedDependency = item.is_held === true || (item.depends_on?.some(isRejected) ?? false);
    const { result, triedItem } = await resolveItem(context, item, hasRejectedDependency);
    resultsById.set(item.id, result);
    // An item behind a rejected one is sent again under the same id, once its dependency is corrected.
    // So is a rejected replay, once another device has replayed what it needs.
    const mayBeSentAgain = hasRejectedDependency || (item.is_replay === true && result.status === 'rejected');
    if (!mayBeSentAgain) finalResults.push(result);
    if (triedItem) triedItems.push(triedItem);
  }

  await recordResults(transaction, finalResults);
  await closeReplacedRecords(transaction, triedItems, [...resultsById.keys()].filter(isRejected));
  return items.flatMap((item) => resultsById.get(item.id) ?? []);
}

export const pushEndpoint = defineMemberEndpoint(
  {
    method: 'post',
    path: '/sync',
    summary: 'Apply queued items in order',
    writesSyncedRows: true,
    inputSchema: z.object({
      items: z.array(requestItemSchema).max(MAX_PUSH_ITEM_COUNT),
      sync_epoch: syncEpochSchema.optional(),
    }),
    outputSchema: z
      .object({
        results: z
          .array(resultSchema)
          .meta({ description: 'Empty when the request names another sync_epoch' }),
        sync_epoch: syncEpochSchema,
        version: z.int().meta({ description: 'A pull cycle at this version or later includes the effects' }),
      })
      .meta({ id: 'PushResponse' }),
  },
  async (context, { items, sync_epoch }) => {
    const { version, syncEpoch } = await readSyncState(context.transaction);
    // After a restore, the device first replays the earlier items on which these may depend.
    const isEpochOutdated = sync_epoch !== undefined && sync_epoch !== syncEpoch;
    return {
      results: isEpochOutdated ? [] : await pushItems(context, items),
      version,
      sync_epoch: syncEpoch,
    };
  },
);
