export const foundationMigration = `
  CREATE TABLE stored_values (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );

  CREATE TABLE sync_items (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL UNIQUE,
    "table" TEXT NOT NULL,
    op TEXT NOT NULL,
    action TEXT NOT NULL,
    row_id TEXT NOT NULL,
    payload TEXT NOT NULL,
    status TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    last_error TEXT,
    applied_version INTEGER,
    created_at TEXT NOT NULL
  );
  CREATE INDEX sync_items_status ON sync_items (status, position);
  CREATE INDEX sync_items_row ON sync_items (row_id);

  CREATE TABLE sync_item_dependencies (
    item_id TEXT NOT NULL REFERENCES sync_items ON DELETE CASCADE ON UPDATE CASCADE,
    depends_on_id TEXT NOT NULL REFERENCES sync_items ON DELETE CASCADE ON UPDATE CASCADE,
    PRIMARY KEY (item_id, depends_on_id)
  );
  CREATE INDEX sync_item_dependencies_target ON sync_item_dependencies (depends_on_id);

  CREATE TABLE local_changes (
    item_id TEXT NOT NULL REFERENCES sync_items ON DELETE CASCADE ON UPDATE CASCADE,
    "table" TEXT NOT NULL,
    row_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    fields TEXT NOT NULL,
    PRIMARY KEY (item_id, "table", row_id)
  );
  CREATE INDEX local_changes_row ON local_changes (row_id);

  CREATE TABLE server_copies (
    "table" TEXT NOT NULL,
    row_id TEXT NOT NULL,
    row TEXT,
    PRIMARY KEY ("table", row_id)
  );

  CREATE TABLE organisations (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    name TEXT NOT NULL,
    code TEXT NOT NULL,
    state TEXT NOT NULL,
    district TEXT NOT NULL,
    created_at TEXT NOT NULL
  );

  CREATE TABLE members (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    phone TEXT NOT NULL,
    email TEXT,
    name TEXT NOT NULL,
    roles TEXT NOT NULL,
    active INTEGER NOT NULL,
    created_at TEXT NOT NULL
  );
`;
