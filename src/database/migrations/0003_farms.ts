export const farmsMigration = `
  CREATE TABLE farms (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    farmer_id TEXT NOT NULL,
    name TEXT NOT NULL COLLATE NOCASE,
    survey_no TEXT,
    area_ha TEXT NOT NULL,
    centroid_lat REAL NOT NULL,
    centroid_lng REAL NOT NULL,
    assigned_to TEXT,
    created_by TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    boundary TEXT NOT NULL -- Last, so that reading another column skips its overflow pages.
  );
  CREATE INDEX farms_name ON farms (deleted, name, id, assigned_to, created_by, sync_state, area_ha);
  CREATE INDEX farms_farmer ON farms (farmer_id, deleted, name, id);
  CREATE INDEX farms_centroid ON farms (centroid_lat, centroid_lng);

  CREATE TABLE crop_seasons (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    farm_id TEXT NOT NULL,
    crop TEXT NOT NULL,
    variety TEXT,
    sowing_date TEXT NOT NULL,
    expected_harvest TEXT NOT NULL,
    expected_yield_kg INTEGER NOT NULL,
    status TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE INDEX crop_seasons_farm ON crop_seasons (farm_id, sowing_date);

  ALTER TABLE collections ADD COLUMN season_id TEXT;
  CREATE INDEX collections_season ON collections (season_id, collected_at) WHERE season_id IS NOT NULL;
`;
