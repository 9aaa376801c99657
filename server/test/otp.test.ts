import { beforeEach, describe, expect, it } from 'vitest';

import { getOtpRecipient } from '../src/auth/otpDelivery';
import { createAdmin, createMember, generatePhoneNumber, runAsOwner } from './support/members';
import {
  advanceClock,
  api,
  dependencies,
  logLines,
  sentMessages,
  UNDELIVERABLE_DOMAIN,
} from './support/server';

let admin;
let member;

beforeEach(async () => {
  admin = await createAdmin();
  member = await createMember(admin, ['collector']);
});

const requestCode = (phone = member.phone) => api.post('/auth/otp/request').send({ phone });
const verifyCode = (code) => api.post('/auth/otp/verify').send({ phone: member.phone, code });
const listMessages = () => sentMessages.filter((message) => message.recipient === member.email);
const getIncorrectCode = (code) => (code === '000000' ? '000001' : '000000');

async function receiveCode() {
  await requestCode().expect(200);
  return listMessages().at(-1).code;
}

describe('POST /auth/otp/request', () => {
  it('refuses an unregistered number', async () => {
    const response = await requestCode(generatePhoneNumber());
    expect(response).toMatchObject({
      status: 404,
      body: { message: 'Number not registered with any organisation' },
    });
  });

  it('refuses a deactivated member like an unregistered number', async () => {
    await runAsOwner(admin, 'UPDATE members SET active = false WHERE id = $1', [member.id]);
    expect((await requestCode()).body.code).toBe('phone_not_registered');
  });

  it('stores no plain code', async () => {
    const code = await receiveCode();
    const [row] = await runAsOwner(member, 'SELECT code_hash FROM otp_codes WHERE member_id = $1', [
      member.id,
    ]);
    expect(row.code_hash).toMatch(/^[0-9a-f]{64}$/);
    expect(row.code_hash).not.toBe(code);
  });

  it('sends to the SMS gateway when the member has no email address', async () => {
    const { phone } = await createMember(admin, ['field'], { email: null });
    await requestCode(phone).expect(200, { channel: 'sms', resend_after_seconds: 60 });
    expect(sentMessages.at(-1).recipient).toBe(`${phone.slice(3)}@sms.example`);
  });

  it('reports a member whom no channel reaches', () => {
    const config = { ...dependencies.config, SMS_GATEWAY_ADDRESS: undefined };
    expect(() => getOtpRecipient(config, { email: null, phone: member.phone })).toThrow('no SMS gateway');
  });

  it('refuses a resend before 60 s', async () => {
    await receiveCode();
    advanceClock(50);
    expect(await requestCode()).toMatchObject({ status: 429, body: { code: 'otp_resend_too_soon' } });
  });

  it('resends after 60 s', async () => {
    await receiveCode();
    advanceClock(60);
    await requestCode();
    expect(listMessages()).toHaveLength(2);
  });

  it('sends one code for 20 concurrent requests', async () => {
    await Promise.all(Array.from({ length: 20 }, () => requestCode()));
    expect(listMessages()).toHaveLength(1);
  });

  it('refuses the 11th code in an hour', async () => {
    for (let index = 0; index < 10; index += 1) {
      await receiveCode();
      advanceClock(60);
    }
    expect(await requestCode()).toMatchObject({ status: 429, body: { code: 'otp_rate_limited' } });
  });

  it('reports a failed delivery without starting the resend interval', async () => {
    const { phone } = await createMember(admin, ['field'], { email: `field@${UNDELIVERABLE_DOMAIN}` });
    await requestCode(phone);
    expect(await requestCode(phone)).toMatchObject({ status: 502, body: { code: 'otp_delivery_failed' } });
  });
});

describe('POST /auth/otp/verify', () => {
  it('returns an access token that the API accepts', async () => {
    const { body } = await verifyCode(await receiveCode());
    expect((await api.get('/changes').auth(body.access_token, { type: 'bearer' })).status).toBe(200);
  });

  it('allocates a new agent short id for each sign-in', async () => {
    const firstResponse = await verifyCode(await receiveCode());
    const secondResponse = await verifyCode(await receiveCode());
    expect([firstResponse.body.agent_short_id, secondResponse.body.agent_short_id]).toEqual(['AC', 'AD']);
  });

  it('accepts a code once', async () => {
    const code = await receiveCode();
    await verifyCode(code).expect(200);
    expect((await verifyCode(code)).body.code).toBe('otp_expired');
  });

  it('reports the remaining attempts after an incorrect code', async () => {
    const response = await verifyCode(getIncorrectCode(await receiveCode()));
    expect(response.body).toMatchObject({ code: 'otp_incorrect', params: { count: 4 } });
  });

  it('voids the code after 5 incorrect attempts', async () => {
    const code = await receiveCode();
    for (let index = 0; index < 5; index += 1) await verifyCode(getIncorrectCode(code));
    expect((await verifyCode(code)).body.code).toBe('otp_attempts_exhausted');
  });

  it('does not present a void code as delivered', async () => {
    const code = await receiveCode();
    for (let index = 0; index < 5; index += 1) await verifyCode(getIncorrectCode(code));
    expect((await requestCode()).body.params).toEqual({ retry_after_seconds: expect.any(Number) });
  });

  it('evaluates only 5 of 20 concurrent attempts', async () => {
    const incorrectCode = getIncorrectCode(await receiveCode());
    await Promise.all(Array.from({ length: 20 }, () => verifyCode(incorrectCode)));
    const rows = await runAsOwner(member, 'SELECT attempt_count FROM otp_codes WHERE member_id = $1', [
      member.id,
    ]);
    expect(rows).toEqual([{ attempt_count: 5 }]);
  });

  it('refuses a code after 5 minutes', async () => {
    const code = await receiveCode();
    advanceClock(300);
    expect((await verifyCode(code)).body.code).toBe('otp_expired');
  });
});

describe('logs', () => {
  it('hold no token, code or phone number of a sign-in', async () => {
    const code = await receiveCode();
    const { body } = await verifyCode(code);
    await api.get('/changes').auth(body.access_token, { type: 'bearer' });
    const secrets = [`\\b${code}\\b`, member.phone.slice(3), body.access_token, body.refresh_token];
    expect(logLines.join()).toContain('/auth/otp/verify');
    expect(logLines.join()).not.toMatch(new RegExp(secrets.join('|')));
  });

  it('hold no recipient of a failed delivery', async () => {
    const { phone } = await createMember(admin, ['field'], { email: `9822012345@${UNDELIVERABLE_DOMAIN}` });
    await requestCode(phone);
    expect(logLines.join()).toContain('OTP delivery failed');
    expect(logLines.join()).not.toContain('9822012345');
  });
});
