import { and, count, desc, eq, isNull, ne, or, type SQL, sql } from 'drizzle-orm';

import type { CollectionStatus } from '../../../domain/collection';
import type { DateRange } from '../../../domain/date';
import type { ReviewReason } from '../../../domain/review';
import { convertToAsciiDigits, normalizeText } from '../../../domain/text';
import type { Db } from '../LocalDatabase';
import { hasHeldItem } from '../queue/queueStatus';
import { findRow } from '../rows';
import { isInDateRange, isInList, isOnBusinessDate, type Page, sumHundredths } from '../sqlHelpers';
import { type Collection, collections } from '../tables/collections';
import { type Farmer, farmers } from '../tables/farmers';
import { members } from '../tables/organisationTables';
import { commodities } from '../tables/referenceTables';
import { buildFarmerIdCondition } from './farmerRepository';
import { listOpenReviewReasons } from './reviewRepository';

export interface CollectionFilter {
  searchText?: string;
  status?: CollectionStatus;
  farmerId?: string;
  seasonId?: string;
  agentId?: string;
  businessDate?: string;
  dateRange?: DateRange;
  pointId?: string;
  commodityId?: string;
  /** The farmer's current village, ignoring ASCII case. '' matches a farmer that no pull has delivered. */
  village?: string;
  /** Keeps only the collections that count in totals. */
  isCounted?: boolean;
  ids?: readonly string[];
  receiptNumber?: string;
  /** Keeps only the collections that can be received or loaded. */
  isAvailable?: boolean;
}

/** The farmer and commodity are null while a pull has not delivered them. */
export interface CollectionListItem {
  collection: Collection;
  farmerName: string | null;
  commodityIcon: string | null;
}

export interface CollectionTotals {
  receiptCount: number;
  netKg: string;
  amount: string;
}

export interface Receipt {
  collection: Collection;
  farmer: Pick<Farmer, 'name' | 'village' | 'member_code'> | undefined;
  agentName: string | undefined;
  commodityIcon: string | undefined;
  reviewReasons: ReviewReason[];
  /** Whether it waits for a rejected change, such as its farmer. */
  isHeld: boolean;
}

/** Void and rejected collections count in no total. */
export const countsInTotals = and(ne(collections.status, 'void'), ne(collections.sync_state, 'rejected'));

export const isAvailableCollection = and(
  eq(collections.status, 'recorded'),
  isNull(collections.trip_id),
  ne(collections.sync_state, 'rejected'),
);

/** A short prefix matches most receipts. The limit keeps its search from slowing as they accumulate. */
const MAX_PREFIX_MATCH_COUNT = 500;

function matchesReceiptPrefix(prefix: string): SQL {
  return sql`${collections}.rowid IN (
    SELECT rowid FROM collections WHERE receipt_no BETWEEN ${prefix} AND ${`${prefix}~`}
    ORDER BY receipt_no DESC LIMIT ${MAX_PREFIX_MATCH_COUNT}
  )`;
}

/** Matches the farmer, the start of a receipt number, or its final sequence number. */
async function buildSearchCondition(db: Db, searchText: string): Promise<SQL | undefined> {
  const receiptText = convertToAsciiDigits(normalizeText(searchText)).toUpperCase();
  if (receiptText === '') return undefined;

  return or(
    await buildFarmerIdCondition(db, collections.farmer_id, searchText),
    receiptText.includes('-') ? matchesReceiptPrefix(receiptText) : undefined,
    /^\d{1,9}$/.test(receiptText) ? sql`receipt_sequence = ${Number(receiptText)}` : undefined,
  );
}

function matchesVillage(village: string): SQL {
  return village === ''
    ? sql`${collections.farmer_id} NOT IN (SELECT id FROM farmers)`
    : sql`${collections.farmer_id} IN (SELECT id FROM farmers WHERE village = ${village})`;
}

export async function buildFilterCondition(db: Db, filter: CollectionFilter): Promise<SQL | undefined> {
  return and(
    await buildSearchCondition(db, filter.searchText ?? ''),
    filter.status && eq(collections.status, filter.status),
    filter.farmerId ? eq(collections.farmer_id, filter.farmerId) : undefined,
    filter.seasonId ? eq(collections.season_id, filter.seasonId) : undefined,
    filter.agentId ? eq(collections.agent_id, filter.agentId) : undefined,
    filter.businessDate ? isOnBusinessDate(collections.collected_at, filter.businessDate) : undefined,
    filter.dateRange && isInDateRange(collections.collected_at, filter.dateRange),
    filter.commodityId ? eq(collections.commodity_id, filter.commodityId) : undefined,
    filter.village === undefined ? undefined : matchesVillage(filter.village),
    filter.isCounted ? countsInTotals : undefined,
    filter.pointId ? eq(collections.collection_point_id, filter.pointId) : undefined,
    filter.ids && isInList(collections.id, filter.ids),
    filter.receiptNumber === undefined ? undefined : eq(collections.receipt_no, filter.receiptNumber),
    filter.isAvailable ? isAvailableCollection : undefined,
  );
}

/** Lists collections, newest first. */
export async function listCollections(
  db: Db,
  filter: CollectionFilter,
  page: Page,
): Promise<CollectionListItem[]> {
  return db
    .select({ collection: collections, farmerName: farmers.name, commodityIcon: commodities.icon })
    .from(collections)
    .leftJoin(farmers, eq(farmers.id, collections.farmer_id))
    .leftJoin(commodities, eq(commodities.id, collections.commodity_id))
    .where(await buildFilterCondition(db, filter))
    .orderBy(desc(collections.collected_at), desc(collections.receipt_no))
    .limit(page.limit)
    .offset(page.offset);
}

/** Finds the collection of a scanned or typed receipt number. */
export async function findByReceiptNumber(db: Db, text: string): Promise<CollectionListItem | undefined> {
  const receiptNumber = convertToAsciiDigits(normalizeText(text))
    .toUpperCase()
    .replace(/[\s-]+/g, '-');
  const [item] = await listCollections(db, { receiptNumber }, { offset: 0, limit: 1 });
  return item;
}

export async function getCollectionTotals(db: Db, filter: CollectionFilter): Promise<CollectionTotals> {
  const totals = await db
    .select({
      receiptCount: count(),
      netKg: sumHundredths(collections.net_kg),
      amount: sumHundredths(collections.amount),
    })
    .from(collections)
    .where(and(await buildFilterCondition(db, filter), countsInTotals))
    .get();
  return totals as CollectionTotals;
}

export async function findReceipt(db: Db, collectionId: string): Promise<Receipt | undefined> {
  const collection = await findRow(db, collections, collectionId);
  if (!collection) return undefined;
  return {
    collection,
    farmer: await findRow(db, farmers, collection.farmer_id),
    agentName: (await findRow(db, members, collection.agent_id))?.name,
    commodityIcon: (await findRow(db, commodities, collection.commodity_id))?.icon,
    isHeld: await hasHeldItem(db, collectionId),
    reviewReasons: await listOpenReviewReasons(db, collectionId),
  };
}
