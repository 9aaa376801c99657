import { z } from 'zod';

import {
  archiveCollectionPointOperation,
  archiveCommodityOperation,
  saveCollectionPointOperation,
  saveCommodityOperation,
} from '../../../domain/referenceData';
import { createSaveHandler, createUpdateHandler } from '../sync/commonHandlers';
import type { SyncTable } from '../sync/syncTable';

export const referenceRowSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  archived: z.boolean(),
  updated_at: z.iso.datetime(),
});
export type ReferenceRow = z.output<typeof referenceRowSchema>;

export const coordinateColumns = { lat: z.number().nullable(), lng: z.number().nullable() };

export const commoditiesTable: SyncTable = {
  name: 'commodities',
  rowSchema: referenceRowSchema.extend({ icon: z.string() }).meta({ id: 'Commodity' }),
  handlers: [createSaveHandler(saveCommodityOperation), createUpdateHandler(archiveCommodityOperation)],
  uniqueConstraintErrors: { commodities_name_key: 'duplicate_name' },
};

export const collectionPointsTable: SyncTable = {
  name: 'collection_points',
  rowSchema: referenceRowSchema.extend(coordinateColumns).meta({ id: 'CollectionPoint' }),
  handlers: [
    createSaveHandler(saveCollectionPointOperation),
    createUpdateHandler(archiveCollectionPointOperation),
  ],
  uniqueConstraintErrors: { collection_points_name_key: 'duplicate_name' },
};
