import Big from 'big.js';

import { convertToAsciiDigits, normalizeText } from './text';

const UNGROUPED_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const INDIAN_GROUPED_NUMBER = /^[1-9]\d?(,\d{2})*,\d{3}(\.\d*)?$/;
const WESTERN_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const ROUNDED_NUMBER = /^-?\d+\.\d\d$/;

export const KG_PER_QUINTAL = 100;

/**
 * Parses a typed non-negative number into a decimal string.
 * Returns null when `text` is invalid or ambiguous: a comma is accepted only as a group separator.
 */
export function parseDecimalInput(text: string): string | null {
  const asciiText = convertToAsciiDigits(normalizeText(text)).replace(/^₹ ?/, '');
  const patterns = [UNGROUPED_NUMBER, INDIAN_GROUPED_NUMBER, WESTERN_GROUPED_NUMBER];
  if (!patterns.some((pattern) => pattern.test(asciiText))) return null;
  return new Big(asciiText.replace(/,/g, '')).toFixed();
}

/** Rounds half up to the 2 decimal places in which money and weight are stored. */
export function roundToHundredths(value: Big.BigSource): string {
  return new Big(value).toFixed(2, Big.roundHalfUp);
}

export function hasAtMostTwoDecimals(value: Big.BigSource): boolean {
  return new Big(value).eq(roundToHundredths(value));
}

export function sumDecimals(values: readonly string[]): string {
  return roundToHundredths(values.reduce((total, value) => total.plus(value), new Big(0)));
}

export function negateDecimal(value: string): string {
  return roundToHundredths(new Big(value).neg());
}

export function convertToIntegerHundredths(value: string): number {
  // A pull converts about a million values, which the server has already rounded.
  const roundedValue = ROUNDED_NUMBER.test(value) ? value : roundToHundredths(value);
  return Number(roundedValue.replace('.', ''));
}

export function convertFromIntegerHundredths(hundredths: number): string {
  return new Big(hundredths).div(100).toFixed(2);
}
