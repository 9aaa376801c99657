import Big from 'big.js';
import { v5 as createNameBasedUuid } from 'uuid';

import { roundToHundredths, sumDecimals } from '../decimal';
import { DomainError } from '../errors';
import type { StockLine } from './stockLine';

export const movementKinds = ['receipt', 'dispatch', 'adjustment', 'transfer_in', 'transfer_out'] as const;
export type MovementKind = (typeof movementKinds)[number];

/** The `reason` of an adjustment that a weighed quantity adds. The app translates it. */
export const WEIGHING_DIFFERENCE_REASON = 'Weighing difference';

/** A movement before it is posted, which gives it a sequence number and a balance. `qty_kg` is signed. */
export interface NewMovement extends StockLine {
  id: string;
  warehouse_id: string;
  kind: MovementKind;
  collection_id: string | null;
  trip_id: string | null;
  buyer_id: string | null;
  sale_rate_per_kg: string | null;
  reason: string | null;
  created_at: string;
}

type OptionalField = 'collection_id' | 'trip_id' | 'buyer_id' | 'sale_rate_per_kg' | 'reason';

export function buildMovement(fields: Omit<NewMovement, OptionalField> & Partial<NewMovement>): NewMovement {
  return {
    collection_id: null,
    trip_id: null,
    buyer_id: null,
    sale_rate_per_kg: null,
    reason: null,
    ...fields,
  };
}

/**
 * Derives the id of a side effect from the row that causes it, so that a device and the server agree on it.
 * It is a version 8 UUID: the timestamp of `parentId`, which keeps index writes together, and then a hash.
 */
export function deriveId(parentId: string, name: string): string {
  return `${parentId.slice(0, 14)}8${createNameBasedUuid(name, parentId).slice(15)}`;
}

export function isOutgoing(movement: { qty_kg: string }): boolean {
  return new Big(movement.qty_kg).lt(0);
}

export function calculateSaleValue(qtyKg: string, saleRatePerKg: string): string {
  return roundToHundredths(new Big(qtyKg).abs().times(saleRatePerKg));
}

/** Returns the balance after `movement`. Throws `insufficient_stock` when an outgoing movement takes it below 0. */
export function calculateBalanceAfter(balanceKg: string, movement: StockLine, warehouseName: string): string {
  const balanceAfterKg = sumDecimals([balanceKg, movement.qty_kg]);
  if (isOutgoing(movement) && new Big(balanceAfterKg).lt(0)) {
    throw new DomainError('insufficient_stock', {
      field: 'qty_kg',
      available_kg: balanceKg,
      commodity: movement.commodity,
      grade: movement.grade,
      warehouse: warehouseName,
    });
  }
  return balanceAfterKg;
}
