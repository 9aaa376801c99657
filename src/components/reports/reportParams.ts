/** The parameters of the screens behind a figure. A deep link can hold anything, so `ValidParams` checks them. */
import { z } from 'zod';

import { dateField } from '../../../domain/fields';
import { grades } from '../../../domain/gradeRate';
import { stockFlowTerms } from '../../../domain/reports/stockFlow';
import { dimensions } from '../../database/repositories/reports/collectionReports';
import { measures } from './reportFormat';

const dateRangeSchema = z.object({ from: dateField, to: dateField });
const optionalText = z.string().optional();

export const breakdownParamsSchema = dateRangeSchema.extend({
  dimension: z.enum(dimensions),
  measure: z.enum(measures),
});
export type BreakdownParams = z.output<typeof breakdownParamsSchema>;

/** `dimension` and `groupKey` narrow the list to one group of a breakdown. */
export const collectionsParamsSchema = dateRangeSchema.extend({
  dimension: z.enum(dimensions).optional(),
  groupKey: optionalText,
});
export type CollectionsParams = z.output<typeof collectionsParamsSchema>;

export const transitLossParamsSchema = dateRangeSchema.extend({ warehouseId: optionalText });
export type TransitLossParams = z.output<typeof transitLossParamsSchema>;

export const movementsParamsSchema = dateRangeSchema.extend({
  category: z.enum([...stockFlowTerms, 'intakeLoss']),
  warehouseId: optionalText,
  commodityId: optionalText,
  grade: z.enum(grades).optional(),
});
export type MovementsParams = z.output<typeof movementsParamsSchema>;

export const harvestParamsSchema = dateRangeSchema.partial().extend({ crop: optionalText });

export const dayParamsSchema = z.object({ date: dateField });
