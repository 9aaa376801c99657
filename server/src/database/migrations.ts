import { runner } from 'node-pg-migrate';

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
