import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { SyncOperation } from '../../../../domain/sync/operation';
import { findRejectedItem } from '../../../database/queue/rejectedItems';
import { findRow } from '../../../database/rows';
import type { SyncedTable } from '../../../database/tables/syncedTables';
import type { Failure } from '../../../services/api/apiTypes';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { useMemberSession } from '../hooks/useSession';

export interface EditedRow<Row> {
  /** The row's id, newly generated when the form creates a row. */
  id: string;
  /** Absent when the form creates a row. The values of a rejected save replace the stored ones. */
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
    return (
      row && { id: rowId, row: { ...row, ...rejectedItem?.payload }, rejection: rejectedItem?.last_error }
    );
  });
}
