import { access, constants, mkdir } from 'node:fs/promises';

import type { Pool } from 'pg';

import type { ServerConfig } from './config';
import { DatabaseUnavailableError } from './database/DatabaseUnavailableError';
import { compareMigrations } from './database/migrations';
import { assertRowSecurityActive } from './database/transaction';

async function assertPhotoDirectoryWritable(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new Error('PHOTO_DIRECTORY is not a writable directory', { cause: error });
  }
}

async function assertDatabaseReachable(pool: Pool): Promise<void> {
  await pool.query('SELECT 1').catch((error: unknown) => {
    throw new DatabaseUnavailableError(error);
  });
}

async function assertMigrationsMatch(pool: Pool, migrationDirectory: string): Promise<void> {
  const { pendingNames, unknownNames } = await compareMigrations(pool, migrationDirectory);
  if (unknownNames.length > 0) {
    throw new Error(`The database is newer than this server. Unknown migrations: ${unknownNames.join(', ')}`);
  }
  if (pendingNames.length > 0) {
    throw new Error(`Pending migrations: ${pendingNames.join(', ')}. Run: npm run operator -- migrate`);
  }
}

/** Throws when the server could start but would fail its requests. The message names what to correct. */
export async function checkPrerequisites(
  config: ServerConfig,
  pool: Pool,
  migrationDirectory: string,
): Promise<void> {
  await assertPhotoDirectoryWritable(config.PHOTO_DIRECTORY);
  await assertDatabaseReachable(pool);
  await assertMigrationsMatch(pool, migrationDirectory);
  await assertRowSecurityActive(pool);
}
