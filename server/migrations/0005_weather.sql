-- Up Migration

-- One row for each forecast point. Forecasts belong to no organisation, and only the operator writes them.
CREATE TABLE weather_forecasts (
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  -- Consecutive hours in ascending order: [{"t", "temp_c", "rain_mm"}].
  hours json NOT NULL,
  last_hour_at timestamptz NOT NULL,
  PRIMARY KEY (lat, lng)
);
GRANT SELECT ON weather_forecasts TO kothar_app;

-- The operator lists the farms' forecast points one organisation at a time, so the tables' owner must be able
-- to list the organisations. kothar_app is not a member of the owner's role and still reads only its own.
ALTER POLICY isolate_organisation ON organisations
  USING (
    org_id = (SELECT get_org_id())
    OR (SELECT pg_has_role(relowner, 'USAGE') FROM pg_class WHERE oid = 'organisations'::regclass)
  )
  WITH CHECK (org_id = (SELECT get_org_id()));
