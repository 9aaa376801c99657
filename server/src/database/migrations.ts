import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';

/** Applies the pending migrations in `directory` and returns their names. */
export async function runMigrations(databaseUrl: string, directory: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: directory,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  return migrations.map((migration) => migration.name);
}

async function listAppliedMigrations(pool: Pool): Promise<string[]> {
  const tables = await pool.query(`SELECT WHERE to_regclass('migrations') IS NOT NULL`);
  if (tables.rowCount === 0) return [];
  const { rows } = await pool.query<{ name: string }>('SELECT name FROM migrations');
  return rows.map((row) => row.name);
}

/** `pendingNames` are only in `directory`. `unknownNames` are only in the database, which a later version migrated. */
export async function compareMigrations(
  pool: Pool,
  directory: string,
): Promise<{ pendingNames: string[]; unknownNames: string[] }> {
  const appliedNames = await listAppliedMigrations(pool);
  const knownNames = (await readdir(directory))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.basename(fileName, '.sql'));
  return {
    pendingNames: knownNames.filter((name) => !appliedNames.includes(name)),
    unknownNames: appliedNames.filter((name) => !knownNames.includes(name)),
  };
}
