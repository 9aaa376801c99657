import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { ServerRow, TableName } from '../../services/api/apiTypes';
import { collections } from './collections';
import { farmers } from './farmers';
import { cropSeasons, farms, observations } from './farmTables';
import { ledgerEntries } from './ledgerTables';
import { members, organisations } from './organisationTables';
import { collectionPoints, commodities, gradeRates } from './referenceTables';
import { rejectedRecords, reviewFlags } from './reviewTables';
import { stockAllocations, stockMovements, warehouses } from './stockTables';
import { buyers, trips, vehicles } from './tripTables';

export type SyncedTable = SQLiteTable & { id: SQLiteColumn; sync_state: SQLiteColumn };

/** Type-checking fails here when a table or column of the server's OpenAPI file has no local counterpart. */
export const syncedTables = {
  organisations,
  members,
  commodities,
  collection_points: collectionPoints,
  warehouses,
  vehicles,
  buyers,
  grade_rates: gradeRates,
  farmers,
  farms,
  crop_seasons: cropSeasons,
  observations,
  ledger_entries: ledgerEntries,
  collections,
  trips,
  stock_movements: stockMovements,
  stock_allocations: stockAllocations,
  review_flags: reviewFlags,
  rejected_records: rejectedRecords,
} satisfies { [Name in TableName]: SyncedTable & { $inferSelect: ServerRow<Name> } };

export const tableNames = Object.keys(syncedTables) as TableName[];
