import { collectionsTable } from '../collections/collectionsTable';
import { farmersTable } from '../farmers/farmersTable';
import { cropSeasonsTable } from '../farms/cropSeasonsTable';
import { farmsTable } from '../farms/farmsTable';
import { membersTable } from '../members/membersTable';
import { observationsTable } from '../observations/observationsTable';
import { organisationsTable } from '../organisations/organisationsTable';
import { ledgerEntriesTable } from '../payments/ledgerEntriesTable';
import { gradeRatesTable } from '../referenceData/gradeRatesTable';
import { collectionPointsTable, commoditiesTable } from '../referenceData/referenceTables';
import { rejectedRecordsTable } from '../review/rejectedRecordsTable';
import { reviewFlagsTable } from '../review/reviewFlagsTable';
import { stockAllocationsTable, stockMovementsTable, warehousesTable } from '../stock/stockTables';
import { buyersTable, vehiclesTable } from '../trips/tripReferenceTables';
import { tripsTable } from '../trips/tripsTable';
import type { SyncTable } from './syncTable';

/** The tables that a device needs before it can record a collection. */
export const requiredTables: SyncTable[] = [
  organisationsTable,
  membersTable,
  commoditiesTable,
  collectionPointsTable,
  warehousesTable,
  vehiclesTable,
  buyersTable,
  gradeRatesTable,
  farmersTable,
];

/** Every synced table, in the order in which a pull cycle reads them. */
export const syncTables: SyncTable[] = [
  ...requiredTables,
  farmsTable,
  cropSeasonsTable,
  observationsTable,
  // Before collections, so that an incomplete pull understates dues and never invites a second payment.
  ledgerEntriesTable,
  collectionsTable,
  tripsTable,
  stockMovementsTable,
  stockAllocationsTable,
  reviewFlagsTable,
  rejectedRecordsTable,
];
