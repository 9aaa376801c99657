import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { GeoPoint } from '../../../domain/boundary';
import { seasonStatuses } from '../../../domain/cropSeason';
import { observationTypes } from '../../../domain/observation';
import { hundredths, syncColumns } from './columns';

export const farms = sqliteTable('farms', {
  ...syncColumns,
  farmer_id: text().notNull(),
  name: text().notNull(),
  survey_no: text(),
  boundary: text({ mode: 'json' }).$type<GeoPoint[]>().notNull(),
  area_ha: text().notNull(),
  centroid_lat: real().notNull(),
  centroid_lng: real().notNull(),
  assigned_to: text(),
  created_by: text().notNull(),
  updated_at: text().notNull(),
  deleted: integer({ mode: 'boolean' }).notNull(),
});
export type Farm = typeof farms.$inferSelect;

export const cropSeasons = sqliteTable('crop_seasons', {
  ...syncColumns,
  farm_id: text().notNull(),
  crop: text().notNull(),
  variety: text(),
  sowing_date: text().notNull(),
  expected_harvest: text().notNull(),
  expected_yield_kg: hundredths().notNull(),
  status: text({ enum: seasonStatuses }).notNull(),
  updated_at: text().notNull(),
});
export type CropSeason = typeof cropSeasons.$inferSelect;

export const observations = sqliteTable('observations', {
  ...syncColumns,
  farm_id: text().notNull(),
  season_id: text(),
  type: text({ enum: observationTypes }).notNull(),
  severity: integer().notNull(),
  note: text().notNull(),
  photo_ids: text({ mode: 'json' }).$type<string[]>().notNull(),
  photo_paths: text({ mode: 'json' }).$type<string[]>().notNull(),
  lat: real(),
  lng: real(),
  accuracy_m: real(),
  observed_at: text().notNull(),
  author_id: text().notNull(),
});
export type Observation = typeof observations.$inferSelect;
