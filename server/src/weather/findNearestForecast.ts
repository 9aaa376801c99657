import { dropPastHours, FORECAST_HOUR_COUNT, HOUR_MS } from '../../../domain/weather';
import type { Transaction } from '../database/transaction';
import { type Forecast, MIN_FORECAST_HOUR_COUNT, type Point } from './forecast';

export const MAX_POINT_DISTANCE_KM = 25;
const KM_PER_DEGREE = 111.2;

/** A forecast has `hourCount` hours from the current one when its last hour starts after this instant. */
function getLastHourThreshold(now: Date, hourCount: number): Date {
  return new Date(now.getTime() + (hourCount - 2) * HOUR_MS);
}

/** Prefers the nearest point that has all FORECAST_HOUR_COUNT hours to a nearer one that has fewer. */
export async function findNearestForecast(
  transaction: Transaction,
  { lat, lng }: Point,
  now: Date,
): Promise<Forecast | undefined> {
  // The distance is equirectangular, in degrees of latitude. The range on lat lets the primary key narrow the scan.
  const { rows } = await transaction.query<Forecast>(
    `SELECT lat, lng, hours
     FROM weather_forecasts, sqrt((lat - $1) ^ 2 + ((lng - $2) * cosd($1)) ^ 2) AS distance
     WHERE lat BETWEEN $1 - $3 AND $1 + $3 AND distance <= $3 AND last_hour_at > $4
     ORDER BY last_hour_at > $5 DESC, distance, lat, lng
     LIMIT 1`,
    [
      lat,
      lng,
      MAX_POINT_DISTANCE_KM / KM_PER_DEGREE,
      getLastHourThreshold(now, MIN_FORECAST_HOUR_COUNT),
      getLastHourThreshold(now, FORECAST_HOUR_COUNT),
    ],
  );
  const [forecast] = rows;
  return forecast && { ...forecast, hours: dropPastHours(forecast.hours, now).slice(0, FORECAST_HOUR_COUNT) };
}
