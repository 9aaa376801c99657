import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { collectionStatuses } from '../../../domain/collection';
import { grades } from '../../../domain/gradeRate';
import { hundredths, syncColumns } from './columns';
import { receiptTermsColumns } from './referenceTables';

export const collections = sqliteTable('collections', {
  ...syncColumns,
  receipt_no: text().notNull(),
  farmer_id: text().notNull(),
  season_id: text(),
  commodity_id: text().notNull(),
  commodity: text().notNull(),
  collection_point_id: text().notNull(),
  point_name: text().notNull(),
  bags: integer().notNull(),
  gross_kg: hundredths().notNull(),
  tare_kg: hundredths().notNull(),
  net_kg: hundredths().notNull(),
  grade: text({ enum: grades }).notNull(),
  grade_rate_id: text().notNull(),
  rate_per_kg: hundredths().notNull(),
  amount: hundredths().notNull(),
  ...receiptTermsColumns,
  moisture_percent: hundredths(),
  moisture_deduction: hundredths().notNull(),
  handling_charge: hundredths().notNull(),
  net_payable: hundredths().notNull(),
  status: text({ enum: collectionStatuses }).notNull(),
  collected_at: text().notNull(),
  lat: real(),
  lng: real(),
  agent_id: text().notNull(),
  void_reason: text(),
  /** Set from loading on, and cleared when the trip is cancelled. */
  trip_id: text(),
  updated_at: text().notNull(),
});
export type Collection = typeof collections.$inferSelect;
