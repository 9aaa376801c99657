import assert from 'node:assert/strict';

import { getOperationKey } from '../../../domain/sync/operation';
import type { Db } from '../../../src/database/LocalDatabase';
import { listUnsyncedItems, type UnsyncedItem } from '../../../src/database/queue/queueStatus';
import { ALL_ROWS } from '../../../src/database/sqlHelpers';
import { localChanges, type SyncItem, syncItems } from '../../../src/database/tables/queueTables';
import type { PushResponse } from '../../../src/services/api/apiTypes';

export interface SavedItem extends Pick<SyncItem, 'id' | 'table' | 'op' | 'action' | 'row_id' | 'payload'> {
  /** Names the device and the member. */
  sessionKey: string;
  createdRows: { table: SyncItem['table']; row_id: string }[];
  /** The user discarded, corrected or retried it after a rejection. */
  isWithdrawn: boolean;
  /** Every answer of the server, whether or not the device received it. */
  answers: { outcome: string; version: number; batchIndex: number }[];
}

export type Counts = Record<string, number>;

export function isSuccess({ outcome }: { outcome: string }): boolean {
  return outcome === 'applied' || outcome === 'superseded';
}

/** What the users saved and the server answered in one run. It is the model against which the end state is checked. */
export class History {
  readonly itemsById = new Map<string, SavedItem>();
  readonly trace: string[] = [];
  readonly eventCounts: Counts = {};
  /** Failures that the code under test would hide if they were thrown where they occur. */
  readonly violations: string[] = [];

  recordEvent(name: string, details = ''): void {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
    this.trace.push(`${name} ${details}`);
  }

  hasEvent(name: string): boolean {
    return name in this.eventCounts;
  }

  /** Runs a user's write, and records the items that it adds to the queue and removes from it. */
  async recordWrite(
    db: Db,
    sessionKey: string,
    commandName: string,
    write: () => Promise<unknown>,
  ): Promise<void> {
    const itemsBefore = await listUnsyncedItems(db, ALL_ROWS);
    await write();
    const itemsAfter = await db.select().from(syncItems).orderBy(syncItems.position);
    const creations = (await db.select().from(localChanges)).filter((change) => change.kind === 'create');
    this.trace.push(`${sessionKey}: ${commandName}`);

    for (const item of itemsBefore.filter(({ id }) => !itemsAfter.some((other) => other.id === id))) {
      this.recordWithdrawal(item, commandName);
    }
    for (const item of itemsAfter.filter(({ id }) => !this.itemsById.has(id))) {
      const createdRows = creations.filter((change) => change.item_id === item.id);
      this.itemsById.set(item.id, { ...item, sessionKey, createdRows, isWithdrawn: false, answers: [] });
      this.trace.push(`  queued ${this.describeItem(item.id)}`);
    }
  }

  recordAnswers({ results, version }: PushResponse): void {
    for (const [batchIndex, result] of results.entries()) {
      const outcome = result.status === 'rejected' ? result.error.code : result.status;
      this.getItem(result.id).answers.push({ outcome, version, batchIndex });
      this.trace.push(`  answer at version ${version}: ${outcome} ${this.describeItem(result.id)}`);
    }
  }

  recordUpload(photoId: string): void {
    const item = [...this.itemsById.values()].findLast(({ row_id }) => row_id === photoId);
    item?.answers.push({ outcome: 'applied', version: 0, batchIndex: 0 });
  }

  /** A restore undoes what the server did after `version`. */
  deleteAnswersAfter(version: number): void {
    for (const item of this.itemsById.values()) {
      item.answers = item.answers.filter((answer) => answer.version <= version);
    }
  }

  describeItem(itemId: string): string {
    const item = this.getItem(itemId);
    return `item ${itemId.slice(0, 8)} (${getOperationKey(item)} of row ${item.row_id.slice(0, 8)})`;
  }

  private getItem(itemId: string): SavedItem {
    const item = this.itemsById.get(itemId);
    assert(item, `No user saved item ${itemId}`);
    return item;
  }

  private recordWithdrawal({ id, state, table, action }: UnsyncedItem, commandName: string): void {
    const description = this.describeItem(id);
    assert(state === 'rejected' || state === 'held', `"${commandName}" removed the ${state} ${description}`);
    const isEvent = action === 'record' || table === 'ledger_entries';
    const isDeliberate = ['discard', 'retry', 'reverse entry'].includes(commandName);
    assert(!isEvent || isDeliberate, `"${commandName}" removed ${description}`);
    this.getItem(id).isWithdrawn = true;
    this.trace.push(`  withdrew ${description}`);
  }
}
