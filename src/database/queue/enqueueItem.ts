import { and, eq, sql } from 'drizzle-orm';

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
  /** A rejected item that this one corrects. Its dependents then depend on this item. */
  replacedItemId?: string;
}

const nextPosition = sql`(SELECT coalesce(max(position), 0) + 1 FROM sync_items)`;

/** A row without a server copy has no local changes, so its current state is the server's. */
async function saveServerCopies(db: Db, keys: RowKey[]): Promise<void> {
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

/** Validates a write, appends it to the queue and applies its changes to the local rows. */
export async function enqueueItem<Payload extends { id: string }>(
  { db, now, createUuid }: WriteContext,
  { operation, payload, changes, referencedRowIds = [], replacedItemId }: NewItem<Payload>,
): Promise<void> {
  const id = createUuid();
  const dependents = replacedItemId ? await listDependentItems(db, replacedItemId) : [];
  const excludedIds = new Set([replacedItemId, ...dependents.map((item) => item.id)]);
  const changedRowIds = changes.map((change) => change.row_id);
  const prerequisiteIds = await listPrerequisiteIds(db, changedRowIds, referencedRowIds);

  await db.insert(syncItems).values({
    id,
    position: nextPosition,
    table: operation.table as TableName,
    op: operation.op,
    action: operation.action,
    row_id: payload.id,
    payload: parseInput(operation.payloadSchema, payload),
    status: 'pending',
    attempts: 0,
    created_at: now.toISOString(),
  });
  await replaceRows(
    db,
    syncItemDependencies,
    prerequisiteIds
      .filter((itemId) => !excludedIds.has(itemId))
      .map((itemId) => ({ item_id: id, depends_on_id: itemId })),
  );
  await saveServerCopies(db, changes);
  await replaceRows(
    db,
    localChanges,
    changes.map((change) => ({ ...change, item_id: id })),
  );

  if (replacedItemId) {
    await db
      .update(syncItemDependencies)
      .set({ depends_on_id: id })
      .where(eq(syncItemDependencies.depends_on_id, replacedItemId));
    for (const dependent of dependents) {
      await db.update(syncItems).set({ position: nextPosition }).where(eq(syncItems.id, dependent.id));
    }
    await deleteItems(db, [replacedItemId]);
  }
  await rebuildRows(db, dependents.length > 0 ? await listChangedRows(db, [id]) : changes);
}
