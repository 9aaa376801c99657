import { HOUR_MS } from '../../domain/weather';

/** 48 dry hours at 27 °C from `start`. `overridesByIndex` changes single hours. */
export function buildForecastHours(start, overridesByIndex = {}) {
  return Array.from({ length: 48 }, (_, index) => ({
    t: new Date(Date.parse(start) + index * HOUR_MS).toISOString(),
    temp_c: 27,
    rain_mm: 0,
    ...overridesByIndex[index],
  }));
}
