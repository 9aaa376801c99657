import { and, desc, eq, ne, sql } from 'drizzle-orm';

import { DomainError } from '../../../domain/errors';
import {
  type MemberFields,
  saveMemberOperation,
  setMemberActiveOperation,
  setMemberRolesOperation,
} from '../../../domain/member';
import { type OrganisationFields, saveOrganisationOperation } from '../../../domain/organisation';
import type { Role } from '../../../domain/permissions';
import type { Db } from '../LocalDatabase';
import { buildUpdateChange, enqueueItem } from '../queue/enqueueItem';
import { enqueueSave } from '../queue/enqueueSave';
import { listUnsyncedCreationIds } from '../queue/queueStatus';
import { findRow } from '../rows';
import { matchesSearch, type Page } from '../sqlHelpers';
import { type Member, members } from '../tables/organisationTables';
import type { WriteContext } from '../writeContext';
import { getProfile } from './profileRepository';

const byName = sql`${members.name} COLLATE NOCASE`;

/** Lists members by name, deactivated ones last. */
export function listMembers(db: Db, searchText: string, { offset, limit }: Page): Promise<Member[]> {
  return db
    .select()
    .from(members)
    .where(matchesSearch([members.name, members.phone], searchText))
    .orderBy(desc(members.active), byName, members.id)
    .limit(limit)
    .offset(offset);
}

export function listAllMembers(db: Db): Promise<Member[]> {
  return db.select().from(members).orderBy(byName);
}

export async function listActiveMembers(db: Db, role?: Role): Promise<Member[]> {
  const allMembers = await listAllMembers(db);
  return allMembers.filter(
    (member) => member.active && member.sync_state !== 'rejected' && (!role || member.roles.includes(role)),
  );
}

/** An admin whose invitation has not synced does not count, because the server may still reject it. */
async function assertAnotherAdminRemains(db: Db, memberId: string): Promise<void> {
  const otherAdminIds = (await listActiveMembers(db, 'admin'))
    .map(({ id }) => id)
    .filter((id) => id !== memberId);
  const invitedIds = await listUnsyncedCreationIds(db, otherAdminIds);
  if (otherAdminIds.every((id) => invitedIds.includes(id))) throw new DomainError('last_admin');
}

async function setMemberRoles(context: WriteContext, id: string, roles: Role[]): Promise<void> {
  if (!roles.includes('admin')) await assertAnotherAdminRemains(context.db, id);
  const payload = { id, roles };
  await enqueueItem(context, {
    operation: setMemberRolesOperation,
    payload,
    changes: [buildUpdateChange('members', payload)],
    ignoresPendingEdits: true,
  });
}

/**
 * Invites or edits a member. `shownRoles` are the roles that the form started with: only a difference
 * from them is queued, so that a rename does not undo another admin's change of roles.
 */
export async function saveMember(
  context: WriteContext,
  id: string,
  { roles, ...fields }: MemberFields,
  shownRoles: Role[],
): Promise<void> {
  const { db, now } = context;
  if (
    await db.$count(
      members,
      and(eq(members.phone, fields.phone), ne(members.id, id), ne(members.sync_state, 'rejected')),
    )
  ) {
    throw new DomainError('phone_unavailable', { field: 'phone' });
  }
  const member = await findRow(db, members, id);
  await enqueueSave(context, {
    table: 'members',
    operation: saveMemberOperation,
    fields: { ...fields, id, initial_roles: roles },
    creationDefaults: { roles, active: true, created_at: now.toISOString() },
  });
  const isInvitation = !member || member.sync_state === 'rejected';
  const hasNewRoles = roles.length !== shownRoles.length || roles.some((role) => !shownRoles.includes(role));
  if (!isInvitation && hasNewRoles) await setMemberRoles(context, id, roles);
}

export async function setMemberActive(context: WriteContext, id: string, active: boolean): Promise<void> {
  if (!active) await assertAnotherAdminRemains(context.db, id);
  const payload = { id, active };
  await enqueueItem(context, {
    operation: setMemberActiveOperation,
    payload,
    changes: [buildUpdateChange('members', payload)],
    ignoresPendingEdits: true,
  });
}

export async function saveOrganisation(context: WriteContext, fields: OrganisationFields): Promise<void> {
  const { id, code, created_at } = (await getProfile(context.db, context.memberId)).organisation;
  await enqueueSave(context, {
    table: 'organisations',
    operation: saveOrganisationOperation,
    fields: { ...fields, id },
    creationDefaults: { code, created_at },
  });
}
