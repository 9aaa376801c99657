export const stockMigration = `
  ALTER TABLE local_changes ADD COLUMN is_provisional INTEGER;
  ALTER TABLE collection_points ADD COLUMN lat REAL;
  ALTER TABLE collection_points ADD COLUMN lng REAL;
  ALTER TABLE collections ADD COLUMN trip_id TEXT;

  CREATE TABLE warehouses (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    name TEXT NOT NULL COLLATE NOCASE,
    capacity_kg INTEGER NOT NULL,
    lat REAL,
    lng REAL,
    archived INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE vehicles (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    name TEXT NOT NULL COLLATE NOCASE,
    driver_name TEXT,
    capacity_kg INTEGER,
    archived INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE buyers (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    name TEXT NOT NULL COLLATE NOCASE,
    phone TEXT,
    address TEXT,
    lat REAL,
    lng REAL,
    archived INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  );

  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    vehicle_id TEXT NOT NULL,
    vehicle_no TEXT NOT NULL,
    driver_name TEXT NOT NULL,
    origin TEXT NOT NULL,
    destination TEXT NOT NULL,
    origin_warehouse_id TEXT,
    origin_point_id TEXT,
    dest_warehouse_id TEXT,
    buyer_id TEXT,
    load TEXT NOT NULL,
    collection_ids TEXT NOT NULL,
    planned_date TEXT NOT NULL,
    status TEXT NOT NULL,
    status_events TEXT NOT NULL,
    weighed_load TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE INDEX trips_status ON trips (status, planned_date, updated_at);

  CREATE TABLE stock_movements (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    warehouse_id TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    commodity_id TEXT NOT NULL,
    commodity TEXT NOT NULL,
    grade TEXT NOT NULL,
    kind TEXT NOT NULL,
    qty_kg INTEGER NOT NULL,
    balance_kg INTEGER NOT NULL,
    collection_id TEXT,
    trip_id TEXT,
    buyer_id TEXT,
    sale_rate_per_kg INTEGER,
    reason TEXT,
    created_by TEXT NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE INDEX stock_movements_ledger ON stock_movements (warehouse_id, sequence);
  CREATE INDEX stock_movements_balance ON stock_movements (warehouse_id, commodity_id, grade, sequence);
  CREATE INDEX stock_movements_commodity ON stock_movements (warehouse_id, commodity_id, sequence, kind);
  CREATE INDEX stock_movements_kind ON stock_movements (warehouse_id, kind, sequence, commodity_id);
  CREATE INDEX stock_movements_time ON stock_movements (warehouse_id, created_at, sequence, commodity_id, kind);
  CREATE INDEX stock_movements_collection ON stock_movements (collection_id) WHERE collection_id IS NOT NULL;
  CREATE INDEX stock_movements_trip ON stock_movements (trip_id) WHERE trip_id IS NOT NULL;

  CREATE TABLE stock_allocations (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    movement_id TEXT NOT NULL,
    collection_id TEXT,
    qty_kg INTEGER NOT NULL,
    released INTEGER NOT NULL
  );
  CREATE INDEX stock_allocations_movement ON stock_allocations (movement_id);
  CREATE INDEX stock_allocations_collection ON stock_allocations (collection_id);
`;
