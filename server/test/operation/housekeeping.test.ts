import { beforeEach, describe, expect, it } from 'vitest';

import { buildFarmerItem } from '../support/items';
import { createAdmin, createClient, generatePhoneNumber } from '../support/members';
import { advanceClock, api } from '../support/server';
import { runAsSuperuser } from '../support/storedRows';

let admin;

beforeEach(async () => {
  admin = await createAdmin();
});

describe('sync_results', () => {
  const refreshToken = (device) =>
    api.post('/auth/refresh').send({ refresh_token: device.refreshToken }).expect(200);
  const listResults = () => runAsSuperuser('SELECT FROM sync_results WHERE org_id = $1', [admin.orgId]);

  async function addResult(ageDays) {
    await admin.push(buildFarmerItem());
    await runAsSuperuser(
      'UPDATE sync_results SET created_at = now() - make_interval(days => $2) WHERE org_id = $1',
      [admin.orgId, ageDays],
    );
  }

  it('loses a result when its device has synced over 120 days later', async () => {
    await addResult(121);
    await admin.pull();
    await refreshToken(admin);
    expect(await listResults()).toHaveLength(0);
  });

  it('keeps the result of an item that its device retained after 89 days offline', async () => {
    await addResult(89 + 30);
    await admin.pull();
    await refreshToken(admin);
    expect(await listResults()).toHaveLength(1);
  });

  it('keeps a result of any age while its device has not synced since', async () => {
    await admin.pull();
    await runAsSuperuser(`UPDATE devices SET last_synced_at = now() - interval '400 days' WHERE id = $1`, [
      admin.deviceId,
    ]);
    await addResult(400);
    await refreshToken(admin);
    expect(await listResults()).toHaveLength(1);
  });

  it("keeps a result when only the member's other device has synced", async () => {
    await addResult(121);
    const otherDevice = await createClient(admin);
    await otherDevice.pull();
    await refreshToken(otherDevice);
    expect(await listResults()).toHaveLength(1);
  });
});

describe('sign-in tables', () => {
  const requestCode = (phone) => api.post('/auth/otp/request').send({ phone });

  it('keep one row for a member, however many codes are requested', async () => {
    for (let requestIndex = 0; requestIndex < 3; requestIndex += 1) {
      await requestCode(admin.phone).expect(200);
      advanceClock(61);
    }
    expect(await runAsSuperuser('SELECT FROM otp_codes WHERE member_id = $1', [admin.id])).toHaveLength(1);
    expect(await runAsSuperuser('SELECT FROM rate_limits WHERE key ~ $1', [admin.id])).toHaveLength(1);
  });

  it('gain no row for an unregistered number', async () => {
    await requestCode(generatePhoneNumber()).expect(404);
    const statement = `SELECT key FROM rate_limits WHERE key NOT IN (SELECT 'otp:' || id FROM members)`;
    expect(await runAsSuperuser(statement)).toEqual([]);
  });
});
