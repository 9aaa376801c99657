/** Rows are rebuilt from `server_copies` and `local_changes`, so the collections in them get the new columns too. */
export const deductionsMigration = `
  ALTER TABLE commodities ADD COLUMN tare_per_bag_kg INTEGER;
  ALTER TABLE commodities ADD COLUMN handling_per_bag INTEGER;
  ALTER TABLE commodities ADD COLUMN moisture_limit_percent INTEGER;
  ALTER TABLE commodities ADD COLUMN deduction_percent_per_point INTEGER;
  ALTER TABLE commodities ADD COLUMN deductions_updated_at TEXT;

  ALTER TABLE collections ADD COLUMN handling_per_bag INTEGER;
  ALTER TABLE collections ADD COLUMN moisture_limit_percent INTEGER;
  ALTER TABLE collections ADD COLUMN deduction_percent_per_point INTEGER;
  ALTER TABLE collections ADD COLUMN moisture_percent INTEGER;
  ALTER TABLE collections ADD COLUMN moisture_deduction INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE collections ADD COLUMN handling_charge INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE collections ADD COLUMN net_payable INTEGER NOT NULL DEFAULT 0;
  UPDATE collections SET net_payable = amount;

  UPDATE server_copies
  SET row = json_set(row, '$.moisture_deduction', '0.00', '$.handling_charge', '0.00', '$.net_payable', row ->> 'amount')
  WHERE "table" = 'collections' AND row ->> 'amount' IS NOT NULL;

  UPDATE local_changes
  SET fields = json_set(fields, '$.moisture_deduction', '0.00', '$.handling_charge', '0.00', '$.net_payable', fields ->> 'amount')
  WHERE "table" = 'collections' AND kind = 'create';
`;
