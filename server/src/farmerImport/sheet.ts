import { DomainError } from '../../../domain/errors';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../../../domain/farmerImport/importFile';

/** The header is one of the first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

export interface Cell {
  /** Trimmed. */
  text: string;
  /** CSV cells are `untyped`. */
  type: 'text' | 'number' | 'date' | 'untyped';
}

export const EMPTY_CELL: Cell = { text: '', type: 'text' };

export interface SheetRow {
  /** As a spreadsheet shows it: one-based, and counting empty rows. */
  rowNumber: number;
  /** Ends with a non-empty cell. */
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Only the non-empty rows. */
  rows: SheetRow[];
}

export function createTooManyRowsError(): DomainError {
  return new DomainError('import_too_many_rows', { max_row_count: MAX_ROW_COUNT });
}

export function createTooManyColumnsError(): DomainError {
  return new DomainError('import_too_many_columns', { max_column_count: MAX_COLUMN_COUNT });
}
