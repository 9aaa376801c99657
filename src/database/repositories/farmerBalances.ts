import { and, eq, inArray, ne, not, sql } from 'drizzle-orm';

import { sumDecimals } from '../../../domain/decimal';
import type { FarmerTotals } from '../../../domain/ledger/balance';
import { paymentKinds } from '../../../domain/ledger/ledgerEntry';
import type { Db } from '../LocalDatabase';
import { isInList, sumHundredths } from '../sqlHelpers';
import { collections } from '../tables/collections';
import { ledgerEntries } from '../tables/ledgerTables';
import { countsInTotals } from './collectionQueries';

/** A rejected entry counts in no total. */
export const isCountedEntry = ne(ledgerEntries.sync_state, 'rejected');

/** A rejected reversal has no row, because it is provisional. */
export const isReversedEntry = sql`EXISTS (
  SELECT 1 FROM ledger_entries reversal WHERE reversal.reversed_entry_id = ledger_entries.id
)`;

export const isEffectivePayment = and(inArray(ledgerEntries.kind, paymentKinds), not(isReversedEntry));
const isEffectiveCorrection = and(eq(ledgerEntries.kind, 'correction'), not(isReversedEntry));

/** Sums the records of `farmerIds`. The returned function gives zeros for a farmer without records. */
export async function loadFarmerTotals(
  db: Db,
  farmerIds: readonly string[],
): Promise<(farmerId: string) => FarmerTotals> {
  const collectionSums = await db
    .select({ farmerId: collections.farmer_id, supplied: sumHundredths(collections.net_payable) })
    .from(collections)
    .where(and(isInList(collections.farmer_id, farmerIds), countsInTotals))
    .groupBy(collections.farmer_id);
  const entrySums = await db
    .select({
      farmerId: ledgerEntries.farmer_id,
      paid: sumHundredths(sql`iif(${isEffectivePayment}, ${ledgerEntries.amount}, 0)`),
      corrections: sumHundredths(sql`iif(${isEffectiveCorrection}, ${ledgerEntries.balance_change}, 0)`),
      change: sumHundredths(ledgerEntries.balance_change),
    })
    .from(ledgerEntries)
    .where(and(isInList(ledgerEntries.farmer_id, farmerIds), isCountedEntry))
    .groupBy(ledgerEntries.farmer_id);

  const suppliedByFarmerId = new Map(collectionSums.map((sums) => [sums.farmerId, sums.supplied]));
  const entrySumsByFarmerId = new Map(entrySums.map((sums) => [sums.farmerId, sums]));
  return (farmerId) => {
    const supplied = suppliedByFarmerId.get(farmerId) ?? '0.00';
    const { paid = '0.00', corrections = '0.00', change = '0.00' } = entrySumsByFarmerId.get(farmerId) ?? {};
    return { supplied, paid, corrections, balance: sumDecimals([supplied, change]) };
  };
}

export async function getFarmerTotals(db: Db, farmerId: string): Promise<FarmerTotals> {
  return (await loadFarmerTotals(db, [farmerId]))(farmerId);
}
