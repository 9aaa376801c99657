import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeAll, expect, inject, it, onTestFinished } from 'vitest';

import { runMigrations } from '../src/database/migrations';
import { createBaselineDatabase } from './support/baseline';
import { runStatement } from './support/databases';

const createOwnedBaseline = () => createBaselineDatabase('.', inject('ownerKind'));

function listColumnsByTable({ superuserUrl }) {
  return runStatement(
    superuserUrl,
    `SELECT tablename AS table, string_agg(quote_ident(attname), ', ' ORDER BY attnum) AS columns
     FROM pg_tables JOIN pg_attribute ON attrelid = format('%I.%I', schemaname, tablename)::regclass
     WHERE schemaname = 'public' AND tablename <> 'migrations' AND attnum > 0 GROUP BY 1 ORDER BY 1`,
  );
}

/** Returns each table's rows as sorted JSON text, which keeps the exact form of every value. */
async function readRows({ superuserUrl }, columnsByTable) {
  const rowsByTable = {};
  for (const { table, columns } of columnsByTable) {
    const statement = `SELECT to_json(row)::text AS json FROM (SELECT ${columns} FROM ${table}) row ORDER BY 1`;
    rowsByTable[table] = (await runStatement(superuserUrl, statement)).map(({ json }) => json);
  }
  return rowsByTable;
}

let database, baselineColumns, baselineRows, laterNames;

beforeAll(async () => {
  database = await createOwnedBaseline();
  baselineColumns = await listColumnsByTable(database);
  baselineRows = await readRows(database, baselineColumns);
  laterNames = await runMigrations(database.url, 'migrations');
  return database.drop;
});

it('starts from rows in every table', () => {
  expect(Object.keys(baselineRows).filter((table) => baselineRows[table].length === 0)).toEqual([]);
});

it('keeps every row and value', async () => {
  expect(await readRows(database, baselineColumns)).toEqual(baselineRows);
});

it('leaves the full amount of each earlier receipt payable', async () => {
  const statement = 'SELECT receipt_no FROM collections WHERE net_payable IS DISTINCT FROM amount';
  expect(await runStatement(database.superuserUrl, statement)).toEqual([]);
});

it('applies nothing on a second run', async () => {
  expect(await runMigrations(database.url, 'migrations')).toEqual([]);
});

it('applies each migration once when two runs start together', async () => {
  const { url, drop } = await createOwnedBaseline();
  onTestFinished(drop);
  const appliedNames = await Promise.all([
    runMigrations(url, 'migrations'),
    runMigrations(url, 'migrations'),
  ]);
  expect(appliedNames.flat()).toEqual(laterNames);
});

it('applies none of the pending migrations when the last one fails', async () => {
  const otherDatabase = await createOwnedBaseline();
  onTestFinished(otherDatabase.drop);
  const directory = mkdtempSync(path.join(tmpdir(), 'kothar-migrations-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  cpSync('migrations', directory, { recursive: true });
  writeFileSync(path.join(directory, '9999_failing.sql'), 'SELECT 1 / 0');

  await expect(runMigrations(otherDatabase.url, directory)).rejects.toThrow('division by zero');

  expect(await listColumnsByTable(otherDatabase)).toEqual(baselineColumns);
});
