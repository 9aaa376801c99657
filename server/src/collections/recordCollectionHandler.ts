import {
  calculateCollectionAmount,
  recordCollectionOperation,
  type RecordCollectionPayload,
} from '../../../domain/collection';
import { getBusinessDate } from '../../../domain/date';
import { areReceiptTermsEqual, calculateDeductions } from '../../../domain/deductions';
import { DomainError } from '../../../domain/errors';
import { findApplicableRate } from '../../../domain/gradeRate';
import { decodeAgentShortId, formatReceiptNumber, parseReceiptNumber } from '../../../domain/receiptNumber';
import { type ReviewReason, reviewReasons } from '../../../domain/review';
import { CLOCK_TOLERANCE_MS } from '../../../domain/sync/timestamps';
import type { MemberContext } from '../auth/authenticateMember';
import { findRow, getRow, insertRow } from '../database/rows';
import { type GradeRate, listCandidateRates } from '../referenceData/gradeRatesTable';
import type { Commodity, ReferenceRow } from '../referenceData/referenceTables';
import { flagForReview } from '../review/reviewFlagsTable';
import { defineHandler } from '../sync/syncTable';

function assertAmountMatches(payload: RecordCollectionPayload): void {
  const { netKg, amount } = calculateCollectionAmount({
    grossKg: payload.gross_kg,
    tareKg: payload.tare_kg,
    ratePerKg: payload.rate_per_kg,
  });
  if (netKg !== payload.net_kg || amount !== payload.amount) throw new DomainError('amount_mismatch');
}

function assertDeductionsMatch(payload: RecordCollectionPayload): void {
  const { moisture_deduction, handling_charge } = calculateDeductions(payload);
  if (moisture_deduction !== payload.moisture_deduction || handling_charge !== payload.handling_charge) {
    throw new DomainError('amount_mismatch');
  }
}

async function assertRateWasSet(
  { transaction, readCache }: MemberContext,
  payload: RecordCollectionPayload,
): Promise<void> {
  const rate = await readCache.getOrRead(['grade_rates', payload.grade_rate_id], () =>
    findRow<GradeRate>(transaction, 'grade_rates', payload.grade_rate_id),
  );
  const isMatch =
    rate?.commodity_id === payload.commodity_id &&
    rate.grade === payload.grade &&
    rate.rate_per_kg === payload.rate_per_kg;
  if (!isMatch) throw new DomainError('rate_mismatch');
}

/**
 * The short id may be that of any sign-in of the member, because queued receipts outlive a sign-out,
 * or of a sign-in that a restore erased.
 */
async function assertReceiptNumberMatches(
  { transaction, readCache, member }: MemberContext,
  payload: RecordCollectionPayload,
): Promise<void> {
  const parts = parseReceiptNumber(payload.receipt_no);
  if (!parts) throw new DomainError('invalid_receipt_number');
  const { rows } = await readCache.getOrRead(['organisation code', member.id, parts.agentShortId], () =>
    transaction.query<{ code: string }>(
      `SELECT code FROM organisations
     WHERE EXISTS (SELECT FROM devices WHERE member_id = $1 AND agent_short_id = $2)
        OR EXISTS (SELECT FROM organisation_counters WHERE lost_device_indexes @> $3::bigint)`,
      [member.id, parts.agentShortId, decodeAgentShortId(parts.agentShortId)],
    ),
  );
  const organisationCode = rows[0]?.code;
  const collectedAt = new Date(payload.collected_at);
  if (
    !organisationCode ||
    formatReceiptNumber({ ...parts, organisationCode, collectedAt }) !== payload.receipt_no
  ) {
    throw new DomainError('invalid_receipt_number');
  }
}

/** Lists what changed while the agent was offline. The farmer holds the receipt, so none of it rejects the item. */
async function listReviewReasons(
  { transaction, readCache, getCurrentTime }: MemberContext,
  payload: RecordCollectionPayload,
): Promise<ReviewReason[]> {
  const collectedAt = new Date(payload.collected_at);
  const businessDate = getBusinessDate(collectedAt);
  const getCachedRow = <Row extends object>(table: string, id: string): Promise<Row> =>
    readCache.getOrRead([table, id], () => getRow<Row>(transaction, table, id));
  const candidateRates = await readCache.getOrRead(
    ['candidate rates', payload.commodity_id, payload.grade, businessDate],
    () => listCandidateRates(transaction, payload, businessDate),
  );
  const rate = findApplicableRate(candidateRates, businessDate);
  const commodity = await getCachedRow<Commodity>('commodities', payload.commodity_id);
  const point = await getCachedRow<ReferenceRow>('collection_points', payload.collection_point_id);
  const farmer = await getCachedRow<{ deleted: boolean }>('farmers', payload.farmer_id);
  const conditions: Partial<Record<ReviewReason, boolean>> = {
    farmer_deleted: farmer.deleted,
    collection_point_archived: point.archived,
    rate_superseded: rate?.rate_per_kg !== payload.rate_per_kg,
    deductions_superseded: !areReceiptTermsEqual(commodity, payload),
    commodity_archived: commodity.archived,
    future_timestamp: collectedAt.getTime() > getCurrentTime().getTime() + CLOCK_TOLERANCE_MS,
  };
  return reviewReasons.filter((reason) => conditions[reason]);
}

export const recordCollectionHandler = defineHandler({
  operation: recordCollectionOperation,
  keepsReadCache: true,
  async apply(context, payload) {
    const { transaction, getCurrentTime } = context;
    assertAmountMatches(payload);
    assertDeductionsMatch(payload);
    await assertRateWasSet(context, payload);
    await assertReceiptNumberMatches(context, payload);
    await insertRow(transaction, 'collections', { ...payload, updated_at: getCurrentTime() });
    await flagForReview(transaction, 'collections', payload.id, await listReviewReasons(context, payload));
    return 'applied';
  },
});
