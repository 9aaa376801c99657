import { randomUUID } from 'node:crypto';

import { DomainError } from '../../../domain/errors';
import { encodeAgentShortId } from '../../../domain/receiptNumber';
import { insertRow, updateRow } from '../database/rows';
import { applySettings, runTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { deleteExpiredSyncResults } from '../sync/deleteExpiredSyncResults';
import { authenticateMember } from './authenticateMember';
import { createAccessToken, createRefreshToken, getRefreshTokenExpiry, hashRefreshToken } from './tokens';

interface Device {
  org_id: string;
  id: string;
  member_id: string;
  refresh_expires_at: string;
}

/** Registers a sign-in of the transaction's member, with an agent short id that is never reused. */
export async function registerDevice(
  transaction: Transaction,
  now: Date,
): Promise<{ deviceId: string; agentShortId: string; refreshToken: string }> {
  const { rows } = await transaction.query<{ device_index: number }>(
    'UPDATE organisation_counters SET device_count = device_count + 1 RETURNING device_count - 1 AS device_index',
  );
  const [counters] = rows;
  if (!counters) throw new Error('The organisation has no row in organisation_counters');

  const device = {
    deviceId: randomUUID(),
    agentShortId: encodeAgentShortId(counters.device_index),
    refreshToken: createRefreshToken(),
  };
  await insertRow(transaction, 'devices', {
    id: device.deviceId,
    agent_short_id: device.agentShortId,
    refresh_token_hash: hashRefreshToken(device.refreshToken),
    refresh_expires_at: getRefreshTokenExpiry(now),
  });
  return device;
}

async function findDevice(transaction: Transaction, refreshToken: string): Promise<Device | undefined> {
  const tokenHash = hashRefreshToken(refreshToken);
  await applySettings(transaction, { refresh_token_hash: tokenHash });
  const { rows } = await transaction.query<Device>('SELECT * FROM devices WHERE refresh_token_hash = $1', [
    tokenHash,
  ]);
  return rows[0];
}

/** The refresh token is not rotated, so a lost response or a concurrent refresh ends no session. */
export function refreshAccessToken(dependencies: Dependencies, refreshToken: string): Promise<string> {
  return runTransaction(dependencies.pool, {}, async (transaction) => {
    const device = await findDevice(transaction, refreshToken);
    if (!device) throw new DomainError('token_invalid');
    const identity = { orgId: device.org_id, memberId: device.member_id, deviceId: device.id };
    const { member } = await authenticateMember(dependencies, transaction, identity);

    const now = dependencies.getCurrentTime();
    if (new Date(device.refresh_expires_at) <= now) throw new DomainError('token_invalid');
    await updateRow(transaction, 'devices', {
      id: device.id,
      refresh_expires_at: getRefreshTokenExpiry(now),
    });
    await deleteExpiredSyncResults(transaction, device.id);
    return createAccessToken(dependencies, identity, member.roles);
  });
}

/** Does nothing for an unknown `refreshToken`. */
export function revokeOwnDevice({ pool, getCurrentTime }: Dependencies, refreshToken: string): Promise<void> {
  return runTransaction(pool, {}, async (transaction) => {
    const device = await findDevice(transaction, refreshToken);
    if (!device) return;
    await applySettings(transaction, {
      org_id: device.org_id,
      member_id: device.member_id,
      actor_id: device.member_id,
      device_id: device.id,
    });
    await updateRow(transaction, 'devices', { id: device.id, revoked_at: getCurrentTime() });
  });
}
