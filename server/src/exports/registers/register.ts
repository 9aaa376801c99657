import type { TemplateLanguage } from '../../farmerImport/createTemplate';
import type { CellType, CellValue } from '../xlsx/sheetXml';

export type Label = Record<TemplateLanguage, string>;
export type RegisterRow = Record<string, CellValue>;

export interface RegisterColumn {
  header: Label;
  type: CellType;
  /** The query column that holds the value, or a function that derives the value from the row. */
  source: string | ((row: RegisterRow) => CellValue);
  /** The words for the values of an enumeration. */
  valueLabels?: Record<string, Label>;
  /** In characters. The default follows from `type`. */
  width?: number;
}

export interface Register {
  sheetName: Label;
  /** A SELECT without ORDER BY. $1 and $2 are the first and the last business date. */
  query: string;
  orderBy: string;
  columns: RegisterColumn[];
}

/** SQL for the instants at which the range starts, inclusive, and ends, exclusive. */
export const RANGE_START = `($1::date::timestamp AT TIME ZONE 'Asia/Kolkata')`;
export const RANGE_END = `(($2::date + 1)::timestamp AT TIME ZONE 'Asia/Kolkata')`;

export const WIDE_COLUMN_WIDTH = 28;
