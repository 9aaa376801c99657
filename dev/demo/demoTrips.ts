import Big from 'big.js';

import { addBusinessDays, getBusinessDate } from '../../domain/date';
import { type GeoPoint, roundPoint } from '../../domain/geometry';
import { getCollectionLoad } from '../../domain/stock/stockLine';
import type { TargetStatus } from '../../domain/trips/trip';
import { changeTripStatus, saveTrip } from '../../src/database/repositories/tripRepository';
import { collectionPoints } from '../../src/database/tables/referenceTables';
import { warehouses } from '../../src/database/tables/stockTables';
import { buyers, vehicles } from '../../src/database/tables/tripTables';
import type { WriteContext } from '../../src/database/writeContext';
import { getByName, listDayCollections, takeFromLargestBalance } from './demoStock';

const HOUR_MS = 60 * 60 * 1000;
const STEP_INTERVAL_HOURS = 0.8;
const DELIVERED: TargetStatus[] = ['loaded', 'in_transit', 'delivered'];
/** How far along the straight line from origin to destination each status is stamped. */
const PROGRESS_BY_STATUS = { loaded: 0, in_transit: 0.45, delivered: 1, cancelled: 0 };

interface DemoTrip {
  origin: string;
  destination: string;
  vehicle: string;
  startHoursAgo: number;
  statuses: TargetStatus[];
}

const TRIPS: DemoTrip[] = [
  {
    origin: 'Shirur warehouse',
    destination: 'Narayangaon warehouse',
    vehicle: 'MH 12 AB 4321',
    startHoursAgo: 27,
    statuses: DELIVERED,
  },
  {
    origin: 'Pabal',
    destination: 'Narayangaon warehouse',
    vehicle: 'MH 14 GD 7788',
    startHoursAgo: 24,
    statuses: DELIVERED,
  },
  {
    origin: 'Narayangaon warehouse',
    destination: 'Bhima Agro Foods',
    vehicle: 'MH 12 QW 1056',
    startHoursAgo: 21,
    statuses: ['loaded', 'cancelled'],
  },
  {
    origin: 'Shirur warehouse',
    destination: 'Sahyadri Traders',
    vehicle: 'MH 12 AB 4321',
    startHoursAgo: 2,
    statuses: ['loaded', 'in_transit'],
  },
  {
    origin: 'Nighoj',
    destination: 'Shirur warehouse',
    vehicle: 'MH 14 GD 7788',
    startHoursAgo: 0.5,
    statuses: ['loaded'],
  },
  {
    origin: 'Narayangaon warehouse',
    destination: 'Bhima Agro Foods',
    vehicle: 'MH 12 QW 1056',
    startHoursAgo: -24,
    statuses: [],
  },
];

type Coordinates = { lat: number | null; lng: number | null };

function interpolatePosition(start: Coordinates, end: Coordinates, progress: number): GeoPoint {
  const interpolate = (axis: 'lat' | 'lng'): number =>
    Number(start[axis]) * (1 - progress) + Number(end[axis]) * progress;
  return roundPoint({ lat: interpolate('lat'), lng: interpolate('lng') });
}

async function addDemoTrip(context: WriteContext, demoTrip: DemoTrip): Promise<void> {
  const { db, now } = context;
  const getTime = (stepIndex: number): Date =>
    new Date(now.getTime() + (stepIndex * STEP_INTERVAL_HOURS - demoTrip.startHoursAgo) * HOUR_MS);
  const isFromWarehouse = demoTrip.origin.endsWith('warehouse');
  const isToWarehouse = demoTrip.destination.endsWith('warehouse');
  const origin = await getByName(db, isFromWarehouse ? warehouses : collectionPoints, demoTrip.origin);
  const destination = await getByName(db, isToWarehouse ? warehouses : buyers, demoTrip.destination);
  const vehicle = await getByName(db, vehicles, demoTrip.vehicle);

  const collectionDate = addBusinessDays(getBusinessDate(now), -2);
  const collections = isFromWarehouse ? [] : await listDayCollections(db, origin.name, collectionDate);
  const load = isFromWarehouse
    ? [await takeFromLargestBalance(db, origin.id, 0.3)]
    : getCollectionLoad(collections);
  if (load.length === 0) return;

  const id = context.createUuid();
  await saveTrip(context, {
    id,
    vehicle_id: vehicle.id,
    vehicle_no: vehicle.name,
    driver_name: vehicle.driver_name ?? '',
    origin: origin.name,
    destination: destination.name,
    origin_warehouse_id: isFromWarehouse ? origin.id : null,
    origin_point_id: isFromWarehouse ? null : origin.id,
    dest_warehouse_id: isToWarehouse ? destination.id : null,
    buyer_id: isToWarehouse ? null : destination.id,
    load,
    collection_ids: collections.map((collection) => collection.id),
    planned_date: getBusinessDate(getTime(0)),
  });
  const weighedLoad = load.map((line) => ({ ...line, qty_kg: new Big(line.qty_kg).minus(15).toFixed(2) }));
  for (const [stepIndex, status] of demoTrip.statuses.entries()) {
    await changeTripStatus(context, {
      id,
      status,
      changed_at: getTime(stepIndex).toISOString(),
      weighed_load: status === 'delivered' && isFromWarehouse ? weighedLoad : [],
      ...interpolatePosition(origin, destination, PROGRESS_BY_STATUS[status]),
    });
  }
}

/** Adds trips of every status. Needs the demo stock and a logistics coordinator. */
export async function addDemoTrips(context: WriteContext): Promise<void> {
  for (const demoTrip of TRIPS) await addDemoTrip(context, demoTrip);
}
