/** The commands of docs/backup.md. */
import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/backend/databases';

const runFile = promisify(execFile);

/** Returns the directory of the backup, which is created in `parentDirectory`. */
export async function createBackup(backend, parentDirectory, backupUrl = backend.databaseUrl) {
  const directory = mkdtempSync(path.join(parentDirectory, 'backup-'));
  mkdirSync(backend.photoDirectory, { recursive: true });
  await runFile('pg_dump', ['--format=custom', '--file=kothar.dump', backupUrl], { cwd: directory });
  await runFile('tar', ['-cf', 'photos.tar', '-C', backend.photoDirectory, '.'], { cwd: directory });
  return directory;
}

export async function restoreBackup(backend, directory) {
  const { databaseUrl, photoDirectory, instances } = backend;
  const runCommand = (command, ...args) => runFile(command, args, { cwd: directory });
  await Promise.all(instances.map((instance) => instance.stop()));
  await dropDatabase(databaseUrl);
  await runCommand('rm', '-r', photoDirectory);

  await createDatabaseIfMissing(databaseUrl);
  await runCommand(
    'pg_restore',
    '--no-owner',
    '--single-transaction',
    `--dbname=${databaseUrl}`,
    'kothar.dump',
  );
  await runCommand('mkdir', '-p', photoDirectory);
  await runCommand('tar', '-xf', 'photos.tar', '-C', photoDirectory);
  await backend.runOperatorCommand(['migrate']);
  await backend.runOperatorCommand(['finish-restore']);
  await Promise.all(instances.map((instance) => instance.start()));
}
