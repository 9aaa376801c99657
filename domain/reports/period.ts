import { addBusinessDays, countDaysBetween, type DateRange } from '../date';

export const periods = ['today', 'week', 'month', 'year'] as const;
export type Period = (typeof periods)[number];

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

export const DAYS_PER_WEEK = 7;
const MAX_DAY_COUNT_BY_UNIT = { day: 31, week: 26 * DAYS_PER_WEEK, month: 3 * 366 };

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  const daysSinceMonday = (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addBusinessDays(date, -daysSinceMonday);
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the calendar year in which the financial year (April to March) of `date` starts. */
export function getFinancialYear(date: string): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5) < '04-01' ? year - 1 : year;
}

function getFinancialYearStart(date: string): string {
  return `${getFinancialYear(date)}-04-01`;
}

/** Each period ends today. `week` is the last 7 days, and `year` the financial year. */
export function getPeriodRange(period: Period, today: string): DateRange {
  const startDates = {
    today,
    week: addBusinessDays(today, 1 - DAYS_PER_WEEK),
    month: getMonthStart(today),
    year: getFinancialYearStart(today),
  };
  return { from: startDates[period], to: today };
}

export function countRangeDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

/** Chooses the finest unit that divides `dateRange` into few enough bars for a chart. */
export function chooseCalendarUnit(dateRange: DateRange): CalendarUnit {
  const units = ['day', 'week', 'month'] as const;
  return units.find((unit) => countRangeDays(dateRange) <= MAX_DAY_COUNT_BY_UNIT[unit]) ?? 'year';
}

const nextStartGetters: Record<CalendarUnit, (date: string) => string> = {
  day: (date) => addBusinessDays(date, 1),
  week: (date) => addBusinessDays(getWeekStart(date), DAYS_PER_WEEK),
  // The longest month or year, counted from the start of any, ends in the following one.
  month: (date) => getMonthStart(addBusinessDays(getMonthStart(date), 31)),
  year: (date) => getFinancialYearStart(addBusinessDays(getFinancialYearStart(date), 366)),
};

/** Splits `dateRange` at the boundaries of `unit`. The first and last parts may be shorter than the unit. */
export function splitDateRange(dateRange: DateRange, unit: CalendarUnit): DateRange[] {
  const parts: DateRange[] = [];
  let from = dateRange.from;
  while (from <= dateRange.to) {
    const nextStart = nextStartGetters[unit](from);
    parts.push({ from, to: nextStart > dateRange.to ? dateRange.to : addBusinessDays(nextStart, -1) });
    from = nextStart;
  }
  return parts;
}

export function containsDate({ from, to }: DateRange, date: string): boolean {
  return from <= date && date <= to;
}
