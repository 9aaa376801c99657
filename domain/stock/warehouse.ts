import Big from 'big.js';
import { z } from 'zod';

import { roundToHundredths } from '../decimal';
import { createTextField, idField, NAME_MAX_LENGTH, timestampField } from '../fields';
import { coordinateFields, defineArchiveOperation } from '../referenceData';
import { defineOperation } from '../sync/operation';
import { quantityField } from './stockLine';

const NEARLY_FULL_PERCENT = 90;

export const warehouseFieldsSchema = z.object({
  name: createTextField(NAME_MAX_LENGTH),
  capacity_kg: quantityField,
  ...coordinateFields,
});

export const saveWarehouseOperation = defineOperation({
  table: 'warehouses',
  op: 'upsert',
  action: 'save',
  permission: 'manageSettings',
  payloadSchema: warehouseFieldsSchema.extend({ id: idField, updated_at: timestampField }),
});
export const archiveWarehouseOperation = defineArchiveOperation('warehouses');

export interface CapacityUsage {
  /** Rounded down, so that it reads 90 only when the warning applies. */
  percent: number;
  /** Negative above capacity, which only warns. */
  freeKg: string;
  isNearlyFull: boolean;
}

export function getCapacityUsage(stockKg: string, capacityKg: string): CapacityUsage {
  const percent = new Big(stockKg).times(100).div(capacityKg).round(0, Big.roundDown).toNumber();
  return {
    percent,
    freeKg: roundToHundredths(new Big(capacityKg).minus(stockKg)),
    isNearlyFull: percent >= NEARLY_FULL_PERCENT,
  };
}
