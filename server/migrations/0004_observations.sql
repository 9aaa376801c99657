-- Up Migration

CREATE TABLE observations (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  farm_id uuid NOT NULL,
  season_id uuid,
  type text NOT NULL CHECK (type IN ('pest', 'disease', 'growth', 'water', 'other')),
  severity integer NOT NULL CHECK (severity BETWEEN 1 AND 5),
  note text NOT NULL,
  -- The photos that were taken, and the paths of those that have been uploaded.
  photo_ids uuid[] NOT NULL CHECK (cardinality(photo_ids) <= 5),
  photo_paths text[] NOT NULL DEFAULT '{}',
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  observed_at timestamptz NOT NULL,
  author_id uuid NOT NULL DEFAULT get_member_id(),
  PRIMARY KEY (org_id, id),
  CHECK ((lat IS NULL) = (lng IS NULL)),
  FOREIGN KEY (org_id, farm_id) REFERENCES farms,
  FOREIGN KEY (org_id, farm_id, season_id) REFERENCES crop_seasons (org_id, farm_id, id),
  FOREIGN KEY (org_id, author_id) REFERENCES members
);
CREATE INDEX ON observations (org_id, farm_id);
CALL register_synced_table('observations');
CREATE POLICY read_rows ON observations FOR SELECT USING (EXISTS (SELECT FROM managed_farms WHERE managed_farms.id = farm_id));
-- The author can finish uploading photos after the farm has been reassigned.
CREATE POLICY read_for_upload ON observations FOR SELECT
  USING ((SELECT get_app_setting('is_photo_upload')) = 'true' AND author_id = (SELECT get_member_id()));
CREATE POLICY insert_rows ON observations FOR INSERT
  WITH CHECK (author_id = get_member_id() AND EXISTS (SELECT FROM managed_farms WHERE managed_farms.id = farm_id));
CREATE POLICY update_rows ON observations FOR UPDATE
  USING (has_role('admin') OR author_id = get_member_id());
GRANT UPDATE (photo_paths, change_version) ON observations TO kothar_app;
