import Big from 'big.js';
import { z } from 'zod';

import { hasAtMostTwoDecimals, KG_PER_QUINTAL, roundToHundredths } from './decimal';
import { createDecimalField, createNumberField, dateField, idField, timestampField } from './fields';
import { defineOperation } from './sync/operation';

export const grades = ['A', 'B', 'C'] as const;
export type Grade = (typeof grades)[number];
export const gradeField = z.enum(grades, 'required');

export const rateUnits = ['kg', 'quintal'] as const;
export type RateUnit = (typeof rateUnits)[number];

/** At this maximum, the amount of the heaviest collection still fits numeric(12,2). */
export const ratePerKgField = createDecimalField({
  unit: 'rupeesPerKg',
  minimum: '0.01',
  maximum: '400000',
  rangeMessage: 'rate_out_of_range',
});

const ratePerQuintalField = createNumberField('rupeesPerQuintal')
  .transform((ratePerQuintal) => new Big(ratePerQuintal).div(KG_PER_QUINTAL).toFixed())
  .refine(hasAtMostTwoDecimals, 'whole_rupees_per_quintal')
  .pipe(ratePerKgField);

/** Each field parses a rate typed in its unit and outputs the rate per kg. */
export const rateFieldsByUnit: Record<RateUnit, z.ZodType<string, string>> = {
  kg: ratePerKgField,
  quintal: ratePerQuintalField,
};

export function convertToRatePerQuintal(ratePerKg: string): string {
  return roundToHundredths(new Big(ratePerKg).times(KG_PER_QUINTAL));
}

const UNUSUAL_RATE_CHANGE_FACTOR = 2;
const UNUSUAL_FIRST_RATE_PER_KG = 500;

/** Detects a probable typing error, such as a quintal price entered per kg or a missing decimal point. */
export function isUnusualRate(ratePerKg: string, previousRatePerKg: string | undefined): boolean {
  const rate = new Big(ratePerKg);
  if (previousRatePerKg === undefined) return rate.gt(UNUSUAL_FIRST_RATE_PER_KG) || rate.lt(1);
  const ratio = rate.div(previousRatePerKg);
  return ratio.gte(UNUSUAL_RATE_CHANGE_FACTOR) || ratio.lte(1 / UNUSUAL_RATE_CHANGE_FACTOR);
}

interface DatedRate {
  id: string;
  valid_from: string;
  created_at: string;
}

/** Orders rates by precedence, highest first: the later `valid_from`, then the later `created_at`. */
function compareRatePrecedence(first: DatedRate, second: DatedRate): number {
  const getSortKey = (rate: DatedRate): string => `${rate.valid_from} ${rate.created_at} ${rate.id}`;
  return getSortKey(first) > getSortKey(second) ? -1 : 1;
}

/** Returns the rate in force on `businessDate`, among the `rates` of one commodity and grade. */
export function findApplicableRate<Rate extends DatedRate>(
  rates: readonly Rate[],
  businessDate: string,
): Rate | undefined {
  return rates.filter((rate) => rate.valid_from <= businessDate).sort(compareRatePrecedence)[0];
}

export const addGradeRateOperation = defineOperation({
  table: 'grade_rates',
  op: 'upsert',
  action: 'add',
  permission: 'manageSettings',
  payloadSchema: z.object({
    id: idField,
    commodity_id: idField,
    grade: gradeField,
    rate_per_kg: ratePerKgField,
    valid_from: dateField,
    created_at: timestampField,
  }),
});
