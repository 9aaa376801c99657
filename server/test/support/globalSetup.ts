import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { runMigrations } from '../../src/database/migrations';

const serverUrl = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

function getDatabaseUrl(name) {
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

async function runStatement(statement) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates one database for the run. Each test works in an organisation of its own. */
export default async function createTestDatabase(project) {
  const name = `kothar_test_${randomBytes(6).toString('hex')}`;
  await runStatement(`CREATE DATABASE ${name}`);
  await runMigrations(getDatabaseUrl(name), 'migrations');
  project.provide('databaseUrl', getDatabaseUrl(name));
  return () => runStatement(`DROP DATABASE ${name} WITH (FORCE)`);
}
