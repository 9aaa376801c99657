export const listIndexesMigration = `
  CREATE INDEX grade_rates_history ON grade_rates (commodity_id, valid_from);
  CREATE INDEX ledger_entries_reference ON ledger_entries (reference COLLATE NOCASE) WHERE reference IS NOT NULL;
`;
