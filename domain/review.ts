import { z } from 'zod';

import { farmerFieldsSchema } from './farmer';
import { idField } from './fields';
import { defineOperation } from './sync/operation';

/** Why the server flagged an accepted record for the admin. */
export const reviewReasons = [
  'rate_superseded',
  'deductions_superseded',
  'farmer_deleted',
  'commodity_archived',
  'collection_point_archived',
  'future_timestamp',
  'concurrent_payment',
  'payment_exceeds_dues',
  'voided_after_payment',
] as const;
export type ReviewReason = (typeof reviewReasons)[number];

export const markReviewedOperation = defineOperation({
  table: 'review_flags',
  op: 'upsert',
  action: 'mark_reviewed',
  permission: 'reviewRecords',
  payloadSchema: z.object({ id: idField, reviewed: z.literal(true) }),
});

/** `replaced`: the member has since sent the item again, corrected or not. */
export const rejectedRecordStatuses = ['open', 'accepted', 'dismissed', 'replaced'] as const;

export const decideRejectedRecordOperation = defineOperation({
  table: 'rejected_records',
  op: 'upsert',
  action: 'decide',
  permission: 'reviewRecords',
  payloadSchema: z.object({
    id: idField,
    status: z.enum(['accepted', 'dismissed']),
    /** Replaces the member ID of an accepted farmer. */
    member_code: farmerFieldsSchema.shape.member_code.optional(),
  }),
});
