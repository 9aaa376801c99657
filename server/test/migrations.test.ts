import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeAll, expect, inject, it, onTestFinished } from 'vitest';

import { runMigrations } from '../src/database/migrations';
import { createDatabase, runStatement } from './support/databases';

const LAST_BASELINE_NUMBER = 8;
const baselineFileNames = readdirSync('migrations').filter((name) => parseInt(name) <= LAST_BASELINE_NUMBER);

/** Copies `fileNames` from the migrations to a new directory, runs `work` on it and removes it. */
async function withMigrationDirectory(fileNames, work) {
  const directory = mkdtempSync(path.join(tmpdir(), 'kothar-migrations-'));
  for (const name of fileNames) cpSync(path.join('migrations', name), path.join(directory, name));
  return work(directory).finally(() => rmSync(directory, { recursive: true }));
}

async function createBaselineDatabase() {
  const database = await createDatabase(inject('ownerKind'));
  await withMigrationDirectory(baselineFileNames, (directory) => runMigrations(database.url, directory));
  const rows = readFileSync('test/fixtures/baselineRows.sql', 'utf8');
  // The replica role skips the triggers, which would give the rows new versions and audit entries.
  await runStatement(database.superuserUrl, `SET session_replication_role = replica; ${rows}`);
  return database;
}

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

let database, baselineColumns, baselineRows;

beforeAll(async () => {
  database = await createBaselineDatabase();
  baselineColumns = await listColumnsByTable(database);
  baselineRows = await readRows(database, baselineColumns);
  await runMigrations(database.url, 'migrations');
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
  const { url, drop } = await createBaselineDatabase();
  onTestFinished(drop);
  const appliedNames = await Promise.all([
    runMigrations(url, 'migrations'),
    runMigrations(url, 'migrations'),
  ]);
  expect(appliedNames.flat()).toHaveLength(readdirSync('migrations').length - baselineFileNames.length);
});

it('applies none of the pending migrations when the last one fails', async () => {
  const otherDatabase = await createBaselineDatabase();
  onTestFinished(otherDatabase.drop);

  const migration = withMigrationDirectory(readdirSync('migrations'), (directory) => {
    writeFileSync(path.join(directory, '9999_failing.sql'), 'SELECT 1 / 0');
    return runMigrations(otherDatabase.url, directory);
  });

  await expect(migration).rejects.toThrow('division by zero');
  expect(await listColumnsByTable(otherDatabase)).toEqual(baselineColumns);
});
