import { and, eq, exists, not, type SQL } from 'drizzle-orm';

import type { PullResponse, Schemas, TableName } from '../services/api/apiTypes';
import type { Db } from './LocalDatabase';
import { markAcceptedItemsApplied } from './queue/pushQueue';
import { rebuildRows } from './queue/rebuildRows';
import { deleteExpiredItems, retainAppliedItems } from './queue/retainedItems';
import { agentSyncStatus } from './repositories/reports/agentSync';
import { deleteInBatches, isInList, replaceRows } from './sqlHelpers';
import { defineStoredValue } from './storedValues';
import { cropSeasons, farms, observations } from './tables/farmTables';
import { type Row, serverCopies } from './tables/queueTables';
import { type SyncedTable, syncedTables, tableNames } from './tables/syncedTables';

/**
 * How far the first pull cycle has come. `required`: reference data, rates or farmers are missing.
 * `history`: collections can be recorded, but totals are incomplete.
 */
export type InitialPullPhase = 'required' | 'history' | 'complete';

export const pullCursor = defineStoredValue<string>('pullCursor');
export const lastSyncedAt = defineStoredValue<string>('lastSyncedAt');
/** The stored share of the latest cycle that needed several pages, from 0 to 1. */
export const pullProgress = defineStoredValue<number>('pullProgress');
const initialPullPhase = defineStoredValue<InitialPullPhase>('initialPullPhase');

export async function getInitialPullPhase(db: Db): Promise<InitialPullPhase> {
  return (await initialPullPhase.get(db)) ?? 'required';
}

/** Stores rows of the server. A row with local changes takes them as its new server copy. */
export async function storeServerRows(db: Db, tableName: TableName, rows: readonly Row[]): Promise<void> {
  if (rows.length === 0) return;
  await replaceRows(db, syncedTables[tableName], rows, { sync_state: 'synced' });

  const hasCopies = await db
    .select({ rowId: serverCopies.row_id })
    .from(serverCopies)
    .where(eq(serverCopies.table, tableName))
    .limit(1)
    .get();
  if (!hasCopies) return;
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const copyKeys = await db
    .select({ table: serverCopies.table, row_id: serverCopies.row_id })
    .from(serverCopies)
    .where(and(eq(serverCopies.table, tableName), isInList(serverCopies.row_id, [...rowsById.keys()])));
  await replaceRows(
    db,
    serverCopies,
    copyKeys.map((key) => ({ ...key, row: rowsById.get(key.row_id) })),
  );
  await rebuildRows(db, copyKeys);
}

/** Treats the rows that match `condition` as absent from the server. A row that a queued item creates stays. */
async function removeServerRows(db: Db, tableName: TableName, condition: SQL): Promise<void> {
  const table: SyncedTable = syncedTables[tableName];
  const matchingRow = db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.id, serverCopies.row_id), condition));
  const copyKeys = await db
    .update(serverCopies)
    .set({ row: null })
    .where(and(eq(serverCopies.table, tableName), exists(matchingRow)))
    .returning({ table: serverCopies.table, row_id: serverCopies.row_id });
  await deleteInBatches(db, table, condition);
  await rebuildRows(db, copyKeys);
}

/** Removes what a reassignment took away from a field officer. */
async function applyFarmAccess(
  db: Db,
  { managed_farm_ids: farmIds, reads_all_farms }: Schemas['FarmAccess'],
): Promise<void> {
  await removeServerRows(db, 'observations', not(isInList(observations.farm_id, farmIds)));
  if (reads_all_farms) return;
  await removeServerRows(db, 'crop_seasons', not(isInList(cropSeasons.farm_id, farmIds)));
  await removeServerRows(db, 'farms', not(isInList(farms.id, farmIds)));
}

/** Deletes the cursor and every pulled row except `retainedRowIds`. Queued items and the rows that they create stay. */
export async function clearPulledRows(db: Db, retainedRowIds: string[]): Promise<void> {
  for (const tableName of tableNames) {
    await removeServerRows(db, tableName, not(isInList(syncedTables[tableName].id, retainedRowIds)));
  }
  for (const value of [pullCursor, pullProgress, lastSyncedAt, initialPullPhase, agentSyncStatus]) {
    await value.remove(db);
  }
}

/** Stores a page with its cursor. `profileRowIds` are the member's own rows, which the app needs during a reset. */
export async function storePulledPage(db: Db, page: PullResponse, profileRowIds: string[]): Promise<void> {
  if (page.is_reset) await clearPulledRows(db, profileRowIds);
  for (const tableName of tableNames) await storeServerRows(db, tableName, page.tables[tableName] ?? []);
  if (page.farm_access) await applyFarmAccess(db, page.farm_access);
  await markAcceptedItemsApplied(db, page.tables.rejected_records ?? [], page.version);
  await pullCursor.set(db, page.cursor);
  if (page.progress !== undefined) await pullProgress.set(db, page.progress);

  if (!page.has_more) {
    await retainAppliedItems(db, new Date(page.server_time), page.version);
    await deleteExpiredItems(db, new Date(page.server_time));
    await initialPullPhase.set(db, 'complete');
    await lastSyncedAt.set(db, page.server_time);
  } else if (!page.has_more_required && (await getInitialPullPhase(db)) === 'required') {
    await initialPullPhase.set(db, 'history');
  }
}
