import { z } from 'zod';

import { OTP_LENGTH, OTP_RESEND_INTERVAL_SECONDS } from '../../../domain/auth';
import { phoneNumberField } from '../../../domain/fields';
import { definePublicEndpoint, emptyObjectSchema, type Endpoint } from '../http/endpoint';
import { refreshAccessToken, revokeOwnDevice } from './devices';
import { requestOtp } from './requestOtp';
import { signInSchema, verifyOtp } from './verifyOtp';

const refreshTokenSchema = z.object({ refresh_token: z.string().min(1).max(200) });

export const authEndpoints: Endpoint[] = [
  definePublicEndpoint(
    {
      method: 'post',
      path: '/auth/otp/request',
      summary: 'Send a sign-in code to a registered phone number',
      inputSchema: z.object({ phone: phoneNumberField }),
      outputSchema: z
        .object({ channel: z.enum(['email', 'sms']), resend_after_seconds: z.int() })
        .meta({ id: 'OtpDelivery' }),
    },
    async (dependencies, { phone }) => ({
      channel: await requestOtp(dependencies, phone),
      resend_after_seconds: OTP_RESEND_INTERVAL_SECONDS,
    }),
  ),
  definePublicEndpoint(
    {
      method: 'post',
      path: '/auth/otp/verify',
      summary: 'Exchange a sign-in code for tokens',
      inputSchema: z.object({ phone: phoneNumberField, code: z.string().length(OTP_LENGTH).regex(/^\d+$/) }),
      outputSchema: signInSchema,
    },
    (dependencies, { phone, code }) => verifyOtp(dependencies, phone, code),
  ),
  definePublicEndpoint(
    {
      method: 'post',
      path: '/auth/refresh',
      summary: 'Issue an access token and extend the refresh token',
      inputSchema: refreshTokenSchema,
      outputSchema: z.object({ access_token: z.string() }).meta({ id: 'AccessToken' }),
    },
    async (dependencies, input) => ({
      access_token: await refreshAccessToken(dependencies, input.refresh_token),
    }),
  ),
  definePublicEndpoint(
    {
      method: 'post',
      path: '/auth/sign-out',
      summary: 'Revoke a refresh token and its access tokens',
      inputSchema: refreshTokenSchema,
      outputSchema: emptyObjectSchema,
    },
    async (dependencies, input) => {
      await revokeOwnDevice(dependencies, input.refresh_token);
      return {};
    },
  ),
];
