export const importErrorMessages = {
  import_file_empty: 'The file has no data rows',
  import_file_unsupported: 'The file is neither CSV nor an intact, unencrypted XLSX workbook',
  import_encoding_unsupported: 'The CSV file is not valid UTF-8',
  import_quote_unbalanced: 'A quoted CSV field that starts in row_number is not closed',
  import_file_too_large: 'The file exceeds max_megabytes',
  import_content_too_large: 'The workbook exceeds the decompressed size limit or the cell limit',
  import_too_many_rows: 'The sheet has more than max_row_count data rows',
  import_too_many_columns: 'The sheet has values beyond column max_column_count',
} as const;
