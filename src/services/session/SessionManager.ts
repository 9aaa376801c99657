import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';

import { LocalDatabase } from '../../database/LocalDatabase';
import { clearPulledRows, storeServerRows } from '../../database/pulledRows';
import { getQueueCounts } from '../../database/queue/queueStatus';
import { retainAppliedItems } from '../../database/queue/retainedItems';
import {
  agentShortId,
  findProfile,
  getProfile,
  type Profile,
} from '../../database/repositories/profileRepository';
import type { CoreAdapters } from '../../device/deviceAdapters';
import { AuthApi } from '../api/AuthApi';
import { createHttpClient } from '../api/createHttpClient';
import { MemberApi, type SessionEndCode } from '../api/MemberApi';
import { CorrectedClock } from './CorrectedClock';
import { MemberSession } from './MemberSession';
import {
  deleteStoredSession,
  loadStoredSession,
  saveStoredSession,
  type StoredSession,
} from './storedSession';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'restoreFailed' }
  | { status: 'signedOut'; endCode?: SessionEndCode }
  /** `deactivated`: the member sees their unsynced records, and can only sign out. */
  | { status: 'signedIn' | 'deactivated'; profile: Profile };

interface ActiveSession {
  session: MemberSession;
  stored: StoredSession;
}

async function deletePulledData({ database, clock, photoFiles }: MemberSession): Promise<void> {
  // Deleting rows needs free space for SQLite's journal, and deleting the photos first provides some.
  try {
    await photoFiles.clearCache();
  } finally {
    await database.write('silent', async (db) => {
      await retainAppliedItems(db, clock.getTime());
      await clearPulledRows(db, []);
    });
  }
}

/** Starts, restores and ends the one session of this device. */
export class SessionManager {
  readonly authApi: AuthApi;

  private readonly http: AxiosInstance;
  /** Serialises transitions, such as a sign-out and the server's refusal arriving together. */
  private readonly mutex = new Mutex();
  private active: ActiveSession | null = null;

  constructor(
    private readonly adapters: CoreAdapters,
    private readonly onStateChange: (state: SessionState) => void,
  ) {
    this.http = createHttpClient(adapters.httpDefaults);
    this.authApi = new AuthApi(this.http);
  }

  get session(): MemberSession | null {
    return this.active?.session ?? null;
  }

  /** Resumes the stored session without using the network. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.active) return;
      try {
        this.onStateChange(await this.openStoredSession());
      } catch (error) {
        console.error('Restoring the session failed', error);
        this.onStateChange({ status: 'restoreFailed' });
      }
    });
  }

  signIn(phoneNumber: string, code: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const response = await this.authApi.verifyOtp(phoneNumber, code);
      const memberId = response.member.id;
      const database = await this.openDatabase(memberId);
      const profile = await database.write('silent', async (db) => {
        await storeServerRows(db, 'organisations', [response.organisation]);
        await storeServerRows(db, 'members', [response.member]);
        await agentShortId.set(db, response.agent_short_id);
        await (
          await CorrectedClock.load(db, this.adapters.getDeviceTimeMs)
        ).recordServerTime(db, response.server_time);
        return getProfile(db, memberId);
      });

      const stored = {
        memberId,
        accessToken: response.access_token,
        refreshToken: response.refresh_token,
        isDeactivated: false,
      };
      await saveStoredSession(this.adapters.secureStorage, stored);
      await this.activateSession(stored, database, profile);
      this.onStateChange({ status: 'signedIn', profile });
    });
  }

  /** Works offline. The member's unsynced items stay in their database for their next sign-in. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.active) return;
      const { refreshToken, isDeactivated } = this.active.stored;
      await this.closeSession(this.active, isDeactivated ? 'member_deactivated' : undefined);
      // If this request fails, the token is already deleted here and expires on the server.
      this.authApi.revokeRefreshToken(refreshToken).catch(() => undefined);
    });
  }

  /** Resolves when the transitions that have been requested so far are complete. */
  waitUntilSettled(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  private async openDatabase(memberId: string): Promise<LocalDatabase> {
    return LocalDatabase.open(await this.adapters.openDatabase(`member-${memberId}.db`));
  }

  private async openStoredSession(): Promise<SessionState> {
    const stored = await loadStoredSession(this.adapters.secureStorage);
    if (!stored) return { status: 'signedOut' };
    const database = await this.openDatabase(stored.memberId);
    const profile = await database.read((db) => findProfile(db, stored.memberId));
    if (!profile) {
      // The iOS keychain outlives an uninstall, and a sign-out may have been interrupted.
      await database.close();
      return { status: 'signedOut' };
    }
    await this.activateSession(stored, database, profile);
    return { status: stored.isDeactivated ? 'deactivated' : 'signedIn', profile };
  }

  private async activateSession(
    stored: StoredSession,
    database: LocalDatabase,
    profile: Profile,
  ): Promise<void> {
    const api = new MemberApi(this.http, stored, {
      onAccessTokenRefresh: (accessToken) => this.updateStoredSession(active, { accessToken }),
      onSessionEnd: (code) => {
        this.mutex
          .runExclusive(() => this.handleSessionEnd(active, code))
          .catch((error: unknown) => console.error('Ending the session failed', error));
      },
    });
    const clock = await database.read((db) => CorrectedClock.load(db, this.adapters.getDeviceTimeMs));
    const active: ActiveSession = {
      stored,
      session: new MemberSession(profile, database, api, clock, this.adapters),
    };
    await database
      .read((db) => active.session.photoFiles.deleteUnreferencedPhotos(db))
      .catch((error: unknown) => console.warn('Deleting unreferenced photos failed', error));
    this.active = active;
  }

  private async updateStoredSession(active: ActiveSession, changes: Partial<StoredSession>): Promise<void> {
    if (active !== this.active) return;
    active.stored = { ...active.stored, ...changes };
    await saveStoredSession(this.adapters.secureStorage, active.stored);
  }

  private async handleSessionEnd(active: ActiveSession, code: SessionEndCode): Promise<void> {
    if (active !== this.active) return;
    const { database, memberId } = active.session;
    await active.session.stop();
    const { waitingCount, rejectedCount } = await database.read(getQueueCounts);

    if (code === 'member_deactivated' && waitingCount + rejectedCount > 0) {
      await this.updateStoredSession(active, { isDeactivated: true });
      this.onStateChange({
        status: 'deactivated',
        profile: await database.read((db) => getProfile(db, memberId)),
      });
    } else {
      await this.closeSession(active, code);
    }
  }

  private async closeSession({ session }: ActiveSession, endCode: SessionEndCode | undefined): Promise<void> {
    await session.stop();
    // An expired token does not mean that access was withdrawn, so the rows stay.
    if (endCode !== 'token_invalid') {
      // The session has stopped syncing, so it must end even when a full disk prevents the deletion.
      await deletePulledData(session).catch((error: unknown) =>
        console.error('Deleting the pulled data failed', error),
      );
    }
    await deleteStoredSession(this.adapters.secureStorage);
    this.active = null;
    this.onStateChange({ status: 'signedOut', endCode });
    await session.database.close();
  }
}
