import {
  buildFieldRecord,
  type ColumnMapping,
  type ImportColumn,
  type ImportField,
  importFields,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
} from '../../../domain/farmerImport/importFile';
import { convertToAsciiDigits } from '../../../domain/text';
import { hasLongNumber, maskLongNumbers } from './maskLongNumbers';
import { countRecognizedFields, recognizeHeader } from './recognizeHeader';
import {
  createTooManyColumnsError,
  createTooManyRowsError,
  HEADER_SEARCH_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

const SAMPLE_COUNT = 3;
const MIN_HEADER_FIELD_COUNT = 2;
const MIN_TABLE_COLUMN_COUNT = 3;

export interface Table {
  headerRow: SheetRow | undefined;
  dataRows: SheetRow[];
  columns: ImportColumn[];
}

function listTexts(row: SheetRow): string[] {
  return row.cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.text);
}

/** Returns the first row with the most known headers, if it has enough to be a header row. */
export function findRecognizedHeader({ rows }: Sheet): { row: SheetRow; fieldCount: number } | undefined {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => ({ row, fieldCount: countRecognizedFields(listTexts(row)) }))
    .filter(({ fieldCount }) => fieldCount >= MIN_HEADER_FIELD_COUNT)
    .sort((first, second) => second.fieldCount - first.fieldCount)[0];
}

/** Writes each run of digits as one 0, so that SFP-9 and SFP-10 are equal. */
function getNumberPattern(text: string): string {
  return convertToAsciiDigits(text).replace(/\d+/g, '0');
}

/** Tells a farmer's row from a header in unknown words: it has a bare number, or one in the pattern of the row below. */
function isDataRow(row: SheetRow, nextRow: SheetRow = row): boolean {
  return listTexts(row)
    .map(getNumberPattern)
    .some(
      (pattern, index) =>
        pattern === '0' ||
        (pattern.includes('0') && pattern === getNumberPattern(nextRow.cells[index]?.text ?? '')),
    );
}

function splitAtHeader(sheet: Sheet): Omit<Table, 'columns'> {
  const { rows } = sheet;
  const recognizedRow = findRecognizedHeader(sheet)?.row;
  const firstRow =
    recognizedRow ??
    rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .find((row) => listTexts(row).filter(Boolean).length >= MIN_TABLE_COLUMN_COUNT) ??
    rows[0];
  if (!firstRow) return { headerRow: undefined, dataRows: [] };

  const tableRows = rows.slice(rows.indexOf(firstRow));
  if (!recognizedRow && isDataRow(firstRow, tableRows[1]))
    return { headerRow: undefined, dataRows: tableRows };

  // Printed registers repeat the header on every page.
  const firstTexts = listTexts(firstRow);
  const isHeader = (row: SheetRow): boolean =>
    firstTexts.every((text, index) => row.cells[index]?.text === text);
  return { headerRow: firstRow, dataRows: tableRows.filter((row) => !isHeader(row)) };
}

function describeColumn(index: number, { headerRow, dataRows }: Omit<Table, 'columns'>): ImportColumn {
  const header = headerRow?.cells[index]?.text ?? '';
  const isAccountColumn = recognizeHeader(header) === 'bank_last4';
  const samples: string[] = [];
  for (const row of dataRows) {
    const text = row.cells[index]?.text;
    if (text) samples.push(maskLongNumbers(text, { isAccountColumn }));
    if (samples.length === SAMPLE_COUNT) break;
  }
  return {
    index,
    header: maskLongNumbers(header),
    samples,
    // खाते क्रमांक also names a share or land account of up to 4 digits, which can serve as the member ID.
    holds_account_numbers:
      isAccountColumn &&
      dataRows.some((row) => hasLongNumber(row.cells[index]?.text ?? '', { isAccountColumn })),
  };
}

export function detectTable(sheet: Sheet): Table {
  const table = splitAtHeader(sheet);
  if (table.dataRows.length > MAX_ROW_COUNT) throw createTooManyRowsError();
  const columnCount = sheet.rows.reduce((maximum, row) => Math.max(maximum, row.cells.length), 0);
  if (columnCount > MAX_COLUMN_COUNT) throw createTooManyColumnsError();

  const columns = Array.from({ length: columnCount }, (_, index) => describeColumn(index, table));
  return { ...table, columns: columns.filter((column) => column.header !== '' || column.samples.length > 0) };
}

/** Maps each field that exactly one header names. An empty column does not compete with one that has values. */
export function detectMapping({ columns, headerRow }: Table): {
  mapping: ColumnMapping;
  ambiguousFields: ImportField[];
} {
  const candidates = buildFieldRecord((field) => {
    const matches = columns.filter(
      ({ index }) => recognizeHeader(headerRow?.cells[index]?.text ?? '') === field,
    );
    const filledMatches = matches.filter((column) => column.samples.length > 0);
    return (filledMatches.length > 0 ? filledMatches : matches.slice(0, 1)).map((column) => column.index);
  });
  const ambiguousFields = importFields.filter((field) => candidates[field].length > 1);
  const mapping = buildFieldRecord((field) =>
    ambiguousFields.includes(field) ? null : (candidates[field][0] ?? null),
  );
  return { mapping, ambiguousFields };
}
