import { getBusinessDayStart } from '../../../../domain/date';

const DAY_SECONDS = 24 * 60 * 60;
/** Day 0 of a spreadsheet's date serial numbers. */
const SERIAL_EPOCH_DATE = '1899-12-30';

export type CellType = 'text' | 'integer' | 'decimal' | 'date' | 'timestamp';

/** A decimal is a decimal string, a date is `yyyy-MM-dd`, and a timestamp is an ISO string. Null leaves the cell empty. */
export type CellValue = string | number | null;

export interface SheetColumn {
  header: string;
  type: CellType;
  /** In characters. */
  width: number;
}

/** Indexes into `cellXfs` of the styles part. */
const styleIndexes: Record<CellType | 'header', number> = {
  header: 1,
  text: 2,
  integer: 3,
  decimal: 4,
  date: 5,
  timestamp: 6,
};

const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
/** Characters that XML cannot hold, and an underscore that a reader would take for the start of their `_xHHHH_` form. */
const HEX_ESCAPED_CHARACTERS = /(?![\t\n])[\p{Cc}\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)/gu;

export function escapeText(text: string): string {
  return text
    .replace(
      HEX_ESCAPED_CHARACTERS,
      (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>"]/g, (character) => XML_ENTITIES[character] ?? character);
}

/** Returns A for 0 and AA for 26. */
function getColumnName(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnName(Math.floor(columnIndex / 26) - 1) + letter;
}

const serialEpochMs = getBusinessDayStart(SERIAL_EPOCH_DATE).getTime();

/** A cell has no time zone, so it holds the wall clock of Asia/Kolkata, in whole seconds. */
function convertToDateSerial(instant: Date): number {
  return Math.floor((instant.getTime() - serialEpochMs) / 1000) / DAY_SECONDS;
}

/** An inline string is never evaluated, whatever it starts with. */
function renderTextCell(reference: string, styleIndex: number, text: string): string {
  return `<c r="${reference}" s="${styleIndex}" t="inlineStr"><is><t xml:space="preserve">${escapeText(text)}</t></is></c>`;
}

function convertToNumber(type: CellType, value: string | number): string | number {
  if (type === 'date') return convertToDateSerial(getBusinessDayStart(String(value)));
  if (type === 'timestamp') return convertToDateSerial(new Date(value));
  return value;
}

function renderCell(reference: string, type: CellType, value: CellValue): string {
  if (value === null) return '';
  if (type === 'text') return renderTextCell(reference, styleIndexes.text, String(value));
  return `<c r="${reference}" s="${styleIndexes[type]}"><v>${convertToNumber(type, value)}</v></c>`;
}

export function renderRow(columns: SheetColumn[], values: CellValue[], rowNumber: number): string {
  const cells = columns.map(({ type }, index) =>
    renderCell(`${getColumnName(index)}${rowNumber}`, type, values[index] ?? null),
  );
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

/** Renders everything before the data rows. The header row stays in view. */
export function renderSheetStart(columns: SheetColumn[]): string {
  const widths = columns.map(
    ({ width }, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const headerCells = columns.map(({ header }, index) =>
    renderTextCell(`${getColumnName(index)}1`, styleIndexes.header, header),
  );
  return `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<worksheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols>
<sheetData><row r="1">${headerCells.join('')}</row>`;
}

export function renderSheetEnd(columns: SheetColumn[], lastRowNumber: number): string {
  return `</sheetData><autoFilter ref="A1:${getColumnName(columns.length - 1)}${lastRowNumber}"/></worksheet>`;
}
