import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';

export const HEADERS = ['Member ID', 'Name', 'Village', 'Mobile number', 'Account number'];
export const RAMESH_ROW = ['0042', 'Ramesh Patil', 'Shirur', '9822012345', '30512340391'];
export const SUNITA_ROW = ['SFP-7', 'सुनीता जाधव', 'पाबळ', '', ''];
export const CLEAN_ROWS = [HEADERS, RAMESH_ROW, SUNITA_ROW];

export const CLEAN_FIELDS = [
  {
    member_code: '0042',
    name: 'Ramesh Patil',
    village: 'Shirur',
    phone: '+919822012345',
    bank_last4: '0391',
  },
  { member_code: 'SFP-7', name: 'सुनीता जाधव', village: 'पाबळ', phone: null, bank_last4: null },
];

export function createCsv(rows, { delimiter = ',', lineEnding = '\n' } = {}) {
  return Buffer.from(rows.map((row) => row.join(delimiter) + lineEnding).join(''));
}

export function createXlsx(rows) {
  return writeXlsxFile(rows, { dateFormat: 'dd/mm/yyyy' }).toBuffer();
}

export function createWorkbook(rowsBySheetName) {
  return writeXlsxFile(Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

/** Returns `workbook` with `editXml` applied to its first sheet, for content that the writer cannot produce. */
export function editSheetXml(workbook, editXml) {
  const entries = unzipSync(workbook);
  const sheetPath = 'xl/worksheets/sheet1.xml';
  return Buffer.from(zipSync({ ...entries, [sheetPath]: strToU8(editXml(strFromU8(entries[sheetPath]))) }));
}

/** Returns a header and Ramesh's row, with `value` in the column of `field`. */
export function buildRowsWithValue(field, value) {
  return [HEADERS, RAMESH_ROW.with(Object.keys(CLEAN_FIELDS[0]).indexOf(field), value)];
}
