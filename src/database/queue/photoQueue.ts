import { and, eq, ne, sql } from 'drizzle-orm';

import { uploadPhotoOperation } from '../../../domain/observation';
import type { Failure } from '../../services/api/apiTypes';
import type { Db } from '../LocalDatabase';
import { type SyncItem, syncItems } from '../tables/queueTables';

export const isPhotoItem = eq(syncItems.action, uploadPhotoOperation.action);

const hasUnappliedDependency = sql`EXISTS (
  SELECT 1 FROM sync_item_dependencies JOIN sync_items AS prerequisite ON prerequisite.id = depends_on_id
  WHERE item_id = ${syncItems}.id AND prerequisite.status != 'applied'
)`;

/** Lists the pending uploads whose observation is on the server. Those that failed least come first. */
export function listReadyPhotoItems(db: Db): Promise<SyncItem[]> {
  return db
    .select()
    .from(syncItems)
    .where(and(eq(syncItems.status, 'pending'), isPhotoItem, sql`NOT ${hasUnappliedDependency}`))
    .orderBy(syncItems.attempts, syncItems.position);
}

export async function listUnsentPhotoIds(db: Db): Promise<string[]> {
  const items = await db
    .select({ photoId: syncItems.row_id })
    .from(syncItems)
    .where(and(isPhotoItem, ne(syncItems.status, 'applied')));
  return items.map((item) => item.photoId);
}

export async function recordFailedUpload(db: Db, itemId: string, failure: Failure): Promise<void> {
  await db
    .update(syncItems)
    .set({ attempts: sql`${syncItems.attempts} + 1`, last_error: failure })
    .where(eq(syncItems.id, itemId));
}
