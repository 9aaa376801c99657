import type { LocalDatabase } from '../../database/LocalDatabase';
import type { Profile } from '../../database/repositories/profileRepository';
import type { WriteContext } from '../../database/writeContext';
import type { CoreAdapters } from '../../device/deviceAdapters';
import type { MemberApi } from '../api/MemberApi';
import { PhotoFiles } from '../photos/PhotoFiles';
import { PhotoUploader } from '../photos/PhotoUploader';
import { SyncService } from '../sync/SyncService';
import type { CorrectedClock } from './CorrectedClock';

/** The services of the signed-in member. */
export class MemberSession {
  readonly memberId: string;
  readonly syncService: SyncService;
  readonly photoFiles: PhotoFiles;
  readonly photoUploader: PhotoUploader;
  readonly createUuid: () => string;

  constructor(
    { member, organisation }: Profile,
    readonly database: LocalDatabase,
    readonly api: MemberApi,
    readonly clock: CorrectedClock,
    adapters: CoreAdapters,
  ) {
    this.memberId = member.id;
    this.createUuid = adapters.createUuid;
    this.syncService = new SyncService({
      database,
      api,
      clock,
      appVersion: adapters.appVersion,
      profileRowIds: [member.id, organisation.id],
    });
    this.photoFiles = new PhotoFiles(adapters, member.id, api);
    this.photoUploader = new PhotoUploader({
      database,
      api,
      photoFiles: this.photoFiles,
      syncService: this.syncService,
    });
  }

  /** Ends all network activity for good, and resolves when it will write nothing more. */
  async stop(): Promise<void> {
    await this.syncService.stop();
    await this.photoUploader.waitUntilIdle();
  }

  /** Runs a user's write in one transaction. */
  write<Result>(work: (context: WriteContext) => Promise<Result>): Promise<Result> {
    return this.database.write('user', (db) =>
      work({ db, memberId: this.memberId, now: this.clock.getTime(), createUuid: this.createUuid }),
    );
  }
}
