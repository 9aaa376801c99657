import { z } from 'zod';

import {
  archiveCollectionPointOperation,
  archiveCommodityOperation,
  saveCollectionPointOperation,
  saveCommodityOperation,
} from '../../../domain/referenceData';
import { createSaveHandler, createUpdateHandler } from '../sync/commonHandlers';
import { decimalSchema, type SyncTable } from '../sync/syncTable';
import { setDeductionTermsHandler } from './setDeductionTermsHandler';

export const referenceRowSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  archived: z.boolean(),
  updated_at: z.iso.datetime(),
});
export type ReferenceRow = z.output<typeof referenceRowSchema>;

export const coordinateColumns = { lat: z.number().nullable(), lng: z.number().nullable() };

export const receiptTermsColumns = {
  handling_per_bag: decimalSchema.nullable(),
  moisture_limit_percent: decimalSchema.nullable(),
  deduction_percent_per_point: decimalSchema.nullable(),
};

const commoditySchema = referenceRowSchema
  .extend({
    icon: z.string(),
    tare_per_bag_kg: decimalSchema.nullable(),
    ...receiptTermsColumns,
    deductions_updated_at: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Commodity' });
export type Commodity = z.output<typeof commoditySchema>;

export const commoditiesTable: SyncTable = {
  name: 'commodities',
  rowSchema: commoditySchema,
  handlers: [
    createSaveHandler(saveCommodityOperation),
    createUpdateHandler(archiveCommodityOperation),
    setDeductionTermsHandler,
  ],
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
