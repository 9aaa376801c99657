import { MAX_PULL_ROW_COUNT, MAX_PUSH_ITEM_COUNT } from '../../../domain/sync/operation';
import type { LocalDatabase, WriteSource } from '../../database/LocalDatabase';
import { pullCursor, storePulledPage } from '../../database/pulledRows';
import { listNextBatch, recordFailedAttempt, storePushResults } from '../../database/queue/pushQueue';
import { retryRejectedReplays } from '../../database/queue/replayedItems';
import { storeSyncEpoch, syncEpoch } from '../../database/syncEpoch';
import { convertToFailure } from '../api/ApiError';
import type { Failure, PullResponse } from '../api/apiTypes';
import type { MemberApi } from '../api/MemberApi';
import { pullChanges, pushItems } from '../api/syncRequests';
import type { CorrectedClock } from '../session/CorrectedClock';
import { AdaptiveBatchSize } from './AdaptiveBatchSize';

export interface SyncActivity {
  isOnline: boolean;
  isSyncing: boolean;
  /** Rows received by the current run. */
  pulledRowCount: number;
  /** Why the latest run failed; null after a successful one. */
  failure: Failure | null;
}

export const initialSyncActivity: SyncActivity = {
  isOnline: true,
  isSyncing: false,
  pulledRowCount: 0,
  failure: null,
};

type FetchedPage = PullResponse & { since: string | undefined };

interface SyncServiceOptions {
  database: LocalDatabase;
  api: MemberApi;
  clock: CorrectedClock;
  appVersion: string;
  /** Ids of the member's own row and of the organisation. */
  profileRowIds: string[];
}

function getWriteSource(page: FetchedPage): WriteSource {
  if (Object.keys(page.tables).length === 0 && page.cursor === page.since) return 'status';
  // Screens need a reset and the required tables at once. Farmers are the last of those.
  const isHistory = page.has_more && !page.is_reset && !page.has_more_required && !page.tables.farmers;
  return isHistory ? 'history' : 'sync';
}

/** Pushes the queue and pulls changes, one run at a time. `startSyncScheduler` decides when. */
export class SyncService {
  activity = initialSyncActivity;

  private readonly listeners = new Set<(activity: SyncActivity) => void>();
  private readonly pushSize = new AdaptiveBatchSize(MAX_PUSH_ITEM_COUNT);
  private readonly pullSize = new AdaptiveBatchSize(MAX_PULL_ROW_COUNT);
  private currentRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isStopped = false;
  /** Rows may have arrived that a rejected replay was missing. */
  private hasNewRows = true;

  constructor(private readonly options: SyncServiceOptions) {}

  get canSendRequests(): boolean {
    return this.activity.isOnline && !this.isStopped;
  }

  /** Resolves when everything queued before the call has been synced, or with `activity.failure` set. Never rejects. */
  synchronize(): Promise<void> {
    if (!this.canSendRequests) return Promise.resolve();
    this.isRunRequested = true;
    this.currentRun ??= this.runUntilIdle();
    return this.currentRun;
  }

  setOnline(isOnline: boolean): void {
    this.updateActivity({ isOnline });
  }

