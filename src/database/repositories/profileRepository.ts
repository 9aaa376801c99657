import { eq } from 'drizzle-orm';

import { type ClockSample } from '../../../domain/sync/timestamps';
import type { Db } from '../LocalDatabase';
import { defineStoredValue } from '../storedValues';
import { type Member, members, type Organisation, organisations } from '../tables/organisationTables';

export interface Profile {
  member: Member;
  organisation: Organisation;
}

/** Allocated by the server at each sign-in. */
export const agentShortId = defineStoredValue<string>('agentShortId');
export const clockSample = defineStoredValue<ClockSample>('clockSample');

export async function findProfile(db: Db, memberId: string): Promise<Profile | undefined> {
  const member = await db.select().from(members).where(eq(members.id, memberId)).get();
  const organisation = await db.select().from(organisations).get();
  return member && organisation && { member, organisation };
}

export async function getProfile(db: Db, memberId: string): Promise<Profile> {
  const profile = await findProfile(db, memberId);
  if (!profile) throw new Error(`The database has no profile for member ${memberId}`);
  return profile;
}
