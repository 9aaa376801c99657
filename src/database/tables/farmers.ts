import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './columns';

export const farmers = sqliteTable('farmers', {
  ...syncColumns,
  name: text().notNull(),
  phone: text(),
  village: text().notNull(),
  member_code: text().notNull(),
  bank_last4: text(),
  created_by: text().notNull(),
  updated_at: text().notNull(),
  deleted: integer({ mode: 'boolean' }).notNull(),
});
export type Farmer = typeof farmers.$inferSelect;
