import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { ApiError } from './ApiError';
import type { Schemas } from './apiTypes';

/** A file cannot be split like a batch, and on a 2G link a photo needs longer than the usual 15 s. */
const FILE_TIMEOUT_MS = 120_000;

const sessionEndCodes = ['token_invalid', 'device_revoked', 'member_deactivated'] as const;
export type SessionEndCode = (typeof sessionEndCodes)[number];

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

interface MemberApiListener {
  onAccessTokenRefresh(accessToken: string): Promise<void>;
  /** Called only for the server's own refusal, never for a network failure. */
  onSessionEnd(code: SessionEndCode): void;
}

/** Sends requests as the signed-in member, and refreshes the access token silently. */
export class MemberApi {
  private readonly abortController = new AbortController();
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly http: AxiosInstance,
    private tokens: Tokens,
    private readonly listener: MemberApiListener,
  ) {}

  async request<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      return await this.sendWithRefresh<Body>(config);
    } catch (error) {
      const endCode = sessionEndCodes.find((code) => error instanceof ApiError && error.code === code);
      if (endCode) this.listener.onSessionEnd(endCode);
      throw error;
    }
  }

  uploadFile<Body>(config: AxiosRequestConfig, mediaType: string, content: Uint8Array): Promise<Body> {
    // axios sends a view's whole underlying buffer, so the bytes are copied into one of their own.
    const data = new Uint8Array(content);
    return this.request({
      ...config,
      headers: { 'Content-Type': mediaType },
      data,
      timeout: FILE_TIMEOUT_MS,
    });
  }

  async downloadFile(config: AxiosRequestConfig): Promise<Uint8Array> {
    return new Uint8Array(
      await this.request<ArrayBuffer>({ ...config, responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS }),
    );
  }

  /** Fails the requests in progress and all later ones. */
  abortRequests(): void {
    this.abortController.abort();
  }

  private async sendWithRefresh<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      return await this.send<Body>(config);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'token_invalid')) throw error;
      this.pendingRefresh ??= this.refreshAccessToken().finally(() => (this.pendingRefresh = null));
      await this.pendingRefresh;
      return this.send<Body>(config);
    }
  }

  private async send<Body>(config: AxiosRequestConfig): Promise<Body> {
    const headers = { ...config.headers, Authorization: `Bearer ${this.tokens.accessToken}` };
    // The request ends with the session or with the caller's signal. React Native lacks `AbortSignal.any`.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const signals = [this.abortController.signal, config.signal];
    for (const signal of signals) {
      if (signal?.aborted) abortRequest();
      signal?.addEventListener?.('abort', abortRequest);
    }
    try {
      return (await this.http.request<Body>({ ...config, headers, signal: controller.signal })).data;
    } finally {
      for (const signal of signals) signal?.removeEventListener?.('abort', abortRequest);
    }
  }

  private async refreshAccessToken(): Promise<void> {
    const { data } = await this.http.post<Schemas['AccessToken']>(
      '/auth/refresh',
      { refresh_token: this.tokens.refreshToken },
      { signal: this.abortController.signal },
    );
    this.tokens = { ...this.tokens, accessToken: data.access_token };
    await this.listener.onAccessTokenRefresh(data.access_token);
  }
}
