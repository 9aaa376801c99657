/** Every device equals the server within its member's permissions. */
import assert from 'node:assert/strict';

import { getTableColumns } from 'drizzle-orm';

import type { Role } from '../../../domain/permissions';
import { listUnsyncedItems } from '../../../src/database/queue/queueStatus';
import { ALL_ROWS } from '../../../src/database/sqlHelpers';
import { localChanges, type Row, serverCopies, syncItems } from '../../../src/database/tables/queueTables';
import { type SyncedTable, syncedTables, tableNames } from '../../../src/database/tables/syncedTables';
import type { ModelDevice } from '../model/ModelDevice';
import type { ServerRows } from '../model/ServerDatabase';

/** States the access rules a second time, apart from the policies that it checks. */
export function selectReadableRows(rows: ServerRows, memberId: string): ServerRows {
  const roles = rows.members.find((member) => member.id === memberId)?.roles ?? [];
  if (roles.includes('admin')) return rows;
  const hasRole = (...names: Role[]): boolean => names.some((name) => roles.includes(name));
  const managesFarm = (farmId: string): boolean =>
    hasRole('field') &&
    rows.farms.some((farm) => farm.id === farmId && [farm.assigned_to, farm.created_by].includes(memberId));
  const readsStock = hasRole('warehouse', 'logistics');
  const {
    organisations,
    members,
    commodities,
    collection_points,
    warehouses,
    vehicles,
    buyers,
    farmers,
    collections,
  } = rows;

  return {
    ...{
      organisations,
      members,
      commodities,
      collection_points,
      warehouses,
      vehicles,
      buyers,
      farmers,
      collections,
    },
    grade_rates: hasRole('collector') ? rows.grade_rates : [],
    farms: rows.farms.filter((farm) => hasRole('collector') || managesFarm(farm.id)),
    crop_seasons: rows.crop_seasons.filter((season) => hasRole('collector') || managesFarm(season.farm_id)),
    observations: rows.observations.filter((observation) => managesFarm(observation.farm_id)),
    trips: readsStock ? rows.trips : [],
    stock_movements: readsStock ? rows.stock_movements : [],
    stock_allocations: readsStock ? rows.stock_allocations : [],
    ledger_entries: [],
    review_flags: [],
    rejected_records: rows.rejected_records.filter((record) => record.member_id === memberId),
  };
}

/** Lists the rows that may differ from the server's: those of a held item, and the ones that only a rejected item creates. */
async function listUnsettledRowIds(device: ModelDevice, readableRows: ServerRows): Promise<Set<string>> {
  const items = await device.app.read((db) => listUnsyncedItems(db, ALL_ROWS));
  const changes = await device.app.read((db) => db.select().from(localChanges));
  const unsettledChanges = changes.filter(({ item_id, table, row_id, kind, is_provisional }) => {
    const state = items.find((item) => item.id === item_id)?.state;
    const isOnServer = readableRows[table].some((row) => row.id === row_id);
    return (
      !is_provisional && (state === 'held' || (state === 'rejected' && kind === 'create' && !isOnServer))
    );
  });
  return new Set(unsettledChanges.map((change) => change.row_id));
}

export async function assertDeviceMatchesServer(device: ModelDevice, rows: ServerRows): Promise<void> {
  const readableRows = selectReadableRows(rows, device.member.id);
  const unsettledRowIds = await listUnsettledRowIds(device, readableRows);

  for (const tableName of tableNames) {
    const table: SyncedTable = syncedTables[tableName];
    const columnNames = Object.keys(getTableColumns(table)).filter((name) => name !== 'sync_state');
    const indexRows = (tableRows: Row[]): Map<string, object> =>
      new Map(
        tableRows.map((row) => [row.id, Object.fromEntries(columnNames.map((name) => [name, row[name]]))]),
      );
    const localRows = indexRows((await device.app.read((db) => db.select().from(table))) as Row[]);
    const serverRows = indexRows(readableRows[tableName]);

    for (const rowId of new Set([...localRows.keys(), ...serverRows.keys()])) {
      if (unsettledRowIds.has(rowId)) continue;
      const label = `${tableName} on ${device.sessionKey}`;
      assert.deepEqual({ [label]: localRows.get(rowId) }, { [label]: serverRows.get(rowId) });
    }
  }
}

/** Nothing of a resolved item remains: no item, no server copy and no badge on a row. */
export async function assertQueueEmpty({ app, sessionKey }: ModelDevice): Promise<void> {
  const leftovers: object[] = [
    ...(await app.read((db) => db.select().from(syncItems))),
    ...(await app.read((db) => db.select().from(serverCopies))),
  ];
  for (const table of Object.values<SyncedTable>(syncedTables)) {
    const rows = await app.read((db) => db.select().from(table));
    leftovers.push(...rows.filter((row) => row.sync_state !== 'synced'));
  }
  assert.deepEqual({ [sessionKey]: leftovers }, { [sessionKey]: [] });
}
