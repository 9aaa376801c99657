import { runMigrations } from '../../src/database/migrations';
import { createDatabase } from './databases';

/** Creates one database for the project, whose name is the kind of owner. Each test works in an organisation of its own. */
export default async function createTestDatabase(project) {
  const database = await createDatabase(project.name);
  await runMigrations(database.url, 'migrations');
  project.provide('ownerKind', project.name);
  project.provide('databaseUrl', database.url);
  project.provide('superuserDatabaseUrl', database.superuserUrl);
  return database.drop;
}
