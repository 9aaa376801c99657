import { and, eq, not, notExists } from 'drizzle-orm';

import type { TableName } from '../../services/api/apiTypes';
import type { Db } from '../LocalDatabase';
import { isInList, replaceRows } from '../sqlHelpers';
import { localChanges, type Row, serverCopies, syncItems } from '../tables/queueTables';
import { type SyncedTable, syncedTables } from '../tables/syncedTables';
import { isItemOrDependent, isRolledBackChange } from './dependencies';
import { projectRow, type QueuedChange } from './projectRow';

export interface RowKey {
  table: TableName;
  row_id: string;
}

async function loadChangesByRowId(
  db: Db,
  tableName: TableName,
  rowIds: string[],
): Promise<Map<string, QueuedChange[]>> {
  const changes = await db
    .select({
      rowId: localChanges.row_id,
      kind: localChanges.kind,
      fields: localChanges.fields,
      status: syncItems.status,
    })
    .from(localChanges)
    .innerJoin(syncItems, eq(syncItems.id, localChanges.item_id))
    .where(
      and(eq(localChanges.table, tableName), isInList(localChanges.row_id, rowIds), not(isRolledBackChange)),
    )
    .orderBy(syncItems.position);

  const changesByRowId = new Map(rowIds.map((rowId): [string, QueuedChange[]] => [rowId, []]));
  for (const change of changes) changesByRowId.get(change.rowId)?.push(change);
  return changesByRowId;
}

async function rebuildTableRows(db: Db, tableName: TableName, rowIds: string[]): Promise<void> {
  const table: SyncedTable = syncedTables[tableName];
  const isRequestedCopy = and(eq(serverCopies.table, tableName), isInList(serverCopies.row_id, rowIds));
  const copies = await db.select().from(serverCopies).where(isRequestedCopy);
  const changesByRowId = await loadChangesByRowId(db, tableName, rowIds);

  const rows: Row[] = [];
  const absentRowIds: string[] = [];
  for (const copy of copies) {
    const row = projectRow(copy.row, changesByRowId.get(copy.row_id) ?? []);
    if (row) rows.push(row);
    else absentRowIds.push(copy.row_id);
  }
  await replaceRows(db, table, rows);
  if (absentRowIds.length > 0) await db.delete(table).where(isInList(table.id, absentRowIds));

  const changesOfCopy = db.select().from(localChanges).where(eq(localChanges.row_id, serverCopies.row_id));
  await db.delete(serverCopies).where(and(isRequestedCopy, notExists(changesOfCopy)));
}

/** Recomputes rows from their server copies and local changes. A row without changes converges on its copy. */
export async function rebuildRows(db: Db, rowKeys: readonly RowKey[]): Promise<void> {
  for (const tableName of new Set(rowKeys.map((key) => key.table))) {
    const rowIds = rowKeys.filter((key) => key.table === tableName).map((key) => key.row_id);
    await rebuildTableRows(db, tableName, rowIds);
  }
}

/** Lists the rows that the items change, and those of their dependents, which a rejection or a retry also affects. */
export function listChangedRows(db: Db, itemIds: readonly string[]): Promise<RowKey[]> {
  return db
    .selectDistinct({ table: localChanges.table, row_id: localChanges.row_id })
    .from(localChanges)
    .innerJoin(syncItems, eq(syncItems.id, localChanges.item_id))
    .where(isItemOrDependent(itemIds));
}

/** Deletes items and removes their local changes from the rows. */
export async function deleteItems(db: Db, itemIds: readonly string[]): Promise<void> {
  if (itemIds.length === 0) return;
  const rowKeys = await listChangedRows(db, itemIds);
  await db.delete(syncItems).where(isInList(syncItems.id, itemIds));
  await rebuildRows(db, rowKeys);
}
