/** A form holds one optional quantity for each line of a load, as text keyed by `formatStockKey`. */
import { z } from 'zod';

import { createOptionalField } from '../../../../domain/fields';
import { formatStockKey, quantityField, type StockLine } from '../../../../domain/stock/stockLine';
import { formatInputNumber } from '../../../i18n/numberFormat';

export const lineQuantitiesField = z.record(z.string(), createOptionalField(quantityField).optional());
export type LineQuantities = z.input<typeof lineQuantitiesField>;

export function formatLineQuantities(lines: readonly StockLine[]): LineQuantities {
  return Object.fromEntries(lines.map((line) => [formatStockKey(line), formatInputNumber(line.qty_kg)]));
}

/** Returns those of `lines` that have a valid quantity in `quantities`, with that quantity. */
export function parseLineQuantities(lines: readonly StockLine[], quantities: LineQuantities): StockLine[] {
  return lines.flatMap((line) => {
    const qty_kg = quantityField.safeParse(quantities[formatStockKey(line)]).data;
    return qty_kg
      ? { commodity_id: line.commodity_id, commodity: line.commodity, grade: line.grade, qty_kg }
      : [];
  });
}

export function hasLineQuantities(quantities: LineQuantities): boolean {
  return Object.values(quantities).some(Boolean);
}
