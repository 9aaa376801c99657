/** Tries each command on one row of each table, as each actor, in SQL as the application role and through a pull. */
import pg from 'pg';
import { beforeAll, describe, expect, it } from 'vitest';

import { runTransaction } from '../../src/database/transaction';
import { syncTables } from '../../src/sync/syncTables';
import { createAdmin } from '../support/members';
import { createPopulatedOrganisation } from '../support/populatedOrganisation';
import { api, pool } from '../support/server';
import { listStoredRows, runAsSuperuser } from '../support/storedRows';
import { accessByTable } from './accessMatrix';

const INSUFFICIENT_PRIVILEGE = '42501';
const UNIQUE_VIOLATION = '23505';

let organisation, clients, settingsByActor;

beforeAll(async () => {
  organisation = await createPopulatedOrganisation();
  await api.post('/auth/otp/request').send({ phone: organisation.collector.phone }).expect(200);
  clients = { ...organisation.actors, adminOfOtherOrganisation: await createAdmin() };
  settingsByActor = { signedOut: {} };
  for (const [name, { orgId, id, roles }] of Object.entries(clients)) {
    settingsByActor[name] = { org_id: orgId, member_id: id, actor_id: id, roles: roles.join(',') };
  }
});

/** Runs `statement` and rolls it back. Returns whether the grants and policies let it reach a row. */
function isStatementPermitted(settings, statement, values) {
  return runTransaction(pool, { ...settings, change_version: '1' }, async (transaction) => {
    await transaction.query('SAVEPOINT attempt');
    try {
      return (await transaction.query(statement, values)).rowCount > 0;
    } catch (error) {
      // PostgreSQL checks the policies before uniqueness, so a copy that collides with its original has passed them.
      if (error.code === UNIQUE_VIOLATION) return true;
      if (error.code === INSUFFICIENT_PRIVILEGE) return false;
      throw error;
    } finally {
      await transaction.query('ROLLBACK TO SAVEPOINT attempt');
    }
  });
}

async function listPermittedActors(statement, values) {
  const names = [];
  for (const [name, settings] of Object.entries(settingsByActor)) {
    if (await isStatementPermitted(settings, statement, values)) names.push(name);
  }
  return names;
}

/** The columns that take a value. An author column defaults to the transaction's member. */
const insertableColumns = await runAsSuperuser(
  `SELECT table_name AS table, column_name AS name, coalesce(column_default ~ 'member_id|actor_id', false) AS "isAuthor"
   FROM information_schema.columns WHERE table_schema = 'public' AND is_generated = 'NEVER' AND is_identity = 'NO'`,
);

describe.each(Object.entries(accessByTable))('%s', (table, access) => {
  const isTargetRow = `org_id = $1 AND to_jsonb(${table}) = $2`;
  const columns = insertableColumns.filter((column) => column.table === table);
  let row;

  beforeAll(async () => {
    [row] = await listStoredRows(table, organisation.admin.orgId, access.target?.(organisation));
    if (!row) throw new Error(`The populated organisation has no target row in ${table}`);
  });

  function listInsertingActors(insertedColumns, values) {
    const names = insertedColumns.map(({ name }) => pg.escapeIdentifier(name)).join(', ');
    return listPermittedActors(
      `INSERT INTO ${table} (${names}) SELECT ${names} FROM jsonb_populate_record(NULL::${table}, $1)`,
      [{ ...row, ...access.insertedValues, ...values }],
    );
  }

  it('SELECT', async () => {
    const statement = `SELECT FROM ${table} WHERE ${isTargetRow}`;
    expect(await listPermittedActors(statement, [row.org_id, row])).toEqual(access.select);
  });

  it('INSERT', async () => {
    expect(await listInsertingActors(columns.filter(({ isAuthor }) => !isAuthor))).toEqual(access.insert);
  });

  it.each(columns.filter(({ isAuthor }) => isAuthor))(
    'INSERT with another member as $name',
    async ({ name }) => {
      const actors = await listInsertingActors(columns, { [name]: organisation.actors.otherCollector.id });
      expect(actors.filter((actor) => actor !== 'otherCollector')).toEqual([]);
    },
  );

  it.each(Object.entries(access.update ?? {}))('UPDATE SET %s', async (assignments, expectedActors) => {
    const statement = `UPDATE ${table} SET ${assignments} WHERE ${isTargetRow}`;
    expect(await listPermittedActors(statement, [row.org_id, row])).toEqual(expectedActors);
  });

  it('DELETE', async () => {
    const statement = `DELETE FROM ${table} WHERE ${isTargetRow}`;
    expect(await listPermittedActors(statement, [row.org_id, row])).toEqual(access.delete ?? []);
  });
});

it.each(syncTables.map(({ name }) => name))(
  'GET /changes delivers %s to those who may select it',
  async (table) => {
    const { target, select } = accessByTable[table];
    const [{ id }] = await listStoredRows(table, organisation.admin.orgId, target?.(organisation));
    const receivers = [];
    for (const [name, client] of Object.entries(clients)) {
      if ((await client.listRows(table)).some((row) => row.id === id)) receivers.push(name);
    }
    expect(receivers).toEqual(select);
  },
);
