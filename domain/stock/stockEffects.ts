/** What each warehouse action does. The device shows these effects at once, and the server stores them. */
import Big from 'big.js';

import type { CollectionStatus } from '../collection';
import { negateDecimal, sumDecimals } from '../decimal';
import { DomainError } from '../errors';
import { buildMovement, deriveId, type NewMovement, WEIGHING_DIFFERENCE_REASON } from './movement';
import {
  findByStockKey,
  formatStockKey,
  getCollectionLine,
  getCollectionLoad,
  type StockLine,
  type WeighedCollection,
} from './stockLine';
import type { AdjustmentMethod, AdjustmentPayload, DispatchPayload, ReceivePayload } from './stockOperations';

export interface CollectionState {
  id: string;
  status: CollectionStatus;
  trip_id: string | null;
}

export interface StockCollection extends CollectionState, WeighedCollection {
  receipt_no: string;
  collection_point_id: string;
  collected_at: string;
}

export interface StockEffects {
  /** In posting order, and all in one warehouse. */
  movements: NewMovement[];
  collectionUpdates: CollectionState[];
}

/** The fields that all movements of one action share. */
type SharedMovementFields = Pick<NewMovement, 'warehouse_id' | 'trip_id' | 'created_at'>;

/** Returns the reason why `collection` cannot be received or loaded, or null when it can. */
export function getAvailabilityError({ status, trip_id, receipt_no }: StockCollection): DomainError | null {
  if (status !== 'recorded') return new DomainError('collection_not_available', { receipt_no, status });
  return trip_id === null ? null : new DomainError('collection_on_trip', { receipt_no });
}

export function assertCollectionsAvailable(collections: readonly StockCollection[]): void {
  for (const collection of collections) {
    const error = getAvailabilityError(collection);
    if (error) throw error;
  }
}

/** Builds one movement for each collection, oldest first. A collection enters stock once, so it decides the id. */
export function buildIntakeMovements(
  collections: readonly StockCollection[],
  fields: SharedMovementFields & Pick<NewMovement, 'kind'>,
): NewMovement[] {
  return [...collections]
    .sort((first, second) =>
      first.collected_at + first.receipt_no < second.collected_at + second.receipt_no ? -1 : 1,
    )
    .map((collection) =>
      buildMovement({
        ...fields,
        ...getCollectionLine(collection),
        id: deriveId(collection.id, 'intake'),
        collection_id: collection.id,
      }),
    );
}

export function getWeighingDifference(weighedKg: string, expectedKg: string): string {
  return sumDecimals([weighedKg, negateDecimal(expectedKg)]);
}

/** Lists the lines of `load` that were weighed at another quantity, with the signed difference as `qty_kg`. */
export function listWeighingDifferences(
  load: readonly StockLine[],
  weighedLoad: readonly StockLine[],
): StockLine[] {
  return load.flatMap((line) => {
    const weighedKg = findByStockKey(weighedLoad, line)?.qty_kg;
    if (weighedKg === undefined || new Big(weighedKg).eq(line.qty_kg)) return [];
    return { ...line, qty_kg: getWeighingDifference(weighedKg, line.qty_kg) };
  });
}

/** Builds an adjustment for each line of `load` that was weighed at another quantity. */
export function buildWeighingAdjustments(
  parentId: string,
  { load, weighedLoad }: { load: readonly StockLine[]; weighedLoad: readonly StockLine[] },
  fields: SharedMovementFields,
): NewMovement[] {
  return listWeighingDifferences(load, weighedLoad).map((difference) =>
    buildMovement({
      ...fields,
      ...difference,
      id: deriveId(parentId, `weighing ${formatStockKey(difference)}`),
      kind: 'adjustment',
      reason: WEIGHING_DIFFERENCE_REASON,
    }),
  );
}

export function getReceiveEffects(
  payload: ReceivePayload,
  collections: readonly StockCollection[],
): StockEffects {
  assertCollectionsAvailable(collections);
  const fields = { warehouse_id: payload.warehouse_id, trip_id: null, created_at: payload.created_at };
  const loads = { load: getCollectionLoad(collections), weighedLoad: payload.weighed_load };
  return {
    movements: [
      ...buildIntakeMovements(collections, { ...fields, kind: 'receipt' }),
      ...buildWeighingAdjustments(payload.id, loads, fields),
    ],
    collectionUpdates: collections.map(({ id }) => ({ id, status: 'in_warehouse', trip_id: null })),
  };
}

export function getDispatchEffects(payload: DispatchPayload): StockEffects {
  const movement = buildMovement({ ...payload, kind: 'dispatch', qty_kg: negateDecimal(payload.qty_kg) });
  return { movements: [movement], collectionUpdates: [] };
}

/** Returns the signed change that entering `qtyKg` with `method` makes to `balanceKg`. */
export function getAdjustmentDifference(method: AdjustmentMethod, qtyKg: string, balanceKg: string): string {
  if (method === 'count') return getWeighingDifference(qtyKg, balanceKg);
  return method === 'decrease' ? negateDecimal(qtyKg) : qtyKg;
}

export function getAdjustmentEffects(
  { method, expected_balance_kg: expectedBalanceKg, ...fields }: AdjustmentPayload,
  balanceKg: string,
): StockEffects {
  if (method === 'count' && (expectedBalanceKg === null || !new Big(expectedBalanceKg).eq(balanceKg))) {
    throw new DomainError('stock_count_outdated', { balance_kg: balanceKg });
  }
  const differenceKg = getAdjustmentDifference(method, fields.qty_kg, balanceKg);
  if (new Big(differenceKg).eq(0)) throw new DomainError('stock_unchanged', { field: 'qty_kg' });
  return {
    movements: [buildMovement({ ...fields, kind: 'adjustment', qty_kg: differenceKg })],
    collectionUpdates: [],
  };
}
