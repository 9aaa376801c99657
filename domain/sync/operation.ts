import type { z } from 'zod';

import type { Permission } from '../permissions';

export const MAX_PUSH_ITEM_COUNT = 500;
export const MAX_PULL_ROW_COUNT = 2000;

/** One kind of write. The app queues it as a sync item, and one server handler applies it. */
export interface SyncOperation<Payload extends { id: string } = { id: string }> {
  table: string;
  op: 'upsert' | 'delete';
  /** Distinguishes the writes of one table, so that a status change is never part of another edit. */
  action: string;
  permission: Permission;
  payloadSchema: z.ZodType<Payload>;
}

export type PayloadOf<Operation> = Operation extends SyncOperation<infer Payload> ? Payload : never;

export function defineOperation<Payload extends { id: string }>(
  operation: SyncOperation<Payload>,
): SyncOperation<Payload> {
  return operation;
}

export function getOperationKey(operation: { table: string; op: string; action: string }): string {
  return `${operation.table}.${operation.op}.${operation.action}`;
}
