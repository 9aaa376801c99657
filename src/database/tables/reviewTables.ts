import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { rejectedRecordStatuses, reviewReasons } from '../../../domain/review';
import type { Schemas } from '../../services/api/apiTypes';
import { syncColumns } from './columns';
import type { Row } from './queueTables';

export const reviewFlags = sqliteTable('review_flags', {
  ...syncColumns,
  table_name: text().notNull(),
  row_id: text().notNull(),
  reason: text({ enum: reviewReasons }).notNull(),
  reviewed: integer({ mode: 'boolean' }).notNull(),
  created_at: text().notNull(),
});
export type ReviewFlag = typeof reviewFlags.$inferSelect;

export const rejectedRecords = sqliteTable('rejected_records', {
  ...syncColumns,
  position: integer().notNull(),
  member_id: text().notNull(),
  item_id: text().notNull(),
  table_name: text().notNull(),
  op: text().notNull(),
  action: text().notNull(),
  row_id: text().notNull(),
  payload: text({ mode: 'json' }).$type<Row>().notNull(),
  error: text({ mode: 'json' }).$type<Schemas['Error']>().notNull(),
  status: text({ enum: rejectedRecordStatuses }).notNull(),
  created_at: text().notNull(),
});
export type RejectedRecord = typeof rejectedRecords.$inferSelect;
