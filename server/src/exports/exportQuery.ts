import type { QueryResultRow } from 'pg';

import { MAX_EXPORT_ROW_COUNT } from '../../../domain/exports';
import type { Transaction } from '../database/transaction';

export interface ExportQuery {
  /** A SELECT without ORDER BY, so that counting its rows needs no sort. */
  text: string;
  values: string[];
  /** A total order over the columns of `text`. */
  orderBy: string;
}

/** Stops counting at one more than MAX_EXPORT_ROW_COUNT. */
export async function countExportRows(transaction: Transaction, query: ExportQuery): Promise<number> {
  const { rows } = await transaction.query<{ row_count: number }>(
    `SELECT count(*) AS row_count FROM (SELECT FROM (${query.text}) exported LIMIT ${MAX_EXPORT_ROW_COUNT + 1}) counted`,
    query.values,
  );
  return rows[0]?.row_count ?? 0;
}

/** Reads through a cursor, so all batches come from one snapshot and the event loop runs between them. */
export async function* iterateRowBatches<Row extends QueryResultRow>(
  transaction: Transaction,
  query: ExportQuery,
  batchRowCount: number,
): AsyncGenerator<Row[]> {
  // By default a cursor is planned for its first rows, and an export reads them all.
  await transaction.query('SET LOCAL cursor_tuple_fraction = 1');
  await transaction.query(
    `DECLARE export_rows NO SCROLL CURSOR FOR SELECT * FROM (${query.text}) exported ORDER BY ${query.orderBy}`,
    query.values,
  );
  for (;;) {
    const { rows } = await transaction.query<Row>(`FETCH ${batchRowCount} FROM export_rows`);
    if (rows.length === 0) return;
    yield rows;
  }
}
