import Big from 'big.js';

import { convertToAsciiDigits, normalizeText } from './text';

const UNGROUPED_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const INDIAN_GROUPED_NUMBER = /^[1-9]\d?(,\d{2})*,\d{3}(\.\d*)?$/;
const WESTERN_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const ROUNDED_NUMBER = /^-?\d+\.\d\d$/;

export const KG_PER_QUINTAL = 100;

/** A digit must follow, because `₹.50` is written for both 50 rupees and 50 paise. */
const RUPEE_PREFIX = /^(₹\. |₹|(rs|inr|रु|रू)\.?) ?(?=\d)/i;
const RUPEE_SUFFIX = / ?(\/-|₹|rs\.?|rupees|रु\.?|रुपये|रुपए)$/i;

/** What may be written around a number of each unit, in the order in which it is removed. */
const affixesByUnit = {
  rupees: [RUPEE_PREFIX, RUPEE_SUFFIX],
  rupeesPerKg: [/ ?(\/ ?|per |प्रति )(kg|किलो)$/i, RUPEE_PREFIX, RUPEE_SUFFIX],
  rupeesPerQuintal: [/ ?(\/ ?|per |प्रति )(q|qtl|quintal|क्विंटल)$/i, RUPEE_PREFIX, RUPEE_SUFFIX],
  kg: [/ ?(kgs?\.?|किलो|किग्रा)$/i],
  percent: [/ ?(%|प्रतिशत|टक्के)$/],
  count: [],
} satisfies Record<string, RegExp[]>;
export type NumberUnit = keyof typeof affixesByUnit;

/**
 * Parses a typed non-negative number, which may be written with its `unit`, into a decimal string.
 * Returns null when `text` is invalid, ambiguous or in another unit: a comma is accepted only as a group separator.
 */
export function parseDecimalInput(text: string, unit: NumberUnit): string | null {
  let numberText = convertToAsciiDigits(normalizeText(text));
  for (const affix of affixesByUnit[unit]) numberText = numberText.replace(affix, '');
  const patterns = [UNGROUPED_NUMBER, INDIAN_GROUPED_NUMBER, WESTERN_GROUPED_NUMBER];
  if (!patterns.some((pattern) => pattern.test(numberText))) return null;
  return new Big(numberText.replace(/,/g, '')).toFixed();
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
