import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { OTP_MAX_ATTEMPTS, OTP_RESEND_INTERVAL_SECONDS } from '../../../domain/auth';
import { DomainError } from '../../../domain/errors';
import { insertRow } from '../database/rows';
import { runTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { generateOtp, getOtpAgeSeconds, hashOtp, lockMemberOtp, type SignInMember } from './otpCodes';
import { getOtpRecipient, type OtpRecipient, sendOtp } from './otpDelivery';

/** Undelivered codes count too, because each one can be guessed at while its delivery is pending. */
async function consumeHourlyQuota(
  transaction: Transaction,
  memberId: string,
  hourlyLimit: number,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: transaction,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    // Keys are member ids, so the table is bounded.
    clearExpiredByTimeout: false,
    keyPrefix: 'otp',
    points: hourlyLimit,
    duration: 60 * 60,
  });
  await limiter.consume(memberId).catch((rejection: unknown) => {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new DomainError('otp_rate_limited', {
      retry_after_minutes: Math.ceil(rejection.msBeforeNext / 60_000),
    });
  });
}

/** Replaces the member's stored code, which starts the resend interval. */
function storeOtp(
  { pool, config, getCurrentTime }: Dependencies,
  phoneNumber: string,
  code: string,
): Promise<{ member: SignInMember; recipient: OtpRecipient }> {
  return runTransaction(pool, {}, async (transaction) => {
    const { member, storedOtp } = await lockMemberOtp(transaction, phoneNumber);
    const recipient = getOtpRecipient(config, member);
    const now = getCurrentTime();
    const remainingSeconds = storedOtp ? OTP_RESEND_INTERVAL_SECONDS - getOtpAgeSeconds(storedOtp, now) : 0;
    if (storedOtp && remainingSeconds > 0) {
      throw new DomainError('otp_resend_too_soon', {
        retry_after_seconds: Math.ceil(remainingSeconds),
        // The channel says that the code which was sent can still be used.
        ...(storedOtp.attempt_count < OTP_MAX_ATTEMPTS && { channel: recipient.channel }),
      });
    }
    await consumeHourlyQuota(transaction, member.id, config.OTP_HOURLY_LIMIT);
    await transaction.query('DELETE FROM otp_codes');
    await insertRow(transaction, 'otp_codes', {
      code_hash: hashOtp(config.AUTH_SECRET, member.id, code),
      sent_at: now,
    });
    return { member, recipient };
  });
}

/** Sends a new code and returns its channel. An undelivered code does not start the resend interval. */
export async function requestOtp(
  dependencies: Dependencies,
  phoneNumber: string,
): Promise<OtpRecipient['channel']> {
  const { pool, config, logger } = dependencies;
  const code = generateOtp();
  const { member, recipient } = await storeOtp(dependencies, phoneNumber, code);
  try {
    await sendOtp(config, recipient, code);
  } catch (error) {
    logger.error({ err: error }, 'OTP delivery failed');
    await runTransaction(pool, { org_id: member.org_id, member_id: member.id }, (transaction) =>
      transaction.query('DELETE FROM otp_codes'),
    );
    throw new DomainError('otp_delivery_failed');
  }
  return recipient.channel;
}
