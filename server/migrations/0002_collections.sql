-- Up Migration

CREATE TABLE commodities (
  org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organisations,
  id uuid NOT NULL,
  name text NOT NULL,
  icon text NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE UNIQUE INDEX commodities_name_key ON commodities (org_id, lower(name));
CALL register_synced_table('commodities');
CREATE POLICY read_rows ON commodities FOR SELECT USING (true);
CREATE POLICY write_rows ON commodities USING (has_role('admin'));
GRANT UPDATE (name, icon, archived, updated_at) ON commodities TO kothar_app;

CREATE TABLE collection_points (
  org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organisations,
  id uuid NOT NULL,
  name text NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE UNIQUE INDEX collection_points_name_key ON collection_points (org_id, lower(name));
CALL register_synced_table('collection_points');
CREATE POLICY read_rows ON collection_points FOR SELECT USING (true);
CREATE POLICY write_rows ON collection_points USING (has_role('admin'));
GRANT UPDATE (name, archived, updated_at) ON collection_points TO kothar_app;

CREATE DOMAIN grade AS text CHECK (VALUE IN ('A', 'B', 'C'));

-- Append-only: there is no UPDATE grant.
CREATE TABLE grade_rates (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  commodity_id uuid NOT NULL,
  commodity text NOT NULL,
  grade grade NOT NULL,
  rate_per_kg numeric(10, 2) NOT NULL CHECK (rate_per_kg > 0),
  valid_from date NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, commodity_id) REFERENCES commodities
);
CREATE INDEX ON grade_rates (org_id, commodity_id, grade, valid_from);
CALL register_synced_table('grade_rates');
CREATE POLICY read_rows ON grade_rates FOR SELECT USING ((SELECT has_role('collector')));
CREATE POLICY insert_rows ON grade_rates FOR INSERT WITH CHECK (has_role('admin'));

CREATE TABLE farmers (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  name text NOT NULL,
  phone text,
  village text NOT NULL,
  member_code text NOT NULL,
  bank_last4 text CHECK (bank_last4 ~ '^[0-9]{4}$'),
  created_by uuid NOT NULL DEFAULT get_member_id(),
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, created_by) REFERENCES members
);
CREATE UNIQUE INDEX farmers_member_code_key ON farmers (org_id, lower(member_code)) WHERE NOT deleted;
CALL register_synced_table('farmers');
CREATE POLICY read_rows ON farmers FOR SELECT USING (true);
CREATE POLICY insert_rows ON farmers FOR INSERT WITH CHECK (has_role('field') AND created_by = get_member_id());
CREATE POLICY update_rows ON farmers FOR UPDATE USING (has_role('field'));
GRANT UPDATE (name, phone, village, member_code, bank_last4, updated_at) ON farmers TO kothar_app;

CREATE TABLE collections (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  receipt_no text NOT NULL,
  farmer_id uuid NOT NULL,
  commodity_id uuid NOT NULL,
  commodity text NOT NULL,
  collection_point_id uuid NOT NULL,
  point_name text NOT NULL,
  bags integer NOT NULL CHECK (bags BETWEEN 1 AND 1000),
  gross_kg numeric(10, 2) NOT NULL CHECK (gross_kg <= 20000),
  tare_kg numeric(10, 2) NOT NULL CHECK (tare_kg >= 0),
  net_kg numeric(10, 2) NOT NULL CHECK (net_kg > 0 AND net_kg = gross_kg - tare_kg),
  grade grade NOT NULL,
  grade_rate_id uuid NOT NULL,
  rate_per_kg numeric(10, 2) NOT NULL,
  amount numeric(12, 2) NOT NULL CHECK (amount = round(net_kg * rate_per_kg, 2)),
  status text NOT NULL DEFAULT 'recorded' CHECK (status IN ('recorded', 'in_warehouse', 'dispatched', 'void')),
  collected_at timestamptz NOT NULL,
  lat double precision,
  lng double precision,
  agent_id uuid NOT NULL DEFAULT get_member_id(),
  void_reason text CHECK ((void_reason IS NOT NULL) = (status = 'void')),
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  CONSTRAINT collections_receipt_no_key UNIQUE (org_id, receipt_no),
  CHECK ((lat IS NULL) = (lng IS NULL)),
  FOREIGN KEY (org_id, farmer_id) REFERENCES farmers,
  FOREIGN KEY (org_id, commodity_id) REFERENCES commodities,
  FOREIGN KEY (org_id, collection_point_id) REFERENCES collection_points,
  FOREIGN KEY (org_id, grade_rate_id) REFERENCES grade_rates,
  FOREIGN KEY (org_id, agent_id) REFERENCES members
);
CALL register_synced_table('collections');
CREATE POLICY read_rows ON collections FOR SELECT USING (true);
CREATE POLICY insert_rows ON collections FOR INSERT
  WITH CHECK (has_role('collector') AND agent_id = get_member_id() AND status = 'recorded');
CREATE POLICY void_rows ON collections FOR UPDATE
  USING (status = 'recorded' AND (has_role('admin') OR (has_role('collector') AND agent_id = get_member_id())))
  WITH CHECK (status = 'void' AND (has_role('admin') OR (has_role('collector') AND agent_id = get_member_id())));
-- Issued weights, rates and amounts have no UPDATE grant.
GRANT UPDATE (status, void_reason, updated_at) ON collections TO kothar_app;

-- Accepted records that the admin should look at.
CREATE TABLE review_flags (
  org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organisations,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  table_name text NOT NULL,
  row_id uuid NOT NULL,
  reason text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id)
);
CALL register_synced_table('review_flags');
CREATE POLICY read_rows ON review_flags FOR SELECT USING ((SELECT has_role('admin')));
CREATE POLICY insert_rows ON review_flags FOR INSERT WITH CHECK (get_member_id() IS NOT NULL);
