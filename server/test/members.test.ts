import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { saveMemberOperation, setMemberActiveOperation, setMemberRolesOperation } from '../../domain/member';
import { saveOrganisationOperation } from '../../domain/organisation';
import { buildItem, buildSaveItem } from './support/items';
import { createAdmin, createMember, generatePhoneNumber } from './support/members';
import { api, dependencies } from './support/server';

const { SMS_GATEWAY_ADDRESS } = dependencies.config;
let admin;

beforeEach(async () => {
  admin = await createAdmin();
});
afterEach(() => Object.assign(dependencies.config, { SMS_GATEWAY_ADDRESS }));

function buildMemberItem(overrides = {}) {
  return buildSaveItem(saveMemberOperation, {
    name: 'Sagar Bhosale',
    phone: generatePhoneNumber(),
    email: 'sagar@example.org',
    initial_roles: ['collector'],
    ...overrides,
  });
}
const buildDeactivation = (member) => buildItem(setMemberActiveOperation, { id: member.id, active: false });
const findMember = async (id) => (await admin.listRows('members')).find((member) => member.id === id);

describe('an invitation', () => {
  it('lets the number request a code', async () => {
    const item = buildMemberItem();
    await admin.push(item);
    expect((await api.post('/auth/otp/request').send({ phone: item.payload.phone })).status).toBe(200);
  });

  it('is rejected without an email address when there is no SMS gateway', async () => {
    dependencies.config.SMS_GATEWAY_ADDRESS = undefined;
    expect(await admin.push(buildMemberItem({ email: null }))).toMatchObject([
      { error: { code: 'member_unreachable' } },
    ]);
  });

  it("is rejected for another organisation's number, without naming it", async () => {
    const [result] = await admin.push(buildMemberItem({ phone: (await createAdmin()).phone }));
    expect(result.error).toEqual({
      code: 'phone_unavailable',
      message: 'Another member has this phone number',
      params: {},
    });
  });

  it('is rejected from anyone but an admin', async () => {
    const officer = await createMember(admin, ['field', 'collector', 'warehouse', 'logistics']);
    expect(await officer.push(buildMemberItem())).toMatchObject([{ error: { code: 'permission_denied' } }]);
  });
});

describe('an edit', () => {
  it('renames a member whom another admin deactivated, and leaves them deactivated', async () => {
    const member = await createMember(admin, ['collector']);
    const otherAdmin = await createMember(admin, ['admin']);
    await admin.push(buildDeactivation(member));
    await otherAdmin.push(buildMemberItem({ id: member.id, name: 'Renamed', active: true }));
    expect(await findMember(member.id)).toMatchObject({ name: 'Renamed', active: false });
  });

  it('does not change roles', async () => {
    const member = await createMember(admin, ['collector']);
    await admin.push(buildMemberItem({ id: member.id, initial_roles: ['admin'] }));
    expect((await findMember(member.id)).roles).toEqual(['collector']);
  });
});

describe('the last active admin', () => {
  it('cannot be deactivated', async () => {
    expect(await admin.push(buildDeactivation(admin))).toMatchObject([{ error: { code: 'last_admin' } }]);
  });

  it('cannot be demoted', async () => {
    const results = await admin.push(buildItem(setMemberRolesOperation, { id: admin.id, roles: ['field'] }));
    expect(results).toMatchObject([{ error: { code: 'last_admin' } }]);
  });

  it('remains when two admins deactivate each other at once', async () => {
    const otherAdmin = await createMember(admin, ['admin']);
    const responses = await Promise.all([
      admin.post('/sync').send({ items: [buildDeactivation(otherAdmin)] }),
      otherAdmin.post('/sync').send({ items: [buildDeactivation(admin)] }),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 403]);
  });
});

describe('devices', () => {
  let member;

  beforeEach(async () => {
    member = await createMember(admin, ['collector']);
  });

  it('are listed with their last sync and app version', async () => {
    await member.pull({ app_version: '1.2.3' });
    const { body } = await admin.get(`/members/${member.id}/devices`);
    expect(body.devices).toMatchObject([
      { app_version: '1.2.3', last_synced_at: expect.any(String), is_signed_in: true },
    ]);
  });

  it('are not listed for a member who is no admin', async () => {
    expect((await member.get(`/members/${admin.id}/devices`)).status).toBe(403);
  });

  it('are refused after the admin revokes them', async () => {
    await admin.post('/devices/revoke').send({ id: member.deviceId }).expect(200);
    expect(await member.get('/changes')).toMatchObject({ status: 401, body: { code: 'device_revoked' } });
  });

  it("cannot be revoked by another organisation's admin", async () => {
    expect((await (await createAdmin()).post('/devices/revoke').send({ id: member.deviceId })).status).toBe(
      404,
    );
  });
});

describe('the organisation', () => {
  const fields = { name: 'Renamed FPC', state: 'Goa', district: 'North Goa' };

  it('keeps its code when its details change', async () => {
    await admin.push(buildSaveItem(saveOrganisationOperation, { ...fields, id: admin.orgId, code: 'NEW' }));
    expect(await admin.listRows('organisations')).toMatchObject([{ ...fields, code: admin.orgCode }]);
  });

  it('cannot be created through sync', async () => {
    const results = await admin.push(
      buildSaveItem(saveOrganisationOperation, { ...fields, id: randomUUID() }),
    );
    expect(results).toMatchObject([{ status: 'rejected' }]);
  });
});
