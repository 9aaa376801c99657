import Big from 'big.js';
import { z } from 'zod';

import { sumDecimals } from '../decimal';
import { createDecimalField, createTextField, idField, NAME_MAX_LENGTH } from '../fields';
import { type Grade, gradeField } from '../gradeRate';

const MAX_QUANTITY_KG = '100000000';
const MAX_STOCK_LINE_COUNT = 100;
const UNUSUAL_WEIGHING_DIFFERENCE_RATIO = 0.05;

export const quantityField = createDecimalField({
  unit: 'kg',
  minimum: '0.01',
  maximum: MAX_QUANTITY_KG,
  rangeMessage: 'quantity_out_of_range',
});

export const balanceField = createDecimalField({
  unit: 'kg',
  minimum: '0',
  maximum: MAX_QUANTITY_KG,
  rangeMessage: 'quantity_out_of_range',
});

/** What a warehouse keeps one balance of. */
export interface StockKey {
  commodity_id: string;
  grade: Grade;
}

export function formatStockKey({ commodity_id, grade }: StockKey): string {
  return `${commodity_id}_${grade}`;
}

export function findByStockKey<Item extends StockKey>(
  items: readonly Item[],
  key: StockKey,
): Item | undefined {
  return items.find((item) => item.commodity_id === key.commodity_id && item.grade === key.grade);
}

/** A quantity of one commodity and grade. */
export const stockLineSchema = z.object({
  commodity_id: idField,
  commodity: createTextField(NAME_MAX_LENGTH),
  grade: gradeField,
  qty_kg: quantityField,
});
export type StockLine = z.output<typeof stockLineSchema>;

export const stockLinesField = z
  .array(stockLineSchema)
  .max(MAX_STOCK_LINE_COUNT, 'too_many_items')
  .refine((lines) => new Set(lines.map(formatStockKey)).size === lines.length, 'duplicate_item');

export function sumQuantities(lines: readonly { qty_kg: string }[]): string {
  return sumDecimals(lines.map((line) => line.qty_kg));
}

export type WeighedCollection = StockKey & { commodity: string; net_kg: string };

export function getCollectionLine({ commodity_id, commodity, grade, net_kg }: WeighedCollection): StockLine {
  return { commodity_id, commodity, grade, qty_kg: net_kg };
}

/** Totals `collections` by commodity and grade, in order of name. */
export function getCollectionLoad(collections: readonly WeighedCollection[]): StockLine[] {
  const load: StockLine[] = [];
  for (const line of collections.map(getCollectionLine)) {
    const total = findByStockKey(load, line);
    if (total) total.qty_kg = sumQuantities([total, line]);
    else load.push(line);
  }
  return load.sort((first, second) =>
    first.commodity + first.grade < second.commodity + second.grade ? -1 : 1,
  );
}

/** Detects a probable typing error, such as quintals entered as kg. */
export function isUnusualWeighing(expectedKg: string, weighedKg: string): boolean {
  return new Big(weighedKg)
    .minus(expectedKg)
    .abs()
    .gt(new Big(expectedKg).times(UNUSUAL_WEIGHING_DIFFERENCE_RATIO));
}
