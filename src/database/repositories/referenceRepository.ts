import { and, eq, ne } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { type DeductionTerms, setDeductionTermsOperation } from '../../../domain/deductions';
import { DomainError } from '../../../domain/errors';
import { saveCollectionPointOperation, saveCommodityOperation } from '../../../domain/referenceData';
import { saveWarehouseOperation } from '../../../domain/stock/warehouse';
import type { PayloadOf, SyncOperation } from '../../../domain/sync/operation';
import { getTimestampAfter } from '../../../domain/sync/timestamps';
import { saveBuyerOperation, saveVehicleOperation } from '../../../domain/trips/tripReferenceData';
import type { TableName } from '../../services/api/apiTypes';
import type { Db } from '../LocalDatabase';
import { buildUpdateChange, enqueueItem } from '../queue/enqueueItem';
import { enqueueSave } from '../queue/enqueueSave';
import { findRejectedItem } from '../queue/rejectedItems';
import { getRow } from '../rows';
import type { Page } from '../sqlHelpers';
import { commodities } from '../tables/referenceTables';
import { type SyncedTable, syncedTables } from '../tables/syncedTables';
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

async function assertUniqueName(db: Db, table: ReferenceTable, id: string, name: string): Promise<void> {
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

/** Replaces a commodity's terms. Receipts that are already issued keep theirs. */
export async function setDeductionTerms(
  context: WriteContext,
  id: string,
  terms: DeductionTerms,
): Promise<void> {
  const { db, now } = context;
  const commodity = await getRow(db, commodities, id);
  const payload = {
    ...terms,
    id,
    deductions_updated_at: getTimestampAfter(commodity.deductions_updated_at ?? undefined, now),
  };
  await enqueueItem(context, {
    operation: setDeductionTermsOperation,
    payload,
    changes: [buildUpdateChange('commodities', payload)],
    replacedItemId: (await findRejectedItem(db, setDeductionTermsOperation, id))?.id,
  });
}

const saveOperations = {
  commodities: saveCommodityOperation,
  collection_points: saveCollectionPointOperation,
  warehouses: saveWarehouseOperation,
  vehicles: saveVehicleOperation,
  buyers: saveBuyerOperation,
};

type SaveReferenceRow<Fields> = (context: WriteContext, id: string, fields: Fields) => Promise<void>;

function createSaveFunction<Name extends keyof typeof saveOperations>(
  tableName: Name,
): SaveReferenceRow<Omit<PayloadOf<(typeof saveOperations)[Name]>, 'id' | 'updated_at'> & { name: string }> {
  return async (context, id, fields) => {
    await assertUniqueName(context.db, syncedTables[tableName], id, fields.name);
    await enqueueSave<keyof typeof saveOperations, { id: string; name: string; updated_at: string }>(
      context,
      {
        table: tableName,
        operation: saveOperations[tableName],
        fields: { ...fields, id },
        creationDefaults: { archived: false },
      },
    );
  };
}

export const saveCommodity = createSaveFunction('commodities');
export const saveCollectionPoint = createSaveFunction('collection_points');
export const saveWarehouse = createSaveFunction('warehouses');
export const saveVehicle = createSaveFunction('vehicles');
export const saveBuyer = createSaveFunction('buyers');
