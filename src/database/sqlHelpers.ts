import { and, getTableColumns, gte, lt, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { addBusinessDays, type DateRange, getBusinessDayStart } from '../../domain/date';
import { convertFromIntegerHundredths } from '../../domain/decimal';
import { convertToAsciiDigits, normalizeText } from '../../domain/text';
import type { Db } from './LocalDatabase';

export interface Page {
  offset: number;
  limit: number;
}

export const ALL_ROWS: Page = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

const MAX_SEARCH_TERM_COUNT = 8;
const DELETE_BATCH_ROW_COUNT = 2000;

/** Like drizzle's `inArray`, but binds one parameter, so the list has no size limit. */
export function isInList(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Matches the timestamps before the start of `businessDate` in Asia/Kolkata. */
export function isBeforeBusinessDate(timestamp: SQLWrapper, businessDate: string): SQL {
  return lt(timestamp, getBusinessDayStart(businessDate).toISOString());
}

/** Matches the timestamps from the start of `businessDate` in Asia/Kolkata on. */
export function isSinceBusinessDate(timestamp: SQLWrapper, businessDate: string): SQL {
  return gte(timestamp, getBusinessDayStart(businessDate).toISOString());
}

/** Matches the timestamps that fall in `dateRange` in Asia/Kolkata, as a range that can use an index. */
export function isInDateRange(timestamp: SQLWrapper, { from, to }: DateRange): SQL | undefined {
  return and(isSinceBusinessDate(timestamp, from), isBeforeBusinessDate(timestamp, addBusinessDays(to, 1)));
}

export function isOnBusinessDate(column: SQLiteColumn, businessDate: string): SQL | undefined {
  return isInDateRange(column, { from: businessDate, to: businessDate });
}

/** Sums a `hundredths` column into a decimal string. */
export function sumHundredths(column: SQLiteColumn | SQL): SQL<string> {
  return sql`coalesce(sum(${column}), 0)`.mapWith(convertFromIntegerHundredths);
}

/** Matches `text` literally, ignoring ASCII case. */
export function containsText(column: SQLiteColumn, text: string): SQL {
  return sql`${column} LIKE ${`%${text.replace(/[\\%_]/g, '\\$&')}%`} ESCAPE '\\'`;
}

/** Requires each word of `searchText`, as typed or with ASCII digits, in at least one of `columns`. */
export function matchesSearch(columns: SQLiteColumn[], searchText: string): SQL | undefined {
  const terms = normalizeText(searchText).split(' ').filter(Boolean).slice(0, MAX_SEARCH_TERM_COUNT);
  return and(
    ...terms.map((term) => {
      const spellings = [...new Set([term, convertToAsciiDigits(term)])];
      return or(...columns.flatMap((column) => spellings.map((spelling) => containsText(column, spelling))));
    }),
  );
}

/**
 * Inserts or replaces `rows` in one statement, because each statement is a round trip to native code.
 * `sharedValues` apply to every row, which spares a copy of each.
 */
export async function replaceRows(
  db: Db,
  table: SQLiteTable,
  rows: readonly Record<string, unknown>[],
  sharedValues: Record<string, unknown> = {},
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.values(getTableColumns(table));
  const valueLists = rows.map((row) =>
    columns.map((column) => {
      const value = sharedValues[column.name] ?? row[column.name] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    }),
  );
  const columnNames = sql.raw(columns.map((column) => `"${column.name}"`).join(', '));
  const columnValues = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  // Converting each row to JSONB once spares a lookup in SQLite's cache of parsed JSON for every column.
  await db.run(sql`
    WITH source AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${JSON.stringify(valueLists)}))
    INSERT OR REPLACE INTO ${table} (${columnNames}) SELECT ${columnValues} FROM source`);
}

/** A statement keeps a copy of each page that it changes in memory, which for a whole table could end the app. */
export async function deleteInBatches(db: Db, table: SQLiteTable, condition: SQL): Promise<void> {
  const rowCount = await db.$count(table, condition);
  for (let deletedCount = 0; deletedCount < rowCount; deletedCount += DELETE_BATCH_ROW_COUNT) {
    await db
      .delete(table)
      .where(sql`rowid IN (SELECT rowid FROM ${table} WHERE ${condition} LIMIT ${DELETE_BATCH_ROW_COUNT})`);
  }
}
