import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { grades } from '../../../domain/gradeRate';
import { hundredths, syncColumns } from './columns';

export const referenceColumns = {
  ...syncColumns,
  name: text().notNull(),
  archived: integer({ mode: 'boolean' }).notNull(),
  updated_at: text().notNull(),
};

export const coordinateColumns = { lat: real(), lng: real() };

export type ReferenceRow = Pick<Commodity, keyof typeof referenceColumns>;

export const receiptTermsColumns = {
  handling_per_bag: hundredths(),
  moisture_limit_percent: hundredths(),
  deduction_percent_per_point: hundredths(),
};

export const commodities = sqliteTable('commodities', {
  ...referenceColumns,
  icon: text().notNull(),
  tare_per_bag_kg: hundredths(),
  ...receiptTermsColumns,
  deductions_updated_at: text(),
});
export type Commodity = typeof commodities.$inferSelect;

export const collectionPoints = sqliteTable('collection_points', {
  ...referenceColumns,
  ...coordinateColumns,
});
export type CollectionPoint = typeof collectionPoints.$inferSelect;

export const gradeRates = sqliteTable('grade_rates', {
  ...syncColumns,
  commodity_id: text().notNull(),
  commodity: text().notNull(),
  grade: text({ enum: grades }).notNull(),
  rate_per_kg: hundredths().notNull(),
  valid_from: text().notNull(),
  created_at: text().notNull(),
});
export type GradeRate = typeof gradeRates.$inferSelect;
