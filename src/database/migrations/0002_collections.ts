export const collectionsMigration = `
  CREATE TABLE commodities (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    name TEXT NOT NULL COLLATE NOCASE,
    icon TEXT NOT NULL,
    archived INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE collection_points (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    name TEXT NOT NULL COLLATE NOCASE,
    archived INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE grade_rates (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    commodity_id TEXT NOT NULL,
    commodity TEXT NOT NULL,
    grade TEXT NOT NULL,
    rate_per_kg INTEGER NOT NULL,
    valid_from TEXT NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE INDEX grade_rates_lookup ON grade_rates (commodity_id, grade, valid_from);

  CREATE TABLE farmers (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    name TEXT NOT NULL COLLATE NOCASE,
    phone TEXT,
    village TEXT NOT NULL COLLATE NOCASE,
    member_code TEXT NOT NULL COLLATE NOCASE,
    bank_last4 TEXT,
    created_by TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL
  );
  CREATE INDEX farmers_name ON farmers (deleted, name, id);
  CREATE INDEX farmers_member_code ON farmers (member_code);

  CREATE TABLE collections (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    receipt_no TEXT NOT NULL,
    farmer_id TEXT NOT NULL,
    commodity_id TEXT NOT NULL,
    commodity TEXT NOT NULL,
    collection_point_id TEXT NOT NULL,
    point_name TEXT NOT NULL,
    bags INTEGER NOT NULL,
    gross_kg INTEGER NOT NULL,
    tare_kg INTEGER NOT NULL,
    net_kg INTEGER NOT NULL,
    grade TEXT NOT NULL,
    grade_rate_id TEXT NOT NULL,
    rate_per_kg INTEGER NOT NULL,
    amount INTEGER NOT NULL,
    status TEXT NOT NULL,
    collected_at TEXT NOT NULL,
    lat REAL,
    lng REAL,
    agent_id TEXT NOT NULL,
    void_reason TEXT,
    updated_at TEXT NOT NULL,
    receipt_sequence INTEGER AS (CAST(substr(receipt_no, length(rtrim(receipt_no, '0123456789')) + 1) AS INTEGER))
  );
  CREATE INDEX collections_time ON collections (collected_at, status, sync_state, agent_id, net_kg, amount);
  CREATE INDEX collections_status ON collections (status, collected_at);
  CREATE INDEX collections_farmer ON collections (farmer_id, collected_at);
  CREATE INDEX collections_receipt_no ON collections (receipt_no);
  CREATE INDEX collections_receipt_sequence ON collections (receipt_sequence);

  CREATE TABLE review_flags (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    table_name TEXT NOT NULL,
    row_id TEXT NOT NULL,
    reason TEXT NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE INDEX review_flags_row ON review_flags (row_id);
`;
