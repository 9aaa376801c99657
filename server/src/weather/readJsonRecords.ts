import { z } from 'zod';

import type { RawRecord } from './forecastRecord';

/** Only the structure. `parseRecords` validates the values. */
const pointSchema = z.looseObject({ hours: z.array(z.looseObject({})).min(1) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error('Invalid JSON', { cause: error });
  }
}

/** Reads one response body of `GET /weather`, or an array of them. Points and hours are numbered from 1. */
export function readJsonRecords(text: string): RawRecord[] {
  return [parseJson(text)].flat().flatMap((value, pointIndex) => {
    const pointLocation = `Point ${pointIndex + 1}`;
    const { data: point } = pointSchema.safeParse(value);
    if (!point)
      throw new Error(`${pointLocation}: expected {"lat", "lng", "hours": [{"t", "temp_c", "rain_mm"}]}`);
    return point.hours.map((hour, hourIndex) => ({
      location: `${pointLocation}, hour ${hourIndex + 1}`,
      values: { ...hour, lat: point.lat, lng: point.lng },
    }));
  });
}
