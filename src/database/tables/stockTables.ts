import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { grades } from '../../../domain/gradeRate';
import { movementKinds } from '../../../domain/stock/movement';
import { hundredths, syncColumns } from './columns';
import { coordinateColumns, referenceColumns } from './referenceTables';

export const warehouses = sqliteTable('warehouses', {
  ...referenceColumns,
  ...coordinateColumns,
  capacity_kg: hundredths().notNull(),
});
export type Warehouse = typeof warehouses.$inferSelect;

/** A movement that no pull has delivered yet takes a sequence number from here on, so that it sorts last. */
export const FIRST_PROVISIONAL_SEQUENCE = 2 ** 31;

export const stockMovements = sqliteTable('stock_movements', {
  ...syncColumns,
  warehouse_id: text().notNull(),
  sequence: integer().notNull(),
  commodity_id: text().notNull(),
  commodity: text().notNull(),
  grade: text({ enum: grades }).notNull(),
  kind: text({ enum: movementKinds }).notNull(),
  qty_kg: hundredths().notNull(),
  /** The balance after this movement. Pulls outdate it for a provisional movement, so `stockBalances` recomputes it. */
  balance_kg: hundredths().notNull(),
  collection_id: text(),
  trip_id: text(),
  buyer_id: text(),
  sale_rate_per_kg: hundredths(),
  reason: text(),
  created_by: text().notNull(),
  created_at: text().notNull(),
});
export type StockMovement = typeof stockMovements.$inferSelect;

/** What an outgoing movement drew from one collection, or from stock that an adjustment added. */
export const stockAllocations = sqliteTable('stock_allocations', {
  ...syncColumns,
  movement_id: text().notNull(),
  collection_id: text(),
  qty_kg: hundredths().notNull(),
  released: integer({ mode: 'boolean' }).notNull(),
});
