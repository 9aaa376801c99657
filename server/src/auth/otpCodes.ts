import { createHmac, randomInt } from 'node:crypto';

import { OTP_LENGTH } from '../../../domain/auth';
import { DomainError } from '../../../domain/errors';
import { applySettings, type Transaction } from '../database/transaction';
import type { Member } from '../members/membersTable';

export interface StoredOtp {
  code_hash: string;
  attempt_count: number;
  sent_at: string;
}

export type SignInMember = Member & { org_id: string };

export function generateOtp(): string {
  return String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');
}

/** The hash is keyed because 6 digits are quickly recovered from a plain one. */
export function hashOtp(secret: string, memberId: string, code: string): string {
  return createHmac('sha256', secret).update(`otp:${memberId}:${code}`).digest('hex');
}

/**
 * Finds the active member with `phoneNumber` and their stored code, and scopes the transaction to them.
 * Holds a lock until the transaction ends, so that concurrent requests cannot exceed a limit.
 */
export async function lockMemberOtp(
  transaction: Transaction,
  phoneNumber: string,
): Promise<{ member: SignInMember; storedOtp: StoredOtp | undefined }> {
  await applySettings(transaction, { phone_number: phoneNumber });
  const members = await transaction.query<SignInMember>('SELECT * FROM members WHERE phone = $1 AND active', [
    phoneNumber,
  ]);
  const [member] = members.rows;
  if (!member) throw new DomainError('phone_not_registered');

  await applySettings(transaction, { org_id: member.org_id, member_id: member.id });
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [member.id]);
  const otpCodes = await transaction.query<StoredOtp>('SELECT * FROM otp_codes');
  return { member, storedOtp: otpCodes.rows[0] };
}

export function getOtpAgeSeconds(storedOtp: StoredOtp, now: Date): number {
  return (now.getTime() - Date.parse(storedOtp.sent_at)) / 1000;
}