  /** Ends syncing for good, and resolves when nothing more will be written. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.options.api.abortRequests();
    await this.currentRun;
  }

  subscribe(listener: (activity: SyncActivity) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private updateActivity(changes: Partial<SyncActivity>): void {
    this.activity = { ...this.activity, ...changes };
    this.listeners.forEach((listener) => listener(this.activity));
  }

  private async runUntilIdle(): Promise<void> {
    this.updateActivity({ isSyncing: true, pulledRowCount: 0 });
    let failure: Failure | null = null;
    try {
      let pushedVersion = 0;
      let prefetchedPage: FetchedPage | undefined;
      // The queue is pushed between pages, so that a long pull does not delay a new receipt.
      while (this.isRunRequested) {
        this.isRunRequested = false;
        pushedVersion = (await this.pushQueue()) ?? pushedVersion;
        const page = await this.getNextPage(prefetchedPage);
        prefetchedPage = await this.storePageAndPrefetch(page);
        // A cycle that started before the push lacks its effects, so one more cycle follows.
        if (page.has_more || page.version < pushedVersion) this.isRunRequested = true;
        if (!page.has_more) {
          pushedVersion = 0;
          // The cycle may have been interrupted days ago, and lacks the later changes of the tables it had read.
          if (page.is_outdated) this.isRunRequested = true;
          await this.retryReplays();
        }
      }
    } catch (error) {
      failure = convertToFailure(error);
    }
    this.currentRun = null;
    this.updateActivity({ isSyncing: false, failure });
  }

  /** Sends every ready item. Returns the server's version after the last batch, if there was one. */
  private async pushQueue(): Promise<number | undefined> {
    const { database, api, clock } = this.options;
    let version: number | undefined;
    for (;;) {
      const items = await database.read((db) => listNextBatch(db, this.pushSize.value));
      if (items.length === 0) return version;
      const sync_epoch = await database.read((db) => syncEpoch.get(db));
      const response = await this.pushSize
        .measureRequest(items.length, () => pushItems(api, { items, sync_epoch }))
        .catch(async (error: unknown) => {
          if (this.canSendRequests) {
            await database.write('sync', (db) => recordFailedAttempt(db, convertToFailure(error)));
          }
          throw error;
        });
      await database.write('sync', async (db) => {
        await storeSyncEpoch(db, response.sync_epoch, clock.getTime());
        await storePushResults(db, response);
      });
      version = response.version;
    }
  }

  private async fetchPage(since: string | undefined): Promise<FetchedPage> {
    const { api, appVersion } = this.options;
    const limit = this.pullSize.value;
    const page = await this.pullSize.measureRequest(limit, () =>
      pullChanges(api, { since, limit, app_version: appVersion }),
    );
    return { ...page, since };
  }

  /** A prefetched page is outdated when the cursor has been dropped since, as after a restore. */
  private async getNextPage(prefetchedPage: FetchedPage | undefined): Promise<FetchedPage> {
    const since = await this.options.database.read((db) => pullCursor.get(db));
    return prefetchedPage && prefetchedPage.since === since ? prefetchedPage : this.fetchPage(since);
  }

  /** Downloads the following page while SQLite stores `page`. Both have ended when this resolves or rejects. */
  private async storePageAndPrefetch(page: FetchedPage): Promise<FetchedPage | undefined> {
    const prefetch = page.has_more ? this.fetchPage(page.cursor) : undefined;
    const storage = this.storePage(page);
    await Promise.allSettled([prefetch, storage]);
    await storage;
    return prefetch;
  }

  private async storePage(page: FetchedPage): Promise<void> {
    const { database, clock, profileRowIds } = this.options;
    await database.write(getWriteSource(page), async (db) => {
      await clock.recordServerTime(db, page.server_time);
      // After a restore the page is dropped, and the pull starts again once the replayed items are pushed.
      if (await storeSyncEpoch(db, page.sync_epoch, clock.getTime())) this.isRunRequested = true;
      else await storePulledPage(db, page, profileRowIds);
    });
    const rowCount = Object.values(page.tables).reduce((total, rows) => total + rows.length, 0);
    this.updateActivity({ pulledRowCount: this.activity.pulledRowCount + rowCount });
    this.hasNewRows ||= rowCount > 0;
  }

  private async retryReplays(): Promise<void> {
    if (!this.hasNewRows) return;
    this.hasNewRows = false;
    const { database, clock } = this.options;
    // The push that follows notifies the screens.
    const itemCount = await database.write('silent', (db) => retryRejectedReplays(db, clock.getTime()));
    if (itemCount > 0) this.isRunRequested = true;
  }
}
