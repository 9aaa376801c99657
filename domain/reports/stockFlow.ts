import { sumDecimals } from '../decimal';
import type { MovementKind } from '../stock/movement';

export const stockFlowTerms = ['opening', 'inbound', 'outbound', 'adjustments', 'closing'] as const;
export type StockFlowTerm = (typeof stockFlowTerms)[number];

/** Signed kg, so `outbound` is at most 0, and the first four terms add up to `closing`. */
export type StockFlow = Record<StockFlowTerm, string>;

export const movementKindsByTerm = {
  inbound: ['receipt', 'transfer_in'],
  outbound: ['dispatch', 'transfer_out'],
  adjustments: ['adjustment'],
} satisfies Partial<Record<StockFlowTerm, MovementKind[]>>;

export function sumStockFlows(flows: readonly StockFlow[]): StockFlow {
  const sumTerm = (term: StockFlowTerm): string => sumDecimals(flows.map((flow) => flow[term]));
  return {
    opening: sumTerm('opening'),
    inbound: sumTerm('inbound'),
    outbound: sumTerm('outbound'),
    adjustments: sumTerm('adjustments'),
    closing: sumTerm('closing'),
  };
}
