import type { SqliteConnection } from '../../device/deviceAdapters';
import { foundationMigration } from './0001_foundation';
import { collectionsMigration } from './0002_collections';
import { farmsMigration } from './0003_farms';
import { observationsMigration } from './0004_observations';
import { stockMigration } from './0006_stock';
import { administrationMigration } from './0008_administration';
import { deductionsMigration } from './0009_deductions';
import { ledgerMigration } from './0010_ledger';
import { reportsMigration } from './0011_reports';
import { retentionMigration } from './0012_retention';
import { listIndexesMigration } from './0014_list_indexes';

/** A file's `user_version` is the number of these that it has received. A released migration never changes. */
const migrations = [
  foundationMigration,
  collectionsMigration,
  farmsMigration,
  observationsMigration,
  stockMigration,
  administrationMigration,
  deductionsMigration,
  ledgerMigration,
  reportsMigration,
  retentionMigration,
  listIndexesMigration,
];

export async function runMigrations(connection: SqliteConnection): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database version ${appliedCount} is newer than the supported version ${migrations.length}`,
    );
  }
  if (appliedCount === migrations.length) return;

  try {
    // The cursor is dropped because earlier pulls skipped the tables and columns that did not exist yet.
    await connection.executeScript(`
      BEGIN;
      ${migrations.slice(appliedCount).join('\n')}
      DELETE FROM stored_values WHERE key = 'pullCursor';
      PRAGMA user_version = ${migrations.length};
      COMMIT;
    `);
  } catch (error) {
    // Closing rolls the open transaction back and releases its lock for the next attempt.
    await connection.close();
    throw error;
  }
}
