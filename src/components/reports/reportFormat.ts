import Big from 'big.js';
import { t } from 'i18next';

import type { DateRange } from '../../../domain/date';
import { KG_PER_QUINTAL } from '../../../domain/decimal';
import { type CalendarUnit, DAYS_PER_WEEK, getFinancialYear } from '../../../domain/reports/period';
import { calculateLossPercent, type WeighingLoss } from '../../../domain/reports/weighingLoss';
import type { CollectionTotals } from '../../database/repositories/collectionQueries';
import {
  formatDayOfMonth,
  formatMonthName,
  formatQuintals,
  formatWeekday,
  joinDetails,
} from '../../i18n/format';
import { formatNumber, formatRupees } from '../../i18n/numberFormat';

/** What a chart of collections plots. */
export const measures = ['netKg', 'amount'] as const;
export type Measure = (typeof measures)[number];

export interface ChartScale {
  name: 'quintals' | 'thousandQuintals' | 'rupees' | 'thousandRupees' | 'lakhRupees' | 'croreRupees';
  divisor: number;
}

/** A scale applies from its `minimum` on, in kg or rupees, which keeps a bar's label within 4 digits. */
const scalesByMeasure: Record<Measure, [ChartScale, ...(ChartScale & { minimum: number })[]]> = {
  netKg: [
    { name: 'quintals', divisor: KG_PER_QUINTAL },
    { name: 'thousandQuintals', divisor: 1000 * KG_PER_QUINTAL, minimum: 10_000 * KG_PER_QUINTAL },
  ],
  amount: [
    { name: 'rupees', divisor: 1 },
    { name: 'thousandRupees', divisor: 1000, minimum: 10_000 },
    { name: 'lakhRupees', divisor: 100_000, minimum: 100_000 },
    { name: 'croreRupees', divisor: 10_000_000, minimum: 10_000_000 },
  ],
};

const MIN_ROUNDED_KG = 100 * KG_PER_QUINTAL;
const MIN_ROUNDED_RUPEES = 100_000;

export function chooseChartScale(measure: Measure, values: readonly string[]): ChartScale {
  const maximum = Math.max(...values.map(Number));
  const [baseScale, ...largerScales] = scalesByMeasure[measure];
  return largerScales.filter((scale) => maximum >= scale.minimum).at(-1) ?? baseScale;
}

/** Keeps one decimal below 10. A value above 0 never reads as 0. */
export function formatScaledValue(value: string, { divisor }: ChartScale): string {
  const scaledValue = new Big(value).div(divisor);
  const roundedValue = scaledValue.round(scaledValue.lt(10) ? 1 : 0);
  return roundedValue.eq(0) && scaledValue.gt(0) ? '<0.1' : formatNumber(roundedValue);
}

/** A shortage above 0 never reads as 0. */
export function formatLossPercent(loss: WeighingLoss): string {
  const percent = new Big(calculateLossPercent(loss));
  return percent.eq(0) && new Big(loss.shortageKg).gt(0) ? '<0.01' : formatNumber(percent);
}

/** Drops the fraction of a large figure, so that two headline figures fit side by side. */
export function formatHeadline(totals: CollectionTotals, measure: Measure): string {
  const value = new Big(totals[measure]);
  if (measure === 'amount') return formatRupees(value, value.lt(MIN_ROUNDED_RUPEES) ? 2 : 0);
  return formatQuintals(value.lt(MIN_ROUNDED_KG) ? value : value.round(-2));
}

export function formatMeasure(totals: CollectionTotals, measure: Measure): string {
  return measure === 'netKg' ? formatQuintals(totals.netKg) : formatRupees(totals.amount);
}

/** States what `formatMeasure` leaves out: the other measure and the number of receipts. */
export function formatOtherTotals(totals: CollectionTotals, measure: Measure): string {
  return joinDetails(
    formatMeasure(totals, measure === 'netKg' ? 'amount' : 'netKg'),
    formatReceiptCount(totals.receiptCount),
  );
}

export function formatReceiptCount(count: number): string {
  return t('reports.receiptCount', { count, total: formatNumber(count) });
}

/** Returns the two lines under a bar. */
export function getAxisLabels({ from }: DateRange, unit: CalendarUnit, barCount: number): [string, string] {
  if (unit === 'year')
    return [String(getFinancialYear(from)), `–${String(getFinancialYear(from) + 1).slice(2)}`];
  if (unit === 'month') return [formatMonthName(from), from.slice(0, 4)];
  if (unit === 'day' && barCount <= DAYS_PER_WEEK) return [formatWeekday(from), formatDayOfMonth(from)];
  return [formatDayOfMonth(from), formatMonthName(from)];
}

export function formatGroupName(name: string | null | undefined): string {
  return name ?? t('reports.unknownName');
}

export function formatSeasonCount(count: number): string {
  return t('reports.harvest.seasonCount', { count, total: formatNumber(count) });
}
