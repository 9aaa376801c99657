import { z } from 'zod';

import { collectionStatuses, getVoidError, voidCollectionOperation } from '../../../domain/collection';
import { grades } from '../../../domain/gradeRate';
import { getRow, updateRow } from '../database/rows';
import { receiptTermsColumns } from '../referenceData/referenceTables';
import { decimalSchema, defineHandler, type SyncTable } from '../sync/syncTable';
import { recordCollectionHandler } from './recordCollectionHandler';

const collectionSchema = z
  .object({
    id: z.uuid(),
    receipt_no: z.string(),
    farmer_id: z.uuid(),
    season_id: z.uuid().nullable(),
    commodity_id: z.uuid(),
    commodity: z.string(),
    collection_point_id: z.uuid(),
    point_name: z.string(),
    bags: z.int(),
    gross_kg: decimalSchema,
    tare_kg: decimalSchema,
    net_kg: decimalSchema,
    grade: z.enum(grades),
    grade_rate_id: z.uuid(),
    rate_per_kg: decimalSchema,
    amount: decimalSchema,
    ...receiptTermsColumns,
    moisture_percent: decimalSchema.nullable(),
    moisture_deduction: decimalSchema,
    handling_charge: decimalSchema,
    net_payable: decimalSchema,
    status: z.enum(collectionStatuses),
    collected_at: z.iso.datetime(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    agent_id: z.uuid(),
    void_reason: z.string().nullable(),
    trip_id: z.uuid().nullable(),
    updated_at: z.iso.datetime(),
  })
  .meta({ id: 'Collection' });
export type Collection = z.output<typeof collectionSchema>;

export const voidCollectionHandler = defineHandler({
  operation: voidCollectionOperation,
  async apply({ transaction, member, getCurrentTime }, payload) {
    const error = getVoidError(await getRow<Collection>(transaction, 'collections', payload.id), member);
    if (error) throw error;
    await updateRow(transaction, 'collections', { ...payload, status: 'void', updated_at: getCurrentTime() });
    return 'applied';
  },
});

export const collectionsTable: SyncTable = {
  name: 'collections',
  rowSchema: collectionSchema,
  handlers: [recordCollectionHandler, voidCollectionHandler],
  uniqueConstraintErrors: { collections_receipt_no_key: 'duplicate_receipt_number' },
};
