-- Up Migration

GRANT UPDATE (deleted) ON farmers TO kothar_app;

-- The change_version of the latest reassignment. A pull cycle that passes it ends with the member's farm ids.
ALTER TABLE organisation_counters ADD COLUMN farm_assignment_version bigint NOT NULL DEFAULT 0;
GRANT UPDATE (farm_assignment_version) ON organisation_counters TO kothar_app;

CREATE TABLE farms (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  farmer_id uuid NOT NULL,
  name text NOT NULL,
  survey_no text,
  boundary jsonb NOT NULL,
  area_ha numeric(8, 3) NOT NULL CHECK (area_ha BETWEEN 0.01 AND 500),
  centroid_lat double precision NOT NULL,
  centroid_lng double precision NOT NULL,
  assigned_to uuid,
  created_by uuid NOT NULL DEFAULT get_member_id(),
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, farmer_id) REFERENCES farmers,
  FOREIGN KEY (org_id, assigned_to) REFERENCES members,
  FOREIGN KEY (org_id, created_by) REFERENCES members
);
CALL register_synced_table('farms');
CREATE POLICY read_rows ON farms FOR SELECT
  USING ((SELECT has_role('collector')) OR ((SELECT has_role('field')) AND (SELECT get_member_id()) IN (assigned_to, created_by)));
CREATE POLICY insert_rows ON farms FOR INSERT
  WITH CHECK (has_role('field') AND created_by = get_member_id() AND (assigned_to IS NULL OR assigned_to = get_member_id()));
CREATE POLICY update_rows ON farms FOR UPDATE
  USING (has_role('admin') OR (has_role('field') AND get_member_id() IN (assigned_to, created_by)));
GRANT UPDATE (farmer_id, name, survey_no, boundary, area_ha, centroid_lat, centroid_lng, assigned_to, updated_at, deleted)
  ON farms TO kothar_app;

-- Grants are the same for every role and a policy cannot compare with the old row, so a trigger guards this column.
CREATE FUNCTION refuse_farm_assignment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE insufficient_privilege USING MESSAGE = 'Only an admin can change farms.assigned_to';
END $$;
CREATE TRIGGER guard_assignment BEFORE UPDATE ON farms FOR EACH ROW
  WHEN (NEW.assigned_to IS DISTINCT FROM OLD.assigned_to AND NOT has_role('admin'))
  EXECUTE FUNCTION refuse_farm_assignment();

-- The farms whose seasons and observations the member may write.
CREATE VIEW managed_farms WITH (security_invoker) AS
  SELECT id FROM farms
  WHERE (SELECT has_role('admin')) OR ((SELECT has_role('field')) AND (SELECT get_member_id()) IN (assigned_to, created_by));
GRANT SELECT ON managed_farms TO kothar_app;

CREATE TABLE crop_seasons (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  farm_id uuid NOT NULL,
  crop text NOT NULL,
  variety text,
  sowing_date date NOT NULL,
  expected_harvest date NOT NULL CHECK (expected_harvest > sowing_date),
  expected_yield_kg numeric(10, 2) NOT NULL CHECK (expected_yield_kg > 0),
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'sown', 'growing', 'harvested', 'abandoned')),
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, farm_id, id),
  FOREIGN KEY (org_id, farm_id) REFERENCES farms
);
CALL register_synced_table('crop_seasons');
CREATE POLICY read_rows ON crop_seasons FOR SELECT USING ((SELECT has_role('collector')));
CREATE POLICY access_managed_rows ON crop_seasons USING (EXISTS (SELECT FROM managed_farms WHERE managed_farms.id = farm_id));
-- A reassignment updates change_version alone, to deliver the farm's history to its new officer.
GRANT UPDATE (crop, variety, sowing_date, expected_harvest, expected_yield_kg, status, updated_at, change_version)
  ON crop_seasons TO kothar_app;

ALTER TABLE collections ADD COLUMN season_id uuid, ADD FOREIGN KEY (org_id, season_id) REFERENCES crop_seasons;
