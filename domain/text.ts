/** Code points of the digit zero in the Devanagari to Malayalam Unicode blocks. */
const INDIC_ZERO_CODE_POINTS = [0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66];

/** Zero-width space, directional marks and byte-order mark. ZWJ and ZWNJ shape Indic text and stay. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Replaces digits of Indian scripts with ASCII digits. */
export function convertToAsciiDigits(text: string): string {
  return text.replace(/[\u0966-\u0d6f]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = INDIC_ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Normalises each line like `normalizeText`, and keeps the line breaks between them. */
export function normalizeMultilineText(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(normalizeText)
    .join('\n')
    .trim();
}

/** Returns `text` in NFC, trimmed, with single spaces and without invisible characters. */
export function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}
