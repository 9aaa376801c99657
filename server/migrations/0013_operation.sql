-- Up Migration

-- A result is deleted once the device that sent its item can no longer resend it. Earlier results have no device.
ALTER TABLE sync_results ADD COLUMN device_id uuid;
ALTER TABLE sync_results ALTER COLUMN device_id SET DEFAULT get_app_setting('device_id')::uuid;
CREATE INDEX ON sync_results (device_id, created_at);
GRANT DELETE ON sync_results TO kothar_app;
