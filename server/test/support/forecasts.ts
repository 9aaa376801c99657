import { HOUR_MS } from '../../../domain/weather';

/** Hourly entries from `start`. Each temperature is a tenth of the entry's index. */
export function buildHours(start, hourCount) {
  return Array.from({ length: hourCount }, (_, index) => ({
    t: new Date(new Date(start).getTime() + index * HOUR_MS).toISOString().replace('.000', ''),
    temp_c: index / 10,
    rain_mm: 0,
  }));
}
