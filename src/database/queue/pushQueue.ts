import { and, eq, inArray, not, or, sql } from 'drizzle-orm';

import type { Failure, PushItem, PushResponse, ServerRow } from '../../services/api/apiTypes';
import type { Db } from '../LocalDatabase';
import { isInList } from '../sqlHelpers';
import { syncItemDependencies, syncItems } from '../tables/queueTables';
import { isHeldItem } from './dependencies';
import { isPhotoItem } from './photoQueue';
import { listChangedRows, rebuildRows } from './rebuildRows';

const isReviewable = inArray(syncItems.table, [
  'collections',
  'observations',
  'farmers',
  'farms',
  'crop_seasons',
  'ledger_entries',
]);
const isReportedAsHeld = sql`(${syncItems.last_error} ->> 'code' IS 'dependency_rejected')`;

/** A held item that the admin could accept is sent once, so that it does not exist on this device alone. */
const isReadyToPush = and(
  eq(syncItems.status, 'pending'),
  not(isPhotoItem),
  or(not(isHeldItem), and(isReviewable, not(isReportedAsHeld))),
);

/** A save of a missing row creates it. After a restore, that would make its editor the row's creator. */
const isReplayedEdit = sql`(${syncItems}.replay_until IS NOT NULL AND EXISTS (
  SELECT 1 FROM local_changes WHERE item_id = ${syncItems}.id AND row_id = ${syncItems}.row_id AND kind = 'update'
))`;

/** A full batch is then about 500,000 characters, which gzip to what a 400 kbit/s link carries in a few seconds. */
const BATCH_CHARACTERS_PER_ITEM = 1000;

/** Counts the ready items that fit in a batch: at most `limit`, and fewer when they are large. */
async function countBatchItems(db: Db, limit: number): Promise<number> {
  const items = await db
    .select({ characterCount: sql<number>`length(${syncItems.payload})` })
    .from(syncItems)
    .where(isReadyToPush)
    .orderBy(syncItems.position)
    .limit(limit);
  let characterCount = 0;
  for (const [index, item] of items.entries()) {
    characterCount += item.characterCount;
    if (characterCount >= limit * BATCH_CHARACTERS_PER_ITEM) return index + 1;
  }
  return items.length;
}

/** Lists the first items that are ready to be sent, at most `limit`. */
export async function listNextBatch(db: Db, limit: number): Promise<PushItem[]> {
  const itemCount = await countBatchItems(db, limit);
  if (itemCount === 0) return [];
  const { id, table, op, action, payload, replay_until } = syncItems;
  const rows = await db
    .select({
      id,
      table,
      op,
      action,
      payload,
      replay_until,
      isHeld: sql`${isHeldItem}`.mapWith(Boolean),
      needsRow: sql`${isReplayedEdit}`.mapWith(Boolean),
    })
    .from(syncItems)
    .where(isReadyToPush)
    .orderBy(syncItems.position)
    .limit(itemCount);

  const items = rows.map(({ isHeld, needsRow, replay_until: replayUntil, ...item }): PushItem => ({
    ...item,
    ...(isHeld && { is_held: true }),
    ...(replayUntil !== null && { is_replay: true }),
    ...(needsRow && { needs_row: true }),
  }));
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const dependencies = await db
    .select()
    .from(syncItemDependencies)
    .where(isInList(syncItemDependencies.item_id, [...itemsById.keys()]));
  for (const { item_id, depends_on_id } of dependencies) {
    const item = itemsById.get(item_id);
    if (item && itemsById.has(depends_on_id)) item.depends_on = [...(item.depends_on ?? []), depends_on_id];
  }
  return items;
}

export async function markItemsApplied(db: Db, itemIds: string[], version: number): Promise<void> {
  await db
    .update(syncItems)
    .set({ status: 'applied', applied_version: version, last_error: null })
    .where(isInList(syncItems.id, itemIds));
}

export async function markItemRejected(db: Db, itemId: string, { code, params }: Failure): Promise<void> {
  await db
    .update(syncItems)
    .set({ status: 'rejected', last_error: { code, params } })
    .where(eq(syncItems.id, itemId));
}

/** The server has not tried the item. It stays pending, behind its rejected dependency. */
async function markItemReportedAsHeld(db: Db, itemId: string): Promise<void> {
  await db
    .update(syncItems)
    .set({ last_error: { code: 'dependency_rejected', params: {} } })
    .where(and(eq(syncItems.id, itemId), isReviewable));
}

export async function storePushResults(db: Db, { results, version }: PushResponse): Promise<void> {
  const appliedIds = results.filter((result) => result.status !== 'rejected').map((result) => result.id);
  await markItemsApplied(db, appliedIds, version);

  for (const result of results) {
    if (result.status !== 'rejected') continue;
    if (result.error.code === 'dependency_rejected') await markItemReportedAsHeld(db, result.id);
    else await markItemRejected(db, result.id, result.error);
  }
  await rebuildRows(
    db,
    await listChangedRows(
      db,
      results.map((result) => result.id),
    ),
  );
}

/** Counts a failed request against every item that is ready to be sent, because each waits behind it. */
export async function recordFailedAttempt(db: Db, failure: Failure): Promise<void> {
  await db
    .update(syncItems)
    .set({ attempts: sql`${syncItems.attempts} + 1`, last_error: failure })
    .where(isReadyToPush);
}

/** Treats the unsynced items that the admin has accepted as applied, which also frees the items behind them. */
export async function markAcceptedItemsApplied(
  db: Db,
  records: ServerRow<'rejected_records'>[],
  version: number,
): Promise<void> {
  const itemIds = records.filter((record) => record.status === 'accepted').map((record) => record.item_id);
  if (itemIds.length > 0) await markItemsApplied(db, itemIds, version);
}
