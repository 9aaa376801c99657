import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type AxiosResponse, getAdapter, type InternalAxiosRequestConfig } from 'axios';
import { v7 as createTimeOrderedUuid } from 'uuid';

import { version } from '../../package.json';
import type { Db } from '../../src/database/LocalDatabase';
import type { WriteContext } from '../../src/database/writeContext';
import type { CoreAdapters } from '../../src/device/deviceAdapters';
import type { MemberSession } from '../../src/services/session/MemberSession';
import { SessionManager, type SessionState } from '../../src/services/session/SessionManager';
import type { Backend } from '../backend/Backend';
import type { Login } from '../backend/organisations';
import { createMemoryStorage } from './createMemoryStorage';
import { MemoryFileSystem } from './MemoryFileSystem';
import { openNodeDatabase } from './openNodeDatabase';

/** Decides what happens to a request. `send` forwards it to the server. */
export type RequestInterceptor = (
  config: InternalAxiosRequestConfig,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

/** The app without its screens: the real session, repositories and sync service on SQLite files. It syncs only when told to. */
export class SimulatedDevice {
  state: SessionState = { status: 'restoring' };
  clockErrorMs = 0;
  interceptRequest: RequestInterceptor | null = null;
  sessionManager: SessionManager;
  readonly adapters: CoreAdapters;
  readonly fileSystem = new MemoryFileSystem();

  readonly directory = mkdtempSync(path.join(tmpdir(), 'kothar-device-'));

  constructor(private readonly backend: Backend) {
    this.adapters = {
      httpDefaults: {
        baseURL: backend.apiUrl,
        proxy: false,
        adapter: (config) => {
          const send = (): Promise<AxiosResponse> => getAdapter('http')(config);
          return this.interceptRequest ? this.interceptRequest(config, send) : send();
        },
      },
      appVersion: version,
      openDatabase: async (fileName) => openNodeDatabase(path.join(this.directory, fileName)),
      openFileStore: this.fileSystem.openFileStore,
      secureStorage: createMemoryStorage(),
      createUuid: () => createTimeOrderedUuid(),
      getDeviceTimeMs: () => Date.now() + this.clockErrorMs,
    };
    this.sessionManager = this.createSessionManager();
  }

  get session(): MemberSession {
    const { session } = this.sessionManager;
    if (!session) throw new Error(`The device has no session; its status is ${this.state.status}`);
    return session;
  }

  async signIn({ phoneNumber, email }: Login): Promise<void> {
    await this.sessionManager.authApi.requestOtp(phoneNumber);
    await this.sessionManager.signIn(phoneNumber, this.backend.inbox.getLatestCode(email));
  }

  read<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    return this.session.database.read(work);
  }

  write<Result>(work: (context: WriteContext) => Promise<Result>): Promise<Result> {
    return this.session.write(work);
  }

  /** Runs one sync, which may fail, and waits for any end of the session that it causes. */
  async synchronize(): Promise<void> {
    const { syncService, photoUploader } = this.session;
    await syncService.synchronize();
    await photoUploader.uploadPhotos();
    await this.sessionManager.waitUntilSettled();
  }

  /** Ends the process without signing out, and starts again from the stored files. */
  async restart(): Promise<void> {
    await this.closeSession();
    await this.launch();
  }

  /** Starts from the stored files, and abandons the previous process as it is. */
  async launch(): Promise<void> {
    this.sessionManager = this.createSessionManager();
    await this.sessionManager.restoreSession();
  }

  async destroy(): Promise<void> {
    await this.closeSession();
    rmSync(this.directory, { recursive: true });
  }

  private createSessionManager(): SessionManager {
    return new SessionManager(this.adapters, (state) => (this.state = state));
  }

  private async closeSession(): Promise<void> {
    await this.sessionManager.session?.stop();
    await this.sessionManager.session?.database.close();
  }
}
