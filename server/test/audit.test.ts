import { beforeEach, expect, it } from 'vitest';

import { buildFarmItem, createFarmFixture } from './support/farmItems';
import { buildFarmerItem } from './support/items';
import { createAdmin, runAsMember } from './support/members';

let admin, officer, farmerId, farmId;

beforeEach(async () => {
  ({ admin, officer, farmerId, farmId } = await createFarmFixture());
});

const readPage = async (query, client = admin) => (await client.get('/audit').query(query).expect(200)).body;
const listEntries = async (query) => (await readPage(query)).entries;

it('records who changed what from which device, with the previous values', async () => {
  await officer.push(buildFarmItem(farmerId, { id: farmId, name: 'Well field' }));
  const [entry] = await listEntries({ row_id: farmId });
  expect(entry).toMatchObject({
    action: 'updated',
    member_id: officer.id,
    agent_short_id: officer.agentShortId,
  });
  expect([entry.previous_values, entry.new_values]).toEqual([{ name: 'Canal plot' }, { name: 'Well field' }]);
});

it('records an edit that lost to a later one', async () => {
  await admin.push(
    buildFarmItem(farmerId, { id: farmId, name: 'Older', updated_at: '2026-01-01T00:00:00.000Z' }),
  );
  const [entry] = await listEntries({ row_id: farmId });
  expect([entry.action, entry.previous_values, entry.new_values]).toEqual([
    'superseded',
    { name: 'Canal plot' },
    { name: 'Older' },
  ]);
});

it('records nothing for a rejected item', async () => {
  const item = buildFarmItem(admin.id);
  await officer.push(item);
  expect(await listEntries({ row_id: item.payload.id })).toEqual([]);
});

it("records a revocation without the device's token hash", async () => {
  await admin.post('/devices/revoke').send({ id: officer.deviceId });
  const [entry] = await listEntries({ table: 'devices' });
  expect([entry.member_id, Object.keys(entry.new_values)]).toEqual([admin.id, ['revoked_at']]);
});

it('filters by member', async () => {
  expect((await listEntries({ member_id: officer.id })).map((entry) => entry.table_name)).toEqual([
    'farms',
    'farmers',
  ]);
});

it('filters by day', async () => {
  expect(await listEntries({ date: '2020-01-01' })).toEqual([]);
});

it('pages without gaps or repeats', async () => {
  await officer.push(...Array.from({ length: 40 }, () => buildFarmerItem()));
  const firstPage = await readPage({ table: 'farmers' });
  const secondPage = await readPage({ table: 'farmers', before: firstPage.entries.at(-1).id });
  expect(new Set([...firstPage.entries, ...secondPage.entries].map((entry) => entry.row_id)).size).toBe(41);
  expect([firstPage.has_more, secondPage.has_more]).toEqual([true, false]);
});

it('is closed to a member who is no admin', async () => {
  expect((await officer.get('/audit')).status).toBe(403);
});

it("shows another organisation's admin nothing", async () => {
  expect((await readPage({ row_id: farmId }, await createAdmin())).entries).toEqual([]);
});

it.each([`UPDATE audit_entries SET row_label = ''`, 'DELETE FROM audit_entries'])(
  'refuses "%s" even for an admin',
  async (statement) => {
    await expect(runAsMember(admin, statement)).rejects.toThrow('permission denied');
  },
);
