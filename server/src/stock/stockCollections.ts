import { DomainError } from '../../../domain/errors';
import type { Collection } from '../collections/collectionsTable';
import type { Transaction } from '../database/transaction';

/** Throws `reference_not_found` unless every one of the distinct `collectionIds` exists. */
export async function getCollections(
  transaction: Transaction,
  collectionIds: string[],
): Promise<Collection[]> {
  const { rows } = await transaction.query<Collection>('SELECT * FROM collections WHERE id = ANY($1)', [
    collectionIds,
  ]);
  if (rows.length < collectionIds.length) throw new DomainError('reference_not_found');
  return rows;
}

/** Throws an error that names who received a collection, and where, when one has entered stock. */
export async function assertNoneReceived(transaction: Transaction, collectionIds: string[]): Promise<void> {
  const { rows } = await transaction.query<{ receipt_no: string; warehouse: string; member: string }>(
    `SELECT receipt_no, warehouses.name AS warehouse, members.name AS member
     FROM stock_movements
     JOIN collections ON collections.id = collection_id
     JOIN warehouses ON warehouses.id = warehouse_id
     JOIN members ON members.id = stock_movements.created_by
     WHERE collection_id = ANY($1)`,
    [collectionIds],
  );
  if (rows[0]) throw new DomainError('collection_already_received', rows[0]);
}
