import { z } from 'zod';

import { OTP_LIFETIME_SECONDS, OTP_MAX_ATTEMPTS } from '../../../domain/auth';
import { DomainError } from '../../../domain/errors';
import { getRow } from '../database/rows';
import { runTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { memberSchema } from '../members/membersTable';
import { organisationSchema } from '../organisations/organisationsTable';
import { registerDevice } from './devices';
import { getOtpAgeSeconds, hashOtp, lockMemberOtp, type SignInMember } from './otpCodes';
import { createAccessToken } from './tokens';

export const signInSchema = z
  .object({
    access_token: z.string(),
    refresh_token: z.string(),
    agent_short_id: z.string(),
    member: memberSchema,
    organisation: organisationSchema,
    server_time: z.iso.datetime(),
  })
  .meta({ id: 'SignIn' });
type SignIn = z.output<typeof signInSchema>;

async function signInMember(
  dependencies: Dependencies,
  transaction: Transaction,
  member: SignInMember,
): Promise<SignIn> {
  const now = dependencies.getCurrentTime();
  const { deviceId, agentShortId, refreshToken } = await registerDevice(transaction, now);
  const identity = { orgId: member.org_id, memberId: member.id, deviceId };
  return {
    access_token: await createAccessToken(dependencies, identity, member.roles),
    refresh_token: refreshToken,
    agent_short_id: agentShortId,
    member: memberSchema.parse(member),
    organisation: organisationSchema.parse(await getRow(transaction, 'organisations', member.org_id)),
    server_time: now.toISOString(),
  };
}

export async function verifyOtp(
  dependencies: Dependencies,
  phoneNumber: string,
  code: string,
): Promise<SignIn> {
  const { pool, config, getCurrentTime } = dependencies;
  // An incorrect code is returned, not thrown, so that the incremented attempt_count is committed.
  const outcome = await runTransaction(pool, {}, async (transaction): Promise<SignIn | DomainError> => {
    const { member, storedOtp } = await lockMemberOtp(transaction, phoneNumber);
    if (!storedOtp || getOtpAgeSeconds(storedOtp, getCurrentTime()) >= OTP_LIFETIME_SECONDS) {
      throw new DomainError('otp_expired');
    }
    if (storedOtp.attempt_count >= OTP_MAX_ATTEMPTS) throw new DomainError('otp_attempts_exhausted');

    if (storedOtp.code_hash === hashOtp(config.AUTH_SECRET, member.id, code)) {
      await transaction.query('DELETE FROM otp_codes');
      return signInMember(dependencies, transaction, member);
    }
    await transaction.query('UPDATE otp_codes SET attempt_count = attempt_count + 1');
    const remainingAttemptCount = OTP_MAX_ATTEMPTS - storedOtp.attempt_count - 1;
    return remainingAttemptCount > 0
      ? new DomainError('otp_incorrect', { count: remainingAttemptCount })
      : new DomainError('otp_attempts_exhausted');
  });
  if (outcome instanceof DomainError) throw outcome;
  return outcome;
}
