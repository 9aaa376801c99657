/** Applied items are retained in a table of their own, so that they slow no query on the queue. */
import { subDays } from 'date-fns/subDays';
import { and, eq, lt, lte, sql } from 'drizzle-orm';

import type { Db } from '../LocalDatabase';
import { retainedItems, syncItems } from '../tables/queueTables';
import { deleteItems } from './rebuildRows';

const RETENTION_DAY_COUNT = 30;

const itemJson = sql`json_object(
  'id', id, 'table', "table", 'op', op, 'action', action, 'row_id', row_id, 'payload', json(payload),
  'created_at', created_at
)`;
const changesJson = sql`(
  SELECT json_group_array(json_object(
    'table', "table", 'row_id', row_id, 'kind', kind, 'fields', json(fields), 'is_provisional', is_provisional
  ))
  FROM local_changes WHERE item_id = sync_items.id
)`;

/** Moves out of the queue the applied items whose effects a pull cycle at `pulledVersion` has delivered, or all. */
export async function retainAppliedItems(db: Db, now: Date, pulledVersion?: number): Promise<void> {
  const isDelivered = and(
    eq(syncItems.status, 'applied'),
    pulledVersion === undefined ? undefined : lte(syncItems.applied_version, pulledVersion),
  );
  const items = await db.select({ id: syncItems.id }).from(syncItems).where(isDelivered);
  if (items.length === 0) return;
  await db.run(sql`
    INSERT INTO ${retainedItems} (retained_at, item, changes)
    SELECT ${now.toISOString()}, ${itemJson}, ${changesJson} FROM ${syncItems}
    WHERE ${isDelivered} ORDER BY applied_version, position`);
  await deleteItems(
    db,
    items.map((item) => item.id),
  );
}

export async function deleteExpiredItems(db: Db, serverTime: Date): Promise<void> {
  const expiryTime = subDays(serverTime, RETENTION_DAY_COUNT).toISOString();
  await db.delete(retainedItems).where(lt(retainedItems.retained_at, expiryTime));
}
