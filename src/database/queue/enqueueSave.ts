import type { SyncOperation } from '../../../domain/sync/operation';
import { getTimestampAfter } from '../../../domain/sync/timestamps';
import type { ServerRow, TableName } from '../../services/api/apiTypes';
import { listRowsByIds } from '../rows';
import type { Row } from '../tables/queueTables';
import { syncedTables } from '../tables/syncedTables';
import type { WriteContext } from '../writeContext';
import { enqueueItems, type NewItem } from './enqueueItem';
import { deleteItems } from './rebuildRows';
import { listHeldRepeats, listRejectedItems } from './rejectedItems';

type TimestampedPayload = { id: string; updated_at: string };
type SavedFields<Payload> = Omit<Payload, 'updated_at'> & { id: string };

interface SaveOptions<Name extends TableName, Payload extends TimestampedPayload> {
  table: Name;
  operation: SyncOperation<Payload>;
  /** The values that the server gives the remaining columns of a new row. */
  creationDefaults: Omit<ServerRow<Name>, keyof Payload>;
  /** Columns that the server computes from the fields on every save. */
  derivedFields?: Partial<ServerRow<Name>>;
  referencedRowIds?: string[];
}

/** Creates or edits the descriptive fields of distinct rows, under last-write-wins. A save replaces a rejected one of its row. */
export async function enqueueSaves<Name extends TableName, Payload extends TimestampedPayload>(
  context: WriteContext,
  { table, operation, derivedFields, creationDefaults, referencedRowIds }: SaveOptions<Name, Payload>,
  fieldsOfRows: SavedFields<Payload>[],
): Promise<void> {
  const { db, now } = context;
  const rowIds = fieldsOfRows.map((fields) => fields.id);
  const rows: Row[] = await listRowsByIds(db, syncedTables[table], rowIds);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const rejectedItems = await listRejectedItems(db, operation, rowIds);
  // A form starts from the latest of the held saves, so the new save takes their place too.
  for (const rejectedItem of rejectedItems) {
    await deleteItems(
      db,
      (await listHeldRepeats(db, rejectedItem)).map((item) => item.id),
    );
  }

  const items = fieldsOfRows.map((fields): NewItem<Payload> => {
    const row = rowsById.get(fields.id);
    const payload = {
      ...fields,
      updated_at: getTimestampAfter(row?.updated_at as string | undefined, now),
    } as Payload;
    const change =
      !row || row.sync_state === 'rejected'
        ? { kind: 'create' as const, fields: { ...creationDefaults, ...payload } }
        : { kind: 'update' as const, fields: { ...derivedFields, ...payload } };
    return {
      operation,
      payload,
      changes: [{ ...change, table, row_id: fields.id }],
      referencedRowIds,
      replacedItemId: rejectedItems.find((item) => item.row_id === fields.id)?.id,
    };
  });
  await enqueueItems(context, items);
}

export function enqueueSave<Name extends TableName, Payload extends TimestampedPayload>(
  context: WriteContext,
  { fields, ...options }: SaveOptions<Name, Payload> & { fields: SavedFields<Payload> },
): Promise<void> {
  return enqueueSaves(context, options, [fields]);
}
