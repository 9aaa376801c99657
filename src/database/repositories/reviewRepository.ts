import { and, desc, eq } from 'drizzle-orm';

import {
  decideRejectedRecordOperation,
  markReviewedOperation,
  type ReviewReason,
} from '../../../domain/review';
import type { Db } from '../LocalDatabase';
import { buildUpdateChange, enqueueItem } from '../queue/enqueueItem';
import { findRejectedItem } from '../queue/rejectedItems';
import { findRow, getRow } from '../rows';
import type { Page } from '../sqlHelpers';
import { farmers } from '../tables/farmers';
import { type RejectedRecord, rejectedRecords, type ReviewFlag, reviewFlags } from '../tables/reviewTables';
import type { WriteContext } from '../writeContext';

const isOpenFlag = eq(reviewFlags.reviewed, false);
const isOpenRecord = eq(rejectedRecords.status, 'open');

export interface ReviewCounts {
  flaggedCount: number;
  rejectedCount: number;
}

export async function getReviewCounts(db: Db): Promise<ReviewCounts> {
  return {
    flaggedCount: await db.$count(reviewFlags, isOpenFlag),
    rejectedCount: await db.$count(rejectedRecords, isOpenRecord),
  };
}

export function listOpenFlags(db: Db, { offset, limit }: Page): Promise<ReviewFlag[]> {
  return db
    .select()
    .from(reviewFlags)
    .where(isOpenFlag)
    .orderBy(desc(reviewFlags.created_at), reviewFlags.id)
    .limit(limit)
    .offset(offset);
}

export async function listOpenReviewReasons(db: Db, rowId: string): Promise<ReviewReason[]> {
  const flags = await db.select().from(reviewFlags).where(eq(reviewFlags.row_id, rowId));
  return flags.filter((flag) => !flag.reviewed).map((flag) => flag.reason);
}

/** Lists records in the order in which they were sent, so a farmer comes before their receipts. */
export function listOpenRejectedRecords(db: Db, { offset, limit }: Page): Promise<RejectedRecord[]> {
  return db
    .select()
    .from(rejectedRecords)
    .where(isOpenRecord)
    .orderBy(rejectedRecords.position)
    .limit(limit)
    .offset(offset);
}

/** Whether the admin has the rejected item `itemId` to decide on, or has dismissed it. */
export async function findReviewStatus(db: Db, itemId: string): Promise<'open' | 'dismissed' | undefined> {
  const record = await db
    .select({ status: rejectedRecords.status })
    .from(rejectedRecords)
    .where(eq(rejectedRecords.item_id, itemId))
    .get();
  return record?.status === 'open' || record?.status === 'dismissed' ? record.status : undefined;
}

export function markReviewed(context: WriteContext, id: string): Promise<void> {
  const payload = { id, reviewed: true as const };
  return enqueueItem(context, {
    operation: markReviewedOperation,
    payload,
    changes: [buildUpdateChange('review_flags', payload)],
  });
}

/** The name of the new farmer whom `record` references, while the admin has that farmer to decide on. */
export async function findUndecidedFarmerName(db: Db, record: RejectedRecord): Promise<string | undefined> {
  const farmerId = record.payload.farmer_id;
  if (typeof farmerId !== 'string' || (await findRow(db, farmers, farmerId))) return undefined;
  const farmerRecord = await db
    .select()
    .from(rejectedRecords)
    .where(and(isOpenRecord, eq(rejectedRecords.row_id, farmerId)))
    .get();
  return farmerRecord && String(farmerRecord.payload.name);
}

/**
 * Decides an open record, together with its author's other open writes to the same row, as the server will.
 * It replaces a decision that the server rejected. `memberCode` corrects an accepted farmer's member ID.
 */
export async function decideRejectedRecord(
  context: WriteContext,
  id: string,
  status: 'accepted' | 'dismissed',
  memberCode?: string,
): Promise<void> {
  const { db } = context;
  const record = await getRow(db, rejectedRecords, id);
  if (record.status !== 'open') return;
  const relatedRecords = await db
    .select({ id: rejectedRecords.id })
    .from(rejectedRecords)
    .where(
      and(
        isOpenRecord,
        eq(rejectedRecords.member_id, record.member_id),
        eq(rejectedRecords.row_id, record.row_id),
      ),
    );
  await enqueueItem(context, {
    operation: decideRejectedRecordOperation,
    payload: { id, status, member_code: memberCode },
    replacedItemId: (await findRejectedItem(db, decideRejectedRecordOperation, id))?.id,
    changes: relatedRecords.map((related) =>
      buildUpdateChange('rejected_records', { id: related.id, status }),
    ),
  });
}
