import type { AxiosInstance } from 'axios';

import { ApiError } from './ApiError';
import type { Schemas } from './apiTypes';

/** The endpoints that take no access token. */
export class AuthApi {
  constructor(private readonly http: AxiosInstance) {}

  /** A usable code that was sent within the resend interval, say before a lost response, counts as delivered. */
  async requestOtp(phoneNumber: string): Promise<Schemas['OtpDelivery']> {
    try {
      return (await this.http.post('/auth/otp/request', { phone: phoneNumber })).data;
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'otp_resend_too_soon' && error.params.channel))
        throw error;
      const { channel, retry_after_seconds } = error.params;
      return {
        channel: channel === 'sms' ? 'sms' : 'email',
        resend_after_seconds: Number(retry_after_seconds),
      };
    }
  }

  async verifyOtp(phoneNumber: string, code: string): Promise<Schemas['SignIn']> {
    return (await this.http.post('/auth/otp/verify', { phone: phoneNumber, code })).data;
  }

  async revokeRefreshToken(refreshToken: string): Promise<void> {
    await this.http.post('/auth/sign-out', { refresh_token: refreshToken });
  }
}
