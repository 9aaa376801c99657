import { z } from 'zod';

import { DomainError } from '../../../domain/errors';
import { latitudeField, longitudeField } from '../../../domain/fields';
import { FORECAST_HOUR_COUNT } from '../../../domain/weather';
import { defineMemberEndpoint, type Endpoint } from '../http/endpoint';
import { findNearestForecast, MAX_POINT_DISTANCE_KM } from './findNearestForecast';
import { forecastSchema } from './forecast';

/** z.coerce.number() would read an empty parameter as 0. */
const numberParameter = z.string().regex(z.regexes.number, 'Expected decimal degrees').transform(Number);

const forecastEndpoint = defineMemberEndpoint(
  {
    method: 'get',
    path: '/weather',
    summary: `Read the next ${FORECAST_HOUR_COUNT} hours of the nearest forecast within ${MAX_POINT_DISTANCE_KM} km`,
    inputSchema: z.object({
      lat: numberParameter.pipe(latitudeField),
      lng: numberParameter.pipe(longitudeField),
    }),
    outputSchema: forecastSchema,
  },
  async ({ transaction, getCurrentTime }, point) => {
    const forecast = await findNearestForecast(transaction, point, getCurrentTime());
    if (!forecast) throw new DomainError('weather_unavailable');
    return forecast;
  },
);

export const weatherEndpoints: Endpoint[] = [forecastEndpoint];
