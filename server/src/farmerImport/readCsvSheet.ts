import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';

import { CsvError, type Info, type Options, parse } from 'csv-parse';

import { DomainError } from '../../../domain/errors';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../../../domain/farmerImport/importFile';
import { iterateSlices } from './iterateSlices';
import { countRecognizedFields } from './recognizeHeader';
import {
  createTooManyColumnsError,
  createTooManyRowsError,
  HEADER_SEARCH_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const SLICE_BYTE_COUNT = 8 * 1024;
const DELIMITER_SAMPLE_BYTE_COUNT = 64 * 1024;
/** Excel's column limit. It bounds a row of nothing but delimiters. */
const MAX_FIELD_COUNT = 16_384;

const PARSER_OPTIONS: Options = {
  bom: true,
  info: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // Accepts `Ramesh "Bapu" Patil` and `="0042"`.
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
};

/** Chooses the delimiter that reveals the most known headers in a line, and then the most frequent one. */
function detectDelimiter(content: Buffer): string {
  const lines = content
    .toString('utf8', 0, DELIMITER_SAMPLE_BYTE_COUNT)
    .split(/[\r\n]+/)
    .filter((line) => /[\p{L}\p{N}]/u.test(line))
    .slice(0, HEADER_SEARCH_ROW_COUNT);
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = lines.map((line) => line.split(delimiter, MAX_COLUMN_COUNT)).filter((row) => row.length > 1);
    return {
      delimiter,
      fieldCount: Math.max(0, ...rows.map(countRecognizedFields)),
      cellCount: rows.flat().length,
    };
  });
  candidates.sort(
    (first, second) => second.fieldCount - first.fieldCount || second.cellCount - first.cellCount,
  );
  return candidates[0]?.delimiter ?? ',';
}

/** With `relax_quotes`, a stray opening quote consumes the following rows up to the next quote, and stays in the field. */
function hasConsumedRows(field: string): boolean {
  return field.startsWith('"') && /[\r\n]/.test(field);
}

function createQuoteError(rowNumber: number): DomainError {
  return new DomainError('import_quote_unbalanced', { row_number: rowNumber });
}

function convertRecord(record: string[], rowNumber: number): SheetRow {
  if (record.some(hasConsumedRows)) throw createQuoteError(rowNumber);
  const cellCount = record.findLastIndex((field) => field.trim() !== '') + 1;
  if (cellCount > MAX_COLUMN_COUNT) throw createTooManyColumnsError();
  return {
    rowNumber,
    cells: record.slice(0, cellCount).map((field) => ({ text: field.trim(), type: 'untyped' })),
  };
}

export async function readCsvSheet(content: Buffer): Promise<Sheet> {
  // UTF-16 without a byte-order mark is valid UTF-8 with NUL bytes.
  if (!isUtf8(content) || content.includes(0)) throw new DomainError('import_encoding_unsupported');

  const parser = parse({
    ...PARSER_OPTIONS,
    delimiter: detectDelimiter(content),
    ignore_last_delimiters: MAX_FIELD_COUNT,
  });
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    iterateSlices(content, SLICE_BYTE_COUNT),
  ).pipe(parser);
  const rows: SheetRow[] = [];
  try {
    for await (const { record, info } of records) {
      const row = convertRecord(record, info.records + info.empty_lines);
      if (row.cells.length > 0) rows.push(row);
      if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw createTooManyRowsError();
    }
  } catch (error) {
    // The parser's own message quotes the file's content, so it must not reach the log.
    throw error instanceof CsvError
      ? createQuoteError(parser.info.records + parser.info.empty_lines + 1)
      : error;
  }
  return { name: '', rows };
}
