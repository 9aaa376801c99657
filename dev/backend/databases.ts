import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/kothar_dev';
const MAINTENANCE_DATABASE = 'postgres';

export function getConfiguredDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function withClient<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect().catch((error: Error & { code?: string }) => {
    const { host, username } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as ${username} (${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://user:password@host:5432/kothar_dev for a role that can create databases.',
    );
  });
  return work(client).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  });
}

/** The database at `sourceUrl` must have no open connection. */
export async function copyDatabase(sourceUrl: string, targetUrl: string): Promise<void> {
  const [source, target] = [sourceUrl, targetUrl].map((url) => pg.escapeIdentifier(getDatabaseName(url)));
  await withClient(replaceDatabaseName(targetUrl, MAINTENANCE_DATABASE), (client) =>
    client.query(`CREATE DATABASE ${target} TEMPLATE ${source}`),
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), (client) =>
    client.query(`DROP DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`),
  );
}
