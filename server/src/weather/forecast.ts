import { z } from 'zod';

import { latitudeField, longitudeField } from '../../../domain/fields';

/** A forecast with fewer coming hours is neither imported nor served. */
export const MIN_FORECAST_HOUR_COUNT = 12;

export interface Point {
  lat: number;
  lng: number;
}

export const forecastSchema = z
  .object({
    lat: latitudeField,
    lng: longitudeField,
    hours: z.array(z.object({ t: z.iso.datetime(), temp_c: z.number(), rain_mm: z.number() })),
  })
  .meta({ id: 'WeatherForecast' });
export type Forecast = z.output<typeof forecastSchema>;
