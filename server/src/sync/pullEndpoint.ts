import { z } from 'zod';

import { MAX_PULL_ROW_COUNT } from '../../../domain/sync/operation';
import type { MemberContext } from '../auth/authenticateMember';
import { updateRow } from '../database/rows';
import { farmAccessSchema, findChangedFarmAccess } from '../farms/farmAccess';
import { defineMemberEndpoint } from '../http/endpoint';
import { type Cursor, encodeCursor, encodedCursorSchema, syncEpochSchema } from './cursor';
import { type ChangePage, countChangedRows, readChangePage, readSyncState } from './readChanges';
import { requiredTables, syncTables } from './syncTables';

const querySchema = z.object({
  since: encodedCursorSchema.optional().meta({ description: 'The cursor of the previous response' }),
  app_version: z
    .string()
    .regex(/^[\w.+-]{1,30}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PULL_ROW_COUNT).default(MAX_PULL_ROW_COUNT),
});

const rowSchemasByTable = Object.fromEntries(
  syncTables.map((table) => [table.name, z.array(table.rowSchema).optional()]),
);

const responseSchema = z
  .object({
    tables: z.object(rowSchemasByTable) as z.ZodType<ChangePage['rowsByTable']>,
    cursor: z.string(),
    version: z.int().meta({ description: "The organisation's version when this cycle started" }),
    sync_epoch: syncEpochSchema,
    is_outdated: z.boolean().meta({ description: 'The version has risen since this cycle started' }),
    is_reset: z.boolean().meta({ description: 'The cycle starts from nothing: drop rows of earlier pulls' }),
    has_more: z.boolean(),
    has_more_required: z
      .boolean()
      .meta({ description: 'Reference data, rates or farmers remain in this cycle' }),
    progress: z
      .number()
      .optional()
      .meta({ description: 'The delivered share of a cycle that has more, from 0 to 1' }),
    farm_access: farmAccessSchema.optional(),
    server_time: z.iso.datetime(),
  })
  .meta({ id: 'PullResponse' });

async function pullChanges(
  context: MemberContext,
  { since, limit, app_version }: z.output<typeof querySchema>,
): Promise<z.output<typeof responseSchema>> {
  const { transaction, member, getCurrentTime } = context;
  const syncState = await readSyncState(transaction);
  const scope = [syncState.syncEpoch, ...member.roles.toSorted()].join(',');
  const cursor: Cursor = since?.scope === scope ? since : { scope, completedVersion: 0 };
  const version = cursor.cycle?.version ?? syncState.version;

  const { rowsByTable, rowCount, nextPosition }: ChangePage =
    version === cursor.completedVersion
      ? { rowsByTable: {}, rowCount: 0 }
      : await readChangePage(transaction, {
          sinceVersion: cursor.completedVersion,
          position: cursor.cycle?.position,
          limit,
        });
  const cycle = nextPosition && {
    version,
    rowCount: cursor.cycle?.rowCount ?? (await countChangedRows(transaction, cursor.completedVersion)),
    deliveredRowCount: (cursor.cycle?.deliveredRowCount ?? 0) + rowCount,
    position: nextPosition,
  };

  // The device pushes before it pulls, so this also says that its ready items have arrived.
  await updateRow(transaction, 'devices', {
    id: context.identity.deviceId,
    last_synced_at: getCurrentTime(),
    app_version,
  });

  return {
    tables: rowsByTable,
    cursor: encodeCursor(cycle ? { ...cursor, cycle } : { scope, completedVersion: version }),
    version,
    sync_epoch: syncState.syncEpoch,
    is_outdated: version < syncState.version,
    is_reset: cursor !== since,
    has_more: nextPosition !== undefined,
    has_more_required: requiredTables.some((table) => table.name === nextPosition?.table),
    progress: cycle && cycle.deliveredRowCount / Math.max(cycle.rowCount, cycle.deliveredRowCount),
    farm_access: nextPosition ? undefined : await findChangedFarmAccess(context, cursor.completedVersion),
    server_time: getCurrentTime().toISOString(),
  };
}

export const pullEndpoint = defineMemberEndpoint(
  {
    method: 'get',
    path: '/changes',
    summary: 'Read one page of the changed rows that the member may read',
    inputSchema: querySchema,
    outputSchema: responseSchema,
  },
  pullChanges,
);
