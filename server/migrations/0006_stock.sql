-- Up Migration

ALTER TABLE collection_points
  ADD COLUMN lat double precision,
  ADD COLUMN lng double precision,
  ADD CHECK ((lat IS NULL) = (lng IS NULL));
GRANT UPDATE (lat, lng) ON collection_points TO kothar_app;

CREATE TABLE warehouses (
  org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organisations,
  id uuid NOT NULL,
  name text NOT NULL,
  capacity_kg numeric(12, 2) NOT NULL CHECK (capacity_kg > 0),
  lat double precision,
  lng double precision,
  archived boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE UNIQUE INDEX warehouses_name_key ON warehouses (org_id, lower(name));
CALL register_synced_table('warehouses');
CREATE POLICY read_rows ON warehouses FOR SELECT USING (true);
CREATE POLICY write_rows ON warehouses USING (has_role('admin'));
GRANT UPDATE (name, capacity_kg, lat, lng, archived, updated_at) ON warehouses TO kothar_app;

CREATE TABLE vehicles (
  org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organisations,
  id uuid NOT NULL,
  name text NOT NULL,
  driver_name text,
  capacity_kg numeric(12, 2) CHECK (capacity_kg > 0),
  archived boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE UNIQUE INDEX vehicles_name_key ON vehicles (org_id, lower(name));
CALL register_synced_table('vehicles');
CREATE POLICY read_rows ON vehicles FOR SELECT USING (true);
CREATE POLICY write_rows ON vehicles USING (has_role('admin'));
GRANT UPDATE (name, driver_name, capacity_kg, archived, updated_at) ON vehicles TO kothar_app;

CREATE TABLE buyers (
  org_id uuid NOT NULL DEFAULT get_org_id() REFERENCES organisations,
  id uuid NOT NULL,
  name text NOT NULL,
  phone text,
  address text,
  lat double precision,
  lng double precision,
  archived boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE UNIQUE INDEX buyers_name_key ON buyers (org_id, lower(name));
CALL register_synced_table('buyers');
CREATE POLICY read_rows ON buyers FOR SELECT USING (true);
CREATE POLICY write_rows ON buyers USING (has_role('admin'));
GRANT UPDATE (name, phone, address, lat, lng, archived, updated_at) ON buyers TO kothar_app;

-- For rules that compare the old row with the new one, which a policy cannot do.
CREATE FUNCTION refuse_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE insufficient_privilege USING MESSAGE = format('permission denied by trigger %s', TG_NAME);
END $$;

CREATE TABLE trips (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  vehicle_no text NOT NULL,
  driver_name text NOT NULL,
  origin text NOT NULL,
  destination text NOT NULL,
  origin_warehouse_id uuid,
  origin_point_id uuid,
  dest_warehouse_id uuid,
  buyer_id uuid,
  load jsonb NOT NULL,
  collection_ids uuid[] NOT NULL,
  planned_date date NOT NULL,
  status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'loaded', 'in_transit', 'delivered', 'cancelled')),
  status_events jsonb NOT NULL DEFAULT '[]',
  weighed_load jsonb NOT NULL DEFAULT '[]',
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  CHECK (num_nonnulls(origin_warehouse_id, origin_point_id) = 1),
  CHECK (num_nonnulls(dest_warehouse_id, buyer_id) = 1),
  CHECK (origin_warehouse_id <> dest_warehouse_id),
  FOREIGN KEY (org_id, vehicle_id) REFERENCES vehicles,
  FOREIGN KEY (org_id, origin_warehouse_id) REFERENCES warehouses,
  FOREIGN KEY (org_id, origin_point_id) REFERENCES collection_points,
  FOREIGN KEY (org_id, dest_warehouse_id) REFERENCES warehouses,
  FOREIGN KEY (org_id, buyer_id) REFERENCES buyers
);
CALL register_synced_table('trips');
CREATE POLICY read_rows ON trips FOR SELECT USING ((SELECT has_role('warehouse', 'logistics')));
CREATE POLICY insert_rows ON trips FOR INSERT WITH CHECK (has_role('logistics') AND status = 'planned');
CREATE POLICY update_rows ON trips FOR UPDATE
  USING (has_role('logistics') AND status NOT IN ('delivered', 'cancelled'))
  WITH CHECK (has_role('logistics'));
GRANT UPDATE (
  vehicle_id, vehicle_no, driver_name, origin, destination, origin_warehouse_id, origin_point_id, dest_warehouse_id,
  buyer_id, load, collection_ids, planned_date, status, status_events, weighed_load, updated_at
) ON trips TO kothar_app;
CREATE TRIGGER protect_loaded_plan
  BEFORE UPDATE OF origin_warehouse_id, origin_point_id, dest_warehouse_id, buyer_id, load, collection_ids ON trips
  FOR EACH ROW WHEN (OLD.status <> 'planned') EXECUTE FUNCTION refuse_update();

-- Set from loading on, and cleared when the trip is cancelled.
ALTER TABLE collections
  ADD COLUMN trip_id uuid,
  ADD FOREIGN KEY (org_id, trip_id) REFERENCES trips,
  ADD CHECK (status <> 'void' OR trip_id IS NULL);
CREATE POLICY move_rows ON collections FOR UPDATE USING ((SELECT has_role('warehouse', 'logistics')) AND status <> 'void');
GRANT UPDATE (trip_id) ON collections TO kothar_app;
-- PostgreSQL accepts the USING of one policy with the WITH CHECK of another, so move_rows and void_rows together
-- would let a member with both roles void a collection that is in stock or on a trip.
CREATE TRIGGER protect_moved_collection BEFORE UPDATE ON collections FOR EACH ROW
  WHEN (
    (NEW.status IN ('recorded', 'void') AND OLD.status IN ('in_warehouse', 'dispatched'))
    OR (NEW.status = 'void' AND OLD.trip_id IS NOT NULL)
  )
  EXECUTE FUNCTION refuse_update();

-- Append-only: there is no UPDATE grant.
CREATE TABLE stock_movements (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL,
  warehouse_id uuid NOT NULL,
  -- The order of posting within the warehouse. created_at is the device's time, which may be earlier.
  sequence integer NOT NULL,
  commodity_id uuid NOT NULL,
  commodity text NOT NULL,
  grade grade NOT NULL,
  kind text NOT NULL,
  qty_kg numeric(12, 2) NOT NULL,
  -- The balance of the warehouse, commodity and grade after this movement.
  balance_kg numeric(14, 2) NOT NULL CHECK (balance_kg >= 0),
  collection_id uuid,
  trip_id uuid,
  buyer_id uuid,
  sale_rate_per_kg numeric(10, 2) CHECK (sale_rate_per_kg > 0),
  reason text,
  created_by uuid NOT NULL DEFAULT get_member_id(),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, warehouse_id, sequence),
  UNIQUE (org_id, collection_id),
  CHECK (CASE kind
    WHEN 'receipt' THEN qty_kg > 0 AND collection_id IS NOT NULL AND trip_id IS NULL
    WHEN 'dispatch' THEN qty_kg < 0 AND trip_id IS NULL
    WHEN 'adjustment' THEN qty_kg <> 0 AND reason IS NOT NULL
    WHEN 'transfer_in' THEN qty_kg > 0 AND trip_id IS NOT NULL
    WHEN 'transfer_out' THEN qty_kg < 0 AND trip_id IS NOT NULL
    ELSE false
  END),
  FOREIGN KEY (org_id, warehouse_id) REFERENCES warehouses,
  FOREIGN KEY (org_id, commodity_id) REFERENCES commodities,
  FOREIGN KEY (org_id, collection_id) REFERENCES collections,
  FOREIGN KEY (org_id, trip_id) REFERENCES trips,
  FOREIGN KEY (org_id, buyer_id) REFERENCES buyers,
  FOREIGN KEY (org_id, created_by) REFERENCES members
);
CREATE INDEX ON stock_movements (org_id, warehouse_id, commodity_id, grade, sequence);
CREATE INDEX ON stock_movements (org_id, trip_id) WHERE trip_id IS NOT NULL;
CALL register_synced_table('stock_movements');
CREATE POLICY read_rows ON stock_movements FOR SELECT USING ((SELECT has_role('warehouse', 'logistics')));
CREATE POLICY insert_rows ON stock_movements FOR INSERT WITH CHECK (
  created_by = get_member_id() AND has_role(CASE WHEN trip_id IS NULL THEN 'warehouse' ELSE 'logistics' END)
);

