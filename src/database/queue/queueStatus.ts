import { and, count, desc, eq, getTableColumns, ne, sql } from 'drizzle-orm';

import type { Db } from '../LocalDatabase';
import { isInList, type Page } from '../sqlHelpers';
import { localChanges, type SyncItem, syncItems } from '../tables/queueTables';
import { isHeldItem } from './dependencies';

const FAILED_ATTEMPT_COUNT = 5;

/** `held`: waits for a rejected item. `failed`: 5 or more requests failed; it is still retried. */
export type QueueItemState = 'pending' | 'held' | 'failed' | 'rejected';
export type UnsyncedItem = SyncItem & { state: QueueItemState };

const itemState = sql<QueueItemState>`CASE
  WHEN ${eq(syncItems.status, 'rejected')} THEN 'rejected'
  WHEN ${isHeldItem} THEN 'held'
  WHEN ${syncItems.attempts} >= ${FAILED_ATTEMPT_COUNT} THEN 'failed'
  ELSE 'pending' END`;

export async function hasHeldItem(db: Db, rowId: string): Promise<boolean> {
  return (await db.$count(syncItems, and(eq(syncItems.row_id, rowId), isHeldItem))) > 0;
}

/** Lists those of `rowIds` that a queued item creates, and that the server has not accepted yet. */
export async function listUnsyncedCreationIds(db: Db, rowIds: readonly string[]): Promise<string[]> {
  const creations = await db
    .select({ rowId: localChanges.row_id })
    .from(localChanges)
    .innerJoin(syncItems, eq(syncItems.id, localChanges.item_id))
    .where(
      and(
        isInList(localChanges.row_id, rowIds),
        eq(localChanges.kind, 'create'),
        ne(syncItems.status, 'applied'),
      ),
    );
  return creations.map((creation) => creation.rowId);
}

export interface QueueCounts {
  /** Items that are still to be sent, failed and held ones included. */
  waitingCount: number;
  rejectedCount: number;
}

export async function getQueueCounts(db: Db): Promise<QueueCounts> {
  const groups = await db
    .select({ status: syncItems.status, itemCount: count() })
    .from(syncItems)
    .groupBy(syncItems.status);
  const getCount = (status: SyncItem['status']): number =>
    groups.find((group) => group.status === status)?.itemCount ?? 0;
  return { waitingCount: getCount('pending'), rejectedCount: getCount('rejected') };
}

/** Lists rejected items first, then the others in sending order. */
export function listUnsyncedItems(db: Db, { offset, limit }: Page): Promise<UnsyncedItem[]> {
  return db
    .select({ ...getTableColumns(syncItems), state: itemState })
    .from(syncItems)
    .where(ne(syncItems.status, 'applied'))
    .orderBy(desc(eq(syncItems.status, 'rejected')), syncItems.position)
    .limit(limit)
    .offset(offset);
}
