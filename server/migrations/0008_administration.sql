-- Up Migration

ALTER TABLE organisations ADD COLUMN updated_at timestamptz NOT NULL DEFAULT 'epoch';
CREATE POLICY update_rows ON organisations FOR UPDATE USING (has_role('admin'));
GRANT UPDATE (name, state, district, updated_at) ON organisations TO kothar_app;

ALTER TABLE members ADD COLUMN updated_at timestamptz NOT NULL DEFAULT 'epoch';
CREATE POLICY update_rows ON members FOR UPDATE USING (has_role('admin'));
GRANT UPDATE (name, phone, email, roles, active, updated_at) ON members TO kothar_app;

ALTER TABLE devices ADD COLUMN last_synced_at timestamptz, ADD COLUMN app_version text;
CREATE INDEX ON devices (org_id, member_id);
CREATE POLICY read_as_admin ON devices FOR SELECT USING (has_role('admin'));
CREATE POLICY update_as_admin ON devices FOR UPDATE USING (has_role('admin'));
GRANT UPDATE (last_synced_at, app_version) ON devices TO kothar_app;

ALTER TABLE review_flags ADD COLUMN reviewed boolean NOT NULL DEFAULT false;
CREATE POLICY update_rows ON review_flags FOR UPDATE USING (has_role('admin'));
GRANT UPDATE (reviewed) ON review_flags TO kothar_app;

-- Rejected items that the admin may accept, such as a receipt that a farmer holds.
CREATE TABLE rejected_records (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  member_id uuid NOT NULL DEFAULT get_member_id(),
  item_id text NOT NULL,
  table_name text NOT NULL,
  op text NOT NULL,
  action text NOT NULL,
  row_id uuid NOT NULL,
  payload jsonb NOT NULL,
  error jsonb NOT NULL,
  -- 'replaced': the member has since sent the item again, corrected or not.
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'accepted', 'dismissed', 'replaced')),
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, member_id, item_id),
  FOREIGN KEY (org_id, member_id) REFERENCES members
);
CALL register_synced_table('rejected_records');
-- A member reads their own, so that their device learns of an acceptance.
CREATE POLICY read_rows ON rejected_records FOR SELECT USING ((SELECT has_role('admin')) OR member_id = (SELECT get_member_id()));
CREATE POLICY insert_rows ON rejected_records FOR INSERT WITH CHECK (member_id = get_member_id() AND status = 'open');
CREATE POLICY decide_rows ON rejected_records FOR UPDATE USING (has_role('admin'));
CREATE POLICY replace_own_rows ON rejected_records FOR UPDATE
  USING (member_id = get_member_id() AND status = 'open') WITH CHECK (member_id = get_member_id() AND status = 'replaced');
GRANT UPDATE (status) ON rejected_records TO kothar_app;

-- Append-only: there is no UPDATE or DELETE grant. The member and device are null for an operator's command.
CREATE TABLE audit_entries (
  org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organisations,
  id bigint GENERATED ALWAYS AS IDENTITY,
  member_id uuid DEFAULT get_app_setting('actor_id')::uuid,
  device_id uuid DEFAULT get_app_setting('device_id')::uuid,
  table_name text NOT NULL,
  row_id uuid NOT NULL,
  row_label text,
  action text NOT NULL CHECK (action IN ('created', 'updated', 'superseded')),
  -- Objects with the changed columns alone, and their values as text.
  previous_values jsonb NOT NULL,
  new_values jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id)
);
CREATE INDEX ON audit_entries (org_id, row_id, id);
CREATE INDEX ON audit_entries (org_id, member_id, id);
CREATE INDEX ON audit_entries (org_id, table_name, id);
CREATE INDEX ON audit_entries (org_id, created_at);
CALL isolate_table('audit_entries');
CREATE POLICY read_rows ON audit_entries FOR SELECT USING ((SELECT has_role('admin')));
CREATE POLICY insert_rows ON audit_entries FOR INSERT
  WITH CHECK (member_id IS NOT DISTINCT FROM get_app_setting('actor_id')::uuid);
GRANT SELECT, INSERT ON audit_entries TO kothar_app;

-- Logs the columns of new_row that differ from old_row, if there are any.
CREATE FUNCTION write_audit_entry(target_table text, entry_action text, old_row jsonb, new_row jsonb) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO audit_entries (table_name, row_id, row_label, action, previous_values, new_values)
  -- A review decision is logged under the row that it is about.
  SELECT target_table, coalesce(new_row ->> 'row_id', new_row ->> 'id')::uuid,
    coalesce(new_row ->> 'receipt_no', new_row ->> 'name', new_row ->> 'crop', new_row ->> 'vehicle_no', new_row ->> 'commodity', new_row ->> 'agent_short_id',
      new_row -> 'payload' ->> 'receipt_no', new_row -> 'payload' ->> 'name',
      (SELECT receipt_no FROM collections WHERE id = (new_row ->> 'row_id')::uuid)),
    entry_action,
    coalesce(jsonb_object_agg(key, old_row ->> key) FILTER (WHERE old_row IS NOT NULL), '{}'),
    jsonb_object_agg(key, value)
  FROM jsonb_each_text(new_row - '{org_id,id,change_version,updated_at,auth_user_id}'::text[])
  WHERE value IS DISTINCT FROM old_row ->> key
  HAVING count(*) > 0;
END $$;

CREATE FUNCTION audit_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM write_audit_entry(TG_TABLE_NAME, CASE TG_OP WHEN 'INSERT' THEN 'created' ELSE 'updated' END, to_jsonb(OLD), to_jsonb(NEW));
  RETURN NULL;
END $$;

CREATE PROCEDURE audit_table(table_name text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('CREATE TRIGGER audit_row_change AFTER INSERT OR UPDATE ON %I FOR EACH ROW EXECUTE FUNCTION audit_row_change()', table_name);
END $$;

CALL audit_table('organisations');
CALL audit_table('members');
CALL audit_table('commodities');
CALL audit_table('collection_points');
CALL audit_table('grade_rates');
CALL audit_table('farmers');
CALL audit_table('collections');
CALL audit_table('farms');
CALL audit_table('crop_seasons');
CALL audit_table('observations');
CALL audit_table('warehouses');
CALL audit_table('vehicles');
CALL audit_table('buyers');
CALL audit_table('trips');
CALL audit_table('stock_movements');

-- The admin's decisions are logged, and the creation of what they decide on is not.
CREATE TRIGGER audit_row_change AFTER UPDATE ON review_flags FOR EACH ROW EXECUTE FUNCTION audit_row_change();
CREATE TRIGGER audit_row_change AFTER UPDATE ON rejected_records FOR EACH ROW
  WHEN (NEW.status <> 'replaced') EXECUTE FUNCTION audit_row_change();
CREATE TRIGGER audit_row_change AFTER UPDATE ON devices FOR EACH ROW
  WHEN (OLD.revoked_at IS NULL AND NEW.revoked_at IS NOT NULL) EXECUTE FUNCTION audit_row_change();
