import Big from 'big.js';

import { negateDecimal, sumDecimals } from '../decimal';
import { listWeighingDifferences } from '../stock/stockEffects';
import type { StockLine } from '../stock/stockLine';

/** Shortages and excesses are kept apart, so that one does not hide the other. */
export interface WeighingLoss {
  /** All that arrived by its recorded weight, whether it was weighed again or not. */
  recordedKg: string;
  shortageKg: string;
  excessKg: string;
}

/** `differencesKg` holds weighed minus recorded weights. */
export function summarizeWeighings(recordedKg: string, differencesKg: readonly string[]): WeighingLoss {
  return {
    recordedKg,
    shortageKg: sumDecimals(differencesKg.filter((value) => new Big(value).lt(0)).map(negateDecimal)),
    excessKg: sumDecimals(differencesKg.filter((value) => new Big(value).gt(0))),
  };
}

/** Lists the lines of a delivered trip that were weighed at another quantity, with the difference as `qty_kg`. */
export function listTransitDifferences(trip: { load: StockLine[]; weighed_load: StockLine[] }): StockLine[] {
  return listWeighingDifferences(trip.load, trip.weighed_load);
}

/** Returns the shortage as a percentage of the recorded weight, with 2 decimals. */
export function calculateLossPercent({ recordedKg, shortageKg }: WeighingLoss): string {
  return new Big(recordedKg).eq(0) ? '0.00' : new Big(shortageKg).times(100).div(recordedKg).toFixed(2);
}
