/** Asia/Kolkata is UTC+05:30 all year, so no time zone database is needed. */
export const BUSINESS_UTC_OFFSET_MINUTES = 330;
const BUSINESS_UTC_OFFSET_MS = BUSINESS_UTC_OFFSET_MINUTES * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Business dates as `yyyy-MM-dd`, both included. */
export interface DateRange {
  from: string;
  to: string;
}

function formatBusinessTimestamp(instant: Date): string {
  return new Date(instant.getTime() + BUSINESS_UTC_OFFSET_MS).toISOString();
}

/** Returns the date of `instant` in Asia/Kolkata as `yyyy-MM-dd`. */
export function getBusinessDate(instant: Date): string {
  return formatBusinessTimestamp(instant).slice(0, 10);
}

/** Returns the time of `instant` in Asia/Kolkata as `HH:mm`. */
export function getBusinessTime(instant: Date): string {
  return formatBusinessTimestamp(instant).slice(11, 16);
}

/** Returns the instant at which `businessDate` starts in Asia/Kolkata. */
export function getBusinessDayStart(businessDate: string): Date {
  return new Date(Date.parse(`${businessDate}T00:00:00Z`) - BUSINESS_UTC_OFFSET_MS);
}

export function addBusinessDays(businessDate: string, dayCount: number): string {
  return getBusinessDate(new Date(getBusinessDayStart(businessDate).getTime() + dayCount * DAY_MS));
}

/** Counts the days from `startDate` to `endDate`, both `yyyy-MM-dd`. It is negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (getBusinessDayStart(endDate).getTime() - getBusinessDayStart(startDate).getTime()) / DAY_MS;
}

/** Builds the range between two dates that may come in either order. */
export function createDateRange(firstDate: string, secondDate: string): DateRange {
  return firstDate <= secondDate ? { from: firstDate, to: secondDate } : { from: secondDate, to: firstDate };
}
