import { and, eq } from 'drizzle-orm';

import { recordCollectionOperation } from '../../../domain/collection';
import { recordPaymentOperation } from '../../../domain/ledger/ledgerEntry';
import { getOperationKey, type SyncOperation } from '../../../domain/sync/operation';
import type { TableName } from '../../services/api/apiTypes';
import type { Db } from '../LocalDatabase';
import { isInList } from '../sqlHelpers';
import { type SyncItem, syncItems } from '../tables/queueTables';
import { rejectedRecords } from '../tables/reviewTables';
import type { WriteContext } from '../writeContext';
import { listDependentItems } from './dependencies';
import { deleteItems, listChangedRows, rebuildRows } from './rebuildRows';

export type RejectedItem<Payload> = Omit<SyncItem, 'payload'> & { payload: Payload };

export async function listRejectedItems<Payload extends { id: string }>(
  db: Db,
  operation: SyncOperation<Payload>,
  rowIds: string[],
): Promise<RejectedItem<Payload>[]> {
  const items = await db
    .select()
    .from(syncItems)
    .where(
      and(
        isInList(syncItems.row_id, rowIds),
        eq(syncItems.table, operation.table as TableName),
        eq(syncItems.action, operation.action),
        eq(syncItems.status, 'rejected'),
      ),
    );
  return items as RejectedItem<Payload>[];
}

export async function findRejectedItem<Payload extends { id: string }>(
  db: Db,
  operation: SyncOperation<Payload>,
  rowId: string,
): Promise<RejectedItem<Payload> | undefined> {
  return (await listRejectedItems(db, operation, [rowId]))[0];
}

/** Lists the later items of the same operation and row, which wait behind `rejectedItem`, in queue order. */
export async function listHeldRepeats(db: Db, rejectedItem: Omit<SyncItem, 'payload'>): Promise<SyncItem[]> {
  const dependents = await listDependentItems(db, rejectedItem.id);
  return dependents.filter(
    (item) => item.row_id === rejectedItem.row_id && getOperationKey(item) === getOperationKey(rejectedItem),
  );
}

/** Queues a rejected item again. It takes a new id, because the server answers the old one from its record. */
export async function retryRejectedItem({ db, createUuid }: WriteContext, itemId: string): Promise<void> {
  const newItemId = createUuid();
  await db
    .update(syncItems)
    .set({ id: newItemId, status: 'pending', attempts: 0, last_error: null })
    .where(and(eq(syncItems.id, itemId), eq(syncItems.status, 'rejected')));
  await rebuildRows(db, await listChangedRows(db, [newItemId]));
}

const receiptOperationKeys = [recordCollectionOperation, recordPaymentOperation].map(getOperationKey);

export interface DiscardImpact {
  dependentCount: number;
  /** Dependent receipts and payments are in farmers' hands, so they forbid the discard until the admin dismisses them. */
  dependentReceiptCount: number;
}

async function getImpactOnDependents(db: Db, dependents: SyncItem[]): Promise<DiscardImpact> {
  const receiptIds = dependents
    .filter((item) => receiptOperationKeys.includes(getOperationKey(item)))
    .map((item) => item.id);
  const dismissedCount = await db.$count(
    rejectedRecords,
    and(isInList(rejectedRecords.item_id, receiptIds), eq(rejectedRecords.status, 'dismissed')),
  );
  return { dependentCount: dependents.length, dependentReceiptCount: receiptIds.length - dismissedCount };
}

export async function getDiscardImpact(db: Db, itemId: string): Promise<DiscardImpact> {
  return getImpactOnDependents(db, await listDependentItems(db, itemId));
}

/** Discards a rejected item with the items that depend on it. */
export async function discardRejectedItem({ db }: WriteContext, itemId: string): Promise<void> {
  const item = await db.select().from(syncItems).where(eq(syncItems.id, itemId)).get();
  if (item?.status !== 'rejected')
    throw new Error(`Item ${itemId} is not rejected, so the server may have applied it`);
  const dependents = await listDependentItems(db, itemId);
  if ((await getImpactOnDependents(db, dependents)).dependentReceiptCount > 0)
    throw new Error(`Receipts depend on item ${itemId}`);
  await deleteItems(db, [itemId, ...dependents.map((dependent) => dependent.id)]);
}
