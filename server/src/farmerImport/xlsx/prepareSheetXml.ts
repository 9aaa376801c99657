/**
 * Does what read-excel-file has no option for. It measures a sheet before the library allocates its whole grid,
 * applies zero-padding number formats, which the library ignores, and keeps formula errors, which it reads as blank.
 */
import { setImmediate } from 'node:timers/promises';

const SLICE_BYTE_COUNT = 256 * 1024;

const ROW_OR_CELL_TAG = /<(?:[\w.-]+:)?(row|c)\s([^<]*)/g;
const INTEGER_CELL =
  /<((?:\w+:)?c)\s([^<>]*)>(<f[^<>]*\/>|<f[^<>]*>[^<]*<\/f>)?<((?:\w+:)?v)>(\d+)(?:\.0)?</g;
/** Zeros after an optional literal, such as `0000`, `"SFP-"0000` or `\F\-000`. */
const PADDING_FORMAT = /^((?:"[^"<&]*"|\\[^<&]|[-/ ])*)(0{1,30})$/;

export interface PaddingFormat {
  prefix: string;
  digitCount: number;
}

export interface PreparedSheet {
  xml: Buffer;
  /** The highest row number, with or without values. */
  declaredRowCount: number;
  /** The size of the rectangle from A1 to the last value. */
  cellCount: number;
}

function getAttribute(tag: string, name: string): string | undefined {
  return new RegExp(`(?:^|\\s)${name}=(["'])(.*?)\\1`).exec(tag)?.[2];
}

function parsePaddingFormat(formatCode: string): PaddingFormat | undefined {
  const [, literal = '', zeros] = PADDING_FORMAT.exec(formatCode.replaceAll('&quot;', '"')) ?? [];
  return zeros ? { prefix: literal.replace(/["\\]/g, ''), digitCount: zeros.length } : undefined;
}

/** Returns the zero-padding format of each cell style, by style index. */
export function listPaddingFormats(stylesXml: string): (PaddingFormat | undefined)[] {
  const formatTags = stylesXml.match(/<(?:\w+:)?numFmt\s[^<>]*/g) ?? [];
  // Conditional formats come later in the file and may reuse an id, so the first definition wins.
  const formatsById = new Map(
    formatTags
      .reverse()
      .map((tag) => [
        getAttribute(tag, 'numFmtId'),
        parsePaddingFormat(getAttribute(tag, 'formatCode') ?? ''),
      ]),
  );
  const cellStylesXml = stylesXml.split('cellXfs', 2)[1] ?? '';
  const styleTags = cellStylesXml.match(/<(?:\w+:)?xf\b[^<>]*/g) ?? [];
  return styleTags.map((tag) => formatsById.get(getAttribute(tag, 'numFmtId')));
}

function applyPaddingFormats(xml: string, formats: (PaddingFormat | undefined)[]): string {
  return xml.replace(
    INTEGER_CELL,
    (match, cellTag: string, attributes: string, _formula, valueTag: string, digits: string) => {
      const format = formats[Number(getAttribute(attributes, 's') ?? 0)];
      if (!format || (getAttribute(attributes, 't') ?? 'n') !== 'n') return match;
      const text = format.prefix + digits.padStart(format.digitCount, '0');
      return `<${cellTag} r="${getAttribute(attributes, 'r')}"><${valueTag}>${text}<`;
    },
  );
}

/** Parses `B7`, or a row's `7`. A malformed reference counts as infinitely distant. */
function parseReference(reference: string): { rowNumber: number; columnNumber: number } {
  const [, letters = '', digits] = /^([A-Z]{0,3})(\d+)$/.exec(reference) ?? [];
  const columnNumber = [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
  return digits
    ? { rowNumber: Number(digits), columnNumber }
    : { rowNumber: Infinity, columnNumber: Infinity };
}

/** Yields the text of `xml` in slices of whole rows, and lets the event loop run between them. */
async function* iterateRowSlices(xml: Buffer): AsyncGenerator<string> {
  for (let start = 0; start < xml.length;) {
    const rowEndIndex = xml.indexOf('row>', start + SLICE_BYTE_COUNT);
    const end = rowEndIndex === -1 ? xml.length : rowEndIndex + 'row>'.length;
    yield xml.toString('utf8', start, end);
    start = end;
    await setImmediate();
  }
}

export async function prepareSheetXml(
  xml: Buffer,
  formats: (PaddingFormat | undefined)[],
): Promise<PreparedSheet> {
  const hasPaddingFormats = formats.some(Boolean);
  const slices: Buffer[] = [];
  let declaredRowCount = 0;
  let rowCount = 0;
  let columnCount = 0;

  for await (const slice of iterateRowSlices(xml)) {
    for (const [, tagName, attributes = ''] of slice.matchAll(ROW_OR_CELL_TAG)) {
      const hasValue = tagName === 'c' && !attributes.trimEnd().endsWith('/>');
      for (const [, reference = ''] of attributes.matchAll(/\br\s*=\s*["']([^"']*)/g)) {
        const { rowNumber, columnNumber } = parseReference(reference);
        declaredRowCount = Math.max(declaredRowCount, rowNumber);
        if (!hasValue) continue;
        rowCount = Math.max(rowCount, rowNumber);
        columnCount = Math.max(columnCount, columnNumber);
      }
    }
    const paddedSlice = hasPaddingFormats ? applyPaddingFormats(slice, formats) : slice;
    slices.push(Buffer.from(paddedSlice.replaceAll(' t="e"', ' t="str"')));
  }
  return { xml: Buffer.concat(slices), declaredRowCount, cellCount: rowCount * columnCount };
}
