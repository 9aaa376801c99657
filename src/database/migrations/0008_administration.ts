export const administrationMigration = `
  ALTER TABLE organisations ADD COLUMN updated_at TEXT NOT NULL DEFAULT '1970-01-01T00:00:00.000Z';
  ALTER TABLE members ADD COLUMN updated_at TEXT NOT NULL DEFAULT '1970-01-01T00:00:00.000Z';

  ALTER TABLE review_flags ADD COLUMN reviewed INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX review_flags_open ON review_flags (reviewed, created_at);

  CREATE TABLE rejected_records (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    position INTEGER NOT NULL,
    member_id TEXT NOT NULL,
    item_id TEXT NOT NULL,
    table_name TEXT NOT NULL,
    op TEXT NOT NULL,
    action TEXT NOT NULL,
    row_id TEXT NOT NULL,
    payload TEXT NOT NULL,
    error TEXT NOT NULL,
    status TEXT NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE INDEX rejected_records_status ON rejected_records (status, position);
  CREATE INDEX rejected_records_item ON rejected_records (item_id);
`;
