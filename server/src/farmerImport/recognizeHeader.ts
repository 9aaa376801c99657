import { type ImportField, importFields } from '../../../domain/farmerImport/importFile';
import { convertToAsciiDigits } from '../../../domain/text';

const MAX_HEADER_LENGTH = 120;

const PERSON =
  '(farmers?|members?|membership|shareholders?|kisan|किसान|कृषक|सदस्य|सदस्यता|सभासद|सभासदा|सदस्या|शेतकरी|शेतकर्?या)';
const POSSESSIVE = '(का|की|के|चे|चा|ची)?';
const NUMBER = '(id|code|no|nos|num|number|आईडी|आयडी|कोड|क्र|क्रं|क्रमांक|संख्या|सं|नं|नंबर|नम्बर)';
const NAME = '(name|नाम|नाव|नांव)';
const FULL = '(full|पूरा|पूर्ण|संपूर्ण)?';
const VILLAGE = '(village|gaon|gram|गांव|गाव|गावा|ग्राम|मौजे)';
const PHONE =
  '(mobile|mob|phone|mobilephone|ph|cell|contact|मोबाइल|मोबाईल|मो|फोन|संपर्क|भ्रमणध्वनी|दूरध्वनी|दूरभाष)';
const ACCOUNT = '(account|acct|acc|ac|खाता|खाते|खात्या|अकाउंट)';
const BANK = '(bank|savings?|sb|बैंक|बँक|बॅंक|बचत)';
const LAST_DIGITS = '(last|आखिरी|अंतिम|शेवटचे)(4|four|चार)(digits?|अंक)?';

/** Each pattern matches a header after `normalizeHeader`. */
const headerPatterns: Record<ImportField, RegExp> = {
  member_code: compilePattern(
    `${PERSON}${POSSESSIVE}${NUMBER}{1,2}|(registration|reg|folio|नोंदणी|पंजीकरण)${NUMBER}|id|code`,
  ),
  name: compilePattern(
    `(${PERSON}${POSSESSIVE})?${FULL}${NAME}|${FULL}nameof(the)?${PERSON}|farmer|किसान|शेतकरी`,
  ),
  village: compilePattern(`${VILLAGE}(${POSSESSIVE}${NAME})?|nameof(the)?village`),
  phone: compilePattern(`(${PERSON}${POSSESSIVE})?${PHONE}${NUMBER}?\\d?`),
  bank_last4: compilePattern(
    `(${PERSON}${POSSESSIVE})?${BANK}?${ACCOUNT}${POSSESSIVE}${NUMBER}?(${LAST_DIGITS})?|${BANK}?${LAST_DIGITS}(of${BANK}?${ACCOUNT}${NUMBER}?)?|bankdigits`,
  ),
};

/** Removes the nukta and writes the chandrabindu as an anusvara, since both are typed inconsistently. */
function unifySpelling(text: string): string {
  return text.normalize('NFKD').replaceAll('\u093c', '').replaceAll('\u0901', '\u0902');
}

function compilePattern(source: string): RegExp {
  return new RegExp(`^(${unifySpelling(source)})$`);
}

function normalizeHeader(header: string): string {
  return unifySpelling(convertToAsciiDigits(header).toLowerCase()).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function matchField(header: string): ImportField | undefined {
  const normalizedHeader = normalizeHeader(header);
  return importFields.find((field) => headerPatterns[field].test(normalizedHeader));
}

/** Returns the field that `header` names. In `Name / नाव` or `Mobile (optional)`, the first part decides. */
export function recognizeHeader(header: string): ImportField | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  return matchField(header) ?? matchField(header.split(/[(\n]|(?<!\ba)\//i, 1)[0] ?? '');
}

export function countRecognizedFields(headers: string[]): number {
  return new Set(headers.map(recognizeHeader).filter(Boolean)).size;
}

/** True for a header that announces the last 4 digits instead of a full account number. */
export function isLastDigitsHeader(header: string): boolean {
  return new RegExp(unifySpelling(LAST_DIGITS)).test(normalizeHeader(header));
}
