import { convertToAsciiDigits, normalizeText } from '../../../domain/text';

const MAX_DISPLAY_LENGTH = 60;

/** In any column, 9 or more digits could be an account or Aadhaar number. Separators may lie between them. */
const LONG_NUMBER = /\d(?:[^\p{L}\d]{0,3}\d){8,}/gu;
/** In an account column, so could anything over 4 digits: cooperative banks issue short numbers. */
const LONG_ACCOUNT_NUMBER = /\d(?:[^\p{L}\d]{0,3}\d){4,}/gu;
/** It holds no full number, and the user needs to see it as the spreadsheet does. */
const ROUNDED_NUMBER = /^\d[.,]\d{1,5}E\+\d\d$/i;

function getPattern(isAccountColumn: boolean): RegExp {
  return isAccountColumn ? LONG_ACCOUNT_NUMBER : LONG_NUMBER;
}

export function hasLongNumber(text: string, { isAccountColumn = false } = {}): boolean {
  return convertToAsciiDigits(text).search(getPattern(isAccountColumn)) !== -1;
}

/** Returns a cell's text for display, with only the last 4 digits of each long number. */
export function maskLongNumbers(text: string, { isAccountColumn = false } = {}): string {
  if (ROUNDED_NUMBER.test(text)) return text;
  return convertToAsciiDigits(normalizeText(text.slice(0, 10 * MAX_DISPLAY_LENGTH)))
    .replace(getPattern(isAccountColumn), (number) => `••••${number.replace(/\D/g, '').slice(-4)}`)
    .slice(0, MAX_DISPLAY_LENGTH);
}