-- The part of an inbound movement that came from one collection, or from none. Devices do not pull lots.
CREATE TABLE stock_lots (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id bigint GENERATED ALWAYS AS IDENTITY,
  movement_id uuid NOT NULL,
  warehouse_id uuid NOT NULL,
  commodity_id uuid NOT NULL,
  grade grade NOT NULL,
  collection_id uuid,
  -- True for the lot with which the collection entered stock, and false after a transfer.
  is_intake boolean NOT NULL,
  qty_kg numeric(12, 2) NOT NULL CHECK (qty_kg > 0),
  remaining_kg numeric(12, 2) NOT NULL CHECK (remaining_kg BETWEEN 0 AND qty_kg),
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, movement_id) REFERENCES stock_movements,
  FOREIGN KEY (org_id, collection_id) REFERENCES collections
);
CREATE INDEX ON stock_lots (org_id, warehouse_id, commodity_id, grade, id) WHERE remaining_kg > 0;
CALL isolate_table('stock_lots');
CREATE POLICY access_rows ON stock_lots USING ((SELECT has_role('warehouse', 'logistics')));
GRANT SELECT, INSERT, UPDATE (remaining_kg) ON stock_lots TO kothar_app;

-- What an outgoing movement drew from one lot.
CREATE TABLE stock_allocations (
  org_id uuid NOT NULL DEFAULT get_org_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  movement_id uuid NOT NULL,
  lot_id bigint NOT NULL,
  collection_id uuid,
  qty_kg numeric(12, 2) NOT NULL CHECK (qty_kg > 0),
  -- True once the movement's trip is cancelled.
  released boolean NOT NULL DEFAULT false,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, movement_id, lot_id),
  FOREIGN KEY (org_id, movement_id) REFERENCES stock_movements,
  FOREIGN KEY (org_id, lot_id) REFERENCES stock_lots,
  FOREIGN KEY (org_id, collection_id) REFERENCES collections
);
CALL register_synced_table('stock_allocations');
CREATE POLICY read_rows ON stock_allocations FOR SELECT USING ((SELECT has_role('warehouse', 'logistics')));
CREATE POLICY insert_rows ON stock_allocations FOR INSERT WITH CHECK ((SELECT has_role('warehouse', 'logistics')));
CREATE POLICY release_rows ON stock_allocations FOR UPDATE USING ((SELECT has_role('logistics'))) WITH CHECK (released);
GRANT UPDATE (released) ON stock_allocations TO kothar_app;
