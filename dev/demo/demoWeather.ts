import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getBusinessTime } from '../../domain/date';
import { type ForecastHour, HOUR_MS } from '../../domain/weather';
import type { Backend } from '../backend/Backend';

const SAMPLE_HOUR_COUNT = 7 * 24;
const WARMEST_HOUR_OF_DAY = 15;
const SHOWER_START_INDEX = 27;
const SHOWER_INTERVAL_HOUR_COUNT = 60;
const SHOWER_RAIN_MM = [0.4, 1.6, 2.5, 1.2, 0.3];

/** A daily temperature cycle with an occasional shower. It is cooler further north. */
function generateSampleHours(lat: number, now: Date): ForecastHour[] {
  const startMs = Math.floor(now.getTime() / HOUR_MS) * HOUR_MS;
  return Array.from({ length: SAMPLE_HOUR_COUNT }, (_, index) => {
    const time = new Date(startMs + index * HOUR_MS);
    const hourOfDay = Number(getBusinessTime(time).slice(0, 2));
    const dailyCycle = Math.cos(((hourOfDay - WARMEST_HOUR_OF_DAY) / 24) * 2 * Math.PI);
    const rainMm = SHOWER_RAIN_MM[(index % SHOWER_INTERVAL_HOUR_COUNT) - SHOWER_START_INDEX] ?? 0;
    return { t: time.toISOString(), temp_c: 32 - lat / 2 + 7 * dailyCycle - rainMm, rain_mm: rainMm };
  });
}

/** Imports a made-up forecast for each point that the farms need, as an operator would import a real one. */
export async function importDemoWeather(backend: Backend): Promise<void> {
  const [, ...rows] = (await backend.runOperatorCommand(['list-weather-points'])).trim().split('\n');
  if (rows.length === 0) return;
  const forecasts = rows.map((row) => {
    const [lat, lng] = row.split(',').map(Number) as [number, number];
    return { lat, lng, hours: generateSampleHours(lat, new Date()) };
  });

  const directory = await mkdtemp(path.join(tmpdir(), 'kothar-weather-'));
  try {
    const filePath = path.join(directory, 'forecast.json');
    await writeFile(filePath, JSON.stringify(forecasts));
    await backend.runOperatorCommand(['import-weather', filePath]);
  } finally {
    await rm(directory, { recursive: true });
  }
}
