import type { Row, RowFields, SyncItem } from '../tables/queueTables';

export interface QueuedChange {
  kind: 'create' | 'update';
  fields: RowFields;
  status: SyncItem['status'];
}

function isSuperseded(fields: RowFields, row: Row): boolean {
  return (
    typeof fields.updated_at === 'string' &&
    typeof row.updated_at === 'string' &&
    fields.updated_at < row.updated_at
  );
}

/**
 * Computes the row that screens show: the server's copy with the queued changes applied in order.
 * A rejected update is rolled back. A rejected creation stays visible, so that it can be corrected.
 */
export function projectRow(serverCopy: Row | null, changes: readonly QueuedChange[]): Row | null {
  let row = serverCopy;
  let isCreationRejected = false;

  for (const { kind, fields, status } of changes) {
    if (kind === 'create' && !row) {
      row = fields as Row;
      isCreationRejected = status === 'rejected';
    } else if (kind === 'update' && row && status !== 'rejected' && !isSuperseded(fields, row)) {
      row = { ...row, ...fields };
    }
  }

  if (!row) return null;
  if (isCreationRejected) return { ...row, sync_state: 'rejected' };
  return { ...row, sync_state: changes.some((change) => change.status === 'pending') ? 'pending' : 'synced' };
}
