import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { reviewReasons } from '../../../domain/reviewFlag';
import { syncColumns } from './columns';

export const reviewFlags = sqliteTable('review_flags', {
  ...syncColumns,
  table_name: text().notNull(),
  row_id: text().notNull(),
  reason: text({ enum: reviewReasons }).notNull(),
  created_at: text().notNull(),
});
