/** These read the balance cache, so `refreshBalanceCache` must run first. */
import { and, count, eq, gt, lt, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../LocalDatabase';
import { isInList, type Page, sumHundredths } from '../sqlHelpers';
import { type Farmer, farmers } from '../tables/farmers';
import { cachedBalances } from '../tables/ledgerTables';
import { matchesFarmerSearch } from './farmerRepository';

export interface BalanceFilter {
  status: 'due' | 'owes';
  searchText: string;
}

export interface FarmerBalance {
  farmer: Farmer;
  balance: string;
  unpaidSince: string | null;
}

export interface BalanceSummary {
  farmerCount: number;
  /** A positive amount, for either status. */
  total: string;
}

function matchesFilter({ status, searchText }: BalanceFilter): SQL | undefined {
  const compare = status === 'due' ? gt : lt;
  return and(compare(cachedBalances.balance, '0'), matchesFarmerSearch(searchText));
}

/** Lists dues oldest first, and debts largest first. Deleted farmers are included. */
export function listBalances(db: Db, filter: BalanceFilter, page: Page): Promise<FarmerBalance[]> {
  return db
    .select({ farmer: farmers, balance: cachedBalances.balance, unpaidSince: cachedBalances.unpaid_since })
    .from(cachedBalances)
    .innerJoin(farmers, eq(farmers.id, cachedBalances.farmer_id))
    .where(matchesFilter(filter))
    .orderBy(
      filter.status === 'due' ? cachedBalances.unpaid_since : cachedBalances.balance,
      farmers.name,
      farmers.id,
    )
    .limit(page.limit)
    .offset(page.offset);
}

export async function getBalanceSummary(db: Db, filter: BalanceFilter): Promise<BalanceSummary> {
  const summary = await db
    .select({ farmerCount: count(), total: sumHundredths(sql`abs(${cachedBalances.balance})`) })
    .from(cachedBalances)
    .innerJoin(farmers, eq(farmers.id, cachedBalances.farmer_id))
    .where(matchesFilter(filter))
    .get();
  return summary as BalanceSummary;
}

export async function getTotalDue(db: Db, farmerIds: readonly string[]): Promise<string> {
  const row = await db
    .select({ total: sumHundredths(cachedBalances.balance) })
    .from(cachedBalances)
    .where(and(isInList(cachedBalances.farmer_id, farmerIds), gt(cachedBalances.balance, '0')))
    .get();
  return row?.total ?? '0.00';
}
