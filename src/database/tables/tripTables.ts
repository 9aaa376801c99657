import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StockLine } from '../../../domain/stock/stockLine';
import { type TripStatusEvent, tripStatuses } from '../../../domain/trips/trip';
import { hundredths, syncColumns } from './columns';
import { coordinateColumns, referenceColumns } from './referenceTables';

export const vehicles = sqliteTable('vehicles', {
  ...referenceColumns,
  driver_name: text(),
  capacity_kg: hundredths(),
});
export type Vehicle = typeof vehicles.$inferSelect;

export const buyers = sqliteTable('buyers', {
  ...referenceColumns,
  ...coordinateColumns,
  phone: text(),
  address: text(),
});
export type Buyer = typeof buyers.$inferSelect;

export const trips = sqliteTable('trips', {
  ...syncColumns,
  vehicle_id: text().notNull(),
  vehicle_no: text().notNull(),
  driver_name: text().notNull(),
  origin: text().notNull(),
  destination: text().notNull(),
  origin_warehouse_id: text(),
  origin_point_id: text(),
  dest_warehouse_id: text(),
  buyer_id: text(),
  load: text({ mode: 'json' }).$type<StockLine[]>().notNull(),
  collection_ids: text({ mode: 'json' }).$type<string[]>().notNull(),
  planned_date: text().notNull(),
  status: text({ enum: tripStatuses }).notNull(),
  status_events: text({ mode: 'json' }).$type<TripStatusEvent[]>().notNull(),
  weighed_load: text({ mode: 'json' }).$type<StockLine[]>().notNull(),
  updated_at: text().notNull(),
});
export type Trip = typeof trips.$inferSelect;
