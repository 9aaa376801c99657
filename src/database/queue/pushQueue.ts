import { and, eq, lte, not, sql } from 'drizzle-orm';

import type { Failure, PushItem, PushResponse } from '../../services/api/apiTypes';
import type { Db } from '../LocalDatabase';
import { isInList } from '../sqlHelpers';
import { syncItemDependencies, syncItems } from '../tables/queueTables';
import { isHeldItem } from './dependencies';
import { deleteItems, listChangedRows, rebuildRows } from './rebuildRows';

/** Lists the first `limit` pending items that no rejected item holds back. */
export async function listNextBatch(db: Db, limit: number): Promise<PushItem[]> {
  const { id, table, op, action, payload } = syncItems;
  const items: PushItem[] = await db
    .select({ id, table, op, action, payload })
    .from(syncItems)
    .where(and(eq(syncItems.status, 'pending'), not(isHeldItem)))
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

export async function storePushResults(db: Db, { results, version }: PushResponse): Promise<void> {
  const appliedIds = results.filter((result) => result.status !== 'rejected').map((result) => result.id);
  await db
    .update(syncItems)
    .set({ status: 'applied', applied_version: version, last_error: null })
    .where(isInList(syncItems.id, appliedIds));

  for (const result of results) {
    if (result.status !== 'rejected') continue;
    const { code, params } = result.error;
    // An item whose dependency was rejected was not tried. It stays pending, and is now held back.
    const changes =
      code === 'dependency_rejected'
        ? { attempts: 0, last_error: null }
        : { status: 'rejected' as const, last_error: { code, params } };
    await db.update(syncItems).set(changes).where(eq(syncItems.id, result.id));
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
    .where(and(eq(syncItems.status, 'pending'), not(isHeldItem)));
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
