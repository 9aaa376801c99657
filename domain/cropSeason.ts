import { z } from 'zod';

import { countDaysBetween } from './date';
import { DomainError } from './errors';
import {
  createDecimalField,
  createOptionalField,
  createTextField,
  dateField,
  idField,
  NAME_MAX_LENGTH,
  timestampField,
} from './fields';
import { defineOperation } from './sync/operation';

export const seasonStatuses = ['planned', 'sown', 'growing', 'harvested', 'abandoned'] as const;
export type SeasonStatus = (typeof seasonStatuses)[number];

/** A season moves only forward, and may skip states. Once harvested or abandoned, it is closed. */
export const nextSeasonStatuses: Record<SeasonStatus, Exclude<SeasonStatus, 'planned'>[]> = {
  planned: ['sown', 'growing', 'harvested', 'abandoned'],
  sown: ['growing', 'harvested', 'abandoned'],
  growing: ['harvested', 'abandoned'],
  harvested: [],
  abandoned: [],
};

export function assertSeasonTransition(currentStatus: SeasonStatus, newStatus: SeasonStatus): void {
  if (!nextSeasonStatuses[currentStatus].some((status) => status === newStatus)) {
    throw new DomainError('invalid_season_transition', { status: currentStatus });
  }
}

/** Throws when `status` says that the crop was sown although `sowingDate` is after `today`. */
export function assertSowingDateReached(status: SeasonStatus, sowingDate: string, today: string): void {
  if (status !== 'planned' && status !== 'abandoned' && sowingDate > today) {
    throw new DomainError('sowing_date_in_future', { field: 'sowing_date' });
  }
}

const DAYS_PER_YEAR = 366;
/** These limits catch a wrong year. The longest field crop, sugarcane, stands for 18 months. */
const MAX_SEASON_DAY_COUNT = 3 * DAYS_PER_YEAR;
const MAX_DAYS_SINCE_SOWING = 10 * DAYS_PER_YEAR;
const MAX_DAYS_UNTIL_SOWING = 2 * DAYS_PER_YEAR;

export const seasonFieldsSchema = z
  .object({
    crop: createTextField(NAME_MAX_LENGTH),
    variety: createOptionalField(createTextField(NAME_MAX_LENGTH)),
    sowing_date: dateField,
    expected_harvest: dateField,
    expected_yield_kg: createDecimalField({
      unit: 'kg',
      minimum: '1',
      maximum: '99999999',
      rangeMessage: 'yield_out_of_range',
    }),
  })
  .refine((season) => season.expected_harvest > season.sowing_date, {
    path: ['expected_harvest'],
    error: 'harvest_not_after_sowing',
  })
  .refine((season) => countDaysBetween(season.sowing_date, season.expected_harvest) <= MAX_SEASON_DAY_COUNT, {
    path: ['expected_harvest'],
    error: 'season_too_long',
    // An empty or invalid date gives no day count.
    when: ({ issues }) => issues.length === 0,
  });
export type SeasonFields = z.output<typeof seasonFieldsSchema>;

/** `elapsedDayCount` is negative before sowing, and exceeds `totalDayCount` once the harvest is overdue. */
export function getSeasonProgress(
  season: Pick<SeasonFields, 'sowing_date' | 'expected_harvest'>,
  today: string,
): { elapsedDayCount: number; totalDayCount: number } {
  return {
    elapsedDayCount: countDaysBetween(season.sowing_date, today),
    totalDayCount: countDaysBetween(season.sowing_date, season.expected_harvest),
  };
}

/** Measures from the time of the save, so that the result does not depend on when the item syncs. */
function hasPlausibleSowingDate(season: { sowing_date: string; updated_at: string }): boolean {
  const daysUntilSowing = countDaysBetween(season.updated_at.slice(0, 10), season.sowing_date);
  return daysUntilSowing >= -MAX_DAYS_SINCE_SOWING && daysUntilSowing <= MAX_DAYS_UNTIL_SOWING;
}

export const saveSeasonOperation = defineOperation({
  table: 'crop_seasons',
  op: 'upsert',
  action: 'save',
  permission: 'manageFarms',
  payloadSchema: seasonFieldsSchema
    .safeExtend({ id: idField, farm_id: idField, updated_at: timestampField })
    .refine(hasPlausibleSowingDate, { path: ['sowing_date'], error: 'sowing_date_out_of_range' }),
});

export const setSeasonStatusOperation = defineOperation({
  table: 'crop_seasons',
  op: 'upsert',
  action: 'set_status',
  permission: 'manageFarms',
  payloadSchema: z.object({ id: idField, status: z.enum(seasonStatuses) }),
});
