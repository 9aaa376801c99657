import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { SyncOperation } from '../../../../domain/sync/operation';
import { findRejectedItem, listHeldRepeats } from '../../../database/queue/rejectedItems';
import { findRow } from '../../../database/rows';
import type { SyncedTable } from '../../../database/tables/syncedTables';
import type { Failure } from '../../../services/api/apiTypes';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { useMemberSession } from '../hooks/useSession';

export interface EditedRow<Row> {
  /** The row's id, newly generated when the form creates a row. */
  id: string;
  /** Absent when the form creates a row. After a rejection, the values of the latest save replace the stored ones. */
  row?: Row;
  rejection?: Failure | null;
}

/** Loads what a create-or-edit form starts from. Without `rowId`, the form creates a row. */
export function useEditedRow<Table extends SyncedTable>(
  table: Table,
  saveOperation: SyncOperation,
  rowId: string | undefined,
): UseQueryResult<EditedRow<Table['$inferSelect']> | null> {
  const { createUuid } = useMemberSession();
  const [newRowId] = useState(createUuid);
  return useLocalQuery(['editedRow', saveOperation.table, rowId ?? newRowId], async (db) => {
    if (rowId === undefined) return { id: newRowId };
    const row = await findRow(db, table, rowId);
    const rejectedItem = await findRejectedItem(db, saveOperation, rowId);
    const latestSave = rejectedItem && ((await listHeldRepeats(db, rejectedItem)).at(-1) ?? rejectedItem);
    return row && { id: rowId, row: { ...row, ...latestSave?.payload }, rejection: rejectedItem?.last_error };
  });
}
