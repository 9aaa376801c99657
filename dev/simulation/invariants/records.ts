/** Every saved record is on the server exactly once, or is visible as rejected. */
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { getPhotoPath, uploadPhotoOperation } from '../../../domain/observation';
import { getOperationKey } from '../../../domain/sync/operation';
import { changeTripStatusOperation } from '../../../domain/trips/trip';
import { listUnsyncedItems } from '../../../src/database/queue/queueStatus';
import { ALL_ROWS } from '../../../src/database/sqlHelpers';
import type { Row } from '../../../src/database/tables/queueTables';
import type { TableName } from '../../../src/services/api/apiTypes';
import { type History, isSuccess, type SavedItem } from '../model/History';
import type { ModelDevice } from '../model/ModelDevice';
import type { ServerRows } from '../model/ServerDatabase';

/** The server caps or derives these, or they mean something else in the row than in the payload. */
const UNCOMPARED_FIELDS = [
  'updated_at',
  'deductions_updated_at',
  'created_at',
  'observed_at',
  'entry_date',
  'qty_kg',
  'weighed_load',
];

/** Their rows have no source other than a user's item. */
const recordTables: TableName[] = [
  'collections',
  'ledger_entries',
  'stock_movements',
  'observations',
  'grade_rates',
  'farmers',
  'farms',
  'crop_seasons',
  'trips',
];

function findServerRow(rows: ServerRows, table: TableName, rowId: string): Row | undefined {
  return (rows[table] as Row[]).find((row) => row.id === rowId);
}

function isAccepted(item: SavedItem, rows: ServerRows): boolean {
  return rows.rejected_records.some((record) => record.item_id === item.id && record.status === 'accepted');
}

function isStored(item: SavedItem, rows: ServerRows): boolean {
  if (item.action !== uploadPhotoOperation.action)
    return item.answers.some(isSuccess) || isAccepted(item, rows);
  const photoPath = getPhotoPath(String(item.payload.observation_id), item.row_id);
  return rows.observations.some((observation) => observation.photo_paths.includes(photoPath));
}

export async function assertItemsAccountedFor(
  device: ModelDevice,
  rows: ServerRows,
  history: History,
): Promise<void> {
  const queue = await device.app.read((db) => listUnsyncedItems(db, ALL_ROWS));
  for (const item of history.itemsById.values()) {
    if (item.sessionKey !== device.sessionKey || item.isWithdrawn) continue;
    const description = history.describeItem(item.id);
    const state = queue.find(({ id }) => id === item.id)?.state;
    if (isStored(item, rows)) {
      assert.equal(state, undefined, `${description} is on the server, but shows as ${state}`);
      continue;
    }
    assert(
      state === 'rejected' || state === 'held',
      `${description} is not on the server, and its state is ${state}`,
    );
    // The admin has the record too, unless a restore has erased it from their list.
    if (item.action === 'record' && !history.hasEvent('restoreBackup')) {
      const status = rows.rejected_records.find((record) => record.item_id === item.id)?.status;
      assert(status === 'open' || status === 'dismissed', `The review status of ${description} is ${status}`);
    }
  }
}

/** A resend gets the first answer again. Only a held item, and a rejected one after a restore, is tried anew. */
function assertAnswersAgree(item: SavedItem, history: History): void {
  const finalAnswers = item.answers.filter(
    (answer) =>
      answer.outcome !== 'dependency_rejected' && (isSuccess(answer) || !history.hasEvent('restoreBackup')),
  );
  const outcomes = [...new Set(finalAnswers.map((answer) => answer.outcome))];
  assert(
    outcomes.length <= 1,
    `${history.describeItem(item.id)} was answered with ${outcomes.join(' and ')}`,
  );
}

