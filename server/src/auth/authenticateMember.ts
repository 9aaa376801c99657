import { DomainError } from '../../../domain/errors';
import { ReadCache } from '../database/ReadCache';
import { findRow } from '../database/rows';
import { applySettings, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import type { Member } from '../members/membersTable';
import type { DeviceIdentity } from './tokens';

export interface MemberContext extends Dependencies {
  transaction: Transaction;
  readCache: ReadCache;
  identity: DeviceIdentity;
  member: Member;
}

/**
 * Re-reads the member and the device, then applies the member's current roles to the transaction.
 * A deactivation, revocation or role change therefore takes effect before the access token expires.
 */
export async function authenticateMember(
  dependencies: Dependencies,
  transaction: Transaction,
  identity: DeviceIdentity,
): Promise<MemberContext> {
  await applySettings(transaction, { org_id: identity.orgId, member_id: identity.memberId });
  const member = await findRow<Member>(transaction, 'members', identity.memberId);
  const device = await findRow<{ revoked_at: string | null }>(transaction, 'devices', identity.deviceId);
  if (!member || !device) throw new DomainError('token_invalid');
  if (!member.active) throw new DomainError('member_deactivated');
  if (device.revoked_at) throw new DomainError('device_revoked');
  await applySettings(transaction, {
    roles: member.roles.join(','),
    actor_id: member.id,
    device_id: identity.deviceId,
  });
  return { ...dependencies, transaction, readCache: new ReadCache(), identity, member };
}
