/** Formats values in the current language. A component that calls these also calls `useTranslation`, which renders it again on a change. */
import Big from 'big.js';
import { t } from 'i18next';

import { addBusinessDays, type DateRange, getBusinessDate, getBusinessTime } from '../../domain/date';
import { KG_PER_QUINTAL } from '../../domain/decimal';
import { convertToRatePerQuintal } from '../../domain/gradeRate';
import { formatNumber, formatRupees } from './numberFormat';

export function formatKg(weightKg: Big.BigSource, decimalPlaces?: number): string {
  return t('units.kg', { value: formatNumber(weightKg, decimalPlaces) });
}

export function formatQuintals(weightKg: Big.BigSource): string {
  return t('units.quintal', { value: formatNumber(new Big(weightKg).div(KG_PER_QUINTAL).round(2)) });
}

export function formatRatePerKg(ratePerKg: string): string {
  return t('units.ratePerKg', { value: formatRupees(ratePerKg) });
}

export function formatRatePerQuintal(ratePerKg: string): string {
  return t('units.ratePerQuintal', { value: formatRupees(convertToRatePerQuintal(ratePerKg), 0) });
}

export function formatMonthName(date: string): string {
  return t('dates.months', { returnObjects: true })[new Date(date).getUTCMonth()] ?? '';
}

export function formatWeekday(date: string): string {
  return t('dates.weekdays', { returnObjects: true })[new Date(date).getUTCDay()] ?? '';
}

export function formatDayOfMonth(date: string): string {
  return String(Number(date.slice(8)));
}

/** Formats a `yyyy-MM-dd` date as 10 Jan 2027. */
export function formatDate(date: string): string {
  return `${formatDayOfMonth(date)} ${formatMonthName(date)} ${date.slice(0, 4)}`;
}

/** Formats a range without repeating its month or year, as in 4–10 Jan 2027. */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(to);
  if (from.slice(0, 7) === to.slice(0, 7)) return `${formatDayOfMonth(from)}–${formatDate(to)}`;
  if (from.slice(0, 4) === to.slice(0, 4))
    return `${formatDayOfMonth(from)} ${formatMonthName(from)} – ${formatDate(to)}`;
  return `${formatDate(from)} – ${formatDate(to)}`;
}

export function formatRelativeDate(date: string, today: string): string {
  if (date === today) return t('dates.today');
  if (date === addBusinessDays(today, -1)) return t('dates.yesterday');
  return formatDate(date);
}

export function formatTime(timestamp: string): string {
  return getBusinessTime(new Date(timestamp));
}

/** Formats a timestamp in Asia/Kolkata. With `today`, recent dates read "Today" or "Yesterday". */
export function formatDateTime(timestamp: string, today?: string): string {
  const date = getBusinessDate(new Date(timestamp));
  return `${today ? formatRelativeDate(date, today) : formatDate(date)}, ${formatTime(timestamp)}`;
}

/** Formats a timestamp as its time alone when it is from `today`. */
export function formatShortDateTime(timestamp: string, today: string): string {
  return getBusinessDate(new Date(timestamp)) === today
    ? formatTime(timestamp)
    : formatDateTime(timestamp, today);
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
