import type { DateRange } from '../../../domain/date';
import type { RegisterName } from '../../../domain/exports';
import type { Transaction } from '../database/transaction';
import type { TemplateLanguage } from '../farmerImport/createTemplate';
import { assertRowCountPermitted, collectFile } from './exportLimits';
import { type ExportQuery, iterateRowBatches } from './exportQuery';
import { collectionsRegister } from './registers/collectionsRegister';
import { duesRegister } from './registers/duesRegister';
import { farmersRegister } from './registers/farmersRegister';
import { ledgerRegister } from './registers/ledgerRegister';
import type { Register, RegisterColumn, RegisterRow } from './registers/register';
import { stockRegister } from './registers/stockRegister';
import { tripsRegister } from './registers/tripsRegister';
import type { CellType, CellValue, SheetColumn } from './xlsx/sheetXml';
import { streamWorkbook } from './xlsx/streamWorkbook';

const BATCH_ROW_COUNT = 250;
/** Room for the filter button in a header cell. */
const HEADER_PADDING = 4;
const defaultWidths: Record<CellType, number> = {
  text: 16,
  integer: 8,
  decimal: 14,
  date: 12,
  timestamp: 17,
};

const registers: Record<RegisterName, Register> = {
  farmers: farmersRegister,
  collections: collectionsRegister,
  ledger: ledgerRegister,
  dues: duesRegister,
  stock: stockRegister,
  trips: tripsRegister,
};

export function getRegisterQuery(name: RegisterName, { from, to }: DateRange): ExportQuery {
  const { query, orderBy } = registers[name];
  return { text: query, values: [from, to], orderBy };
}

function getSheetColumn({ header, type, width }: RegisterColumn, language: TemplateLanguage): SheetColumn {
  return {
    header: header[language],
    type,
    width: Math.max(width ?? defaultWidths[type], header[language].length + HEADER_PADDING),
  };
}

function getCellValue(
  { source, valueLabels }: RegisterColumn,
  row: RegisterRow,
  language: TemplateLanguage,
): CellValue {
  const value = typeof source === 'string' ? (row[source] ?? null) : source(row);
  return valueLabels?.[String(value)]?.[language] ?? value;
}

export async function createRegisterFile(
  transaction: Transaction,
  name: RegisterName,
  range: DateRange,
  language: TemplateLanguage,
): Promise<Buffer<ArrayBuffer>> {
  const { sheetName, columns } = registers[name];
  const query = getRegisterQuery(name, range);
  await assertRowCountPermitted(transaction, query);

  async function* iterateValueBatches(): AsyncGenerator<CellValue[][]> {
    for await (const rows of iterateRowBatches<RegisterRow>(transaction, query, BATCH_ROW_COUNT)) {
      yield rows.map((row) => columns.map((column) => getCellValue(column, row, language)));
    }
  }
  return collectFile(
    streamWorkbook({
      name: sheetName[language],
      columns: columns.map((column) => getSheetColumn(column, language)),
      rowBatches: iterateValueBatches(),
    }),
  );
}
