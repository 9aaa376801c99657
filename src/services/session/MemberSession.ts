import type { LocalDatabase } from '../../database/LocalDatabase';
import type { Profile } from '../../database/repositories/profileRepository';
import type { WriteContext } from '../../database/writeContext';
import type { MemberApi } from '../api/MemberApi';
import { SyncService } from '../sync/SyncService';
import type { CorrectedClock } from './CorrectedClock';

/** The services of the signed-in member. */
export class MemberSession {
  readonly memberId: string;
  readonly syncService: SyncService;

  constructor(
    { member, organisation }: Profile,
    readonly database: LocalDatabase,
    readonly api: MemberApi,
    readonly clock: CorrectedClock,
    readonly createUuid: () => string,
  ) {
    this.memberId = member.id;
    this.syncService = new SyncService({ database, api, clock, profileRowIds: [member.id, organisation.id] });
  }

  /** Runs a user's write in one transaction. */
  write<Result>(work: (context: WriteContext) => Promise<Result>): Promise<Result> {
    return this.database.write('user', (db) =>
      work({ db, memberId: this.memberId, now: this.clock.getTime(), createUuid: this.createUuid }),
    );
  }
}
