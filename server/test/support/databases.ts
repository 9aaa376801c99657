import { randomBytes } from 'node:crypto';

import pg from 'pg';

const serverUrl = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

function getDatabaseUrl(name, credentials = {}) {
  return Object.assign(new URL(serverUrl), { pathname: name, ...credentials }).href;
}

/** Runs `statement` on a connection of its own, and returns the rows of a single statement. */
export async function runStatement(databaseUrl, statement, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return (await client.query(statement, values).finally(() => client.end())).rows;
}

function runClusterStatement(statement) {
  return runStatement(getDatabaseUrl('postgres'), statement);
}

/** Creates the least privileged owner that docs/deployment.md describes, and returns its credentials. */
async function createPlainOwner(username) {
  const password = randomBytes(12).toString('hex');
  await runClusterStatement(`
    DO $$ BEGIN
      CREATE ROLE kothar_app NOLOGIN;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END $$`);
  await runClusterStatement(`CREATE ROLE ${username} LOGIN PASSWORD '${password}' IN ROLE kothar_app`);
  return { username, password };
}

/**
 * Creates an empty database. `ownerKind` is "superuser" or "plain owner".
 * `url` connects as the owner. `superuserUrl` bypasses the policies, to arrange and inspect rows.
 */
export async function createDatabase(ownerKind = 'superuser') {
  const name = `kothar_test_${randomBytes(6).toString('hex')}`;
  const owner = ownerKind === 'plain owner' ? await createPlainOwner(name) : undefined;
  await runClusterStatement(`CREATE DATABASE ${name} OWNER ${owner?.username ?? 'DEFAULT'}`);
  return {
    url: getDatabaseUrl(name, owner),
    superuserUrl: getDatabaseUrl(name),
    async drop() {
      await runClusterStatement(`DROP DATABASE ${name} WITH (FORCE)`);
      if (owner) await runClusterStatement(`DROP ROLE ${owner.username}`);
    },
  };
}
