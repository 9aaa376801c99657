import { type FarmerFields, farmerFieldsSchema } from '../../../domain/farmer';
import {
  buildFieldRecord,
  type ColumnMapping,
  type ImportField,
  importFields,
  type InvalidRow,
  type RowIssue,
  type ValidRow,
} from '../../../domain/farmerImport/importFile';
import type { Table } from './detectTable';
import { iterateSlices } from './iterateSlices';
import { hasLongNumber, maskLongNumbers } from './maskLongNumbers';
import { type AccountColumnTraits, readCell } from './readCell';
import { isLastDigitsHeader } from './recognizeHeader';
import { type Cell, EMPTY_CELL, type SheetRow } from './sheet';

const SLICE_ROW_COUNT = 200;

interface RowContext {
  mapping: ColumnMapping;
  traits: AccountColumnTraits;
  /** A CSV row with more cells than this has an unquoted delimiter, which shifts its values. */
  maxCellCount: number;
  storedFarmersByCode: Map<string, FarmerFields>;
}

function getCell(row: SheetRow | undefined, columnIndex: number | null): Cell {
  return (columnIndex !== null && row?.cells[columnIndex]) || EMPTY_CELL;
}

function createRowContext(
  { headerRow, dataRows }: Table,
  mapping: ColumnMapping,
  storedFarmers: FarmerFields[],
): RowContext {
  const headerCellCount = headerRow?.cells[0]?.type === 'untyped' ? headerRow.cells.length : Infinity;
  const mappedCellCounts = Object.values(mapping).map((columnIndex) => (columnIndex ?? 0) + 1);
  return {
    mapping,
    traits: {
      holdsLastDigits: isLastDigitsHeader(getCell(headerRow, mapping.bank_last4).text),
      keepsLongNumbers: dataRows.some((row) =>
        /^[1-9]\d{14}0*[1-9]/.test(getCell(row, mapping.bank_last4).text),
      ),
    },
    maxCellCount: Math.max(headerCellCount, ...mappedCellCounts),
    storedFarmersByCode: new Map(storedFarmers.map((farmer) => [farmer.member_code, farmer])),
  };
}

function validateRow(
  row: SheetRow,
  { mapping, traits, maxCellCount, storedFarmersByCode }: RowContext,
): ValidRow | InvalidRow {
  const cells = buildFieldRecord((field) => getCell(row, mapping[field]));
  const createInvalidRow = (issues: RowIssue[]): InvalidRow => ({
    row_number: row.rowNumber,
    name: maskLongNumbers(cells.name.text),
    issues,
  });
  if (row.cells.length > maxCellCount)
    return createInvalidRow([{ field: null, reason: 'extra_cells', value: '' }]);

  const reasons = new Map<ImportField, string>();
  const storedFarmer = storedFarmersByCode.get(cells.member_code.text);
  const texts = buildFieldRecord((field) => {
    // A value that is already stored is not spreadsheet damage, even if it looks like it, as the village NA does.
    if (cells[field].text === storedFarmer?.[field]) return cells[field].text;
    const reading = readCell(field, cells[field], traits);
    if ('text' in reading) return reading.text;
    reasons.set(field, reading.reason);
    return '';
  });
  if (hasLongNumber(texts.member_code) && cells.member_code.text === cells.bank_last4.text) {
    reasons.set('member_code', 'equals_account_number');
  }
  const result = farmerFieldsSchema.safeParse(texts);
  if (result.success && reasons.size === 0) return { row_number: row.rowNumber, fields: result.data };

  return createInvalidRow(
    importFields.flatMap((field) => {
      const reason =
        reasons.get(field) ?? result.error?.issues.find(({ path }) => path[0] === field)?.message;
      const value = maskLongNumbers(cells[field].text, { isAccountColumn: field === 'bank_last4' });
      return reason ? [{ field, reason, value }] : [];
    }),
  );
}

export async function validateRows(
  table: Table,
  mapping: ColumnMapping,
  storedFarmers: FarmerFields[],
): Promise<(ValidRow | InvalidRow)[]> {
  const context = createRowContext(table, mapping, storedFarmers);
  const rows: (ValidRow | InvalidRow)[] = [];
  for await (const slice of iterateSlices(table.dataRows, SLICE_ROW_COUNT)) {
    // A register often has serial numbers filled in below its last farmer.
    const filledRows = slice.filter((row) =>
      importFields.some((field) => getCell(row, mapping[field]).text !== ''),
    );
    rows.push(...filledRows.map((row) => validateRow(row, context)));
  }
  return rows;
}
