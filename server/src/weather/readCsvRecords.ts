import { parse } from 'csv-parse/sync';

import type { RawRecord } from './forecastRecord';

const DELIMITERS = [',', ';', '\t'];
/** A title or notes may precede the header. */
const MAX_HEADER_ROW_NUMBER = 20;

/** Headings as `normalizeHeading` returns them. A measurement's heading must state its unit. */
const headingsByField = {
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  t: ['t', 'time', 'timestamp', 'datetime'],
  temp_c: ['tempc', 'temperaturec'],
  rain_mm: ['rainmm', 'rainfallmm', 'precipitationmm'],
};
const fields = Object.keys(headingsByField);

interface Header {
  rowNumber: number;
  delimiter: string;
  /** The field of each column, or undefined for a column that is ignored. */
  columnFields: (string | undefined)[];
}

function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findField(heading: string): string | undefined {
  return Object.entries(headingsByField).find(([, headings]) =>
    headings.includes(normalizeHeading(heading)),
  )?.[0];
}

function parseRows(text: string, delimiter: string, maxRowCount?: number): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    to: maxRowCount,
  });
}

function countFields({ columnFields }: Header): number {
  return columnFields.filter(Boolean).length;
}

/** The header is the row that names the most fields, under any delimiter. */
function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRows(text, delimiter, MAX_HEADER_ROW_NUMBER).map((cells, index) => ({
      rowNumber: index + 1,
      delimiter,
      columnFields: cells.map(findField),
    })),
  );
  const [header] = candidates.toSorted((left, right) => countFields(right) - countFields(left));
  if (!header || countFields(header) === 0) {
    throw new Error(`Row 1: expected UTF-8 text that is JSON, or CSV with the header ${fields.join(',')}`);
  }
  for (const field of fields) {
    const columnCount = header.columnFields.filter((columnField) => columnField === field).length;
    if (columnCount !== 1) {
      throw new Error(`Row ${header.rowNumber}: expected one column named ${field}, found ${columnCount}`);
    }
  }
  return header;
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** Rows are numbered as in a spreadsheet. Blank rows are skipped. */
export function readCsvRecords(text: string): RawRecord[] {
  const { rowNumber, delimiter, columnFields } = findHeader(text);
  return parseRows(text, delimiter).flatMap((cells, index) => {
    if (index < rowNumber || !cells.some(hasText)) return [];
    const location = `Row ${index + 1}`;
    // An unquoted decimal comma shifts the later values into the wrong columns.
    if (cells.slice(columnFields.length).some(hasText)) {
      throw new Error(
        `${location}: found ${cells.length} values, but the header has ${columnFields.length} columns`,
      );
    }
    const values = Object.fromEntries(fields.map((field) => [field, cells[columnFields.indexOf(field)]]));
    return [{ location, values }];
  });
}
