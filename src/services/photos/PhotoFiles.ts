import { getPhotoPath } from '../../../domain/observation';
import type { Db } from '../../database/LocalDatabase';
import { listUnsentPhotoIds } from '../../database/queue/photoQueue';
import { observationDraft } from '../../database/repositories/observationDraft';
import type { CoreAdapters } from '../../device/deviceAdapters';
import type { FileStore } from '../../device/fileStore';
import type { MemberApi } from '../api/MemberApi';

function getFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

/** One member's photos. Unsent ones are in the documents directory, and those that the server has are cached. */
export class PhotoFiles {
  private readonly unsentFiles: FileStore;
  private readonly cachedFiles: FileStore;

  constructor(
    adapters: Pick<CoreAdapters, 'openFileStore'>,
    memberId: string,
    private readonly api: MemberApi,
  ) {
    this.unsentFiles = adapters.openFileStore('documents', `photos-${memberId}`);
    this.cachedFiles = adapters.openFileStore('cache', `photos-${memberId}`);
  }

  saveUnsentPhoto(photoId: string, content: Uint8Array): Promise<void> {
    return this.unsentFiles.write(getFileName(photoId), content);
  }

  /** A photo that is uploaded again after a restore comes from the cache. */
  async readPhoto(photoId: string): Promise<Uint8Array | null> {
    const fileName = getFileName(photoId);
    return (await this.unsentFiles.read(fileName)) ?? this.cachedFiles.read(fileName);
  }

  async moveToCache(photoId: string, content: Uint8Array): Promise<void> {
    await this.cachedFiles.write(getFileName(photoId), content);
    await this.unsentFiles.remove(getFileName(photoId));
  }

  async findLocalUri(photoId: string): Promise<string | null> {
    const fileName = getFileName(photoId);
    return (await this.unsentFiles.findUri(fileName)) ?? this.cachedFiles.findUri(fileName);
  }

  /** Downloads a photo into the cache and returns its URI. */
  async downloadPhoto(observationId: string, photoId: string): Promise<string | null> {
    const content = await this.api.downloadFile({ url: `/photos/${getPhotoPath(observationId, photoId)}` });
    await this.cachedFiles.write(getFileName(photoId), content);
    return this.cachedFiles.findUri(getFileName(photoId));
  }

  /** Deletes the photos of discarded items and forms. Call it only while no form is open. */
  async deleteUnreferencedPhotos(db: Db): Promise<void> {
    const photoIds = [
      ...(await listUnsentPhotoIds(db)),
      ...((await observationDraft.get(db))?.photo_ids ?? []),
    ];
    const referencedNames = new Set(photoIds.map(getFileName));
    for (const name of await this.unsentFiles.listNames()) {
      if (!referencedNames.has(name)) await this.unsentFiles.remove(name);
    }
  }

  async clearCache(): Promise<void> {
    for (const name of await this.cachedFiles.listNames()) await this.cachedFiles.remove(name);
  }
}
