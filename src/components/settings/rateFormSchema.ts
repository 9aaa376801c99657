import { z } from 'zod';

import { createOptionalField, dateField } from '../../../domain/fields';
import { type Grade, grades, rateFieldsByUnit, type RateUnit } from '../../../domain/gradeRate';

export type RateFormValues = Record<Grade, string | null> & { valid_from: string };

export interface RateFormOutput {
  validFrom: string;
  newRates: { grade: Grade; ratePerKg: string }[];
}

/** A grade that is left blank keeps its current rate. At least one must be filled. */
export function createRateFormSchema(unit: RateUnit): z.ZodType<RateFormOutput, RateFormValues> {
  const rateField = createOptionalField(rateFieldsByUnit[unit]);
  return z
    .object({ A: rateField, B: rateField, C: rateField, valid_from: dateField })
    .transform((values) => ({
      validFrom: values.valid_from,
      newRates: grades.flatMap((grade) => {
        const ratePerKg = values[grade];
        return ratePerKg === null ? [] : [{ grade, ratePerKg }];
      }),
    }))
    .refine((output) => output.newRates.length > 0, { path: ['A'], error: 'rate_required' });
}
