import { dropPastHours, HOUR_MS } from '../../../domain/weather';
import { type Forecast, MIN_FORECAST_HOUR_COUNT } from './forecast';
import { type ForecastRecord, parseRecords } from './forecastRecord';
import { readCsvRecords } from './readCsvRecords';
import { readJsonRecords } from './readJsonRecords';

function createPointError({ location, lat, lng }: ForecastRecord, problem: string): Error {
  return new Error(`${location}: the point ${lat},${lng} ${problem}`);
}

/** The key is "lat,lng". Each group is in time order. */
function groupByPoint(records: ForecastRecord[]): Map<string, ForecastRecord[]> {
  const recordsByPoint = new Map<string, ForecastRecord[]>();
  for (const record of records) {
    const key = `${record.lat},${record.lng}`;
    const group = recordsByPoint.get(key) ?? [];
    group.push(record);
    recordsByPoint.set(key, group);
  }
  recordsByPoint.forEach((group) => group.sort((left, right) => Date.parse(left.t) - Date.parse(right.t)));
  return recordsByPoint;
}

function assertConsecutiveHours(records: ForecastRecord[]): void {
  records.forEach((record, index) => {
    const previous = records[index - 1];
    if (!previous) return;
    const intervalMs = Date.parse(record.t) - Date.parse(previous.t);
    if (intervalMs === 0) throw createPointError(record, `has ${record.t} twice (also ${previous.location})`);
    if (intervalMs !== HOUR_MS) {
      throw createPointError(record, `goes from ${previous.t} to ${record.t}: expected a step of 1 hour`);
    }
  });
}

/** Accepts only what can be served at once, so that an outdated download never replaces a usable forecast. */
function buildForecast(records: ForecastRecord[], now: Date): Forecast {
  const comingRecords = dropPastHours(records, now);
  assertConsecutiveHours(comingRecords);
  const [firstRecord] = comingRecords;
  if (!firstRecord || comingRecords.length < MIN_FORECAST_HOUR_COUNT) {
    const lastRecord = records.at(-1) as ForecastRecord;
    throw createPointError(
      lastRecord,
      `ends at ${lastRecord.t}: expected at least ${MIN_FORECAST_HOUR_COUNT} coming hours, found ${comingRecords.length}`,
    );
  }
  if (Date.parse(firstRecord.t) > now.getTime() + HOUR_MS) {
    throw createPointError(firstRecord, `starts at ${firstRecord.t}: expected the current or the next hour`);
  }
  const hours = comingRecords.map(({ t, temp_c, rain_mm }) => ({ t, temp_c, rain_mm }));
  return { lat: firstRecord.lat, lng: firstRecord.lng, hours };
}

/** Parses CSV or JSON into one forecast for each point, without past hours. An error names the row at fault. */
export function parseForecastFile(text: string, now: Date, defaultUtcOffset?: string): Forecast[] {
  const rawRecords = /^\s*[[{]/.test(text) ? readJsonRecords(text) : readCsvRecords(text);
  if (rawRecords.length === 0) throw new Error('The file has no forecast hours');
  const recordsByPoint = groupByPoint(parseRecords(rawRecords, defaultUtcOffset));
  return [...recordsByPoint.values()].map((records) => buildForecast(records, now));
}
