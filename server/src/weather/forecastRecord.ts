import { z } from 'zod';

import { latitudeField, longitudeField } from '../../../domain/fields';
import { convertToAsciiDigits, normalizeText } from '../../../domain/text';
import type { ForecastHour } from '../../../domain/weather';
import type { Point } from './forecast';

/** One hour of one point as a file states it. `location` names it in errors, such as "Row 12". */
export interface RawRecord {
  location: string;
  values: Record<string, unknown>;
}

export interface ForecastRecord extends Point, ForecastHour {
  location: string;
}

const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** ISO 8601, also with a space for the T, without seconds, and with an offset as +0530, +05 or UTC. */
const TIMESTAMP =
  /^(?<date>\d{4}-\d\d-\d\d)[T ](?<time>\d\d:\d\d)(?<seconds>:\d\d(\.\d+)?)? ?(?<offset>Z|UTC|[+-]\d\d(:?\d\d)?)?$/i;
export const UTC_OFFSET = /^[+-](0\d|1[0-4]):[0-5]\d$/;
const MAX_QUOTED_VALUE_LENGTH = 40;

const isoTimestampSchema = z.iso.datetime({ offset: true });

/** No valid value reaches 1,000, so a comma is always a decimal separator. */
function parseNumber(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const text = convertToAsciiDigits(normalizeText(value)).replace('−', '-').replace(',', '.');
  return DECIMAL_NUMBER.test(text) ? Number(text) : value;
}

/** Rounds before the range check, because models output values such as -1e-9 mm. */
function createNumberSchema(decimalPlaces: number, rangeSchema: z.ZodNumber): z.ZodType<number> {
  return z
    .preprocess(parseNumber, z.number('expected a number'))
    .transform((value) => Math.round(value * 10 ** decimalPlaces) / 10 ** decimalPlaces)
    .pipe(rangeSchema);
}

function createRangeSchema(minimum: number, maximum: number, unit: string): z.ZodNumber {
  const message = `expected ${minimum} to ${maximum} ${unit}`;
  return z.number().min(minimum, message).max(maximum, message);
}

function normalizeOffset(offset: string): string {
  if (/^(Z|UTC)$/i.test(offset)) return 'Z';
  return `${offset.slice(0, 3)}:${offset.slice(3).replace(':', '') || '00'}`;
}

function createTimestampSchema(defaultUtcOffset: string | undefined): z.ZodType<string> {
  const formatMessage = 'expected an ISO 8601 timestamp such as 2027-01-10T06:00:00Z';
  return z.string(formatMessage).transform((text, context) => {
    const {
      date,
      time,
      seconds = ':00',
      offset = defaultUtcOffset,
    } = TIMESTAMP.exec(normalizeText(text))?.groups ?? {};
    if (date && !offset) {
      context.addIssue(
        'it has no UTC offset. Add one, or pass --utc-offset (+05:30 for Indian time, +00:00 for UTC)',
      );
      return z.NEVER;
    }
    const timestamp = `${date}T${time}${seconds}${normalizeOffset(offset ?? 'Z')}`;
    if (!isoTimestampSchema.safeParse(timestamp).success) {
      context.addIssue(formatMessage);
      return z.NEVER;
    }
    return `${new Date(timestamp).toISOString().slice(0, 19)}Z`;
  });
}

function describeValue(value: unknown): string {
  if (value === undefined || value === null || value === '') return 'missing';
  return JSON.stringify(value).slice(0, MAX_QUOTED_VALUE_LENGTH);
}

/** Throws an error that names the first invalid value. `defaultUtcOffset` applies to timestamps without an offset. */
export function parseRecords(rawRecords: RawRecord[], defaultUtcOffset?: string): ForecastRecord[] {
  const schema = z.object({
    lat: createNumberSchema(4, latitudeField),
    lng: createNumberSchema(4, longitudeField),
    t: createTimestampSchema(defaultUtcOffset),
    temp_c: createNumberSchema(1, createRangeSchema(-60, 60, '°C')),
    rain_mm: createNumberSchema(2, createRangeSchema(0, 500, 'mm')),
  });
  return rawRecords.map(({ location, values }) => {
    const result = schema.safeParse(values);
    if (result.success) return { location, ...result.data };
    const [issue] = result.error.issues;
    const field = String(issue?.path[0]);
    throw new Error(`${location}: ${field} is ${describeValue(values[field])}: ${issue?.message}`);
  });
}
