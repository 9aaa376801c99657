import { and, desc, eq, or, type SQL, sql } from 'drizzle-orm';

import type { ReviewReason } from '../../../domain/review';
import { normalizeText } from '../../../domain/text';
import type { Db } from '../LocalDatabase';
import { findRow } from '../rows';
import { containsText, type Page, sumHundredths } from '../sqlHelpers';
import { type Farmer, farmers } from '../tables/farmers';
import { type FarmerLedgerEntry, ledgerEntries } from '../tables/ledgerTables';
import { members } from '../tables/organisationTables';
import { rejectedRecords } from '../tables/reviewTables';
import { isCountedEntry, isEffectivePayment, isReversedEntry } from './farmerBalances';
import { buildFarmerIdCondition } from './farmerRepository';
import { listOpenReviewReasons } from './reviewRepository';

export interface EntryListItem {
  entry: FarmerLedgerEntry;
  /** Null while a pull has not delivered the farmer. */
  farmerName: string | null;
  isReversed: boolean;
}

export interface EntryDetails {
  entry: FarmerLedgerEntry;
  farmer: Farmer | undefined;
  authorName: string | undefined;
  reversal: FarmerLedgerEntry | undefined;
  /** The entry that this one reverses. */
  original: FarmerLedgerEntry | undefined;
  reviewReasons: ReviewReason[];
}

/** These limits keep a search from slowing as entries accumulate. */
const MAX_PREFIX_MATCH_COUNT = 500;
const SCANNED_ENTRY_COUNT = 5000;

/** Matches the start of any entry's reference, or any part of a recent entry's. */
function matchesReference(text: string): SQL {
  return sql`${ledgerEntries}.rowid IN (
    SELECT * FROM (
      SELECT rowid FROM ledger_entries WHERE reference COLLATE NOCASE BETWEEN ${text} AND ${`${text}\u{10FFFF}`}
      ORDER BY reference COLLATE NOCASE LIMIT ${MAX_PREFIX_MATCH_COUNT}
    )
    UNION
    SELECT rowid FROM (
      SELECT rowid, reference FROM ledger_entries ORDER BY entry_date DESC LIMIT ${SCANNED_ENTRY_COUNT}
    ) ledger_entries WHERE ${containsText(ledgerEntries.reference, text)}
  )`;
}

/** Lists the entries of all farmers, newest first. `searchText` matches the farmer or the reference. */
export async function listEntries(db: Db, searchText: string, page: Page): Promise<EntryListItem[]> {
  const referenceText = normalizeText(searchText);
  const matchesSearchText =
    referenceText === ''
      ? undefined
      : or(
          await buildFarmerIdCondition(db, ledgerEntries.farmer_id, searchText),
          matchesReference(referenceText),
        );
  return db
    .select({ entry: ledgerEntries, farmerName: farmers.name, isReversed: isReversedEntry.mapWith(Boolean) })
    .from(ledgerEntries)
    .leftJoin(farmers, eq(farmers.id, ledgerEntries.farmer_id))
    .where(matchesSearchText)
    .orderBy(desc(ledgerEntries.entry_date), desc(ledgerEntries.created_at), desc(ledgerEntries.farmer_id))
    .limit(page.limit)
    .offset(page.offset);
}

function isPaymentOnDate(businessDate: string): SQL | undefined {
  return and(eq(ledgerEntries.entry_date, businessDate), isEffectivePayment, isCountedEntry);
}

/** Lists the payments and advances of `businessDate` that have no reversal. */
export function listPaymentsOnDate(db: Db, businessDate: string): Promise<FarmerLedgerEntry[]> {
  return db.select().from(ledgerEntries).where(isPaymentOnDate(businessDate));
}

export async function getPaidOnDate(db: Db, businessDate: string): Promise<string> {
  const row = await db
    .select({ paid: sumHundredths(ledgerEntries.amount) })
    .from(ledgerEntries)
    .where(isPaymentOnDate(businessDate))
    .get();
  return row?.paid ?? '0.00';
}

export async function findEntryDetails(db: Db, entryId: string): Promise<EntryDetails | undefined> {
  const entry = await findRow(db, ledgerEntries, entryId);
  if (!entry) return undefined;
  return {
    entry,
    farmer: await findRow(db, farmers, entry.farmer_id),
    authorName: (await findRow(db, members, entry.created_by))?.name,
    reversal: await db.select().from(ledgerEntries).where(eq(ledgerEntries.reversed_entry_id, entryId)).get(),
    original: entry.reversed_entry_id ? await findRow(db, ledgerEntries, entry.reversed_entry_id) : undefined,
    reviewReasons: await listOpenReviewReasons(db, entryId),
  };
}

/** Finds an entry in the ledger, or else among the rejected records that await an admin's decision. */
export async function findEntrySummary(
  db: Db,
  entryId: string,
): Promise<Pick<FarmerLedgerEntry, 'farmer_id' | 'amount'> | undefined> {
  const entry = await findRow(db, ledgerEntries, entryId);
  if (entry) return entry;
  const record = await db.select().from(rejectedRecords).where(eq(rejectedRecords.row_id, entryId)).get();
  return record && { farmer_id: String(record.payload.farmer_id), amount: String(record.payload.amount) };
}
