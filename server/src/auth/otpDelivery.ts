import nodemailer from 'nodemailer';

import { OTP_LIFETIME_SECONDS } from '../../../domain/auth';
import { DomainError } from '../../../domain/errors';
import { getNationalNumber } from '../../../domain/phone';
import type { ServerConfig } from '../config';
import type { Member } from '../members/membersTable';

/** Applies to each SMTP step, so that a failure is usually reported within the app's 15 s timeout. */
const SMTP_TIMEOUT_MS = 6000;

export interface OtpRecipient {
  channel: 'email' | 'sms';
  address: string;
}

export function getOtpRecipient(config: ServerConfig, member: Pick<Member, 'email' | 'phone'>): OtpRecipient {
  if (member.email) return { channel: 'email', address: member.email };
  if (!config.SMS_GATEWAY_ADDRESS) throw new DomainError('otp_recipient_missing');
  return {
    channel: 'sms',
    address: config.SMS_GATEWAY_ADDRESS.replace('{phone}', getNationalNumber(member.phone)),
  };
}

export async function sendOtp(config: ServerConfig, recipient: OtpRecipient, code: string): Promise<void> {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: config.MAIL_FROM,
    to: { name: '', address: recipient.address },
    subject: 'Your Kothar sign-in code',
    text: `${code} is your Kothar sign-in code. It works for ${OTP_LIFETIME_SECONDS / 60} minutes. Do not share it.`,
  });
}
