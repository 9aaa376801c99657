/** Undoes what spreadsheets do to values, or names the damage. The rules of a farmer's fields apply afterwards. */
import type { ImportField } from '../../../domain/farmerImport/importFile';
import { convertToAsciiDigits, normalizeText } from '../../../domain/text';
import { hasLongNumber } from './maskLongNumbers';
import type { Cell } from './sheet';

/** A reason is a key under `validation` in the app's translations. */
export type CellReading = { text: string } | { reason: string };

/** What the rest of the account column says about one of its cells. */
export interface AccountColumnTraits {
  holdsLastDigits: boolean;
  /** A value has a non-zero digit after the 15th, so no spreadsheet treated the column as numbers. */
  keepsLongNumbers: boolean;
}

const MAX_CELL_LENGTH = 1000;
const PLACEHOLDER = /^([-–—._ ]+|n\/a|n\.a\.?|na|nil|none|null|nan|#n\/a|नाही|नहीं)$/i;
const FORMULA_ERROR = /^#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|#+)$/;
/** Question marks and U+FFFD replace lost letters. The pairs are UTF-8 that was decoded as Windows-1252. */
const GARBLED_TEXT = /[?\ufffd]|à[¤-µ]|[ÃÂ][\u0080-\u00bf]|â€/;
/** Excel writes a member ID such as 1-12 to CSV as 12-Jan or Jan-12. */
const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const CONVERTED_DATE = new RegExp(`^(\\d{1,2}-${MONTH}(-\\d{2})?|${MONTH}-\\d{2})$`);
const GROUPED_NUMBER = /^\d{1,3}(,\d{2,3})*,\d{3}(\.00?)?$/;
const SCIENTIFIC_NUMBER = /^(\d)(?:[.,](\d+)E\+?|E\+)(\d{1,2})$/i;
/** What 1.23457E+11 becomes when its file is opened and saved again as numbers. */
const SIX_SIGNIFICANT_DIGITS = /^[1-9]\d{5}0{5,}$/;
/** Spreadsheets keep 15 significant digits. */
const FIFTEEN_SIGNIFICANT_DIGITS = /^[1-9]\d{14}0+$/;
/** Four digits, alone or after a mask such as XXXX, or a full number. Some banks put letters inside theirs. */
const ACCOUNT_NUMBER = /^([xX*•]+\d*|\d{5,16}|\d+[A-Z]{1,4}\d*)?\d{4}$/;

/** Removes the `'0042` and `="0042"` notations, with which exports force a value to be text. */
function unwrapText(cell: Cell): Cell {
  const text = normalizeText(cell.text);
  const match = /^(?:="(.*)"|'([+\d][^']*))$/.exec(text);
  return match ? { text: match[1] ?? match[2] ?? '', type: 'text' } : { text, type: cell.type };
}

/** Removes the notation of `9.822012345E+09`, `9822012345.0` and `9,82,20,12,345`. Returns null when it has dropped digits. */
function expandNumber(text: string): string | null {
  if (GROUPED_NUMBER.test(text)) return text.replace(/,|\.00?$/g, '');
  const [, firstDigit, fraction = '', exponent] = SCIENTIFIC_NUMBER.exec(text) ?? [];
  if (!firstDigit) return text.replace(/^(\d+)[.,]00?$/, '$1');
  return fraction.length === Number(exponent) ? firstDigit + fraction : null;
}

function readAccountDigits({ text, type }: Cell, traits: AccountColumnTraits): CellReading {
  const digits = text.replace(/[ /-]/g, '');
  if (/^\d{1,3}$/.test(digits)) {
    // A numeric cell cannot hold leading zeros. In text, a missing digit could be any digit.
    const isPaddable = type === 'number' && traits.holdsLastDigits && digits !== '0';
    if (isPaddable) return { text: digits.padStart(4, '0') };
    return digits === '0' ? { text: '' } : { reason: 'bank_digits_missing' };
  }
  const wasNumeric = type === 'number' || (type === 'untyped' && !traits.keepsLongNumbers);
  if (wasNumeric && FIFTEEN_SIGNIFICANT_DIGITS.test(text)) return { reason: 'number_rounded' };
  return ACCOUNT_NUMBER.test(digits) ? { text: digits.slice(-4) } : { reason: 'invalid_account_number' };
}

export function readCell(field: ImportField, sourceCell: Cell, traits: AccountColumnTraits): CellReading {
  if (sourceCell.text.length > MAX_CELL_LENGTH) return { reason: 'too_long' };
  const { text, type } = unwrapText(sourceCell);
  if (text === '' || PLACEHOLDER.test(text)) return { text: '' };
  if (FORMULA_ERROR.test(text)) return { reason: 'formula_error' };
  if (GARBLED_TEXT.test(text)) return { reason: 'garbled_text' };
  if (type === 'date' || (type === 'untyped' && CONVERTED_DATE.test(text)))
    return { reason: 'converted_to_date' };
  if (field === 'name' || field === 'village')
    return hasLongNumber(text) ? { reason: 'unexpected_number' } : { text };

  const numberText = expandNumber(convertToAsciiDigits(text));
  if (numberText === null) return { reason: 'number_rounded' };
  if (field === 'member_code') {
    const isRounded = type === 'number' && FIFTEEN_SIGNIFICANT_DIGITS.test(numberText);
    return isRounded ? { reason: 'number_rounded' } : { text: numberText };
  }
  if (type !== 'text' && SIX_SIGNIFICANT_DIGITS.test(numberText)) return { reason: 'number_rounded' };
  if (field === 'phone') return { text: numberText === '0' ? '' : numberText };
  return readAccountDigits({ text: numberText, type }, traits);
}
