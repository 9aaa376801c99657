import { and, eq, ne, not, or, type SQL, sql } from 'drizzle-orm';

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

/** True for an item that is not sent until the user corrects, retries or discards a rejected one. */
export const isBlockedItem = sql`(${eq(syncItems.status, 'rejected')} OR ${isHeldItem})`;

/** True for a provisional change of a blocked item. The query must join `localChanges` to `syncItems`. */
export const isRolledBackChange = sql`(${localChanges.is_provisional} IS TRUE AND ${isBlockedItem})`;

/** Matches the items of `itemIds` and the items that depend on them. */
export function isItemOrDependent(itemIds: readonly string[]): SQL {
  const isItem = isInList(syncItems.id, itemIds);
  return sql`(${isItem} OR ${syncItems.id} IN ${selectDependentIds(isItem)})`;
}

export function listDependentItems(db: Db, itemId: string): Promise<SyncItem[]> {
  return db
    .select()
    .from(syncItems)
    .where(sql`${syncItems.id} IN ${selectDependentIds(eq(syncItems.id, itemId))}`)
    .orderBy(syncItems.position);
}

interface RowUse {
  changedRowIds: string[];
  referencedRowIds: string[];
}

/**
 * For each new item, lists the items that it depends on: those that create a row which it changes or
 * references, and pending ones that change the same rows. A change that is rolled back makes no dependency.
 */
export async function listPrerequisiteIds(db: Db, rowUses: RowUse[]): Promise<string[][]> {
  const changedIds = rowUses.flatMap((use) => use.changedRowIds);
  const createsNeededRow = and(
    eq(localChanges.kind, 'create'),
    isInList(localChanges.row_id, [...changedIds, ...rowUses.flatMap((use) => use.referencedRowIds)]),
    ne(syncItems.status, 'applied'),
  );
  const changesSameRow = and(isInList(localChanges.row_id, changedIds), eq(syncItems.status, 'pending'));
  const changes = await db
    .select({ itemId: syncItems.id, rowId: localChanges.row_id, kind: localChanges.kind })
    .from(localChanges)
    .innerJoin(syncItems, eq(syncItems.id, localChanges.item_id))
    .where(and(or(createsNeededRow, changesSameRow), not(isRolledBackChange)));

  return rowUses.map(({ changedRowIds, referencedRowIds }) => {
    const [changed, referenced] = [new Set(changedRowIds), new Set(referencedRowIds)];
    const prerequisites = changes.filter(
      ({ rowId, kind }) => changed.has(rowId) || (kind === 'create' && referenced.has(rowId)),
    );
    return [...new Set(prerequisites.map((change) => change.itemId))];
  });
}
