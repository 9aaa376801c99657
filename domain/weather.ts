export const HOUR_MS = 60 * 60 * 1000;

export const FORECAST_HOUR_COUNT = 48;

/** The forecast for the hour that starts at `t`. */
export interface ForecastHour {
  t: string;
  temp_c: number;
  rain_mm: number;
}

/** Returns the current hour and the later ones. */
export function dropPastHours<Hour extends ForecastHour>(hours: Hour[], now: Date): Hour[] {
  return hours.filter((hour) => Date.parse(hour.t) + HOUR_MS > now.getTime());
}
