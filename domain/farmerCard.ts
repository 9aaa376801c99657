import { idField } from './fields';

const CODE_PREFIX = 'KOTHAR:FARMER:';

/**
 * Returns the text of a card's QR code. It holds only `farmerId`, so it survives edits and discloses nothing.
 * Upper case selects the QR alphanumeric mode, which gives larger modules at the same print size.
 */
export function formatFarmerCardCode(farmerId: string): string {
  return `${CODE_PREFIX}${farmerId.toUpperCase()}`;
}

/** Returns the farmer's id, or null when `text` is not the code of a farmer card. */
export function parseFarmerCardCode(text: string): string | null {
  const code = text.trim().toUpperCase();
  if (!code.startsWith(CODE_PREFIX)) return null;
  return idField.safeParse(code.slice(CODE_PREFIX.length)).data ?? null;
}
