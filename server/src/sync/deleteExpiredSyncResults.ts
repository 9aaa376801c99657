import type { Transaction } from '../database/transaction';

/**
 * A device retains an applied item for 30 days, to resend it after a restore. Those days start at its next
 * completed pull, which can be up to 90 days (the lifetime of a refresh token) after the push.
 */
const RESULT_RETENTION_DAYS = 120;
/** Keeps one call short after a large import. Later calls delete the rest. */
const MAX_DELETED_ROW_COUNT = 2000;

/**
 * Deletes the results of the items that `deviceId` can no longer resend.
 * Their age is measured at the device's last sync, because a device that has been offline since a lost
 * response still resends the item, however late.
 */
export async function deleteExpiredSyncResults(transaction: Transaction, deviceId: string): Promise<void> {
  await transaction.query(
    `DELETE FROM sync_results WHERE item_id = ANY (ARRAY(
       SELECT item_id FROM sync_results
       WHERE device_id = $1
         AND created_at < (SELECT last_synced_at FROM devices WHERE id = $1) - make_interval(days => $2)
       LIMIT $3
     ))`,
    [deviceId, RESULT_RETENTION_DAYS, MAX_DELETED_ROW_COUNT],
  );
}
