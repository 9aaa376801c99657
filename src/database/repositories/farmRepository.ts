import { and, between, count, eq, ne, or, type SQL, sql } from 'drizzle-orm';

import type { BoundingBox, GeoPoint } from '../../../domain/boundary';
import {
  assignFarmOperation,
  calculateFarmGeometry,
  deleteFarmOperation,
  type FarmFields,
  getInitialAssigneeId,
  saveFarmOperation,
} from '../../../domain/farm';
import { getBoxCenter } from '../../../domain/geometry';
import { type Actor, hasPermission } from '../../../domain/permissions';
import type { Db } from '../LocalDatabase';
import { buildUpdateChange, enqueueItem, enqueueItems } from '../queue/enqueueItem';
import { enqueueSave } from '../queue/enqueueSave';
import { matchesSearch, type Page } from '../sqlHelpers';
import { farmers } from '../tables/farmers';
import { type Farm, farms } from '../tables/farmTables';
import type { WriteContext } from '../writeContext';
import { getProfile } from './profileRepository';

export interface FarmFilter {
  /** Limits the list to the farms that this member manages. */
  member: Actor;
  searchText?: string;
  farmerId?: string;
  /** null matches unassigned farms. */
  assigneeId?: string | null;
}

/** The farmer's fields are null while a pull has not delivered the farmer. */
export interface FarmListItem {
  farm: Farm;
  farmerName: string | null;
  village: string | null;
}

/** About 2 km: the centroid of a farm that overlaps a box can lie this far outside it. */
const NEARBY_MARGIN_DEGREES = 0.02;
const MAX_NEARBY_FARM_COUNT = 100;

const isNotDeleted = eq(farms.deleted, false);

/** A field officer who is also a collector holds every farm, but manages only their own. */
function buildFilterCondition({
  member,
  searchText = '',
  farmerId,
  assigneeId,
}: FarmFilter): SQL | undefined {
  return and(
    isNotDeleted,
    hasPermission(member, 'assignFarms')
      ? undefined
      : or(eq(farms.assigned_to, member.id), eq(farms.created_by, member.id)),
    matchesSearch([farms.name, farms.survey_no, farmers.name, farmers.village], searchText),
    farmerId ? eq(farms.farmer_id, farmerId) : undefined,
    assigneeId === undefined ? undefined : sql`${farms.assigned_to} IS ${assigneeId}`,
  );
}

export function listFarms(db: Db, filter: FarmFilter, { offset, limit }: Page): Promise<FarmListItem[]> {
  return db
    .select({ farm: farms, farmerName: farmers.name, village: farmers.village })
    .from(farms)
    .leftJoin(farmers, eq(farmers.id, farms.farmer_id))
    .where(buildFilterCondition(filter))
    .orderBy(farms.name, farms.id)
    .limit(limit)
    .offset(offset);
}

export async function listFarmIds(db: Db, filter: FarmFilter): Promise<string[]> {
  const rows = await db
    .select({ id: farms.id })
    .from(farms)
    .leftJoin(farmers, eq(farmers.id, farms.farmer_id))
    .where(buildFilterCondition(filter));
  return rows.map((row) => row.id);
}

/** The members who have farms, whatever their roles are now. */
export async function listAssigneeIds(db: Db): Promise<string[]> {
  const rows = await db.selectDistinct({ id: farms.assigned_to }).from(farms).where(isNotDeleted);
  return rows.flatMap(({ id }) => id ?? []);
}

export function findFarmListItem(db: Db, farmId: string): Promise<FarmListItem | undefined> {
  return db
    .select({ farm: farms, farmerName: farmers.name, village: farmers.village })
    .from(farms)
    .leftJoin(farmers, eq(farmers.id, farms.farmer_id))
    .where(eq(farms.id, farmId))
    .get();
}

export interface FarmTotals {
  farmCount: number;
  areaHa: string;
}

export async function getFarmTotals(db: Db, filter: Omit<FarmFilter, 'searchText'>): Promise<FarmTotals> {
  const areaHa = sql<string>`printf('%.3f', coalesce(sum(round(${farms.area_ha} * 1000)), 0) / 1000)`;
  const totals = await db
    .select({ farmCount: count(), areaHa })
    .from(farms)
    .where(and(buildFilterCondition(filter), ne(farms.sync_state, 'rejected')))
    .get();
  return totals as FarmTotals;
}

/** Lists the boundaries around `box`, nearest first, without the farm `excludedFarmId`. */
export function listNearbyBoundaries(
  db: Db,
  box: BoundingBox,
  excludedFarmId: string,
): Promise<{ id: string; name: string; points: GeoPoint[] }[]> {
  const center = getBoxCenter(box);
  const distance = sql`abs(${farms.centroid_lat} - ${center.lat}) + abs(${farms.centroid_lng} - ${center.lng})`;
  return db
    .select({ id: farms.id, name: farms.name, points: farms.boundary })
    .from(farms)
    .where(
      and(
        between(farms.centroid_lat, box.minLat - NEARBY_MARGIN_DEGREES, box.maxLat + NEARBY_MARGIN_DEGREES),
        between(farms.centroid_lng, box.minLng - NEARBY_MARGIN_DEGREES, box.maxLng + NEARBY_MARGIN_DEGREES),
        // A unary plus keeps SQLite on the centroid index.
        sql`+${isNotDeleted}`,
        ne(farms.id, excludedFarmId),
      ),
    )
    .orderBy(distance)
    .limit(MAX_NEARBY_FARM_COUNT);
}

/** The position of the farm that was stored last, where the map of a new farm starts without GPS. */
export function findLatestFarmPosition(db: Db): Promise<GeoPoint | undefined> {
  return db
    .select({ lat: farms.centroid_lat, lng: farms.centroid_lng })
    .from(farms)
    .orderBy(sql`rowid DESC`)
    .limit(1)
    .get();
}

export async function saveFarm(context: WriteContext, id: string, fields: FarmFields): Promise<void> {
  const { member } = await getProfile(context.db, context.memberId);
  const { boundary, ...derivedFields } = calculateFarmGeometry(fields.boundary);
  await enqueueSave(context, {
    table: 'farms',
    operation: saveFarmOperation,
    fields: { ...fields, id, boundary },
    derivedFields,
    creationDefaults: {
      ...derivedFields,
      assigned_to: getInitialAssigneeId(member),
      created_by: member.id,
      deleted: false,
    },
    referencedRowIds: [fields.farmer_id],
  });
}

export function assignFarms(
  context: WriteContext,
  farmIds: string[],
  assigneeId: string | null,
): Promise<void> {
  const items = farmIds.map((id) => {
    const payload = { id, assigned_to: assigneeId };
    return {
      operation: assignFarmOperation,
      payload,
      changes: [buildUpdateChange('farms', payload)],
      referencedRowIds: assigneeId ? [assigneeId] : [],
    };
  });
  return enqueueItems(context, items);
}

export function deleteFarm(context: WriteContext, id: string): Promise<void> {
  return enqueueItem(context, {
    operation: deleteFarmOperation,
    payload: { id },
    changes: [buildUpdateChange('farms', { id, deleted: true })],
  });
}
