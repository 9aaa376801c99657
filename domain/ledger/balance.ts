import Big from 'big.js';

/** One farmer's totals over all dates, with reversals applied: `balance` = `supplied` + `corrections` − `paid`. */
export interface FarmerTotals {
  /** The net payable of the collections that count in totals. */
  supplied: string;
  /** Payments and advances. */
  paid: string;
  corrections: string;
  /** Positive when the organisation owes the farmer, and negative when the farmer owes. */
  balance: string;
}

export type BalanceStatus = 'due' | 'owes' | 'settled';

export function getBalanceStatus(balance: string): BalanceStatus {
  if (new Big(balance).eq(0)) return 'settled';
  return new Big(balance).gt(0) ? 'due' : 'owes';
}

/** Returns the part of a payment of `amount` that `balance` does not cover, or null when it covers all. */
export function calculateExcess(amount: string, balance: string): string | null {
  const excess = new Big(amount).minus(getBalanceStatus(balance) === 'due' ? balance : 0);
  return excess.gt(0) ? excess.toFixed(2) : null;
}

const RECENT_SYNC_MS = 15 * 60 * 1000;

/** After this interval, another phone may have paid the dues that this one shows. */
export function hasSyncedRecently(lastSyncedAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(lastSyncedAt) <= RECENT_SYNC_MS;
}
