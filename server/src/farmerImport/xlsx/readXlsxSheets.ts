import Big from 'big.js';

import { DomainError } from '../../../../domain/errors';
import { iterateSlices } from '../iterateSlices';
import { type Cell, EMPTY_CELL, type Sheet, type SheetRow } from '../sheet';
import { extractXmlEntries } from './extractXmlEntries';
import { parseWorkbookInWorker, type WorkbookSheet, type WorkbookValue } from './parseWorkbookInWorker';
import { listPaddingFormats, prepareSheetXml } from './prepareSheetXml';

/** Both limits apply to the sum over all sheets. The first is twice the height of an Excel sheet. */
const MAX_DECLARED_ROW_COUNT = 2 * 1_048_576;
const MAX_CELL_COUNT = 2_000_000;
const SLICE_ROW_COUNT = 500;

/** Writers store 9822012345 as `9.822012345E9`, and 1.1 as `1.1000000000000001`. */
const FLOATING_POINT_TEXT = /^-?\d+(\.\d+|(\.\d+)?E[+-]?\d{1,2})$/i;

function convertValue(value: WorkbookValue): Cell {
  if (value === null) return EMPTY_CELL;
  if (typeof value !== 'object') return { text: String(value), type: 'text' };
  if ('dateText' in value) return { text: value.dateText?.slice(0, 10) ?? '#', type: 'date' };
  const { numberText } = value;
  const text =
    FLOATING_POINT_TEXT.test(numberText) && Number.isFinite(Number(numberText))
      ? new Big(Number(numberText)).toFixed()
      : numberText;
  return { text, type: 'number' };
}

async function convertSheet({ name, serializedRows }: WorkbookSheet): Promise<Sheet> {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  for await (const slice of iterateSlices(serializedRows, SLICE_ROW_COUNT)) {
    for (const serializedRow of slice) {
      const values: WorkbookValue[] = JSON.parse(serializedRow);
      rowNumber += 1;
      const cellCount = values.findLastIndex((value) => value !== null) + 1;
      if (cellCount > 0) rows.push({ rowNumber, cells: values.slice(0, cellCount).map(convertValue) });
    }
  }
  return { name, rows };
}

export async function readXlsxSheets(content: Buffer): Promise<Sheet[]> {
  const entries = await extractXmlEntries(content);
  if (!entries.has('xl/workbook.xml')) throw new DomainError('import_file_unsupported');

  const formats = listPaddingFormats(entries.get('xl/styles.xml')?.toString() ?? '');
  let declaredRowCount = 0;
  let cellCount = 0;
  for (const [name, xml] of entries) {
    if (!xml.includes('sheetData')) continue;
    const sheet = await prepareSheetXml(xml, formats);
    declaredRowCount += sheet.declaredRowCount;
    cellCount += sheet.cellCount;
    if (declaredRowCount > MAX_DECLARED_ROW_COUNT || cellCount > MAX_CELL_COUNT) {
      throw new DomainError('import_content_too_large');
    }
    entries.set(name, sheet.xml);
  }

  const sheets: Sheet[] = [];
  for (const sheet of await parseWorkbookInWorker(entries)) sheets.push(await convertSheet(sheet));
  return sheets;
}
