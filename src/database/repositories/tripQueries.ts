import { and, desc, eq, ne } from 'drizzle-orm';

import { saveTripOperation, type TripStatus } from '../../../domain/trips/trip';
import type { Db } from '../LocalDatabase';
import { findRejectedItem } from '../queue/rejectedItems';
import { findRow, listRowsByIds } from '../rows';
import type { Page } from '../sqlHelpers';
import { members } from '../tables/organisationTables';
import type { SyncItem } from '../tables/queueTables';
import { type CollectionPoint, collectionPoints, commodities } from '../tables/referenceTables';
import { type Warehouse, warehouses } from '../tables/stockTables';
import { type Buyer, buyers, type Trip, trips } from '../tables/tripTables';
import { listBlockedStatusChanges } from './tripRepository';

/** The order of the unfiltered list: what needs attention comes first. */
const STATUS_ORDER: TripStatus[] = ['in_transit', 'loaded', 'planned', 'delivered', 'cancelled'];

export interface TripDetails {
  trip: Trip;
  origin: Warehouse | CollectionPoint | undefined;
  destination: Warehouse | Buyer | undefined;
  iconsByCommodityId: Record<string, string>;
  memberNamesById: Record<string, string>;
  /** A rejected or held change, which the user resolves in Sync status before the trip goes on. */
  blockedItem: SyncItem | undefined;
}

/** Lists trips by status, and within a status the latest planned date first. */
export async function listTrips(db: Db, statusFilter: TripStatus | undefined, page: Page): Promise<Trip[]> {
  const result: Trip[] = [];
  let { offset } = page;
  // One query for each status reads the index in order, which a sort by status could not.
  for (const status of statusFilter ? [statusFilter] : STATUS_ORDER) {
    if (result.length === page.limit) break;
    const hasStatus = eq(trips.status, status);
    const rows = await db
      .select()
      .from(trips)
      .where(hasStatus)
      .orderBy(desc(trips.planned_date), desc(trips.updated_at))
      .limit(page.limit - result.length)
      .offset(offset);
    result.push(...rows);
    offset = rows.length > 0 ? 0 : offset - (await db.$count(trips, hasStatus));
  }
  return result;
}

export function countTrips(db: Db, status: TripStatus): Promise<number> {
  return db.$count(trips, and(eq(trips.status, status), ne(trips.sync_state, 'rejected')));
}

export async function findTripDetails(db: Db, tripId: string): Promise<TripDetails | undefined> {
  const trip = await findRow(db, trips, tripId);
  if (!trip) return undefined;
  const loadCommodities = await listRowsByIds(
    db,
    commodities,
    trip.load.map((line) => line.commodity_id),
  );
  const authors = await listRowsByIds(
    db,
    members,
    trip.status_events.map((event) => event.changed_by),
  );
  const [blockedStatusChange] = await listBlockedStatusChanges(db, tripId);
  return {
    trip,
    origin: await (trip.origin_point_id
      ? findRow(db, collectionPoints, trip.origin_point_id)
      : findRow(db, warehouses, trip.origin_warehouse_id ?? '')),
    destination: await (trip.buyer_id
      ? findRow(db, buyers, trip.buyer_id)
      : findRow(db, warehouses, trip.dest_warehouse_id ?? '')),
    iconsByCommodityId: Object.fromEntries(loadCommodities.map(({ id, icon }) => [id, icon])),
    memberNamesById: Object.fromEntries(authors.map(({ id, name }) => [id, name])),
    blockedItem: (await findRejectedItem(db, saveTripOperation, tripId)) ?? blockedStatusChange,
  };
}
