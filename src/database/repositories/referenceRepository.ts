import { and, eq, ne } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { DomainError } from '../../../domain/errors';
import {
  type CollectionPointFields,
  type CommodityFields,
  saveCollectionPointOperation,
  saveCommodityOperation,
} from '../../../domain/referenceData';
import type { SyncOperation } from '../../../domain/sync/operation';
import type { TableName } from '../../services/api/apiTypes';
import type { Db } from '../LocalDatabase';
import { enqueueItem } from '../queue/enqueueItem';
import { enqueueSave } from '../queue/enqueueSave';
import type { Page } from '../sqlHelpers';
import { collectionPoints, commodities } from '../tables/referenceTables';
import type { SyncedTable } from '../tables/syncedTables';
import type { WriteContext } from '../writeContext';

export type ReferenceTable = SyncedTable & { name: SQLiteColumn; archived: SQLiteColumn };
export type ArchiveOperation = SyncOperation<{ id: string; archived: boolean }>;

/** Lists entries by name, archived ones last. */
export function listReferenceRows<Table extends ReferenceTable>(
  db: Db,
  table: Table,
  { offset, limit }: Page,
): Promise<Table['$inferSelect'][]> {
  return db
    .select()
    .from<ReferenceTable>(table)
    .orderBy(table.archived, table.name)
    .limit(limit)
    .offset(offset);
}

/** Lists the entries that a new record may use. */
export function listActiveReferenceRows<Table extends ReferenceTable>(
  db: Db,
  table: Table,
): Promise<Table['$inferSelect'][]> {
  return db.select().from<ReferenceTable>(table).where(eq(table.archived, false)).orderBy(table.name);
}

export async function assertUniqueName(
  db: Db,
  table: ReferenceTable,
  id: string,
  name: string,
): Promise<void> {
  if (await db.$count(table, and(eq(table.name, name), ne(table.id, id), ne(table.sync_state, 'rejected')))) {
    throw new DomainError('duplicate_name', { field: 'name' });
  }
}

export function setArchived(
  context: WriteContext,
  operation: ArchiveOperation,
  id: string,
  archived: boolean,
): Promise<void> {
  return enqueueItem(context, {
    operation,
    payload: { id, archived },
    changes: [{ table: operation.table as TableName, row_id: id, kind: 'update', fields: { archived } }],
  });
}

export async function saveCommodity(
  context: WriteContext,
  id: string,
  fields: CommodityFields,
): Promise<void> {
  await assertUniqueName(context.db, commodities, id, fields.name);
  await enqueueSave(context, {
    table: 'commodities',
    operation: saveCommodityOperation,
    fields: { ...fields, id },
    creationDefaults: { archived: false },
  });
}

export async function saveCollectionPoint(
  context: WriteContext,
  id: string,
  fields: CollectionPointFields,
): Promise<void> {
  await assertUniqueName(context.db, collectionPoints, id, fields.name);
  await enqueueSave(context, {
    table: 'collection_points',
    operation: saveCollectionPointOperation,
    fields: { ...fields, id },
    creationDefaults: { archived: false },
  });
}
