import type { Db } from './LocalDatabase';

/** What a repository needs for a user's write. All of it runs in one transaction. */
export interface WriteContext {
  db: Db;
  memberId: string;
  /** The device's time, corrected by the server's. */
  now: Date;
  createUuid: () => string;
}
