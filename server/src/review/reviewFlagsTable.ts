import { z } from 'zod';

import { markReviewedOperation, type ReviewReason, reviewReasons } from '../../../domain/review';
import { insertRow } from '../database/rows';
import type { Transaction } from '../database/transaction';
import { createUpdateHandler } from '../sync/commonHandlers';
import type { SyncTable } from '../sync/syncTable';

const reviewFlagSchema = z
  .object({
    id: z.uuid(),
    table_name: z.string(),
    row_id: z.uuid(),
    reason: z.enum(reviewReasons),
    reviewed: z.boolean(),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'ReviewFlag' });

export const reviewFlagsTable: SyncTable = {
  name: 'review_flags',
  rowSchema: reviewFlagSchema,
  handlers: [createUpdateHandler(markReviewedOperation)],
};

export async function flagForReview(
  transaction: Transaction,
  table: string,
  rowId: string,
  reasons: ReviewReason[],
): Promise<void> {
  for (const reason of reasons) {
    await insertRow(transaction, 'review_flags', { table_name: table, row_id: rowId, reason });
  }
}
