import Big from 'big.js';
import { z } from 'zod';

import { roundToHundredths } from './decimal';
import { checkMoistureTerms, moisturePercentField, receiptTermsShape } from './deductions';
import { DomainError } from './errors';
import {
  createDecimalField,
  createTextField,
  idField,
  latitudeField,
  longitudeField,
  NAME_MAX_LENGTH,
  REASON_MAX_LENGTH,
  timestampField,
} from './fields';
import { gradeField, ratePerKgField } from './gradeRate';
import { type Actor, hasPermission } from './permissions';
import { defineOperation, type PayloadOf } from './sync/operation';

export const collectionStatuses = ['recorded', 'in_warehouse', 'dispatched', 'void'] as const;
export type CollectionStatus = (typeof collectionStatuses)[number];

export const MAX_BAG_COUNT = 1000;
const MAX_GROSS_KG = '20000';
const MAX_USUAL_BAG_KG = 200;
const RECEIPT_NUMBER_MAX_LENGTH = 40;

export const bagCountField = z
  .int('bags_out_of_range')
  .min(1, 'bags_out_of_range')
  .max(MAX_BAG_COUNT, 'bags_out_of_range');

export const weightField = createDecimalField({
  unit: 'kg',
  minimum: '0.01',
  maximum: MAX_GROSS_KG,
  rangeMessage: 'weight_out_of_range',
});

export const tareField = createDecimalField({
  unit: 'kg',
  minimum: '0',
  maximum: MAX_GROSS_KG,
  rangeMessage: 'tare_not_below_gross',
});

/** Adds an issue on `tare_kg` unless the net weight is greater than 0. */
export function checkNetWeight(
  weights: { gross_kg: string; tare_kg: string },
  context: z.RefinementCtx,
): void {
  if (context.issues.length === 0 && new Big(weights.tare_kg).gte(weights.gross_kg)) {
    context.addIssue({ code: 'custom', path: ['tare_kg'], message: 'tare_not_below_gross' });
  }
}

export function calculateNetWeight({ grossKg, tareKg }: { grossKg: string; tareKg: string }): string {
  return roundToHundredths(new Big(grossKg).minus(tareKg));
}

/** Returns the mean weight of a bag if it suggests a typing error, such as an extra digit, and otherwise null. */
export function findUnusualBagWeight(grossKg: string, bagCount: number): string | null {
  const bagKg = new Big(grossKg).div(bagCount);
  return bagKg.gt(MAX_USUAL_BAG_KG) ? roundToHundredths(bagKg) : null;
}

export function calculateCollectionAmount(input: { grossKg: string; tareKg: string; ratePerKg: string }): {
  netKg: string;
  amount: string;
} {
  const netKg = calculateNetWeight(input);
  return { netKg, amount: roundToHundredths(new Big(netKg).times(input.ratePerKg)) };
}

const amountField = createDecimalField({
  unit: 'rupees',
  minimum: '0',
  maximum: '9999999999.99',
  rangeMessage: 'invalid_number',
});

/** Adds an issue on `moisture_percent` unless it is given exactly when there is a moisture limit. */
function checkMoistureReading(
  payload: { moisture_percent: string | null; moisture_limit_percent: string | null },
  context: z.RefinementCtx,
): void {
  if ((payload.moisture_percent === null) !== (payload.moisture_limit_percent === null)) {
    const message = payload.moisture_percent === null ? 'required' : 'moisture_terms_incomplete';
    context.addIssue({ code: 'custom', path: ['moisture_percent'], message });
  }
}

export const recordCollectionOperation = defineOperation({
  table: 'collections',
  op: 'upsert',
  action: 'record',
  permission: 'recordCollections',
  payloadSchema: z
    .object({
      id: idField,
      receipt_no: createTextField(RECEIPT_NUMBER_MAX_LENGTH),
      farmer_id: idField,
      season_id: idField.nullable().default(null),
      commodity_id: idField,
      commodity: createTextField(NAME_MAX_LENGTH),
      collection_point_id: idField,
      point_name: createTextField(NAME_MAX_LENGTH),
      bags: bagCountField,
      gross_kg: weightField,
      tare_kg: tareField,
      net_kg: weightField,
      grade: gradeField,
      grade_rate_id: idField,
      rate_per_kg: ratePerKgField,
      amount: amountField,
      handling_per_bag: receiptTermsShape.handling_per_bag.default(null),
      moisture_limit_percent: receiptTermsShape.moisture_limit_percent.default(null),
      deduction_percent_per_point: receiptTermsShape.deduction_percent_per_point.default(null),
      moisture_percent: moisturePercentField.nullable().default(null),
      moisture_deduction: amountField.default('0.00'),
      handling_charge: amountField.default('0.00'),
      collected_at: timestampField,
      lat: latitudeField.nullable(),
      lng: longitudeField.nullable(),
    })
    .superRefine(checkNetWeight)
    .superRefine(checkMoistureTerms)
    .superRefine(checkMoistureReading),
});
export type RecordCollectionPayload = PayloadOf<typeof recordCollectionOperation>;

export const voidFieldsSchema = z.object({ void_reason: createTextField(REASON_MAX_LENGTH) });

export const voidCollectionOperation = defineOperation({
  table: 'collections',
  op: 'upsert',
  action: 'void',
  permission: 'recordCollections',
  payloadSchema: voidFieldsSchema.extend({ id: idField }),
});

/** Returns the reason why `actor` cannot void `collection`, or null when the void is allowed. */
export function getVoidError(
  collection: { status: CollectionStatus; agent_id: string; trip_id: string | null; receipt_no: string },
  actor: Actor,
): DomainError | null {
  const permission = collection.agent_id === actor.id ? 'recordCollections' : 'voidAnyCollection';
  if (!hasPermission(actor, permission)) return new DomainError('permission_denied');
  if (collection.status !== 'recorded') {
    return new DomainError('collection_not_voidable', { status: collection.status });
  }
  if (collection.trip_id) return new DomainError('collection_on_trip', { receipt_no: collection.receipt_no });
  return null;
}
