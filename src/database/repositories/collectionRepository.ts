import {
  calculateCollectionAmount,
  getVoidError,
  recordCollectionOperation,
  type RecordCollectionPayload,
  voidCollectionOperation,
} from '../../../domain/collection';
import { getBusinessDate } from '../../../domain/date';
import { calculateDeductions, pickReceiptTerms } from '../../../domain/deductions';
import { DomainError } from '../../../domain/errors';
import { formatReceiptNumber } from '../../../domain/receiptNumber';
import { buildCreateChange, buildUpdateChange, enqueueItem } from '../queue/enqueueItem';
import { findRow, getRow } from '../rows';
import { defineStoredValue } from '../storedValues';
import { collections } from '../tables/collections';
import { collectionPoints, commodities } from '../tables/referenceTables';
import type { WriteContext } from '../writeContext';
import { findRate } from './gradeRateRepository';
import { agentShortId, getProfile } from './profileRepository';

export type CollectionInput = Pick<
  RecordCollectionPayload,
  | 'id'
  | 'farmer_id'
  | 'commodity_id'
  | 'collection_point_id'
  | 'bags'
  | 'gross_kg'
  | 'tare_kg'
  | 'grade'
  | 'lat'
  | 'lng'
> & { season_id?: string | null; moisture_percent?: string | null };

/** Never resets, so a receipt number stays unique when the clock or the date changes. */
const receiptSequence = defineStoredValue<number>('receiptSequence');

export const lastCollectionChoices =
  defineStoredValue<Pick<CollectionInput, 'commodity_id' | 'collection_point_id' | 'grade'>>(
    'lastCollectionChoices',
  );

async function allocateReceiptNumber({ db, memberId, now }: WriteContext): Promise<string> {
  const shortId = await agentShortId.get(db);
  if (!shortId) throw new Error('The database has no agentShortId');
  const { organisation } = await getProfile(db, memberId);
  const sequence = ((await receiptSequence.get(db)) ?? 0) + 1;
  await receiptSequence.set(db, sequence);
  return formatReceiptNumber({
    organisationCode: organisation.code,
    agentShortId: shortId,
    collectedAt: now,
    sequence,
  });
}

/** Prices a collection and issues its receipt. A second call with the same `input.id` does nothing. */
export async function recordCollection(context: WriteContext, input: CollectionInput): Promise<void> {
  const { db, memberId, now } = context;
  if (await findRow(db, collections, input.id)) return;

  const rate = await findRate(db, input.commodity_id, input.grade, getBusinessDate(now));
  if (!rate) throw new DomainError('rate_not_set');
  const { netKg, amount } = calculateCollectionAmount({
    grossKg: input.gross_kg,
    tareKg: input.tare_kg,
    ratePerKg: rate.rate_per_kg,
  });
  const commodity = await getRow(db, commodities, input.commodity_id);
  const deductionInput = {
    ...pickReceiptTerms(commodity),
    amount,
    bags: input.bags,
    moisture_percent: commodity.moisture_limit_percent === null ? null : (input.moisture_percent ?? null),
  };
  const { net_payable, ...deductions } = calculateDeductions(deductionInput);
  const payload: RecordCollectionPayload = {
    ...input,
    ...deductionInput,
    ...deductions,
    season_id: input.season_id ?? null,
    receipt_no: await allocateReceiptNumber(context),
    commodity: commodity.name,
    point_name: (await getRow(db, collectionPoints, input.collection_point_id)).name,
    net_kg: netKg,
    grade_rate_id: rate.id,
    rate_per_kg: rate.rate_per_kg,
    collected_at: now.toISOString(),
  };

  await enqueueItem(context, {
    operation: recordCollectionOperation,
    payload,
    changes: [
      buildCreateChange('collections', {
        ...payload,
        net_payable,
        status: 'recorded',
        agent_id: memberId,
        void_reason: null,
        trip_id: null,
        updated_at: payload.collected_at,
      }),
    ],
    referencedRowIds: [
      input.farmer_id,
      input.commodity_id,
      input.collection_point_id,
      rate.id,
      ...(input.season_id ? [input.season_id] : []),
    ],
  });
  const { commodity_id, collection_point_id, grade } = input;
  await lastCollectionChoices.set(db, { commodity_id, collection_point_id, grade });
}

export async function voidCollection(context: WriteContext, id: string, reason: string): Promise<void> {
  const { member } = await getProfile(context.db, context.memberId);
  const error = getVoidError(await getRow(context.db, collections, id), member);
  if (error) throw error;
  const payload = { id, void_reason: reason };
  await enqueueItem(context, {
    operation: voidCollectionOperation,
    payload,
    changes: [buildUpdateChange('collections', { ...payload, status: 'void' })],
  });
}
