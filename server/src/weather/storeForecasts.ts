import type { Pool } from 'pg';

import { HOUR_MS } from '../../../domain/weather';
import { runOwnerTransaction } from '../database/runOwnerTransaction';
import type { Forecast } from './forecast';

/** Replaces the forecast of each given point and deletes the forecasts that have ended, in one transaction. */
export async function storeForecasts(pool: Pool, forecasts: Forecast[], now: Date): Promise<void> {
  await runOwnerTransaction(pool, async (transaction) => {
    // Overlapping imports run one after the other instead of deadlocking. Requests keep reading.
    await transaction.query('LOCK weather_forecasts IN EXCLUSIVE MODE');
    await transaction.query(
      `INSERT INTO weather_forecasts (lat, lng, hours, last_hour_at)
       SELECT lat, lng, hours, (hours -> -1 ->> 't')::timestamptz
       FROM json_to_recordset($1) AS forecast (lat double precision, lng double precision, hours json)
       ON CONFLICT (lat, lng) DO UPDATE SET hours = excluded.hours, last_hour_at = excluded.last_hour_at`,
      [JSON.stringify(forecasts)],
    );
    await transaction.query('DELETE FROM weather_forecasts WHERE last_hour_at <= $1', [
      new Date(now.getTime() - HOUR_MS),
    ]);
  });
}
