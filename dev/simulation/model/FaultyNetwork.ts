import { setTimeout as delay } from 'node:timers/promises';

import {
  AxiosError,
  type AxiosResponse,
  getAdapter,
  type InternalAxiosRequestConfig,
  isAxiosError,
} from 'axios';

import type { ServerInstance } from '../../backend/ServerInstance';
import type { History } from './History';
import type { Fault } from './scenario';

type Request = InternalAxiosRequestConfig;

const MAX_CRASH_DELAY_MS = 30;

function createTimeoutError(): AxiosError {
  return new AxiosError('Timeout', AxiosError.ETIMEDOUT);
}

function createHtmlResponse(config: Request, status: number): AxiosResponse {
  return { status, statusText: '', headers: { 'content-type': 'text/html' }, data: '<html></html>', config };
}

function createGatewayError(request: Request): AxiosError {
  return new AxiosError(
    'Bad gateway',
    AxiosError.ERR_BAD_RESPONSE,
    request,
    null,
    createHtmlResponse(request, 502),
  );
}

/** Carries the devices' requests to the server instances in turn, and injects faults. */
export class FaultyNetwork {
  requestCount = 0;
  /** Pushes and uploads that were sent to the server. */
  writeRequestCount = 0;

  private delayedRequests: Request[] = [];
  private readonly crashes: Promise<void>[] = [];
  private pendingRestart: Promise<void> = Promise.resolve();

  constructor(
    private readonly instances: ServerInstance[],
    private readonly history: History,
  ) {}

  async sendRequest(request: Request, fault: Fault): Promise<AxiosResponse> {
    switch (fault) {
      case 'none':
      case 'writeInFlight':
        return this.deliverRequest(request);
      case 'droppedRequest':
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      case 'lostResponse':
        await this.deliverAndIgnore(request);
        throw createTimeoutError();
      case 'duplicate': {
        // Both copies are in progress at once, on different instances.
        const copy = this.deliverAndIgnore(request);
        return this.deliverRequest(request).finally(() => copy);
      }
      case 'delayedRequest':
        this.delayedRequests.push(request);
        throw createTimeoutError();
      case 'errorBeforeCommit':
        throw createGatewayError(request);
      case 'errorAfterCommit':
        await this.deliverAndIgnore(request);
        throw createGatewayError(request);
      case 'captivePortal':
        return createHtmlResponse(request, 200);
      case 'expiredAccessToken':
        return this.deliverRequest({
          ...request,
          headers: request.headers.concat({ Authorization: 'Bearer expired' }),
        });
      case 'serverCrash':
        this.crashes.push(this.deliverAndCrash(request));
        await this.waitUntilInstancesRun();
        throw createGatewayError(request);
    }
  }

  /** Delivers the requests that timed out on their way, long after the devices gave up on them. */
  async deliverDelayedRequests(): Promise<void> {
    for (const request of this.delayedRequests.splice(0)) await this.deliverAndIgnore(request);
  }

  /** A killed app does not wait for its prefetch request, whose crash may still be restarting an instance. */
  async waitUntilInstancesRun(): Promise<void> {
    await Promise.all(this.crashes);
  }

  restartInstance(instanceIndex: number, signal: 'SIGTERM' | 'SIGKILL'): Promise<void> {
    this.pendingRestart = this.pendingRestart.then(() => this.instances[instanceIndex]?.restart(signal));
    return this.pendingRestart;
  }

  private async deliverAndCrash(request: Request): Promise<void> {
    const instanceIndex = this.requestCount % this.instances.length;
    const delivery = this.deliverAndIgnore(request);
    await delay(this.requestCount % MAX_CRASH_DELAY_MS);
    await Promise.all([this.restartInstance(instanceIndex, 'SIGKILL'), delivery]);
  }

  private async deliverAndIgnore(request: Request): Promise<void> {
    await this.deliverRequest({ ...request, signal: undefined }).catch(() => undefined);
  }

  private async deliverRequest(request: Request): Promise<AxiosResponse> {
    const baseURL = this.instances[this.requestCount % this.instances.length]?.apiUrl;
    this.requestCount += 1;
    if (request.url === '/sync' || request.method === 'put') this.writeRequestCount += 1;
    try {
      const response = await getAdapter('http')({ ...request, baseURL });
      if (request.url === '/sync') this.history.recordAnswers(JSON.parse(response.data));
      if (request.method === 'put') this.history.recordUpload(request.params.photo_id);
      return response;
    } catch (error) {
      const status = isAxiosError(error) ? error.response?.status : undefined;
      if (!isAxiosError(error) || (status ?? 0) >= 500) {
        this.history.violations.push(`${request.method} ${request.url} failed: ${String(error)}`);
      }
      throw error;
    }
  }
}
