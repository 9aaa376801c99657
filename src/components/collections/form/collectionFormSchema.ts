import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { bagCountField, checkNetWeight, tareField, weightField } from '../../../../domain/collection';
import { createOptionalField, idField, numberField } from '../../../../domain/fields';
import { gradeField } from '../../../../domain/gradeRate';
import { defineStoredValue } from '../../../database/storedValues';

const weightsShape = {
  gross_kg: weightField,
  tare_kg: createOptionalField(tareField).transform((tareKg) => tareKg ?? '0.00'),
};

/** Parses the weights alone, for the running totals. */
export const weightsSchema = z.object(weightsShape).superRefine(checkNetWeight);

const collectionFormSchema = z
  .object({
    farmer_id: idField,
    season_id: createOptionalField(idField),
    commodity_id: idField,
    collection_point_id: idField,
    grade: gradeField,
    bags: numberField.transform(Number).pipe(bagCountField),
    ...weightsShape,
    /** When not empty, `bags` and `gross_kg` are its length and sum. It is not stored with the collection. */
    bagWeights: z.array(z.string()),
  })
  .superRefine(checkNetWeight);

/** Also requires the commodity and point to be on offer, because a draft's may have been archived since. */
export function createCollectionFormSchema(
  offered: Record<'commodities' | 'points', { id: string }[]>,
): typeof collectionFormSchema {
  return collectionFormSchema
    .refine((values) => offered.commodities.some(({ id }) => id === values.commodity_id), {
      path: ['commodity_id'],
      error: 'required',
    })
    .refine((values) => offered.points.some(({ id }) => id === values.collection_point_id), {
      path: ['collection_point_id'],
      error: 'required',
    });
}

export type CollectionFormValues = z.input<typeof collectionFormSchema>;
export type CollectionForm = UseFormReturn<
  CollectionFormValues,
  unknown,
  z.output<typeof collectionFormSchema>
>;

export const collectionDraft = defineStoredValue<CollectionFormValues>('collectionDraft');
