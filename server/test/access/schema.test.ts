/** Checks the catalogue, so that a new table, view or function cannot skip row-level security. */
import { describe, expect, inject, it } from 'vitest';

import { pool } from '../support/server';
import { runAsSuperuser } from '../support/storedRows';
import { accessByTable, privilegesByGlobalTable } from './accessMatrix';

const listNames = async (statement, values) =>
  (await runAsSuperuser(statement, values)).map(({ name }) => name);

const tables = await listNames(`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`);
const organisationTables = tables.filter((table) => !(table in privilegesByGlobalTable));

function listPrivileges(table) {
  return listNames(
    `SELECT name FROM unnest('{SELECT,INSERT,UPDATE,DELETE,TRUNCATE}'::text[]) name
     WHERE CASE WHEN name IN ('DELETE', 'TRUNCATE') THEN has_table_privilege('kothar_app', $1, name)
                ELSE has_any_column_privilege('kothar_app', $1, name) END`,
    [table],
  );
}

it('runs with the kind of owner that its project names', async () => {
  const { rows } = await pool.query('SELECT rolsuper FROM pg_roles WHERE rolname = current_user');
  expect(rows).toEqual([{ rolsuper: inject('ownerKind') === 'superuser' }]);
});

it('has a matrix entry for each table of organisation data', () => {
  expect(Object.keys(accessByTable).toSorted()).toEqual(organisationTables.toSorted());
});

describe.each(organisationTables)('%s', (table) => {
  it('forces row-level security', async () => {
    const statement = 'SELECT relrowsecurity, relforcerowsecurity FROM pg_class WHERE oid = $1::regclass';
    expect(await runAsSuperuser(statement, [table])).toEqual([
      { relrowsecurity: true, relforcerowsecurity: true },
    ]);
  });

  it('has a restrictive policy that confines every command to the organisation', async () => {
    const statement = `SELECT coalesce(with_check, qual) AS name FROM pg_policies
                       WHERE tablename = $1 AND permissive = 'RESTRICTIVE' AND cmd = 'ALL' AND roles = '{public}'`;
    expect(await listNames(statement, [table])).toContain('(org_id = ( SELECT get_org_id() AS get_org_id))');
  });

  it('grants only the commands in the matrix', async () => {
    const commands = ['select', 'insert', 'update', 'delete'].filter((name) => name in accessByTable[table]);
    expect(await listPrivileges(table)).toEqual(commands.map((name) => name.toUpperCase()));
  });
});

it.each(Object.entries(privilegesByGlobalTable))(
  'grants on %s only %j',
  async (table, expectedPrivileges) => {
    expect(await listPrivileges(table)).toEqual(expectedPrivileges);
  },
);

it('includes org_id in every foreign key, because a key check bypasses the policies', async () => {
  const statement = `SELECT conname AS name FROM pg_constraint
                     WHERE contype = 'f' AND pg_get_constraintdef(oid) NOT LIKE 'FOREIGN KEY (org_id%'`;
  expect(await listNames(statement)).toEqual([]);
});

it('has no view that reads with the privileges of its owner', async () => {
  const statement = `SELECT relname AS name FROM pg_class
                     WHERE relnamespace = 'public'::regnamespace AND relkind IN ('v', 'm')
                       AND NOT coalesce('security_invoker=true' = ANY (reloptions), false)`;
  expect(await listNames(statement)).toEqual([]);
});

it('has no function that runs with the privileges of its owner', async () => {
  const statement = `SELECT proname AS name FROM pg_proc WHERE pronamespace = 'public'::regnamespace AND prosecdef`;
  expect(await listNames(statement)).toEqual([]);
});

it('gives the application role no login and no way around the policies', async () => {
  const statement = `SELECT rolcanlogin, rolsuper, rolbypassrls FROM pg_roles WHERE rolname = 'kothar_app'`;
  expect(await runAsSuperuser(statement)).toEqual([
    { rolcanlogin: false, rolsuper: false, rolbypassrls: false },
  ]);
});
