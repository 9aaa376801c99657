/** Statements on the rows of one table. Policies and column defaults supply the organisation. */
import pg, { type QueryResultRow } from 'pg';

import { DomainError } from '../../../domain/errors';
import type { Transaction } from './transaction';

const { escapeIdentifier } = pg;

export async function findRow<Row extends QueryResultRow>(
  transaction: Transaction,
  table: string,
  id: string,
): Promise<Row | undefined> {
  const { rows } = await transaction.query<Row>(`SELECT * FROM ${escapeIdentifier(table)} WHERE id = $1`, [
    id,
  ]);
  return rows[0];
}

/** Throws `row_not_found` when the row does not exist or the member may not read it. */
export async function getRow<Row extends QueryResultRow>(
  transaction: Transaction,
  table: string,
  id: string,
): Promise<Row> {
  const row = await findRow<Row>(transaction, table, id);
  if (!row) throw new DomainError('row_not_found', { table });
  return row;
}

export async function insertRow(transaction: Transaction, table: string, row: object): Promise<void> {
  const columns = Object.keys(row).map(escapeIdentifier);
  const placeholders = columns.map((_, index) => `$${index + 1}`);
  await transaction.query(
    `INSERT INTO ${escapeIdentifier(table)} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
    Object.values(row),
  );
}

/** Inserts `rows`, which all have the same keys, in order and in one statement. */
export async function insertRows(transaction: Transaction, table: string, rows: object[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).map(escapeIdentifier).join(', ');
  const tableName = escapeIdentifier(table);
  await transaction.query(
    `INSERT INTO ${tableName} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${tableName}, $1)`,
    [JSON.stringify(rows)],
  );
}

/** Throws when no row is updated, which PostgreSQL does not report when a policy filters the row out. */
export async function updateRow<Changes extends { id: string }>(
  transaction: Transaction,
  table: string,
  { id, ...fields }: Changes,
): Promise<void> {
  const assignments = Object.keys(fields).map(
    (column, index) => `${escapeIdentifier(column)} = $${index + 2}`,
  );
  const { rowCount } = await transaction.query(
    `UPDATE ${escapeIdentifier(table)} SET ${assignments.join(', ')} WHERE id = $1`,
    [id, ...Object.values(fields)],
  );
  if (rowCount === 0) {
    await getRow(transaction, table, id);
    throw new DomainError('permission_denied');
  }
}

/** Marks `value` for a json column. pg would otherwise send an array as a PostgreSQL array. */
export function wrapJson(value: unknown): object {
  return { toPostgres: () => JSON.stringify(value), toJSON: () => value };
}
