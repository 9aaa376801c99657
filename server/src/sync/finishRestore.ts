import type { Pool } from 'pg';

import { runOwnerTransaction } from '../database/runOwnerTransaction';
import { applySettings } from '../database/transaction';

const DEVICE_INDEX_ORIGIN_MS = Date.parse('2026-01-01T00:00:00Z');
const MIN_SKIPPED_DEVICE_COUNT = 1000;

/**
 * Gives each organisation a new sync epoch, and moves its short id allocator past the sign-ins that the
 * backup lacks. The next index is the number of seconds since a fixed date: an offset from the backup's
 * count would repeat when one backup is restored twice. Returns the number of organisations.
 */
export function finishRestore(pool: Pool, now: Date): Promise<number> {
  const minimumDeviceIndex = Math.floor((now.getTime() - DEVICE_INDEX_ORIGIN_MS) / 1000);
  return runOwnerTransaction(pool, async (transaction) => {
    const { rows: organisations } = await transaction.query<{ id: string }>('SELECT id FROM organisations');
    for (const { id } of organisations) {
      await applySettings(transaction, { org_id: id });
      await transaction.query(
        `UPDATE organisation_counters SET
           sync_epoch = gen_random_uuid(),
           device_count = greatest(device_count + $2, $3),
           lost_device_indexes =
             lost_device_indexes + multirange(int8range(device_count, greatest(device_count + $2, $3)))
         WHERE org_id = $1`,
        [id, MIN_SKIPPED_DEVICE_COUNT, minimumDeviceIndex],
      );
    }
    return organisations.length;
  });
}
