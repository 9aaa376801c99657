import { z } from 'zod';

import type { DateRange } from './date';
import { dateField } from './fields';

export const registerNames = ['farmers', 'collections', 'ledger', 'dues', 'stock', 'trips'] as const;
export type RegisterName = (typeof registerNames)[number];

/** The registers are XLSX workbooks for a date range. `farms` is GeoJSON and has no date range. */
export const exportNames = [...registerNames, 'farms'] as const;
export type ExportName = (typeof exportNames)[number];

export const MAX_EXPORT_ROW_COUNT = 100_000;
export const GEOJSON_MEDIA_TYPE = 'application/geo+json';

/** Business dates, both inclusive. */
export const exportRangeSchema = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'export_range_reversed' });

/** Returns a name such as `SFP-collections-2027-01-01-to-2027-01-31.xlsx`. Farms are dated `today`. */
export function formatExportFileName(
  name: ExportName,
  { organisationCode, range, today }: { organisationCode: string; range: DateRange; today: string },
): string {
  return name === 'farms'
    ? `${organisationCode}-farms-${today}.geojson`
    : `${organisationCode}-${name}-${range.from}-to-${range.to}.xlsx`;
}
