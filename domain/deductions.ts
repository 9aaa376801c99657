import Big from 'big.js';
import { z } from 'zod';

import { roundToHundredths } from './decimal';
import { createDecimalField, createOptionalField, idField, timestampField } from './fields';
import { defineOperation } from './sync/operation';

export const moisturePercentField = createDecimalField({
  unit: 'percent',
  minimum: '0',
  maximum: '100',
  rangeMessage: 'moisture_out_of_range',
});

/** The terms that a receipt copies from its commodity. A term that is off is null. */
export const receiptTermsShape = {
  handling_per_bag: createOptionalField(
    createDecimalField({
      unit: 'rupees',
      minimum: '0.01',
      maximum: '1000',
      rangeMessage: 'handling_out_of_range',
    }),
  ),
  moisture_limit_percent: createOptionalField(moisturePercentField),
  /** The percentage of the amount that each point of moisture above the limit deducts. */
  deduction_percent_per_point: createOptionalField(
    createDecimalField({
      unit: 'percent',
      minimum: '0.01',
      maximum: '10',
      rangeMessage: 'deduction_out_of_range',
    }),
  ),
};
export type ReceiptTerms = Record<keyof typeof receiptTermsShape, string | null>;

/** Adds an issue on the missing one when only one of the two moisture terms is set. */
export function checkMoistureTerms(terms: ReceiptTerms, context: z.RefinementCtx): void {
  const hasLimit = terms.moisture_limit_percent !== null;
  if (hasLimit === (terms.deduction_percent_per_point !== null)) return;
  const missingField = hasLimit ? 'deduction_percent_per_point' : 'moisture_limit_percent';
  context.addIssue({ code: 'custom', path: [missingField], message: 'moisture_terms_incomplete' });
}

export const deductionTermsSchema = z
  .object({
    tare_per_bag_kg: createOptionalField(
      createDecimalField({
        unit: 'kg',
        minimum: '0.01',
        maximum: '20',
        rangeMessage: 'tare_per_bag_out_of_range',
      }),
    ),
    ...receiptTermsShape,
  })
  .superRefine(checkMoistureTerms);
export type DeductionTerms = z.output<typeof deductionTermsSchema>;

export const NO_DEDUCTION_TERMS: DeductionTerms = {
  tare_per_bag_kg: null,
  handling_per_bag: null,
  moisture_limit_percent: null,
  deduction_percent_per_point: null,
};

/** Has its own action and timestamp, so that a rename from a stale device neither reverts nor supersedes it. */
export const setDeductionTermsOperation = defineOperation({
  table: 'commodities',
  op: 'upsert',
  action: 'set_deductions',
  permission: 'manageSettings',
  payloadSchema: deductionTermsSchema.safeExtend({ id: idField, deductions_updated_at: timestampField }),
});

export function pickReceiptTerms(terms: ReceiptTerms): ReceiptTerms {
  const { handling_per_bag, moisture_limit_percent, deduction_percent_per_point } = terms;
  return { handling_per_bag, moisture_limit_percent, deduction_percent_per_point };
}

export function areReceiptTermsEqual(first: ReceiptTerms, second: ReceiptTerms): boolean {
  return (
    first.handling_per_bag === second.handling_per_bag &&
    first.moisture_limit_percent === second.moisture_limit_percent &&
    first.deduction_percent_per_point === second.deduction_percent_per_point
  );
}

export function hasDeductionTerms(terms: ReceiptTerms): boolean {
  return !areReceiptTermsEqual(terms, NO_DEDUCTION_TERMS);
}

export function calculateStandardTare(bagCount: number, tarePerBagKg: string | null): string {
  return roundToHundredths(new Big(tarePerBagKg ?? 0).times(bagCount));
}

export interface DeductionInput extends ReceiptTerms {
  amount: string;
  bags: number;
  moisture_percent: string | null;
}

export interface Deductions {
  moisture_deduction: string;
  handling_charge: string;
  net_payable: string;
}

/** The percentage of the amount that moisture deducts. A fraction of a point counts in proportion. */
function calculateMoistureDeductionPercent(input: DeductionInput): Big {
  const { moisture_percent, moisture_limit_percent, deduction_percent_per_point } = input;
  if (moisture_percent === null || moisture_limit_percent === null) return new Big(0);
  const excessPoints = new Big(moisture_percent).minus(moisture_limit_percent);
  return excessPoints.gt(0) ? excessPoints.times(deduction_percent_per_point ?? 0) : new Big(0);
}

function capDeduction(deduction: Big, remainingAmount: Big): string {
  return roundToHundredths(deduction.gt(remainingAmount) ? remainingAmount : deduction);
}

/** Caps each deduction at what remains, so that the lines of a receipt add up and `net_payable` is at least 0. */
export function calculateDeductions(input: DeductionInput): Deductions {
  const amount = new Big(input.amount);
  const moistureDeduction = capDeduction(
    amount.times(calculateMoistureDeductionPercent(input)).div(100),
    amount,
  );
  const remainingAmount = amount.minus(moistureDeduction);
  const handlingCharge = capDeduction(
    new Big(input.handling_per_bag ?? 0).times(input.bags),
    remainingAmount,
  );
  return {
    moisture_deduction: moistureDeduction,
    handling_charge: handlingCharge,
    net_payable: roundToHundredths(remainingAmount.minus(handlingCharge)),
  };
}
