import type { Db } from './LocalDatabase';
import { lastSyncedAt, pullCursor } from './pulledRows';
import { replayRetainedItems } from './queue/replayedItems';
import { defineStoredValue } from './storedValues';

/** The server's epoch at the latest response. It outlives a sign-out, as the retained items do. */
export const syncEpoch = defineStoredValue<string>('syncEpoch');

/**
 * Stores the epoch of a response. When it shows that the server was restored, queues the retained items
 * again, makes the next pull start from nothing and returns true.
 */
export async function storeSyncEpoch(db: Db, epoch: string, now: Date): Promise<boolean> {
  const previousEpoch = await syncEpoch.get(db);
  if (epoch === previousEpoch) return false;
  await syncEpoch.set(db, epoch);
  if (previousEpoch === undefined) return false;

  await replayRetainedItems(db, now);
  await pullCursor.remove(db);
  await lastSyncedAt.remove(db);
  return true;
}
