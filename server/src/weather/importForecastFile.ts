import type { Pool } from 'pg';

import { FORECAST_HOUR_COUNT } from '../../../domain/weather';
import { UTC_OFFSET } from './forecastRecord';
import { parseForecastFile } from './parseForecastFile';
import { storeForecasts } from './storeForecasts';

const MAX_FILE_SIZE_MB = 25;

export interface ImportResult {
  pointCount: number;
  /** Points with fewer than FORECAST_HOUR_COUNT coming hours. */
  incompletePointCount: number;
}

async function readText(input: AsyncIterable<Buffer>): Promise<string> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of input) {
    byteCount += chunk.length;
    if (byteCount > MAX_FILE_SIZE_MB * 1_000_000) {
      throw new Error(`The file exceeds ${MAX_FILE_SIZE_MB} MB. Split it by point and import each part`);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Imports the whole file, or throws and changes nothing. */
export async function importForecastFile(
  pool: Pool,
  input: AsyncIterable<Buffer>,
  { now, utcOffset }: { now: Date; utcOffset?: string },
): Promise<ImportResult> {
  if (utcOffset !== undefined && !UTC_OFFSET.test(utcOffset)) {
    throw new Error(`Invalid --utc-offset "${utcOffset}": expected a value such as +05:30`);
  }
  const forecasts = parseForecastFile(await readText(input), now, utcOffset);
  await storeForecasts(pool, forecasts, now);
  return {
    pointCount: forecasts.length,
    incompletePointCount: forecasts.filter(({ hours }) => hours.length < FORECAST_HOUR_COUNT).length,
  };
}
