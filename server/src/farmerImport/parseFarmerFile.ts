import { DomainError } from '../../../domain/errors';
import type { FarmerFields } from '../../../domain/farmer';
import {
  isMappingComplete,
  listMappingIssues,
  type ParsedFarmerFile,
  type ParseOptions,
} from '../../../domain/farmerImport/importFile';
import { detectMapping, detectTable, findRecognizedHeader } from './detectTable';
import { readCsvSheet } from './readCsvSheet';
import type { Sheet } from './sheet';
import { validateRows } from './validateRows';
import { readXlsxSheets } from './xlsx/readXlsxSheets';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** XLS or an encrypted XLSX, PDF, and the HTML or XML that web portals save as .xls. */
const UNSUPPORTED_SIGNATURE = /^(\xd0\xcf\x11\xe0|%PDF|(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table))/i;

async function readSheets(content: Buffer): Promise<Sheet[]> {
  const signature = content.toString('latin1', 0, 64);
  if (signature.startsWith(ZIP_SIGNATURE)) return readXlsxSheets(content);
  if (UNSUPPORTED_SIGNATURE.test(signature)) throw new DomainError('import_file_unsupported');
  return [await readCsvSheet(content)];
}

/** Returns the index of the first sheet with the most known headers. Sheets with only a header come last. */
function detectSheetIndex(sheets: Sheet[]): number {
  const scores = sheets.map((sheet) => {
    const header = findRecognizedHeader(sheet);
    const hasDataRows = sheet.rows.at(-1) !== header?.row;
    return hasDataRows ? (header?.fieldCount ?? 0) : -1;
  });
  return scores.indexOf(Math.max(...scores));
}

/** Reads a CSV or XLSX file of farmers. The result holds no full account number, and nothing is stored. */
export async function parseFarmerFile(
  content: Buffer,
  options: ParseOptions = {},
  storedFarmers: FarmerFields[] = [],
): Promise<ParsedFarmerFile> {
  const sheets = await readSheets(content);
  const sheetIndex = options.sheetIndex ?? detectSheetIndex(sheets);
  const table = detectTable(sheets[sheetIndex] ?? { name: '', rows: [] });
  if (table.dataRows.length === 0) throw new DomainError('import_file_empty');

  const [mappingIssue] = options.mapping ? listMappingIssues(options.mapping, table.columns) : [];
  if (mappingIssue) throw new DomainError('invalid_field', { ...mappingIssue });
  const { mapping, ambiguousFields } = options.mapping
    ? { mapping: options.mapping, ambiguousFields: [] }
    : detectMapping(table);
  const rows = isMappingComplete(mapping) ? await validateRows(table, mapping, storedFarmers) : [];

  return {
    sheets: sheets.flatMap(({ name, rows: sheetRows }, index) =>
      sheetRows.length > 0 ? [{ index, name }] : [],
    ),
    sheet_index: sheetIndex,
    header_row_number: table.headerRow?.rowNumber ?? null,
    columns: table.columns,
    mapping,
    ambiguous_fields: ambiguousFields,
    valid_rows: rows.filter((row) => 'fields' in row),
    invalid_rows: rows.filter((row) => 'issues' in row),
  };
}
