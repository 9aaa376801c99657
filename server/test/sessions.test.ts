import { beforeEach, expect, it } from 'vitest';

import { createAdmin, createMember, runAsOwner } from './support/members';
import { advanceClock, api } from './support/server';

const DAY_SECONDS = 24 * 60 * 60;
let member;

beforeEach(async () => {
  member = await createMember(await createAdmin(), ['collector']);
});

const refreshToken = () => api.post('/auth/refresh').send({ refresh_token: member.refreshToken });
const deactivateMember = () =>
  runAsOwner(member, 'UPDATE members SET active = false WHERE id = $1', [member.id]);

it('refuses a request without an access token', async () => {
  expect(await api.get('/changes')).toMatchObject({ status: 401, body: { code: 'token_invalid' } });
});

it('refuses an access token after 15 minutes', async () => {
  advanceClock(15 * 60 + 1);
  expect(await member.get('/changes')).toMatchObject({ status: 401, body: { code: 'token_invalid' } });
});

it('accepts one refresh token repeatedly and concurrently', async () => {
  await refreshToken();
  const responses = await Promise.all([refreshToken(), refreshToken()]);
  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});

it('extends the refresh token on each use', async () => {
  advanceClock(80 * DAY_SECONDS);
  await refreshToken();
  advanceClock(80 * DAY_SECONDS);
  expect((await refreshToken()).status).toBe(200);
});

it('refuses a refresh token that was unused for 90 days', async () => {
  advanceClock(90 * DAY_SECONDS);
  expect((await refreshToken()).body.code).toBe('token_invalid');
});

it('refuses the unexpired access token of a deactivated member', async () => {
  await deactivateMember();
  expect(await member.get('/changes')).toMatchObject({ status: 403, body: { code: 'member_deactivated' } });
});

it('reports deactivation on refresh', async () => {
  await deactivateMember();
  expect(await refreshToken()).toMatchObject({ status: 403, body: { code: 'member_deactivated' } });
});

it('revokes both tokens on sign-out', async () => {
  await api.post('/auth/sign-out').send({ refresh_token: member.refreshToken }).expect(200);
  const responses = [await refreshToken(), await member.get('/changes')];
  expect(responses.map((response) => response.body.code)).toEqual(['device_revoked', 'device_revoked']);
});
