import { z } from 'zod';

import type { ErrorCode } from '../../../domain/errors';
import type { SyncOperation } from '../../../domain/sync/operation';
import type { MemberContext } from '../auth/authenticateMember';

export type HandlerOutcome = 'applied' | 'superseded';

export interface SyncHandler<Payload extends { id: string } = { id: string }> {
  operation: SyncOperation<Payload>;
  /** The handler changes no row that `readCache` holds, so a run of its items reads reference data once. */
  keepsReadCache?: boolean;
  /** Receives a validated payload from a permitted member. Throws a DomainError to reject the item. */
  apply(context: MemberContext, payload: Payload): Promise<HandlerOutcome>;
}

export function defineHandler<Payload extends { id: string }>(handler: SyncHandler<Payload>): SyncHandler {
  return handler;
}

export interface SyncTable {
  name: string;
  /** Its keys are the columns that GET /changes selects, and it becomes the app's row type. */
  rowSchema: z.ZodObject;
  handlers: SyncHandler[];
  /** Maps the names of unique constraints to the error codes that reject an item. */
  uniqueConstraintErrors?: Record<string, ErrorCode>;
}

/** It has no component id, because one `.nullable()` use would make the shared component nullable. */
export const decimalSchema = z.string().meta({ description: 'A decimal number', example: '25.50' });
