import { getBusinessDate } from './date';

/** Omits 0, 1, I, L, O and U, which are misread on paper. */
const SHORT_ID_ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';
const RECEIPT_NUMBER_PATTERN = /^([A-Z0-9]+)-([A-Z0-9]+)-(\d{6})-(\d{3,9})$/;

export const ORGANISATION_CODE_PATTERN = /^[A-Z][A-Z0-9]{1,5}$/;

/** Encodes a device's zero-based index within its organisation as 2 or more characters. */
export function encodeAgentShortId(deviceIndex: number): string {
  const base = SHORT_ID_ALPHABET.length;
  return [...deviceIndex.toString(base).padStart(2, '0')]
    .map((digit) => SHORT_ID_ALPHABET[parseInt(digit, base)])
    .join('');
}

/** Returns the index that `encodeAgentShortId` encodes as `agentShortId`, or null when there is none. */
export function decodeAgentShortId(agentShortId: string): number | null {
  const deviceIndex = [...agentShortId].reduce(
    (index, character) => index * SHORT_ID_ALPHABET.length + SHORT_ID_ALPHABET.indexOf(character),
    0,
  );
  return Number.isSafeInteger(deviceIndex) && encodeAgentShortId(deviceIndex) === agentShortId
    ? deviceIndex
    : null;
}

export interface ReceiptNumberParts {
  organisationCode: string;
  agentShortId: string;
  collectedAt: Date;
  sequence: number;
}

/** Formats ORGCODE-agent short id-yyMMdd-sequence. */
export function formatReceiptNumber(parts: ReceiptNumberParts): string {
  const datePart = getBusinessDate(parts.collectedAt).slice(2).replace(/-/g, '');
  const sequencePart = String(parts.sequence).padStart(3, '0');
  return [parts.organisationCode, parts.agentShortId, datePart, sequencePart].join('-');
}

export function parseReceiptNumber(receiptNumber: string): { agentShortId: string; sequence: number } | null {
  const [, , agentShortId, , sequence] = RECEIPT_NUMBER_PATTERN.exec(receiptNumber) ?? [];
  return agentShortId && sequence ? { agentShortId, sequence: Number(sequence) } : null;
}
