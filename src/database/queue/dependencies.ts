import { and, eq, ne, or, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../LocalDatabase';
import { isInList } from '../sqlHelpers';
import { localChanges, type SyncItem, syncItems } from '../tables/queueTables';

/** Selects the ids of the items that depend, directly or not, on an item that matches `rootCondition`. */
function selectDependentIds(rootCondition: SQL): SQL {
  return sql`(
    WITH RECURSIVE dependents (id) AS (
      SELECT item_id FROM sync_item_dependencies WHERE depends_on_id IN (SELECT id FROM sync_items WHERE ${rootCondition})
      UNION
      SELECT item_id FROM sync_item_dependencies JOIN dependents ON depends_on_id = dependents.id
    )
    SELECT id FROM dependents
  )`;
}

/** True for an item that waits for a rejected item. */
export const isHeldItem = sql`${syncItems.id} IN ${selectDependentIds(eq(syncItems.status, 'rejected'))}`;

export function listDependentItems(db: Db, itemId: string): Promise<SyncItem[]> {
  return db
    .select()
    .from(syncItems)
    .where(sql`${syncItems.id} IN ${selectDependentIds(eq(syncItems.id, itemId))}`)
    .orderBy(syncItems.position);
}

/**
 * Lists the items that a new item depends on: those that create a row which it changes or references,
 * and pending ones that change the same rows. A rejected update is already rolled back, so it is not one.
 */
export async function listPrerequisiteIds(
  db: Db,
  changedRowIds: string[],
  referencedRowIds: string[],
): Promise<string[]> {
  const createsNeededRow = and(
    eq(localChanges.kind, 'create'),
    isInList(localChanges.row_id, [...changedRowIds, ...referencedRowIds]),
    ne(syncItems.status, 'applied'),
  );
  const changesSameRow = and(isInList(localChanges.row_id, changedRowIds), eq(syncItems.status, 'pending'));
  const items = await db
    .selectDistinct({ id: syncItems.id })
    .from(localChanges)
    .innerJoin(syncItems, eq(syncItems.id, localChanges.item_id))
    .where(or(createsNeededRow, changesSameRow));
  return items.map((item) => item.id);
}
