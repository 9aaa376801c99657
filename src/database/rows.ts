import { eq } from 'drizzle-orm';

import { DomainError } from '../../domain/errors';
import type { Db } from './LocalDatabase';
import { isInList } from './sqlHelpers';
import type { SyncedTable } from './tables/syncedTables';

export function findRow<Table extends SyncedTable>(
  db: Db,
  table: Table,
  id: string,
): Promise<Table['$inferSelect'] | undefined> {
  return db.select().from<SyncedTable>(table).where(eq(table.id, id)).get();
}

/** Throws `row_not_found` when the row does not exist. */
export async function getRow<Table extends SyncedTable>(
  db: Db,
  table: Table,
  id: string,
): Promise<Table['$inferSelect']> {
  const row = await findRow(db, table, id);
  if (!row) throw new DomainError('row_not_found');
  return row;
}

/** Omits the ids that have no row. */
export function listRowsByIds<Table extends SyncedTable>(
  db: Db,
  table: Table,
  ids: readonly string[],
): Promise<Table['$inferSelect'][]> {
  return db.select().from<SyncedTable>(table).where(isInList(table.id, ids));
}
