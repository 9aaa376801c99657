import type { SyncOperation } from '../../../domain/sync/operation';
import { getTimestampAfter } from '../../../domain/sync/timestamps';
import type { ServerRow, TableName } from '../../services/api/apiTypes';
import { findRow } from '../rows';
import type { Row } from '../tables/queueTables';
import { syncedTables } from '../tables/syncedTables';
import type { WriteContext } from '../writeContext';
import { enqueueItem } from './enqueueItem';
import { deleteItems } from './rebuildRows';
import { findRejectedItem, listHeldRepeats } from './rejectedItems';

interface Save<Name extends TableName, Payload extends { id: string; updated_at: string }> {
  table: Name;
  operation: SyncOperation<Payload>;
  fields: Omit<Payload, 'updated_at'> & { id: string };
  /** The values that the server gives the remaining columns of a new row. */
  creationDefaults: Omit<ServerRow<Name>, keyof Payload>;
  /** Columns that the server computes from `fields` on every save. */
  derivedFields?: Partial<ServerRow<Name>>;
  referencedRowIds?: string[];
}

/** Creates or edits a row's descriptive fields under last-write-wins. It replaces a rejected save of the same row. */
export async function enqueueSave<Name extends TableName, Payload extends { id: string; updated_at: string }>(
  context: WriteContext,
  {
    table: tableName,
    operation,
    fields,
    derivedFields,
    creationDefaults,
    referencedRowIds,
  }: Save<Name, Payload>,
): Promise<void> {
  const { db, now } = context;
  const row: Row | undefined = await findRow(db, syncedTables[tableName], fields.id);
  const payload = {
    ...fields,
    updated_at: getTimestampAfter(row?.updated_at as string | undefined, now),
  } as Payload;
  const isCreation = !row || row.sync_state === 'rejected';

  // The form started from the latest of the held saves, so this one takes their place too.
  const rejectedItem = await findRejectedItem(db, operation, fields.id);
  const heldSaves = rejectedItem ? await listHeldRepeats(db, rejectedItem) : [];
  await deleteItems(
    db,
    heldSaves.map((item) => item.id),
  );

  await enqueueItem(context, {
    operation,
    payload,
    changes: [
      {
        table: tableName,
        row_id: fields.id,
        kind: isCreation ? 'create' : 'update',
        fields: isCreation ? { ...creationDefaults, ...payload } : { ...derivedFields, ...payload },
      },
    ],
    referencedRowIds,
    replacedItemId: rejectedItem?.id,
  });
}
