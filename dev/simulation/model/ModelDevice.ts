import assert from 'node:assert/strict';
import path from 'node:path';

import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import { DomainError } from '../../../domain/errors';
import { deriveId } from '../../../domain/stock/movement';
import { refreshBalanceCache } from '../../../src/database/repositories/balanceCache';
import { getProfile } from '../../../src/database/repositories/profileRepository';
import { ApiError } from '../../../src/services/api/ApiError';
import type { Backend } from '../../backend/Backend';
import { SeededRandom } from '../../demo/SeededRandom';
import { NoCandidateError, type WriteCommand } from '../commands/writeCommand';
import { pickCommand } from '../commands/writeCommands';
import { SimulatedDevice } from '../SimulatedDevice';
import type { FaultyNetwork } from './FaultyNetwork';
import type { History } from './History';
import { KillableStorage } from './KillableStorage';
import type { Fault, SyncPlan } from './scenario';
import type { SimulatedMember } from './ServerDatabase';

const MAX_COMMAND_ATTEMPT_COUNT = 8;
/** A sync that sends more is in an endless loop. */
const MAX_REQUEST_COUNT_PER_SYNC = 300;

export const FAULTLESS_SYNC = { faults: [], pageSize: null, killAfterStatementCount: null, seed: 1 };

interface ModelDeviceOptions {
  name: string;
  /** A UUID from which the device derives its ids, so that a seed gives the same ones again. */
  idNamespace: string;
  backend: Backend;
  network: FaultyNetwork;
  history: History;
}

/** A simulated device whose writes are recorded, and whose requests and storage can fail. */
export class ModelDevice {
  readonly app: SimulatedDevice;
  isOnline = true;
  /** Makes the next request fail as it would with an expired access token. */
  isAccessTokenExpired = false;

  private plan: Omit<SyncPlan, 'deviceIndex'> = FAULTLESS_SYNC;
  private requestIndex = 0;
  private readonly storage = new KillableStorage((message) => this.options.history.violations.push(message));

  constructor(
    private readonly options: ModelDeviceOptions,
    public member: SimulatedMember,
  ) {
    this.app = new SimulatedDevice(options.backend);
    const { adapters } = this.app;
    let idCount = 0;
    adapters.createUuid = () => deriveId(options.idNamespace, String((idCount += 1)));
    adapters.openDatabase = async (fileName) =>
      this.storage.openDatabase(path.join(this.app.directory, fileName));
    this.app.interceptRequest = (request) => this.sendRequest(request);
  }

  get sessionKey(): string {
    return `${this.options.name} as ${this.member.name}`;
  }

  get isSignedIn(): boolean {
    return this.app.state.status === 'signedIn';
  }

  /** Returns false when the device is offline or the member is deactivated. */
  async signInIfNeeded(): Promise<boolean> {
    if (this.isSignedIn || !this.isOnline) return this.isSignedIn;
    await this.app.sessionManager.signOut();
    try {
      await this.app.signIn(this.member);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'phone_not_registered') return false;
      throw error;
    }
    this.options.history.recordEvent('signIn', this.sessionKey);
    return true;
  }

  /** Returns false when the command has no row to work on, or the app refuses its input. */
  async runCommand(command: WriteCommand, random: SeededRandom): Promise<boolean> {
    const { photoFiles } = this.app.session;
    try {
      await this.app.write(async (context) => {
        const { member } = await getProfile(context.db, context.memberId);
        await this.options.history.recordWrite(context.db, this.sessionKey, command.name, () =>
          command.run({ ...context, member, random, photoFiles }),
        );
      });
      return true;
    } catch (error) {
      if (error instanceof NoCandidateError || error instanceof DomainError) return false;
      throw error;
    }
  }

  /** Saves something that the member's roles, as the device knows them, permit. */
  async writeRandomRecord(seed: number): Promise<void> {
    const random = new SeededRandom(seed);
    const { member } = await this.app.read((db) => getProfile(db, this.member.id));
    for (let attemptCount = 0; attemptCount < MAX_COMMAND_ATTEMPT_COUNT; attemptCount += 1) {
      if (await this.runCommand(pickCommand(member, random), random)) return;
    }
  }

  /** Returns whether the sync succeeded. */
  async synchronize(plan: Omit<SyncPlan, 'deviceIndex'>): Promise<boolean> {
    const { history } = this.options;
    const { syncService, database } = this.app.session;
    history.trace.push(`${this.sessionKey}: sync${this.isOnline ? '' : ' while offline'}`);
    // The Dues screen fills this cache, and a sync must invalidate it.
    if (this.member.roles.includes('admin')) await refreshBalanceCache(database);
    syncService.setOnline(this.isOnline);
    this.plan = plan;
    this.requestIndex = 0;
    const isKilled = await this.storage.runWithStatementLimit(plan.killAfterStatementCount ?? Infinity, () =>
      this.app.synchronize(),
    );
    this.plan = FAULTLESS_SYNC;
    if (isKilled) {
      history.recordEvent('appKilledDuringSync', this.sessionKey);
      await this.app.launch();
      return false;
    }
    const { failure } = syncService.activity;
    assert.notEqual(failure?.code, 'device_error', `The sync of ${this.sessionKey} threw an error`);
    if (failure) history.trace.push(`  ${this.sessionKey} failed with ${failure.code}`);
    return failure === null;
  }

  private takeNextFault(): Fault {
    const fault = this.isAccessTokenExpired ? 'expiredAccessToken' : this.plan.faults[this.requestIndex];
    this.isAccessTokenExpired = false;
    this.requestIndex += 1;
    return fault ?? 'none';
  }

  private async sendRequest(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const { network, history } = this.options;
    if (request.url === '/auth/sign-out' || request.url?.startsWith('/auth/otp'))
      return network.sendRequest(request, 'none');
    assert(this.requestIndex < MAX_REQUEST_COUNT_PER_SYNC, `The sync of ${this.sessionKey} does not end`);

    const { pageSize, killAfterStatementCount, seed } = this.plan;
    const fault = this.takeNextFault();
    if (fault !== 'none') history.recordEvent(fault, `${this.sessionKey} ${request.url}`);
    const params =
      request.url === '/changes' && pageSize ? { ...request.params, limit: pageSize } : request.params;
    const response = await network.sendRequest({ ...request, params }, fault);
    if (fault === 'writeInFlight' && killAfterStatementCount === null) {
      await this.writeRandomRecord(seed).catch((error: unknown) => history.violations.push(String(error)));
    }
    return response;
  }
}
