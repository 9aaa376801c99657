import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createDatabase, runStatement } from './databases';

const LAST_BASELINE_NUMBER = 8;

/** Creates a populated database of the first schema version. The app's upgrade tests use it too. */
export async function createBaselineDatabase(serverDirectory, ownerKind) {
  const readFile = (filePath) => readFileSync(path.join(serverDirectory, filePath), 'utf8');
  const fileNames = readdirSync(path.join(serverDirectory, 'migrations')).filter(
    (fileName) => parseInt(fileName) <= LAST_BASELINE_NUMBER,
  );
  const database = await createDatabase(ownerKind);

  // This is the table in which node-pg-migrate records what it has applied.
  await runStatement(
    database.url,
    'CREATE TABLE migrations (id serial PRIMARY KEY, name varchar(255) NOT NULL, run_on timestamp NOT NULL)',
  );
  for (const fileName of fileNames) {
    await runStatement(
      database.url,
      `${readFile(`migrations/${fileName}`)}
       INSERT INTO migrations (name, run_on) VALUES ('${path.basename(fileName, '.sql')}', now())`,
    );
  }
  // The replica role skips the triggers, which would give the rows new versions and audit entries.
  await runStatement(
    database.superuserUrl,
    `SET session_replication_role = replica; ${readFile('test/fixtures/baselineRows.sql')}`,
  );
  return database;
}
