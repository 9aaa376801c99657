import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { bagCountField, checkNetWeight, tareField, weightField } from '../../../../domain/collection';
import {
  calculateStandardTare,
  type DeductionTerms,
  moisturePercentField,
  NO_DEDUCTION_TERMS,
} from '../../../../domain/deductions';
import { createNumberField, createOptionalField, idField } from '../../../../domain/fields';
import { gradeField } from '../../../../domain/gradeRate';
import { defineStoredValue } from '../../../database/storedValues';

const typedBagCountField = createNumberField('count').transform(Number).pipe(bagCountField);

const weightsShape = {
  gross_kg: weightField,
  tare_kg: createOptionalField(tareField).transform((tareKg) => tareKg ?? '0.00'),
};
const deductionBasisShape = { bags: typedBagCountField, moisture_percent: moisturePercentField.nullable() };

/** These two parse parts of the form alone, for the running totals. */
export const weightsSchema = z.object(weightsShape).superRefine(checkNetWeight);
export const deductionBasisSchema = z.object(deductionBasisShape);

const collectionFormSchema = z
  .object({
    farmer_id: idField,
    season_id: createOptionalField(idField),
    commodity_id: idField,
    collection_point_id: idField,
    grade: gradeField,
    ...deductionBasisShape,
    ...weightsShape,
    /** When not empty, `bags` and `gross_kg` are its length and sum. It is not stored with the collection. */
    bagWeights: z.array(z.string()),
  })
  .superRefine(checkNetWeight);

export type CollectionFormValues = z.input<typeof collectionFormSchema>;
type CollectionFormOutput = z.output<typeof collectionFormSchema>;
export type CollectionForm = UseFormReturn<CollectionFormValues, unknown, CollectionFormOutput>;

type OfferedCommodity = DeductionTerms & { id: string };

export function getDeductionTerms(commodities: OfferedCommodity[], commodityId: string): DeductionTerms {
  return commodities.find(({ id }) => id === commodityId) ?? NO_DEDUCTION_TERMS;
}

/** Returns the tare that a blank field stands for. It is 0 until `bagsText` is a valid count. */
export function getStandardTare(bagsText: string, terms: DeductionTerms): string {
  return calculateStandardTare(typedBagCountField.safeParse(bagsText).data ?? 0, terms.tare_per_bag_kg);
}

/** Fills a blank tare with the standard one, and drops a moisture reading that `terms` do not ask for. */
export function applyDeductionTerms(
  values: CollectionFormValues,
  terms: DeductionTerms,
): CollectionFormValues {
  return {
    ...values,
    tare_kg: values.tare_kg?.trim() || getStandardTare(values.bags, terms),
    moisture_percent: terms.moisture_limit_percent === null ? null : values.moisture_percent,
  };
}

/** Also requires the commodity and point to be on offer, because a draft's may have been archived since. */
export function createCollectionFormSchema(offered: {
  commodities: OfferedCommodity[];
  points: { id: string }[];
}): z.ZodType<CollectionFormOutput, CollectionFormValues> {
  return z
    .transform((values: CollectionFormValues) =>
      applyDeductionTerms(values, getDeductionTerms(offered.commodities, values.commodity_id)),
    )
    .pipe(collectionFormSchema)
    .refine((values) => offered.commodities.some(({ id }) => id === values.commodity_id), {
      path: ['commodity_id'],
      error: 'required',
    })
    .refine((values) => offered.points.some(({ id }) => id === values.collection_point_id), {
      path: ['collection_point_id'],
      error: 'required',
    });
}

export const collectionDraft = defineStoredValue<CollectionFormValues>('collectionDraft');
