-- Up Migration

-- Append-only: there is no UPDATE or DELETE grant.
CREATE TABLE ledger_entries (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  farmer_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('payment', 'advance', 'correction', 'reversal')),
  amount numeric(12, 2) NOT NULL CHECK (amount > 0),
  balance_change numeric(12, 2) NOT NULL CHECK (abs(balance_change) = amount),
  entry_date date NOT NULL,
  mode text CHECK (mode IN ('cash', 'bank_transfer', 'upi', 'cheque')),
  reference text,
  reason text,
  reversed_entry_id uuid,
  created_by uuid NOT NULL DEFAULT get_member_id(),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  CONSTRAINT ledger_entries_reversed_entry_key UNIQUE (org_id, reversed_entry_id),
  CHECK ((mode IS NOT NULL) = (kind IN ('payment', 'advance'))),
  CHECK ((reason IS NOT NULL) = (kind IN ('correction', 'reversal'))),
  CHECK ((reversed_entry_id IS NOT NULL) = (kind = 'reversal')),
  FOREIGN KEY (org_id, farmer_id) REFERENCES farmers,
  FOREIGN KEY (org_id, reversed_entry_id) REFERENCES ledger_entries,
  FOREIGN KEY (org_id, created_by) REFERENCES members
);
CREATE INDEX ON ledger_entries (org_id, farmer_id);
CALL register_synced_table('ledger_entries');
CALL audit_table('ledger_entries');
CREATE POLICY read_rows ON ledger_entries FOR SELECT USING ((SELECT has_role('admin')));
CREATE POLICY insert_rows ON ledger_entries FOR INSERT WITH CHECK (has_role('admin') AND created_by = get_member_id());

-- The payments and advances that have no reversal.
CREATE VIEW effective_payments WITH (security_invoker = true) AS
  SELECT * FROM ledger_entries entry
  WHERE kind IN ('payment', 'advance') AND NOT EXISTS (
    SELECT FROM ledger_entries reversal WHERE reversal.org_id = entry.org_id AND reversal.reversed_entry_id = entry.id
  );
GRANT SELECT ON effective_payments TO kothar_app;

CREATE INDEX collections_farmer_idx ON collections (org_id, farmer_id);
CREATE INDEX review_flags_row_idx ON review_flags (org_id, row_id);

-- Complete only for an admin, because the policy hides ledger_entries from other roles.
CREATE FUNCTION get_farmer_balance(target_farmer_id uuid) RETURNS numeric LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT coalesce(sum(net_payable), 0.00) FROM collections WHERE farmer_id = target_farmer_id AND status <> 'void')
    + (SELECT coalesce(sum(balance_change), 0.00) FROM ledger_entries WHERE farmer_id = target_farmer_id);
END $$;

-- A collector may void a receipt without knowing that it was paid. The check reads the ledger with the admin
-- role, and its only output is a flag, which the collector cannot read. An error rolls the setting back.
CREATE FUNCTION flag_void_after_payment() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  member_roles text := get_app_setting('roles');
BEGIN
  PERFORM set_config('app.roles', 'admin', true);
  INSERT INTO review_flags (table_name, row_id, reason)
  SELECT 'collections', NEW.id, 'voided_after_payment'
  WHERE EXISTS (
    SELECT FROM effective_payments
    WHERE farmer_id = NEW.farmer_id AND kind = 'payment' AND created_at >= NEW.collected_at
  ) AND get_farmer_balance(NEW.farmer_id) < 0;
  PERFORM set_config('app.roles', coalesce(member_roles, ''), true);
  RETURN NULL;
END $$;

CREATE TRIGGER flag_void_after_payment AFTER UPDATE OF status ON collections FOR EACH ROW
  WHEN (NEW.status = 'void' AND OLD.status <> 'void') EXECUTE FUNCTION flag_void_after_payment();
