import { randomUUID } from 'node:crypto';

import { AxiosError } from 'axios';

import { API_MARKER_HEADER } from '../../domain/api';

export function buildErrorResponse(status, code, params = {}) {
  return { status, data: { code, message: code, params } };
}

export function buildPullResponse(overrides = {}) {
  const server_time = new Date().toISOString();
  return {
    tables: {},
    cursor: 'cursor',
    version: 1,
    sync_epoch: '00000000-0000-0000-0000-000000000000',
    is_outdated: false,
    is_reset: false,
    has_more: false,
    has_more_required: false,
    server_time,
    ...overrides,
  };
}

/** Canned API responses, for tests of the app alone. A path without a handler fails like a dead network. */
export class FakeServer {
  requests = [];

  constructor(roles) {
    const created_at = new Date().toISOString();
    this.organisation = {
      id: randomUUID(),
      name: 'Sahyog FPC',
      code: 'SFP',
      state: 'Maharashtra',
      district: 'Pune',
      created_at,
      updated_at: created_at,
    };
    this.member = {
      id: randomUUID(),
      name: 'Sagar Bhosale',
      phone: '+919000000003',
      email: null,
      roles,
      active: true,
      created_at,
      updated_at: created_at,
    };
    this.handlers = {
      '/auth/otp/request': () => ({ data: { channel: 'sms', resend_after_seconds: 60 } }),
      '/auth/otp/verify': () => ({
        data: {
          access_token: 'access',
          refresh_token: 'refresh',
          agent_short_id: 'K7',
          member: this.member,
          organisation: this.organisation,
          server_time: new Date().toISOString(),
        },
      }),
    };
  }

  /** An axios adapter. */
  adapter = async (config) => {
    this.requests.push(config);
    const handler = this.handlers[config.url];
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = {
      status: 200,
      headers: { [API_MARKER_HEADER]: '1' },
      config,
      ...(await handler(config)),
    };
    if (response.status !== 200)
      throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
    return response;
  };
}
