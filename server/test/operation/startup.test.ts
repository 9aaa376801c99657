import { expect, it, onTestFinished } from 'vitest';

import { createDatabase, runStatement } from '../support/databases';
import { runOperatorCommand, spawnServer, startServer } from '../support/release';
import { sentMessages } from '../support/server';
import { startDatabaseProxy } from '../support/startDatabaseProxy';

async function createEmptyDatabase() {
  const database = await createDatabase('plain owner');
  onTestFinished(database.drop);
  return database.url;
}

function buildFailedExit(message) {
  return { exitCode: 1, errorOutput: expect.stringContaining(message) };
}

it('signs in the first admin of a new installation, with only the production packages', async () => {
  const databaseUrl = await createEmptyDatabase();
  await runOperatorCommand(databaseUrl, ['migrate']);
  await runOperatorCommand(databaseUrl, [
    'create-organisation',
    ...['--name=Sahyog', '--code=SFP', '--state=Maharashtra', '--district=Pune'],
    ...['--admin-name=Anita', '--admin-phone=9822012345', '--admin-email=anita@example.org'],
  ]);
  const { api } = await startServer({ DATABASE_URL: databaseUrl });

  await api.post('/auth/otp/request').send({ phone: '9822012345' });
  const { code } = sentMessages.at(-1);
  const response = await api.post('/auth/otp/verify').send({ phone: '9822012345', code });

  expect(response.body).toMatchObject({ member: { roles: ['admin'] }, organisation: { code: 'SFP' } });
});

it.each(['DATABASE_URL', 'AUTH_SECRET', 'SMTP_URL', 'MAIL_FROM', 'PHOTO_DIRECTORY'])(
  'exits and names %s when it is missing',
  async (name) => {
    expect(await spawnServer({ [name]: undefined }).exit).toEqual(buildFailedExit(`${name}: Not set`));
  },
);

it('names an invalid variable without printing its value', async () => {
  const { errorOutput } = await spawnServer({ AUTH_SECRET: 'short-secret' }).exit;
  expect(errorOutput).toContain('AUTH_SECRET');
  expect(errorOutput).not.toContain('short-secret');
});

it('exits and names PHOTO_DIRECTORY when it is a file', async () => {
  const server = spawnServer({ PHOTO_DIRECTORY: 'package.json' });
  expect(await server.exit).toEqual(buildFailedExit('PHOTO_DIRECTORY is not a writable directory'));
});

it('exits and names DATABASE_URL when PostgreSQL refuses the connection', async () => {
  const proxy = await startDatabaseProxy();
  proxy.stopListening();
  const server = spawnServer({ DATABASE_URL: proxy.databaseUrl });
  expect(await server.exit).toEqual(buildFailedExit('DATABASE_URL is unavailable: connect ECONNREFUSED'));
});

it('exits and names the pending migrations', async () => {
  const server = spawnServer({ DATABASE_URL: await createEmptyDatabase() });
  expect(await server.exit).toEqual(buildFailedExit('Pending migrations: 0001_foundation, '));
});

it('exits and names the migration of a later version', async () => {
  const databaseUrl = await createEmptyDatabase();
  await runOperatorCommand(databaseUrl, ['migrate']);
  await runStatement(databaseUrl, `INSERT INTO migrations (name, run_on) VALUES ('9999_later', now())`);
  const server = spawnServer({ DATABASE_URL: databaseUrl });
  expect(await server.exit).toEqual(buildFailedExit('Unknown migrations: 9999_later'));
});
