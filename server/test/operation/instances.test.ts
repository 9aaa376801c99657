import { beforeEach, expect, it } from 'vitest';

import { buildFarmerItem } from '../support/items';
import { createAdmin, createMember } from '../support/members';
import { startServer } from '../support/release';
import { sentMessages, UNDELIVERABLE_DOMAIN } from '../support/server';

let admin, servers;

beforeEach(async () => {
  admin = await createAdmin();
  const environment = { OTP_HOURLY_LIMIT: '3' };
  servers = await Promise.all([startServer(environment), startServer(environment)]);
});

const requestCode = (server, { phone }) => server.api.post('/auth/otp/request').send({ phone });
const verifyCode = (server, code) => server.api.post('/auth/otp/verify').send({ phone: admin.phone, code });

it('shares the hourly code limit', async () => {
  // An undelivered code counts against the limit and does not start the resend interval.
  const member = await createMember(admin, ['collector'], { email: `sagar@${UNDELIVERABLE_DOMAIN}` });
  const statuses = [];
  for (const server of [...servers, ...servers]) statuses.push((await requestCode(server, member)).status);
  expect(statuses).toEqual([502, 502, 502, 429]);
});

it('shares the resend interval between concurrent requests', async () => {
  const responses = await Promise.all(servers.map((server) => requestCode(server, admin)));
  expect(responses.map((response) => response.status).toSorted()).toEqual([200, 429]);
});

it('shares the 5 attempts at a code', async () => {
  await requestCode(servers[0], admin);
  const incorrectCode = sentMessages.at(-1).code === '000000' ? '000001' : '000000';
  const responses = await Promise.all(
    [...servers, ...servers, ...servers].map((server) => verifyCode(server, incorrectCode)),
  );
  expect(responses.filter(({ body }) => body.code === 'otp_incorrect')).toHaveLength(4);
});

it('accepts a code that the other instance sent', async () => {
  await requestCode(servers[0], admin);
  expect(await verifyCode(servers[1], sentMessages.at(-1).code)).toMatchObject({ status: 200 });
});

it('applies an item once when both instances receive it', async () => {
  const item = buildFarmerItem();
  await Promise.all(servers.map((server) => server.pushItems(admin, item).expect(200)));
  const { body } = await admin.get('/audit').query({ row_id: item.payload.id });
  expect(body.entries).toHaveLength(1);
});
