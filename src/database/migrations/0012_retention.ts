export const retentionMigration = `
  ALTER TABLE sync_items ADD COLUMN replay_until TEXT;

  CREATE TABLE retained_items (
    sequence INTEGER PRIMARY KEY,
    retained_at TEXT NOT NULL,
    item TEXT NOT NULL,
    changes TEXT NOT NULL
  );
  CREATE INDEX retained_items_time ON retained_items (retained_at);
`;
