import { z } from 'zod';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 200;

/** The server identifies the format by the content, because file pickers report unreliable media types. */
export const UPLOAD_MEDIA_TYPE = 'application/octet-stream';
export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const requiredImportFields = ['member_code', 'name', 'village'] as const;
export const importFields = [...requiredImportFields, 'phone', 'bank_last4'] as const;
export type ImportField = (typeof importFields)[number];

export function isRequiredField(field: ImportField): boolean {
  return requiredImportFields.some((requiredField) => requiredField === field);
}

export function buildFieldRecord<Value>(getValue: (field: ImportField) => Value): Record<ImportField, Value> {
  return Object.fromEntries(importFields.map((field) => [field, getValue(field)])) as Record<
    ImportField,
    Value
  >;
}

/** The zero-based column of each field, or null for a field that is not read. */
const columnMappingSchema = z.object(buildFieldRecord(() => z.int().nullable()));
export type ColumnMapping = z.output<typeof columnMappingSchema>;

const importColumnSchema = z.object({
  index: z.int(),
  header: z.string().describe('Empty when the column has no header'),
  samples: z.array(z.string()).describe('The first values, with long numbers masked'),
  holds_account_numbers: z.boolean().describe('Such a column can be mapped only to bank_last4'),
});
export type ImportColumn = z.output<typeof importColumnSchema>;

const rowIssueSchema = z.object({
  field: z.enum(importFields).nullable().describe('Null for an issue of the whole row'),
  reason: z.string(),
  value: z.string().describe('The text of the cell, with long numbers masked'),
});
export type RowIssue = z.output<typeof rowIssueSchema>;

const validRowSchema = z.object({
  row_number: z.int(),
  fields: z.object({
    member_code: z.string(),
    name: z.string(),
    village: z.string(),
    phone: z.string().nullable(),
    bank_last4: z.string().nullable(),
  }),
});
export type ValidRow = z.output<typeof validRowSchema>;

const invalidRowSchema = z.object({ row_number: z.int(), name: z.string(), issues: z.array(rowIssueSchema) });
export type InvalidRow = z.output<typeof invalidRowSchema>;

export const parsedFarmerFileSchema = z.object({
  sheets: z.array(z.object({ index: z.int(), name: z.string() })).describe('The sheets that have content'),
  sheet_index: z.int(),
  header_row_number: z.int().nullable(),
  columns: z.array(importColumnSchema),
  mapping: columnMappingSchema,
  ambiguous_fields: z.array(z.enum(importFields)).describe('Unmapped, because several headers match'),
  valid_rows: z.array(validRowSchema).describe('Empty until every required field is mapped'),
  invalid_rows: z.array(invalidRowSchema),
});
export type ParsedFarmerFile = z.output<typeof parsedFarmerFileSchema>;

/** The user's choices, which override detection. */
export interface ParseOptions {
  sheetIndex?: number;
  mapping?: ColumnMapping;
}

export function isMappingComplete(mapping: ColumnMapping): boolean {
  return requiredImportFields.every((field) => mapping[field] !== null);
}

export interface MappingIssue {
  field: ImportField;
  reason: 'required' | 'column_not_found' | 'column_repeated' | 'column_holds_accounts';
}

export function listMappingIssues(mapping: ColumnMapping, columns: ImportColumn[]): MappingIssue[] {
  return importFields.flatMap((field): MappingIssue[] => {
    const columnIndex = mapping[field];
    if (columnIndex === null) return isRequiredField(field) ? [{ field, reason: 'required' }] : [];
    const column = columns.find(({ index }) => index === columnIndex);
    if (!column) return [{ field, reason: 'column_not_found' }];
    if (column.holds_account_numbers && field !== 'bank_last4')
      return [{ field, reason: 'column_holds_accounts' }];
    const isRepeated = importFields.some((other) => other !== field && mapping[other] === columnIndex);
    return isRepeated ? [{ field, reason: 'column_repeated' }] : [];
  });
}
