import { beforeEach, expect, it } from 'vitest';

import { createAdmin, createClient, createMember, runAsOwner } from './support/members';

const MONDAY = '2026-01-05T04:00:00.000Z';
const FRIDAY = '2026-01-09T04:00:00.000Z';
let admin;
let agent;

beforeEach(async () => {
  admin = await createAdmin();
  agent = await createMember(admin, ['collector']);
});

function setLastSync(client, timestamp) {
  return runAsOwner(client, 'UPDATE devices SET last_synced_at = $1 WHERE id = $2', [
    timestamp,
    client.deviceId,
  ]);
}

function revokeDevice(client) {
  return admin.post('/devices/revoke').send({ id: client.deviceId }).expect(200);
}

async function addDevicesSyncedOnMondayAndFriday() {
  const secondDevice = await createClient(agent);
  await setLastSync(agent, MONDAY);
  await setLastSync(secondDevice, FRIDAY);
  return [agent, secondDevice];
}

async function listAgents(client = admin) {
  return (await client.get('/devices/agent-sync').expect(200)).body.agents;
}

it("reports the least recent of an agent's signed-in devices", async () => {
  await addDevicesSyncedOnMondayAndFriday();
  expect(await listAgents()).toEqual([{ member_id: agent.id, last_synced_at: MONDAY }]);
});

it('ignores a revoked device while another is signed in', async () => {
  const [mondayDevice] = await addDevicesSyncedOnMondayAndFriday();
  await revokeDevice(mondayDevice);
  expect(await listAgents()).toEqual([{ member_id: agent.id, last_synced_at: FRIDAY }]);
});

it('reports the last sync of an agent who is signed out everywhere', async () => {
  for (const device of await addDevicesSyncedOnMondayAndFriday()) await revokeDevice(device);
  expect(await listAgents()).toEqual([{ member_id: agent.id, last_synced_at: FRIDAY }]);
});

it('omits members of other roles', async () => {
  await createMember(admin, ['warehouse']);
  expect(await listAgents()).toMatchObject([{ member_id: agent.id }]);
});

it('omits a deactivated agent', async () => {
  await runAsOwner(admin, 'UPDATE members SET active = false WHERE id = $1', [agent.id]);
  expect(await listAgents()).toEqual([]);
});

it("omits another organisation's agents", async () => {
  expect(await listAgents(await createAdmin())).toEqual([]);
});

it('refuses a member who is no admin', async () => {
  expect((await agent.get('/devices/agent-sync')).status).toBe(403);
});
