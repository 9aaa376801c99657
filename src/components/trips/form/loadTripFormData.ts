import { saveTripOperation, type TargetStatus, type TripStatusPayload } from '../../../../domain/trips/trip';
import type { Db } from '../../../database/LocalDatabase';
import { findRejectedItem } from '../../../database/queue/rejectedItems';
import type { ReferenceTable } from '../../../database/repositories/referenceRepository';
import { getBalanceState, type StockBalance } from '../../../database/repositories/stockBalances';
import { findTripDetails } from '../../../database/repositories/tripQueries';
import { listBlockedStatusChanges } from '../../../database/repositories/tripRepository';
import { type CollectionPoint, collectionPoints } from '../../../database/tables/referenceTables';
import { type Warehouse, warehouses } from '../../../database/tables/stockTables';
import { type Buyer, buyers, type Trip, type Vehicle, vehicles } from '../../../database/tables/tripTables';
import type { Failure } from '../../../services/api/apiTypes';

/** The lists include archived entries, which an edited trip may still name. */
export interface TripFormData {
  id: string;
  /** Absent for a new trip. The values of a rejected save replace the stored ones. */
  trip: Trip | undefined;
  rejection: Failure | null | undefined;
  /** The statuses that saving marks again. */
  blockedStatuses: TargetStatus[];
  points: CollectionPoint[];
  warehouses: (Warehouse & { balances: StockBalance[] })[];
  buyers: Buyer[];
  vehicles: Vehicle[];
}

function listByName<Table extends ReferenceTable>(db: Db, table: Table): Promise<Table['$inferSelect'][]> {
  return db.select().from<ReferenceTable>(table).orderBy(table.name);
}

export async function loadTripFormData(
  db: Db,
  id: string,
  isNew: boolean,
): Promise<TripFormData | undefined> {
  const details = isNew ? undefined : await findTripDetails(db, id);
  if (!isNew && !details) return undefined;
  const rejectedSave = await findRejectedItem(db, saveTripOperation, id);

  const stockedWarehouses: TripFormData['warehouses'] = [];
  for (const warehouse of await listByName(db, warehouses)) {
    stockedWarehouses.push({ ...warehouse, balances: (await getBalanceState(db, warehouse.id)).balances });
  }
  return {
    id,
    trip: details && { ...details.trip, ...rejectedSave?.payload },
    rejection: details?.blockedItem?.last_error,
    blockedStatuses: (await listBlockedStatusChanges(db, id)).map(
      (item) => (item.payload as TripStatusPayload).status,
    ),
    points: await listByName(db, collectionPoints),
    warehouses: stockedWarehouses,
    buyers: await listByName(db, buyers),
    vehicles: await listByName(db, vehicles),
  };
}
