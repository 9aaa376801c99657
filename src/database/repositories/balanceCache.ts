import { and, eq, gt, isNull, not, or, sql } from 'drizzle-orm';

import { getBusinessDate } from '../../../domain/date';
import type { Db, LocalDatabase } from '../LocalDatabase';
import { isInList } from '../sqlHelpers';
import { collections } from '../tables/collections';
import { farmers } from '../tables/farmers';
import { cachedBalances, ledgerEntries } from '../tables/ledgerTables';
import { countsInTotals } from './collectionQueries';
import { isCountedEntry, isReversedEntry } from './farmerBalances';

/** Other queries wait for at most one batch. */
const FARMERS_PER_BATCH = 100;

async function listOutdatedFarmerIds(db: Db): Promise<string[]> {
  const rows = await db
    .select({ id: farmers.id })
    .from(farmers)
    .leftJoin(cachedBalances, eq(cachedBalances.farmer_id, farmers.id))
    .where(or(isNull(cachedBalances.farmer_id), eq(cachedBalances.is_stale, true)))
    .orderBy(farmers.id);
  return rows.map((row) => row.id);
}

async function storeBalances(db: Db, farmerIds: string[]): Promise<void> {
  await db.run(sql`
    INSERT OR REPLACE INTO cached_balances (farmer_id, balance, unpaid_since, is_stale)
    SELECT
      farmer.value,
      (SELECT coalesce(sum(net_payable), 0) FROM collections WHERE farmer_id = farmer.value AND ${countsInTotals})
        + (SELECT coalesce(sum(balance_change), 0) FROM ledger_entries WHERE farmer_id = farmer.value AND ${isCountedEntry}),
      NULL,
      0
    FROM json_each(${JSON.stringify(farmerIds)}) farmer
  `);
}

/** Payments settle the oldest amounts first, so a positive balance consists of the newest ones. */
async function storeUnpaidDates(db: Db, farmerIds: string[]): Promise<void> {
  const isOwedCorrection = and(
    eq(ledgerEntries.kind, 'correction'),
    gt(ledgerEntries.balance_change, '0'),
    isCountedEntry,
    not(isReversedEntry),
  );
  // `dated_at` is a timestamp or a date. Compared as text, they keep the order of their business dates.
  // The result is null while a pending reversal counts and a pull has not delivered its payment again.
  const oldestUnpaidAt = sql<string | null>`(
    SELECT max(dated_at) FROM (
      SELECT dated_at, sum(amount) OVER (ORDER BY dated_at DESC) AS cumulative_amount FROM (
        SELECT collected_at AS dated_at, net_payable AS amount FROM ${collections}
        WHERE farmer_id = cached_balances.farmer_id AND ${countsInTotals}
        UNION ALL
        SELECT entry_date, balance_change FROM ${ledgerEntries}
        WHERE farmer_id = cached_balances.farmer_id AND ${isOwedCorrection}
      )
    ) WHERE cumulative_amount >= cached_balances.balance
  )`;
  const rows = await db
    .select({ farmerId: cachedBalances.farmer_id, oldestUnpaidAt })
    .from(cachedBalances)
    .where(and(isInList(cachedBalances.farmer_id, farmerIds), gt(cachedBalances.balance, '0')));
  const datesByFarmerId = Object.fromEntries(
    rows.map((row) => [row.farmerId, row.oldestUnpaidAt && getBusinessDate(new Date(row.oldestUnpaidAt))]),
  );
  await db.run(sql`
    UPDATE cached_balances SET unpaid_since = dates.value
    FROM json_each(${JSON.stringify(datesByFarmerId)}) dates WHERE farmer_id = dates.key
  `);
}

interface RefreshOptions {
  /** Stops between batches. A later call continues with the remaining farmers. */
  signal?: AbortSignal;
  onProgress?: (completedFraction: number) => void;
}

/** Recomputes the cached balance of each farmer whose records changed since it was stored. */
export async function refreshBalanceCache(
  database: LocalDatabase,
  { signal, onProgress }: RefreshOptions = {},
): Promise<void> {
  const farmerIds = await database.read(listOutdatedFarmerIds);
  for (let index = 0; index < farmerIds.length && !signal?.aborted; index += FARMERS_PER_BATCH) {
    const batchIds = farmerIds.slice(index, index + FARMERS_PER_BATCH);
    await database.write('silent', async (db) => {
      await storeBalances(db, batchIds);
      await storeUnpaidDates(db, batchIds);
    });
    onProgress?.((index + batchIds.length) / farmerIds.length);
  }
}
