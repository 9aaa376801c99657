import { z } from 'zod';

import { idField } from '../../../domain/fields';
import { updateRow } from '../database/rows';
import { defineMemberEndpoint, emptyObjectSchema, type Endpoint } from '../http/endpoint';

const MAX_LISTED_DEVICE_COUNT = 50;

const deviceSchema = z
  .object({
    id: z.uuid(),
    agent_short_id: z.string(),
    app_version: z.string().nullable(),
    created_at: z.iso.datetime(),
    last_synced_at: z.iso.datetime().nullable(),
    is_signed_in: z.boolean(),
    is_current: z.boolean().meta({ description: 'Whether it is the device of this request' }),
  })
  .meta({ id: 'Device' });

const listEndpoint = defineMemberEndpoint(
  {
    method: 'get',
    path: '/members/{memberId}/devices',
    summary: "List a member's sign-ins: active ones first, then the latest",
    permission: 'manageMembers',
    inputSchema: z.object({ memberId: idField }),
    outputSchema: z.object({ devices: z.array(deviceSchema) }).meta({ id: 'DeviceList' }),
  },
  async ({ transaction, identity, getCurrentTime }, { memberId }) => {
    const { rows } = await transaction.query<z.output<typeof deviceSchema>>(
      `SELECT id, agent_short_id, app_version, created_at, last_synced_at,
              revoked_at IS NULL AND refresh_expires_at > $2 AS is_signed_in, id = $3 AS is_current
       FROM devices WHERE member_id = $1 ORDER BY is_signed_in DESC, created_at DESC LIMIT $4`,
      [memberId, getCurrentTime(), identity.deviceId, MAX_LISTED_DEVICE_COUNT],
    );
    return { devices: rows };
  },
);

const agentSyncSchema = z.object({ member_id: z.uuid(), last_synced_at: z.iso.datetime() });

const agentSyncEndpoint = defineMemberEndpoint(
  {
    method: 'get',
    path: '/devices/agent-sync',
    summary: "Tell up to when each active collection agent's receipts have arrived",
    permission: 'readReports',
    inputSchema: emptyObjectSchema,
    outputSchema: z
      .object({ checked_at: z.iso.datetime(), agents: z.array(agentSyncSchema) })
      .meta({ id: 'AgentSyncStatus' }),
  },
  async ({ transaction, getCurrentTime }) => {
    const checkedAt = getCurrentTime();
    // Any signed-in device may hold receipts, so the least recent one decides. Without one, the last to sync does.
    const { rows } = await transaction.query<z.output<typeof agentSyncSchema>>(
      `SELECT member_id, coalesce(min(synced_at) FILTER (WHERE is_signed_in), max(synced_at)) AS last_synced_at
       FROM (
         SELECT member_id, coalesce(last_synced_at, created_at) AS synced_at,
                revoked_at IS NULL AND refresh_expires_at > $1 AS is_signed_in
         FROM devices
         WHERE member_id IN (SELECT id FROM members WHERE active AND 'collector' = ANY (roles))
       ) AS agent_devices
       GROUP BY member_id ORDER BY last_synced_at`,
      [checkedAt],
    );
    return { checked_at: checkedAt.toISOString(), agents: rows };
  },
);

const revokeEndpoint = defineMemberEndpoint(
  {
    method: 'post',
    path: '/devices/revoke',
    summary: 'Sign a device out at its next request',
    permission: 'manageMembers',
    inputSchema: z.object({ id: idField }),
    outputSchema: emptyObjectSchema,
  },
  async ({ transaction, getCurrentTime }, { id }) => {
    await updateRow(transaction, 'devices', { id, revoked_at: getCurrentTime() });
    return {};
  },
);

export const deviceEndpoints: Endpoint[] = [listEndpoint, agentSyncEndpoint, revokeEndpoint];
