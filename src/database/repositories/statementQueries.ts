import { and, eq, ne } from 'drizzle-orm';

import { getBusinessDate } from '../../../domain/date';
import {
  type BalanceEvent,
  buildStatement,
  type Statement,
  type StatementPeriod,
} from '../../../domain/ledger/statement';
import type { Db } from '../LocalDatabase';
import { type Collection, collections } from '../tables/collections';
import { type FarmerLedgerEntry, ledgerEntries } from '../tables/ledgerTables';
import { isCountedEntry } from './farmerBalances';

interface CollectionEvent extends BalanceEvent {
  source: 'collection';
  id: string;
  collection: Collection;
}

interface EntryEvent extends BalanceEvent {
  source: 'entry';
  id: string;
  entry: FarmerLedgerEntry;
  isReversed: boolean;
  /** The entry that this one reverses. */
  original: FarmerLedgerEntry | undefined;
}

export type FarmerStatement = Statement<CollectionEvent | EntryEvent>;
export type StatementLine = FarmerStatement['lines'][number];

/** A void receipt is listed without effect, because the farmer may still hold it. */
async function listCollectionEvents(db: Db, farmerId: string): Promise<CollectionEvent[]> {
  const rows = await db
    .select()
    .from(collections)
    .where(and(eq(collections.farmer_id, farmerId), ne(collections.sync_state, 'rejected')));
  return rows.map((collection) => ({
    source: 'collection',
    id: collection.id,
    date: getBusinessDate(new Date(collection.collected_at)),
    timestamp: collection.collected_at,
    balanceChange: collection.status === 'void' ? '0.00' : collection.net_payable,
    collection,
  }));
}

async function listEntryEvents(db: Db, farmerId: string): Promise<EntryEvent[]> {
  const entries = await db
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.farmer_id, farmerId), isCountedEntry));
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const reversedIds = new Set(entries.map((entry) => entry.reversed_entry_id));
  return entries.map((entry) => ({
    source: 'entry',
    id: entry.id,
    date: entry.entry_date,
    timestamp: entry.created_at,
    balanceChange: entry.balance_change,
    entry,
    isReversed: reversedIds.has(entry.id),
    original: entry.reversed_entry_id ? entriesById.get(entry.reversed_entry_id) : undefined,
  }));
}

export async function getStatement(
  db: Db,
  farmerId: string,
  period: StatementPeriod = {},
): Promise<FarmerStatement> {
  const events = [...(await listCollectionEvents(db, farmerId)), ...(await listEntryEvents(db, farmerId))];
  return buildStatement(events, period);
}
