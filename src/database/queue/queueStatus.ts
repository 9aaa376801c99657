import { and, count, desc, eq, getTableColumns, ne, sql } from 'drizzle-orm';

import type { Db } from '../LocalDatabase';
import type { Page } from '../sqlHelpers';
import { type SyncItem, syncItems } from '../tables/queueTables';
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