/** A trip's movements depend on the status that the server finds, so `assertStockConsistent` checks them. */
function assertCreatedRowsMatch(rows: ServerRows, history: History): void {
  const expectedRowIds = new Set(rows.stock_movements.filter(({ trip_id }) => trip_id).map(({ id }) => id));
  for (const item of history.itemsById.values()) {
    if (!isStored(item, rows) || item.action === changeTripStatusOperation.action) continue;
    // An edit creates its row when the admin accepts it in place of the creation, or after a restore.
    if (item.action === 'save') expectedRowIds.add(item.row_id);
    for (const { table, row_id } of item.createdRows) {
      expectedRowIds.add(row_id);
      assert(
        findServerRow(rows, table, row_id),
        `${table} lacks row ${row_id} of ${history.describeItem(item.id)}`,
      );
    }
  }
  for (const table of recordTables) {
    for (const { id } of rows[table])
      assert(expectedRowIds.has(id), `No stored item created row ${id} of ${table}`);
  }
}

/** The position of the item's first application among all applications. */
function getApplicationOrder({ answers }: SavedItem): number {
  const applications = answers.filter(({ outcome }) => outcome === 'applied');
  return Math.min(...applications.map(({ version, batchIndex }) => version * 1000 + batchIndex));
}

/** Each row holds the values of the last item that was applied to it, for each operation. */
function assertLastWritesStored(rows: ServerRows, history: History): void {
  const itemsByTarget = new Map<string, SavedItem[]>();
  for (const item of history.itemsById.values()) {
    if (!item.answers.some(({ outcome }) => outcome === 'applied')) continue;
    const target = `${getOperationKey(item)} ${item.row_id}`;
    itemsByTarget.set(target, [...(itemsByTarget.get(target) ?? []), item]);
  }

  for (const [target, items] of itemsByTarget) {
    const lastItem = items.reduce((last, item) =>
      getApplicationOrder(item) > getApplicationOrder(last) ? item : last,
    );
    const { table, action, row_id } = lastItem;
    const row = findServerRow(rows, table, row_id);
    const isChangedOtherwise =
      table === 'rejected_records' ||
      (action === 'set_active' && history.hasEvent('reactivation')) ||
      (action === 'save' &&
        rows.rejected_records.some((record) => record.row_id === row_id && record.status === 'accepted'));
    // An intake and a photo have no row with the id of their payload.
    if (action === 'receive' || action === uploadPhotoOperation.action || isChangedOtherwise) continue;

    // A crash can swallow the first answer, and with it the order of the applications.
    const candidates = history.hasEvent('serverCrash') ? items : [lastItem];
    const isMatch = candidates.some(({ op, payload }) =>
      Object.entries(op === 'delete' ? { deleted: true } : payload).every(
        ([name, value]) =>
          row && (!(name in row) || UNCOMPARED_FIELDS.includes(name) || isDeepStrictEqual(row[name], value)),
      ),
    );
    assert(
      isMatch,
      `${target} saved ${JSON.stringify(lastItem.payload)}, but the row is ${JSON.stringify(row)}`,
    );
  }
}

/** Covers rejected and discarded receipts too, because a farmer holds each of them. */
function assertReceiptNumbersUnique({ itemsById }: History): void {
  const rowIdsByNumber = new Map<unknown, string>();
  for (const { payload, row_id } of itemsById.values()) {
    if (!payload.receipt_no) continue;
    assert.equal(
      rowIdsByNumber.get(payload.receipt_no) ?? row_id,
      row_id,
      `Two receipts are ${payload.receipt_no}`,
    );
    rowIdsByNumber.set(payload.receipt_no, row_id);
  }
}

export function assertServerMatchesHistory(rows: ServerRows, history: History): void {
  for (const item of history.itemsById.values()) assertAnswersAgree(item, history);
  assertCreatedRowsMatch(rows, history);
  assertLastWritesStored(rows, history);
  assertReceiptNumbersUnique(history);
  assert(
    rows.members.some(({ active, roles }) => active && roles.includes('admin')),
    'The organisation has no active admin',
  );
}
