import { z } from 'zod';

import {
  createTextField,
  idField,
  latitudeField,
  longitudeField,
  NAME_MAX_LENGTH,
  timestampField,
} from './fields';
import { defineOperation, type SyncOperation } from './sync/operation';

/** Reference data is archived, never deleted, because issued receipts refer to it. */
export function defineArchiveOperation(table: string): SyncOperation<{ id: string; archived: boolean }> {
  return defineOperation({
    table,
    op: 'upsert',
    action: 'archive',
    permission: 'manageSettings',
    payloadSchema: z.object({ id: idField, archived: z.boolean() }),
  });
}

/** An optional position. */
export const coordinateFields = {
  lat: latitudeField.nullable().default(null),
  lng: longitudeField.nullable().default(null),
};

export const commodityFieldsSchema = z.object({
  name: createTextField(NAME_MAX_LENGTH),
  /** Name of an illustration in the app. A name that the app does not know shows the default one. */
  icon: z.string().regex(/^[a-zA-Z]{1,30}$/, 'required'),
});

export const saveCommodityOperation = defineOperation({
  table: 'commodities',
  op: 'upsert',
  action: 'save',
  permission: 'manageSettings',
  payloadSchema: commodityFieldsSchema.extend({ id: idField, updated_at: timestampField }),
});
export const archiveCommodityOperation = defineArchiveOperation('commodities');

export const collectionPointFieldsSchema = z.object({
  name: createTextField(NAME_MAX_LENGTH),
  ...coordinateFields,
});

export const saveCollectionPointOperation = defineOperation({
  table: 'collection_points',
  op: 'upsert',
  action: 'save',
  permission: 'manageSettings',
  payloadSchema: collectionPointFieldsSchema.extend({ id: idField, updated_at: timestampField }),
});
export const archiveCollectionPointOperation = defineArchiveOperation('collection_points');
