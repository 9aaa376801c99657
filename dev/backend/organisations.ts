import { randomInt, randomUUID } from 'node:crypto';

import type { Role } from '../../domain/permissions';
import type { Backend } from './Backend';
import { withClient } from './databases';

export interface Login {
  name: string;
  /** 10 digits, without +91. */
  phoneNumber: string;
  email: string;
}

export interface OrganisationDetails {
  name: string;
  code: string;
}

export function generateLogin(name: string): Login {
  const phoneNumber = `98${randomInt(10_000_000, 100_000_000)}`;
  return { name, phoneNumber, email: `${phoneNumber}@example.org` };
}

export function generateOrganisationDetails(): OrganisationDetails {
  return {
    name: 'Sahyog Farmer Producer Co.',
    code: `T${randomInt(36 ** 3, 36 ** 4).toString(36)}`.toUpperCase(),
  };
}

/** Runs the operator command and returns the new organisation's id. */
export async function createOrganisation(
  backend: Backend,
  { name, code }: OrganisationDetails,
  admin: Login,
): Promise<string> {
  const options = {
    name,
    code,
    state: 'Maharashtra',
    district: 'Pune',
    'admin-name': admin.name,
    'admin-phone': admin.phoneNumber,
    'admin-email': admin.email,
  };
  const output = await backend.runOperatorCommand([
    'create-organisation',
    ...Object.entries(options).map(([option, value]) => `--${option}=${value}`),
  ]);
  const [orgId] = /[0-9a-f-]{36}/.exec(output) ?? [];
  if (!orgId) throw new Error(`The output of create-organisation has no id: ${output}`);
  return orgId;
}

/**
 * Runs `statement` as the database's owner, with the organisation's settings and version lock.
 * A superuser ignores policies, so the statement must filter by `org_id = get_org_id()` itself.
 */
export function runOrganisationSql<Row extends object = Record<string, unknown>>(
  backend: Backend,
  orgId: string,
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return withClient(backend.databaseUrl, async (client) => {
    await client.query('BEGIN');
    await client.query(`SELECT set_config('app.org_id', $1, true), set_config('app.roles', 'admin', true)`, [
      orgId,
    ]);
    await client.query(`
      UPDATE organisation_counters SET change_version = change_version + 1 WHERE org_id = get_org_id()
      RETURNING set_config('app.change_version', change_version::text, true)`);
    const { rows } = await client.query<Row>(statement, values);
    await client.query('COMMIT');
    return rows;
  });
}

/** Returns the new member's id. */
export async function addMember(
  backend: Backend,
  orgId: string,
  login: Login,
  roles: Role[],
): Promise<string> {
  const id = randomUUID();
  await runOrganisationSql(
    backend,
    orgId,
    'INSERT INTO members (id, name, phone, email, roles) VALUES ($1, $2, $3, $4, $5)',
    [id, login.name, `+91${login.phoneNumber}`, login.email, roles],
  );
  return id;
}
