import { Mutex } from 'async-mutex';

import { DomainError } from '../../../domain/errors';
import { getPhotoPath, PHOTO_MEDIA_TYPE } from '../../../domain/observation';
import type { LocalDatabase } from '../../database/LocalDatabase';
import { lastSyncedAt } from '../../database/pulledRows';
import { listReadyPhotoItems, recordFailedUpload } from '../../database/queue/photoQueue';
import { markItemRejected, markItemsApplied } from '../../database/queue/pushQueue';
import { findRow } from '../../database/rows';
import { observations } from '../../database/tables/farmTables';
import type { SyncItem } from '../../database/tables/queueTables';
import { convertToFailure } from '../api/ApiError';
import type { Failure, Schemas } from '../api/apiTypes';
import type { MemberApi } from '../api/MemberApi';
import type { SyncService } from '../sync/SyncService';
import type { PhotoFiles } from './PhotoFiles';

/** Resending cannot change these. */
const REJECTION_CODES: Failure['code'][] = [
  'invalid_photo',
  'invalid_field',
  'photo_missing',
  'permission_denied',
  'request_too_large',
  'row_not_found',
];

interface PhotoUploaderOptions {
  database: LocalDatabase;
  api: MemberApi;
  photoFiles: PhotoFiles;
  syncService: SyncService;
}

/** Uploads queued photos one at a time, apart from the sync service, so that a slow photo delays no other item. */
export class PhotoUploader {
  private readonly mutex = new Mutex();

  constructor(private readonly options: PhotoUploaderOptions) {}

  /** Uploads the ready photos up to the first failure, then syncs if any arrived. Does nothing while a call runs. */
  async uploadPhotos(): Promise<void> {
    if (this.mutex.isLocked()) return;
    const uploadedCount = await this.mutex.runExclusive(() => this.uploadReadyItems());
    if (uploadedCount > 0) await this.options.syncService.synchronize();
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private async uploadReadyItems(): Promise<number> {
    const { database, syncService } = this.options;
    if (!syncService.canSendRequests) return 0;
    // Until a pull cycle has ended, photo_paths may be from before a restore.
    if (!(await database.read((db) => lastSyncedAt.get(db)))) return 0;
    let uploadedCount = 0;
    for (const item of await database.read(listReadyPhotoItems)) {
      try {
        await this.uploadItem(item);
        uploadedCount += 1;
      } catch (error) {
        const failure = convertToFailure(error);
        if (REJECTION_CODES.includes(failure.code)) {
          await database.write('sync', (db) => markItemRejected(db, item.id, failure));
          continue;
        }
        if (syncService.canSendRequests)
          await database.write('sync', (db) => recordFailedUpload(db, item.id, failure));
        // Syncing now would start the next upload at once, without the scheduler's interval.
        return 0;
      }
    }
    return uploadedCount;
  }

  private async isOnServer(observationId: string, photoId: string): Promise<boolean> {
    const observation = await this.options.database.read((db) => findRow(db, observations, observationId));
    return observation?.photo_paths.includes(getPhotoPath(observationId, photoId)) ?? false;
  }

  private async uploadItem({ id: itemId, payload, replay_until }: SyncItem): Promise<void> {
    const { database, api, photoFiles } = this.options;
    if (replay_until !== null && (await this.isOnServer(String(payload.observation_id), payload.id))) {
      return database.write('sync', (db) => markItemsApplied(db, [itemId], 0));
    }
    const content = await photoFiles.readPhoto(payload.id);
    // Without the file, an empty body asks whether the server has the photo, which it then acknowledges.
    const { version } = await api
      .uploadFile<Schemas['PhotoUpload']>(
        { method: 'put', url: `/photos/${payload.observation_id}`, params: { photo_id: payload.id } },
        PHOTO_MEDIA_TYPE,
        content ?? new Uint8Array(),
      )
      .catch((error: unknown) => {
        const isMissing = !content && convertToFailure(error).code === 'invalid_photo';
        throw isMissing ? new DomainError('photo_missing') : error;
      });
    await database.write('sync', (db) => markItemsApplied(db, [itemId], version));
    if (content) await photoFiles.moveToCache(payload.id, content);
  }
}
