-- Up Migration

-- A term that is off is null.
ALTER TABLE commodities
  ADD COLUMN tare_per_bag_kg numeric(4, 2) CHECK (tare_per_bag_kg > 0),
  ADD COLUMN handling_per_bag numeric(6, 2) CHECK (handling_per_bag > 0),
  ADD COLUMN moisture_limit_percent numeric(5, 2) CHECK (moisture_limit_percent BETWEEN 0 AND 100),
  ADD COLUMN deduction_percent_per_point numeric(4, 2) CHECK (deduction_percent_per_point > 0),
  ADD COLUMN deductions_updated_at timestamptz,
  ADD CHECK ((moisture_limit_percent IS NULL) = (deduction_percent_per_point IS NULL));
GRANT UPDATE (tare_per_bag_kg, handling_per_bag, moisture_limit_percent, deduction_percent_per_point, deductions_updated_at)
  ON commodities TO kothar_app;

-- A receipt keeps the terms under which it was issued. None of these columns has an UPDATE grant.
ALTER TABLE collections
  ADD COLUMN handling_per_bag numeric(6, 2) CHECK (handling_per_bag > 0),
  ADD COLUMN moisture_limit_percent numeric(5, 2) CHECK (moisture_limit_percent BETWEEN 0 AND 100),
  ADD COLUMN deduction_percent_per_point numeric(4, 2) CHECK (deduction_percent_per_point > 0),
  ADD COLUMN moisture_percent numeric(5, 2) CHECK (moisture_percent BETWEEN 0 AND 100),
  ADD COLUMN moisture_deduction numeric(12, 2) NOT NULL DEFAULT 0,
  ADD COLUMN handling_charge numeric(12, 2) NOT NULL DEFAULT 0,
  ADD COLUMN net_payable numeric(12, 2) NOT NULL
    GENERATED ALWAYS AS (amount - moisture_deduction - handling_charge) STORED,
  ADD CHECK (num_nulls(moisture_limit_percent, deduction_percent_per_point, moisture_percent) IN (0, 3)),
  ADD CHECK (moisture_deduction = least(amount, round(
    amount * greatest(moisture_percent - moisture_limit_percent, 0) * coalesce(deduction_percent_per_point, 0) * 0.01, 2
  ))),
  ADD CHECK (handling_charge = least(amount - moisture_deduction, bags * coalesce(handling_per_bag, 0)));
