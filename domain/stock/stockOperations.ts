import { z } from 'zod';

import { createOptionalField, createTextField, idField, REASON_MAX_LENGTH, timestampField } from '../fields';
import { ratePerKgField } from '../gradeRate';
import { defineOperation, type PayloadOf } from '../sync/operation';
import { balanceField, stockLineSchema, stockLinesField } from './stockLine';

/** The most collections that one intake or one trip takes. */
export const MAX_COLLECTION_COUNT = 500;

export const collectionIdsField = z
  .array(idField)
  .max(MAX_COLLECTION_COUNT, 'too_many_items')
  .refine((ids) => new Set(ids).size === ids.length, 'duplicate_item');

const warehouseActionSchema = z.object({ id: idField, warehouse_id: idField, created_at: timestampField });

export const receiveCollectionsOperation = defineOperation({
  table: 'stock_movements',
  op: 'upsert',
  action: 'receive',
  permission: 'manageStock',
  payloadSchema: warehouseActionSchema.extend({
    collection_ids: collectionIdsField.min(1, 'required'),
    weighed_load: stockLinesField,
  }),
});
export type ReceivePayload = PayloadOf<typeof receiveCollectionsOperation>;

export const saleFields = {
  buyer_id: createOptionalField(idField),
  sale_rate_per_kg: createOptionalField(ratePerKgField),
};

export const dispatchStockOperation = defineOperation({
  table: 'stock_movements',
  op: 'upsert',
  action: 'dispatch',
  permission: 'manageStock',
  payloadSchema: warehouseActionSchema.extend({ ...stockLineSchema.shape, ...saleFields }),
});
export type DispatchPayload = PayloadOf<typeof dispatchStockOperation>;

/** `qty_kg` is the difference for `decrease` and `increase`, and the new balance for `count`. */
export const adjustmentMethods = ['count', 'decrease', 'increase'] as const;
export type AdjustmentMethod = (typeof adjustmentMethods)[number];

export const adjustmentFields = {
  method: z.enum(adjustmentMethods),
  qty_kg: balanceField,
  reason: createTextField(REASON_MAX_LENGTH),
};

export const adjustStockOperation = defineOperation({
  table: 'stock_movements',
  op: 'upsert',
  action: 'adjust',
  permission: 'manageStock',
  payloadSchema: warehouseActionSchema.extend({
    ...stockLineSchema.shape,
    ...adjustmentFields,
    /** The balance that a count saw; null for the other methods. */
    expected_balance_kg: balanceField.nullable(),
  }),
});
export type AdjustmentPayload = PayloadOf<typeof adjustStockOperation>;
