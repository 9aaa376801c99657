import { randomInt, randomUUID } from 'node:crypto';

import { registerDevice } from '../../src/auth/devices';
import { createAccessToken } from '../../src/auth/tokens';
import { insertRow } from '../../src/database/rows';
import { lockNextChangeVersion, runTransaction } from '../../src/database/transaction';
import { createOrganisation } from '../../src/organisations/createOrganisation';
import { api, dependencies, getServerTime, pool } from './server';

export function generatePhoneNumber() {
  return `+9198${randomInt(10_000_000, 100_000_000)}`;
}

export function buildOrganisationOptions(overrides = {}) {
  return {
    name: 'Sahyog Farmer Producer Co.',
    code: `T${randomInt(36 ** 4, 36 ** 5).toString(36)}`.toUpperCase(),
    state: 'Maharashtra',
    district: 'Pune',
    adminName: 'Anita Deshmukh',
    adminPhone: generatePhoneNumber(),
    adminEmail: 'admin@example.org',
    ...overrides,
  };
}

/** Runs `statement` with the privileges of DATABASE_URL, for changes that no endpoint offers. */
export function runAsOwner(member, statement, values = []) {
  return runTransaction(
    pool,
    { org_id: member.orgId, member_id: member.id, roles: 'admin' },
    async (transaction) => {
      await lockNextChangeVersion(transaction);
      await transaction.query('SET LOCAL ROLE NONE');
      return (await transaction.query(statement, values)).rows;
    },
  );
}

/** Runs `statement` as the application role, with the settings of `member`. */
export function runAsMember(member, statement, values = []) {
  const settings = { org_id: member.orgId, member_id: member.id, roles: member.roles.join(',') };
  return runTransaction(pool, settings, async (transaction) => {
    await lockNextChangeVersion(transaction);
    return transaction.query(statement, values);
  });
}

/** Registers a device for `member` and returns a client that calls the API as that device. */
export async function createClient(member) {
  const device = await runTransaction(pool, { org_id: member.orgId, member_id: member.id }, (transaction) =>
    registerDevice(transaction, getServerTime()),
  );
  const identity = { orgId: member.orgId, memberId: member.id, deviceId: device.deviceId };
  const accessToken = await createAccessToken(dependencies, identity, member.roles);
  const get = (path) => api.get(path).auth(accessToken, { type: 'bearer' });
  const post = (path) => api.post(path).auth(accessToken, { type: 'bearer' });
  const pull = async (query = {}) => (await get('/changes').query(query).expect(200)).body;

  return {
    ...member,
    ...device,
    accessToken,
    get,
    post,
    pull,
    push: async (...items) => (await post('/sync').send({ items }).expect(200)).body.results,
    listRows: async (table) => (await pull()).tables[table] ?? [],
  };
}

/** Creates an organisation and returns a client of its admin. */
export async function createAdmin() {
  const options = buildOrganisationOptions();
  const { orgId, adminId } = await createOrganisation(pool, options);
  return createClient({
    orgId,
    orgCode: options.code,
    id: adminId,
    phone: options.adminPhone,
    roles: ['admin'],
  });
}

/** Adds a member to the organisation of `admin` and returns a client of that member. */
export async function createMember(admin, roles, overrides = {}) {
  const id = randomUUID();
  const row = {
    id,
    name: 'Sagar Bhosale',
    phone: generatePhoneNumber(),
    email: `${id}@example.org`,
    roles,
    ...overrides,
  };
  await runTransaction(pool, { org_id: admin.orgId, roles: 'admin' }, async (transaction) => {
    await lockNextChangeVersion(transaction);
    await insertRow(transaction, 'members', row);
  });
  return createClient({ ...row, orgId: admin.orgId, orgCode: admin.orgCode });
}
