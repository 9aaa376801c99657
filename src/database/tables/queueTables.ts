import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Failure, TableName } from '../../services/api/apiTypes';

export type RowFields = Record<string, unknown>;
export type Row = RowFields & { id: string };

export const syncItems = sqliteTable('sync_items', {
  id: text().primaryKey(),
  /** Items are sent in ascending order of position. */
  position: integer().notNull(),
  table: text().$type<TableName>().notNull(),
  op: text({ enum: ['upsert', 'delete'] }).notNull(),
  action: text().notNull(),
  /** Equals `payload.id`. */
  row_id: text().notNull(),
  payload: text({ mode: 'json' }).$type<Row>().notNull(),
  /** An `applied` item stays until a pull cycle at `applied_version` or later has delivered its effects. */
  status: text({ enum: ['pending', 'applied', 'rejected'] }).notNull(),
  attempts: integer().notNull(),
  last_error: text({ mode: 'json' }).$type<Failure>(),
  applied_version: integer(),
  /** Set on an item from before a restore. Until this time, a rejection of it is retried without the user. */
  replay_until: text(),
  created_at: text().notNull(),
});
export type SyncItem = typeof syncItems.$inferSelect;

/** An item is held back while an item that it depends on is rejected. */
export const syncItemDependencies = sqliteTable('sync_item_dependencies', {
  item_id: text().notNull(),
  depends_on_id: text().notNull(),
});

/** The expected effects of each item, which screens show until the server's rows arrive. */
export const localChanges = sqliteTable('local_changes', {
  item_id: text().notNull(),
  table: text().$type<TableName>().notNull(),
  row_id: text().notNull(),
  kind: text({ enum: ['create', 'update'] }).notNull(),
  fields: text({ mode: 'json' }).$type<RowFields>().notNull(),
  /** A provisional change, even a creation, is rolled back while its item is rejected or held. */
  is_provisional: integer({ mode: 'boolean' }),
});

/** The server's version of each row that has local changes. `row` is null when the server has none. */
export const serverCopies = sqliteTable('server_copies', {
  table: text().$type<TableName>().notNull(),
  row_id: text().notNull(),
  row: text({ mode: 'json' }).$type<Row>(),
});

/** Items that have left the queue after they were applied. They are sent again if the server is restored. */
export const retainedItems = sqliteTable('retained_items', {
  /** The order in which the server applied the items. */
  sequence: integer().primaryKey(),
  retained_at: text().notNull(),
  item: text({ mode: 'json' })
    .$type<Pick<SyncItem, 'id' | 'table' | 'op' | 'action' | 'row_id' | 'payload' | 'created_at'>>()
    .notNull(),
  changes: text({ mode: 'json' }).$type<Omit<typeof localChanges.$inferSelect, 'item_id'>[]>().notNull(),
});
