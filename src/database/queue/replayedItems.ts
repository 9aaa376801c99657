/** After the server is restored from a backup, each device replays its retained items. */
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, isNotNull, min, notInArray, or, sql } from 'drizzle-orm';

import type { Db } from '../LocalDatabase';
import { replaceRows } from '../sqlHelpers';
import { localChanges, retainedItems, syncItems } from '../tables/queueTables';
import { rejectedRecords } from '../tables/reviewTables';
import { saveServerCopies } from './enqueueItem';
import { isPhotoItem } from './photoQueue';
import { listChangedRows, rebuildRows } from './rebuildRows';
import { retainAppliedItems } from './retainedItems';

/** How long a replayed item waits for other devices to replay the rows that it needs. */
const REPLAY_DAY_COUNT = 7;

/** Queues the retained items ahead of the others. They keep their ids, so the server skips those that it has. */
export async function replayRetainedItems(db: Db, now: Date): Promise<void> {
  await retainAppliedItems(db, now);
  const replay_until = addDays(now, REPLAY_DAY_COUNT).toISOString();
  // Unsent items may also need rows that the restore erased. An upload names no epoch, so it may already have failed.
  await db
    .update(syncItems)
    .set({ replay_until })
    .where(or(eq(syncItems.status, 'pending'), isPhotoItem));

  // The restore may have erased a held receipt from the admin's list, so it is reported again.
  await db.update(syncItems).set({ last_error: null }).where(eq(syncItems.status, 'pending'));

  const entries = await db.select().from(retainedItems).orderBy(retainedItems.sequence);
  const firstItem = await db
    .select({ position: min(syncItems.position) })
    .from(syncItems)
    .get();
  const firstPosition = (firstItem?.position ?? 0) - entries.length;
  await replaceRows(
    db,
    syncItems,
    entries.map(({ item }, index) => ({
      ...item,
      position: firstPosition + index,
      status: 'pending',
      attempts: 0,
      replay_until,
    })),
  );

  const changes = entries.flatMap(({ item, changes }) =>
    changes.map((change) => ({ ...change, item_id: item.id })),
  );
  await saveServerCopies(db, changes);
  await replaceRows(db, localChanges, changes);
  await rebuildRows(db, changes);
  await db.delete(retainedItems);
}

/**
 * Queues the rejected replays again, except those that the admin dismissed, and returns their number.
 * One whose time is over is sent a last time as an ordinary item.
 */
export async function retryRejectedReplays(db: Db, now: Date): Promise<number> {
  const dismissedItemIds = db
    .select({ id: rejectedRecords.item_id })
    .from(rejectedRecords)
    .where(eq(rejectedRecords.status, 'dismissed'));
  const items = await db
    .update(syncItems)
    .set({
      status: 'pending',
      last_error: null,
      replay_until: sql`iif(${gt(syncItems.replay_until, now.toISOString())}, replay_until, NULL)`,
    })
    .where(
      and(
        eq(syncItems.status, 'rejected'),
        isNotNull(syncItems.replay_until),
        notInArray(syncItems.id, dismissedItemIds),
      ),
    )
    .returning({ id: syncItems.id });
  const itemIds = items.map((item) => item.id);
  if (itemIds.length > 0) await rebuildRows(db, await listChangedRows(db, itemIds));
  return itemIds.length;
}
