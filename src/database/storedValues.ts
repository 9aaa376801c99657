import { eq } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Db } from './LocalDatabase';

const storedValues = sqliteTable('stored_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

/** One JSON value in the member's SQLite file that is not synced. */
export interface StoredValue<Value> {
  key: string;
  get(db: Db): Promise<Value | undefined>;
  set(db: Db, value: Value): Promise<void>;
  remove(db: Db): Promise<void>;
}

export function defineStoredValue<Value>(key: string): StoredValue<Value> {
  const matchesKey = eq(storedValues.key, key);
  return {
    key,
    async get(db) {
      const row = await db.select().from(storedValues).where(matchesKey).get();
      return row?.value as Value | undefined;
    },
    async set(db, value) {
      await db
        .insert(storedValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: storedValues.key, set: { value } });
    },
    async remove(db) {
      await db.delete(storedValues).where(matchesKey);
    },
  };
}

export async function listStoredKeys(db: Db): Promise<string[]> {
  const rows = await db.select({ key: storedValues.key }).from(storedValues);
  return rows.map((row) => row.key);
}
