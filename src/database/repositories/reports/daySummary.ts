import type { Db } from '../../LocalDatabase';
import { ALL_ROWS } from '../../sqlHelpers';
import type { Collection } from '../../tables/collections';
import { listCollections } from '../collectionQueries';
import { type CollectionSummary, getCollectionSummary, listGroupTotals } from './collectionReports';

export interface CommoditySummary extends CollectionSummary {
  commodityId: string;
  name: string | null;
}

export interface DaySummary {
  totals: CollectionSummary;
  commodities: CommoditySummary[];
  /** Oldest first. */
  voidCollections: Collection[];
  /** Receipts whose issue or void has not reached the server. The totals already reflect them. */
  pendingCount: number;
  /** Receipts that the server rejected. They count in no total. */
  rejectedCount: number;
  isEmpty: boolean;
}

/** Summarises the receipts that `agentId` issued on `businessDate`, on any of their devices. */
export async function getDaySummary(db: Db, agentId: string, businessDate: string): Promise<DaySummary> {
  const filter = { agentId, dateRange: { from: businessDate, to: businessDate } };
  const commodities: CommoditySummary[] = [];
  for (const { key: commodityId, name } of await listGroupTotals(db, filter, 'commodity')) {
    commodities.push({ commodityId, name, ...(await getCollectionSummary(db, { ...filter, commodityId })) });
  }
  const issued = (await listCollections(db, filter, ALL_ROWS)).map((item) => item.collection).reverse();
  return {
    totals: await getCollectionSummary(db, filter),
    commodities,
    voidCollections: issued.filter((row) => row.status === 'void' && row.sync_state !== 'rejected'),
    pendingCount: issued.filter((row) => row.sync_state === 'pending').length,
    rejectedCount: issued.filter((row) => row.sync_state === 'rejected').length,
    isEmpty: issued.length === 0,
  };
}
