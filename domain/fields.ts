/**
 * Field schemas shared by forms and the server. Each accepts a value as it is typed and outputs its
 * stored form. An issue's message is a key under `validation` in the app's translations.
 */
import Big from 'big.js';
import { z } from 'zod';

import { hasAtMostTwoDecimals, type NumberUnit, parseDecimalInput, roundToHundredths } from './decimal';
import { DomainError } from './errors';
import { normalizePhoneNumber } from './phone';
import { normalizeText } from './text';

export const NAME_MAX_LENGTH = 100;
export const REASON_MAX_LENGTH = 500;
const NUMBER_MAX_LENGTH = 30;

/** Control characters and unpaired surrogates, which PostgreSQL rejects or replaces. */
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/u;

export const idField = z.uuid('required').toLowerCase();

const isInSupportedYears = (value: string): boolean => value >= '1970' && value < '2200';
export const timestampField = z.iso
  .datetime({ precision: 3, error: 'invalid_date' })
  .refine(isInSupportedYears, 'invalid_date');
export const dateField = z.iso.date('invalid_date').refine(isInSupportedYears, 'invalid_date');

export const latitudeField = z.number().min(-90).max(90);
export const longitudeField = z.number().min(-180).max(180);

export function createTextField(maxLength: number, normalize = normalizeText): z.ZodString {
  return z
    .string('required')
    .overwrite(normalize)
    .min(1, 'required')
    .max(maxLength, 'too_long')
    .refine((text) => !UNSTORABLE_CHARACTERS.test(text.replace(/\n/g, '')), 'invalid_characters');
}

/** Wraps `field` so that null and blank text both give null. */
export function createOptionalField<Output>(
  field: z.ZodType<Output, string>,
): z.ZodType<Output | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => (text === null || normalizeText(text) === '' ? null : text))
    .pipe(field.nullable());
}

/** Builds a field from a parser that returns null for invalid text. */
function createParsedField(
  parseText: (text: string) => string | null,
  invalidMessage: string,
): z.ZodType<string, string> {
  return z
    .string('required')
    .trim()
    .min(1, 'required')
    .max(NUMBER_MAX_LENGTH, invalidMessage)
    .transform(parseText)
    .pipe(z.string(invalidMessage));
}

export const phoneNumberField = createParsedField(normalizePhoneNumber, 'invalid_phone');

export function createNumberField(unit: NumberUnit): z.ZodType<string, string> {
  return createParsedField((text) => parseDecimalInput(text, unit), 'invalid_number');
}

interface DecimalFieldOptions {
  unit: NumberUnit;
  minimum: string;
  maximum: string;
  rangeMessage: string;
}

/** A decimal string with 2 decimal places, within an inclusive range. */
export function createDecimalField({
  unit,
  minimum,
  maximum,
  rangeMessage,
}: DecimalFieldOptions): z.ZodType<string, string> {
  return createNumberField(unit).pipe(
    z
      .string()
      .refine(hasAtMostTwoDecimals, 'too_many_decimals')
      .refine((value) => new Big(value).gte(minimum) && new Big(value).lte(maximum), rangeMessage)
      .transform(roundToHundredths),
  );
}

/** Parses `input`, or throws an `invalid_field` error that names the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new DomainError('invalid_field', {
    field: issue?.path.join('.') || 'body',
    reason: issue?.message ?? '',
  });
}
