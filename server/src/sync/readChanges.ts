import pg from 'pg';

import type { Transaction } from '../database/transaction';
import type { TablePosition } from './cursor';
import type { SyncTable } from './syncTable';
import { syncTables } from './syncTables';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

type RowKey = TablePosition['lastRow'];

interface VersionedRow {
  id: string;
  change_version: number;
}

export interface ChangePage {
  rowsByTable: Record<string, object[]>;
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

/**
 * Reads up to `limit` readable rows that changed after `sinceVersion`, starting at `position`.
 * There is no upper bound on change_version: with one, a row that changes during a cycle would be
 * missing from that cycle, and a device would drop its local copy of a receipt until the next.
 */
export async function readChangePage(
  transaction: Transaction,
  { sinceVersion, position, limit }: { sinceVersion: number; position?: TablePosition; limit: number },
): Promise<ChangePage> {
  const rowsByTable: ChangePage['rowsByTable'] = {};
  const tableStartKey = { changeVersion: sinceVersion, id: MAX_UUID };
  const startIndex = Math.max(
    0,
    syncTables.findIndex((table) => table.name === position?.table),
  );
  let remainingRowCount = limit;

  for (const table of syncTables.slice(startIndex)) {
    const startKey = table.name === position?.table ? position.lastRow : tableStartKey;
    const rows = await readRowsAfter(transaction, table, startKey, remainingRowCount);
    const lastRow = rows.at(-1);
    if (!lastRow) continue;

    rowsByTable[table.name] = rows.map(({ change_version: _, ...row }) => row);
    remainingRowCount -= rows.length;
    if (remainingRowCount === 0) {
      const lastRowKey = { changeVersion: lastRow.change_version, id: lastRow.id };
      return { rowsByTable, nextPosition: { table: table.name, lastRow: lastRowKey } };
    }
  }
  return { rowsByTable };
}
