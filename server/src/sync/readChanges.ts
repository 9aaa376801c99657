import pg from 'pg';

import type { Transaction } from '../database/transaction';
import type { TablePosition } from './cursor';
import type { SyncTable } from './syncTable';
import { syncTables } from './syncTables';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
/** A full page is then a million characters of JSON, which gzip to what a 400 kbit/s link carries in about 5 s. */
const PAGE_CHARACTERS_PER_ROW = 500;
/** A smaller page would take no less time, because the round trip dominates. */
const MIN_PAGE_CHARACTER_COUNT = 20_000;
/** Bounds the rows that are read and then left out of a page that is full by size. */
const QUERY_ROW_COUNT = 300;
/** The quotes, colon and comma of `"key":"value",`. */
const FIELD_PUNCTUATION_LENGTH = 6;

type RowKey = TablePosition['lastRow'];

interface VersionedRow extends Record<string, unknown> {
  id: string;
  change_version: number;
}

export interface ChangePage {
  rowsByTable: Record<string, object[]>;
  rowCount: number;
  /** Where the next page starts; absent when every table has been read to its end. */
  nextPosition?: TablePosition;
}

/** `syncEpoch` changes with each restore, after which `version` may be lower than a device has seen. */
export async function readSyncState(
  transaction: Transaction,
): Promise<{ version: number; syncEpoch: string }> {
  const { rows } = await transaction.query<{ version: number; syncEpoch: string }>(
    'SELECT change_version AS version, sync_epoch AS "syncEpoch" FROM organisation_counters',
  );
  if (!rows[0]) throw new Error('The organisation has no row in organisation_counters');
  return rows[0];
}

async function readRowsAfter(
  transaction: Transaction,
  table: SyncTable,
  key: RowKey,
  limit: number,
): Promise<VersionedRow[]> {
  const columns = Object.keys(table.rowSchema.shape).map(pg.escapeIdentifier);
  const { rows } = await transaction.query<VersionedRow>(
    `SELECT ${columns.join(', ')}, change_version FROM ${pg.escapeIdentifier(table.name)}
     WHERE org_id = get_org_id() AND (change_version, id) > ($1, $2) ORDER BY change_version, id LIMIT $3`,
    [key.changeVersion, key.id, limit],
  );
  return rows;
}

/** Yields the readable rows that changed after `sinceVersion`, table by table, starting after `position`. */
async function* iterateChangedRows(
  transaction: Transaction,
  sinceVersion: number,
  position: TablePosition | undefined,
): AsyncGenerator<{ row: VersionedRow; position: TablePosition }> {
  const startIndex = Math.max(
    0,
    syncTables.findIndex((table) => table.name === position?.table),
  );
  for (const table of syncTables.slice(startIndex)) {
    let lastRow =
      table.name === position?.table ? position.lastRow : { changeVersion: sinceVersion, id: MAX_UUID };
    let rows: VersionedRow[];
    do {
      rows = await readRowsAfter(transaction, table, lastRow, QUERY_ROW_COUNT);
      for (const row of rows) {
        lastRow = { changeVersion: row.change_version, id: row.id };
        // JSON omits an undefined value. Copying each row without the key slows a pull.
        Object.assign(row, { change_version: undefined });
        yield { row, position: { table: table.name, lastRow } };
      }
    } while (rows.length === QUERY_ROW_COUNT);
  }
}

/** Serialising each row only to measure it would take a fifth of the server's time in a pull. */
function estimateJsonLength(row: Record<string, unknown>): number {
  let length = 0;
  for (const key in row) {
    const value = row[key];
    const valueText = typeof value === 'object' && value !== null ? JSON.stringify(value) : String(value);
    length += key.length + valueText.length + FIELD_PUNCTUATION_LENGTH;
  }
  return length;
}

/**
 * Reads one page, which ends at `limit` rows, or earlier when they are large, such as walked boundaries.
 * There is no upper bound on change_version: with one, a row that changes during a cycle would be
 * missing from that cycle, and a device would drop its local copy of a receipt until the next.
 */
export async function readChangePage(
  transaction: Transaction,
  { sinceVersion, position, limit }: { sinceVersion: number; position?: TablePosition; limit: number },
): Promise<ChangePage> {
  const page: ChangePage = { rowsByTable: {}, rowCount: 0 };
  let characterCount = 0;
  for await (const change of iterateChangedRows(transaction, sinceVersion, position)) {
    (page.rowsByTable[change.position.table] ??= []).push(change.row);
    page.rowCount += 1;
    characterCount += estimateJsonLength(change.row);
    if (
      page.rowCount === limit ||
      characterCount >= Math.max(MIN_PAGE_CHARACTER_COUNT, limit * PAGE_CHARACTERS_PER_ROW)
    )
      return { ...page, nextPosition: change.position };
  }
  return page;
}

export async function countChangedRows(transaction: Transaction, sinceVersion: number): Promise<number> {
  let rowCount = 0;
  for (const table of syncTables) {
    const { rows } = await transaction.query<{ count: number }>(
      `SELECT count(*) FROM ${pg.escapeIdentifier(table.name)} WHERE org_id = get_org_id() AND change_version > $1`,
      [sinceVersion],
    );
    rowCount += rows[0]?.count ?? 0;
  }
  return rowCount;
}
