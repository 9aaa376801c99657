import { z } from 'zod';

import { grades } from '../../../domain/gradeRate';
import { movementKinds } from '../../../domain/stock/movement';
import { decimalSchema } from '../sync/syncTable';

export const stockLineRowSchema = z.object({
  commodity_id: z.uuid(),
  commodity: z.string(),
  grade: z.enum(grades),
  qty_kg: decimalSchema,
});

export const stockMovementSchema = stockLineRowSchema
  .extend({
    id: z.uuid(),
    warehouse_id: z.uuid(),
    sequence: z.int(),
    kind: z.enum(movementKinds),
    balance_kg: decimalSchema,
    collection_id: z.uuid().nullable(),
    trip_id: z.uuid().nullable(),
    buyer_id: z.uuid().nullable(),
    sale_rate_per_kg: z.string().nullable(),
    reason: z.string().nullable(),
    created_by: z.uuid(),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'StockMovement' });
export type StockMovement = z.output<typeof stockMovementSchema>;

export const stockAllocationSchema = z
  .object({
    id: z.uuid(),
    movement_id: z.uuid(),
    collection_id: z.uuid().nullable(),
    qty_kg: decimalSchema,
    released: z.boolean(),
  })
  .meta({ id: 'StockAllocation' });
