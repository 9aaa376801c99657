import { and, eq, max, sql } from 'drizzle-orm';

import { parseInput } from '../../../domain/fields';
import type { SyncOperation } from '../../../domain/sync/operation';
import type { ServerRow, TableName } from '../../services/api/apiTypes';
import type { Db } from '../LocalDatabase';
import { listRowsByIds } from '../rows';
import { isInList, replaceRows } from '../sqlHelpers';
import {
  localChanges,
  type RowFields,
  serverCopies,
  syncItemDependencies,
  syncItems,
} from '../tables/queueTables';
import { type SyncedTable, syncedTables } from '../tables/syncedTables';
import type { WriteContext } from '../writeContext';
import { listDependentItems, listPrerequisiteIds } from './dependencies';
import { deleteItems, listChangedRows, rebuildRows, type RowKey } from './rebuildRows';

export interface LocalChange extends RowKey {
  kind: 'create' | 'update';
  fields: RowFields;
  /** Rolls the change back while its item is rejected or held, even when it is a creation. */
  is_provisional?: boolean;
}

export function buildCreateChange<Name extends TableName>(table: Name, row: ServerRow<Name>): LocalChange {
  return { table, row_id: row.id, kind: 'create', fields: row };
}

export function buildUpdateChange<Name extends TableName>(
  table: Name,
  fields: Partial<ServerRow<Name>> & { id: string },
): LocalChange {
  return { table, row_id: fields.id, kind: 'update', fields };
}

export interface NewItem<Payload extends { id: string }> {
  operation: SyncOperation<Payload>;
  payload: Payload;
  /** What the server will do with the payload, side effects included. At most one change for each row. */
  changes: LocalChange[];
  /** Ids of other rows that must exist on the server before this item is applied. */
  referencedRowIds?: string[];
  /** Waits for the creation of the changed rows, but not for their edits, which may be rejected. */
  ignoresPendingEdits?: boolean;
  /** A rejected item that this one corrects. Its dependents then depend on this item. */
  replacedItemId?: string;
}

const nextPosition = sql`(SELECT coalesce(max(position), 0) + 1 FROM sync_items)`;

/** A row without a server copy has no local changes, so its current state is the server's. */
export async function saveServerCopies(db: Db, keys: RowKey[]): Promise<void> {
  for (const tableName of new Set(keys.map((key) => key.table))) {
    const table: SyncedTable = syncedTables[tableName];
    const rowIds = keys.filter((key) => key.table === tableName).map((key) => key.row_id);
    const copies = await db
      .select({ rowId: serverCopies.row_id })
      .from(serverCopies)
      .where(and(eq(serverCopies.table, tableName), isInList(serverCopies.row_id, rowIds)));
    const copiedIds = new Set(copies.map((copy) => copy.rowId));
    const rowsById = new Map((await listRowsByIds(db, table, rowIds)).map((row) => [row.id, row]));
    await replaceRows(
      db,
      serverCopies,
      rowIds
        .filter((rowId) => !copiedIds.has(rowId))
        .map((rowId) => ({ table: tableName, row_id: rowId, row: rowsById.get(rowId) })),
    );
  }
}

/** Stores items with their dependencies and changes, and returns their ids. No item depends on `excludedIds`. */
async function appendItems<Payload extends { id: string }>(
  { db, now, createUuid }: WriteContext,
  items: NewItem<Payload>[],
  excludedIds: string[],
): Promise<string[]> {
  const prerequisiteIds = await listPrerequisiteIds(
    db,
    items.map(({ changes, referencedRowIds = [], ignoresPendingEdits }) => {
      const changedRowIds = changes.map((change) => change.row_id);
      return ignoresPendingEdits
        ? { changedRowIds: [], referencedRowIds: [...changedRowIds, ...referencedRowIds] }
        : { changedRowIds, referencedRowIds };
    }),
  );
  const lastItem = await db
    .select({ position: max(syncItems.position) })
    .from(syncItems)
    .get();
  const entries = items.map((item, index) => ({
    ...item,
    id: createUuid(),
    position: (lastItem?.position ?? 0) + index + 1,
    dependsOnIds: prerequisiteIds[index]?.filter((itemId) => !excludedIds.includes(itemId)) ?? [],
  }));

  await replaceRows(
    db,
    syncItems,
    entries.map(({ id, position, operation: { table, op, action, payloadSchema }, payload }) => ({
      id,
      position,
      table,
      op,
      action,
      row_id: payload.id,
      payload: parseInput(payloadSchema, payload),
      status: 'pending',
      attempts: 0,
      created_at: now.toISOString(),
    })),
  );
  await replaceRows(
    db,
    syncItemDependencies,
    entries.flatMap(({ id, dependsOnIds }) =>
      dependsOnIds.map((itemId) => ({ item_id: id, depends_on_id: itemId })),
    ),
  );
  await saveServerCopies(
    db,
    items.flatMap((item) => item.changes),
  );
  await replaceRows(
    db,
    localChanges,
    entries.flatMap(({ id, changes }) => changes.map((change) => ({ ...change, item_id: id }))),
  );
  return entries.map((entry) => entry.id);
}

/** Queues a correction. The dependents of the rejected item then wait for it, at the end of the queue. */
async function replaceItem<Payload extends { id: string }>(
  context: WriteContext,
  item: NewItem<Payload>,
  replacedItemId: string,
): Promise<void> {
  const { db } = context;
  const dependentIds = (await listDependentItems(db, replacedItemId)).map((dependent) => dependent.id);
  const ids = await appendItems(context, [item], [replacedItemId, ...dependentIds]);
  await db
    .update(syncItemDependencies)
    .set({ depends_on_id: ids[0] })
    .where(eq(syncItemDependencies.depends_on_id, replacedItemId));
  for (const dependentId of dependentIds) {
    await db.update(syncItems).set({ position: nextPosition }).where(eq(syncItems.id, dependentId));
  }
  await deleteItems(db, [replacedItemId]);
  await rebuildRows(db, await listChangedRows(db, ids));
}

/**
 * Validates writes, appends them to the queue and applies their changes to the local rows, in a number
 * of statements that does not grow with `items`. No item may change or reference a row that another changes.
 */
export async function enqueueItems<Payload extends { id: string }>(
  context: WriteContext,
  items: NewItem<Payload>[],
): Promise<void> {
  for (const item of items) if (item.replacedItemId) await replaceItem(context, item, item.replacedItemId);
  const newItems = items.filter((item) => !item.replacedItemId);
  if (newItems.length === 0) return;
  await appendItems(context, newItems, []);
  await rebuildRows(
    context.db,
    newItems.flatMap((item) => item.changes),
  );
}

export function enqueueItem<Payload extends { id: string }>(
  context: WriteContext,
  item: NewItem<Payload>,
): Promise<void> {
  return enqueueItems(context, [item]);
}
