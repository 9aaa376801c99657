import { DomainError } from '../../../domain/errors';
import { calculateBalanceAfter, type NewMovement } from '../../../domain/stock/movement';
import type { StockEffects } from '../../../domain/stock/stockEffects';
import { findByStockKey } from '../../../domain/stock/stockLine';
import type { Db } from '../LocalDatabase';
import { buildCreateChange, buildUpdateChange, type LocalChange } from '../queue/enqueueItem';
import { getRow, listRowsByIds } from '../rows';
import { type Collection, collections } from '../tables/collections';
import { warehouses } from '../tables/stockTables';
import type { WriteContext } from '../writeContext';
import { getBalanceState } from './stockBalances';

/** Throws `row_not_found` unless every one of `collectionIds` is on the device. */
export async function getCollections(db: Db, collectionIds: readonly string[]): Promise<Collection[]> {
  const rows = await listRowsByIds(db, collections, collectionIds);
  if (rows.length < new Set(collectionIds).size) throw new DomainError('row_not_found');
  return rows;
}

export function markProvisional(change: LocalChange): LocalChange {
  return { ...change, is_provisional: true };
}

async function buildMovementChanges(
  { db, memberId }: WriteContext,
  movements: NewMovement[],
): Promise<LocalChange[]> {
  if (!movements[0]) return [];
  const warehouse = await getRow(db, warehouses, movements[0].warehouse_id);
  const { balances, nextProvisionalSequence } = await getBalanceState(db, warehouse.id);
  return movements.map((movement, index) => {
    const balance = findByStockKey(balances, movement);
    if (!balance) throw new DomainError('row_not_found');
    balance.qty_kg = calculateBalanceAfter(balance.qty_kg, movement, warehouse.name);
    const posting = {
      sequence: nextProvisionalSequence + index,
      balance_kg: balance.qty_kg,
      created_by: memberId,
    };
    return buildCreateChange('stock_movements', { ...movement, ...posting });
  });
}

/** Converts the effects of one action into local changes. Throws `insufficient_stock` as the server would. */
export async function buildStockChanges(
  context: WriteContext,
  effects: StockEffects,
): Promise<LocalChange[]> {
  return [
    ...effects.collectionUpdates.map((update) => buildUpdateChange('collections', update)),
    ...(await buildMovementChanges(context, effects.movements)),
  ].map(markProvisional);
}
