export const observationsMigration = `
  CREATE TABLE observations (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    farm_id TEXT NOT NULL,
    season_id TEXT,
    type TEXT NOT NULL,
    severity INTEGER NOT NULL,
    note TEXT NOT NULL,
    photo_ids TEXT NOT NULL,
    photo_paths TEXT NOT NULL,
    lat REAL,
    lng REAL,
    accuracy_m REAL,
    observed_at TEXT NOT NULL,
    author_id TEXT NOT NULL
  );
  CREATE INDEX observations_time ON observations (observed_at, type, severity, sync_state);
  CREATE INDEX observations_farm ON observations (farm_id, observed_at);
`;
