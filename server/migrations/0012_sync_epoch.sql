-- Up Migration

-- Only the operator's finish-restore command changes these columns.
ALTER TABLE organisation_counters
  -- Random, so that restoring one backup twice gives two epochs.
  ADD COLUMN sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  -- The indexes that sign-ins after a restored backup may have had. Receipts carry their short ids.
  ADD COLUMN lost_device_indexes int8multirange NOT NULL DEFAULT '{}';
