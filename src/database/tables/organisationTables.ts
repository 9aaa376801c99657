import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Role } from '../../../domain/permissions';
import { syncColumns } from './columns';

export const organisations = sqliteTable('organisations', {
  ...syncColumns,
  name: text().notNull(),
  code: text().notNull(),
  state: text().notNull(),
  district: text().notNull(),
  created_at: text().notNull(),
  updated_at: text().notNull(),
});
export type Organisation = typeof organisations.$inferSelect;

export const members = sqliteTable('members', {
  ...syncColumns,
  phone: text().notNull(),
  email: text(),
  name: text().notNull(),
  roles: text({ mode: 'json' }).$type<Role[]>().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
  created_at: text().notNull(),
  updated_at: text().notNull(),
});
export type Member = typeof members.$inferSelect;
