import { and, eq, lte, not, sql } from 'drizzle-orm';

import type { Failure, PushItem, PushResponse, ServerRow } from '../../services/api/apiTypes';
import type { Db } from '../LocalDatabase';
import { isInList } from '../sqlHelpers';
import { syncItemDependencies, syncItems } from '../tables/queueTables';
import { isHeldItem } from './dependencies';
import { isPhotoItem } from './photoQueue';
import { deleteItems, listChangedRows, rebuildRows } from './rebuildRows';

const isReadyToPush = and(eq(syncItems.status, 'pending'), not(isPhotoItem), not(isHeldItem));

/** Lists the first `limit` pending items that no rejected item holds back. */
export async function listNextBatch(db: Db, limit: number): Promise<PushItem[]> {
  const { id, table, op, action, payload } = syncItems;
  const items: PushItem[] = await db
    .select({ id, table, op, action, payload })
    .from(syncItems)
    .where(isReadyToPush)
    .orderBy(syncItems.position)
    .limit(limit);
  if (items.length === 0) return [];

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

export async function storePushResults(db: Db, { results, version }: PushResponse): Promise<void> {
  const appliedIds = results.filter((result) => result.status !== 'rejected').map((result) => result.id);
  await markItemsApplied(db, appliedIds, version);

  for (const result of results) {
    // An item whose dependency was rejected was not tried. It stays pending, and is now held back.
    if (result.status === 'rejected' && result.error.code !== 'dependency_rejected') {
      await markItemRejected(db, result.id, result.error);
    }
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

/** Deletes the applied items whose effects a pull cycle at `pulledVersion` has delivered. */
export async function releaseAppliedItems(db: Db, pulledVersion: number): Promise<void> {
  const items = await db
    .select({ id: syncItems.id })
    .from(syncItems)
    .where(and(eq(syncItems.status, 'applied'), lte(syncItems.applied_version, pulledVersion)));
  await deleteItems(
    db,
    items.map((item) => item.id),
  );
}
