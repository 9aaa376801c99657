-- Up Migration

-- Every request runs as kothar_app, so that policies apply even when DATABASE_URL names a superuser.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'kothar_app') THEN
    CREATE ROLE kothar_app NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL; -- Roles are cluster-wide: a concurrent migration of another database created it.
END $$;

DO $$
BEGIN
  IF NOT pg_has_role('kothar_app', CASE WHEN current_setting('server_version_num')::int >= 160000 THEN 'SET' ELSE 'MEMBER' END) THEN
    GRANT kothar_app TO CURRENT_USER;
  END IF;
END $$;

-- A transaction-local setting reads as '' after its transaction ends.
CREATE FUNCTION get_app_setting(setting_name text) RETURNS text LANGUAGE sql STABLE
  RETURN nullif(current_setting('app.' || setting_name, true), '');

CREATE FUNCTION get_org_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN get_app_setting('org_id')::uuid;

CREATE FUNCTION get_member_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN get_app_setting('member_id')::uuid;

-- True for a member who holds one of role_names, and always for an admin.
CREATE FUNCTION has_role(VARIADIC role_names text[]) RETURNS boolean LANGUAGE sql STABLE
  RETURN coalesce(string_to_array(get_app_setting('roles'), ',') && (role_names || 'admin'::text), false);

-- A write without the organisation's version lock has no change_version and violates NOT NULL.
CREATE FUNCTION set_change_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_version := get_app_setting('change_version')::bigint;
  RETURN NEW;
END $$;

-- Confines a table to the transaction's organisation. The table's own policies then grant access by role.
CREATE PROCEDURE isolate_table(table_name text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', table_name);
  EXECUTE format('CREATE POLICY isolate_organisation ON %I AS RESTRICTIVE USING (org_id = (SELECT get_org_id()))', table_name);
END $$;

-- Isolates a table and adds the column, index and trigger that GET /changes relies on.
CREATE PROCEDURE register_synced_table(table_name text) LANGUAGE plpgsql AS $$
BEGIN
  CALL isolate_table(table_name);
  EXECUTE format('ALTER TABLE %I ADD COLUMN change_version bigint NOT NULL', table_name);
  EXECUTE format('CREATE INDEX ON %I (org_id, change_version, id)', table_name);
  EXECUTE format('CREATE TRIGGER set_change_version BEFORE INSERT OR UPDATE ON %I FOR EACH ROW EXECUTE FUNCTION set_change_version()', table_name);
  EXECUTE format('GRANT SELECT, INSERT ON %I TO kothar_app', table_name);
END $$;

CREATE TABLE organisations (
  id uuid PRIMARY KEY,
  org_id uuid GENERATED ALWAYS AS (id) STORED,
  name text NOT NULL,
  code text NOT NULL CONSTRAINT organisations_code_key UNIQUE,
  state text NOT NULL,
  district text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CALL register_synced_table('organisations');
CREATE POLICY read_rows ON organisations FOR SELECT USING (true);
CREATE POLICY insert_rows ON organisations FOR INSERT WITH CHECK (has_role('admin'));

CREATE TABLE organisation_counters (
  org_id uuid PRIMARY KEY DEFAULT get_org_id() REFERENCES organisations DEFERRABLE INITIALLY DEFERRED,
  change_version bigint NOT NULL DEFAULT 0,
  device_count integer NOT NULL DEFAULT 0
);
CALL isolate_table('organisation_counters');
CREATE POLICY access_rows ON organisation_counters USING (true);
GRANT SELECT, INSERT, UPDATE (change_version, device_count) ON organisation_counters TO kothar_app;

CREATE TABLE members (
  org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organisations,
  id uuid NOT NULL,
  auth_user_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  phone text NOT NULL CONSTRAINT members_phone_key UNIQUE,
  email text,
  name text NOT NULL,
  roles text[] NOT NULL CHECK (cardinality(roles) > 0 AND roles <@ '{admin,field,collector,warehouse,logistics}'),
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id)
);
CALL register_synced_table('members');
-- Sign-in finds a member by phone number before the organisation is known.
ALTER POLICY isolate_organisation ON members
  USING (org_id = (SELECT get_org_id()) OR phone = (SELECT get_app_setting('phone_number')))
  WITH CHECK (org_id = (SELECT get_org_id()));
CREATE POLICY read_rows ON members FOR SELECT USING (true);
CREATE POLICY insert_rows ON members FOR INSERT WITH CHECK (has_role('admin'));

CREATE TABLE otp_codes (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  member_id uuid NOT NULL DEFAULT get_member_id(),
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, member_id),
  FOREIGN KEY (org_id, member_id) REFERENCES members
);
CALL isolate_table('otp_codes');
CREATE POLICY access_own_rows ON otp_codes USING (member_id = get_member_id());
GRANT SELECT, INSERT, UPDATE, DELETE ON otp_codes TO kothar_app;

-- One row for each sign-in.
CREATE TABLE devices (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  member_id uuid NOT NULL DEFAULT get_member_id(),
  agent_short_id text NOT NULL,
  refresh_token_hash text NOT NULL UNIQUE,
  refresh_expires_at timestamptz NOT NULL,
  revoked_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, agent_short_id),
  FOREIGN KEY (org_id, member_id) REFERENCES members
);
CALL isolate_table('devices');
-- A refresh finds its device by token hash before the organisation is known.
ALTER POLICY isolate_organisation ON devices
  USING (org_id = (SELECT get_org_id()) OR refresh_token_hash = (SELECT get_app_setting('refresh_token_hash')))
  WITH CHECK (org_id = (SELECT get_org_id()));
CREATE POLICY find_by_refresh_token ON devices FOR SELECT USING (refresh_token_hash = get_app_setting('refresh_token_hash'));
CREATE POLICY access_own_rows ON devices USING (member_id = get_member_id());
GRANT SELECT, INSERT, UPDATE (refresh_expires_at, revoked_at) ON devices TO kothar_app;

-- The answer given to each sync item, so that a resend changes nothing.
CREATE TABLE sync_results (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  member_id uuid NOT NULL DEFAULT get_member_id(),
  item_id text NOT NULL,
  result json NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, member_id, item_id),
  FOREIGN KEY (org_id, member_id) REFERENCES members
);
CALL isolate_table('sync_results');
CREATE POLICY access_own_rows ON sync_results USING (member_id = (SELECT get_member_id()));
GRANT SELECT, INSERT ON sync_results TO kothar_app;

-- The layout that rate-limiter-flexible's PostgreSQL store expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
GRANT SELECT, INSERT, UPDATE ON rate_limits TO kothar_app;
