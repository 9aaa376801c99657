import { dropPastHours, type ForecastHour, HOUR_MS } from '../../../domain/weather';
import { defineStoredValue } from '../../database/storedValues';
import type { Schemas } from '../api/apiTypes';
import type { MemberSession } from '../session/MemberSession';

const CACHE_TTL_MS = HOUR_MS;

/** About 1 km, so that neighbouring farms share a request and no URL holds a farm's exact position. */
const COORDINATE_DECIMAL_PLACES = 2;

interface CacheEntry {
  key: string;
  fetchedAtMs: number;
  hours: ForecastHour[];
}

const forecastCache = defineStoredValue<CacheEntry[]>('forecast_cache');

/** The age is absolute, so that a clock that was set back does not keep an entry for longer. */
function dropExpiredEntries(entries: CacheEntry[] | undefined, now: Date): CacheEntry[] {
  return (entries ?? []).filter(({ fetchedAtMs }) => Math.abs(now.getTime() - fetchedAtMs) < CACHE_TTL_MS);
}

/** Returns the forecast from the current hour on. It is requested only when SQLite has no unexpired copy. */
export async function loadForecastHours(
  { api, clock, database }: MemberSession,
  lat: number,
  lng: number,
): Promise<ForecastHour[]> {
  const params = { lat: lat.toFixed(COORDINATE_DECIMAL_PLACES), lng: lng.toFixed(COORDINATE_DECIMAL_PLACES) };
  const key = `${params.lat},${params.lng}`;
  const now = clock.getTime();

  const entries = dropExpiredEntries(await database.read(forecastCache.get), now);
  const cachedEntry = entries.find((entry) => entry.key === key);
  if (cachedEntry) return dropPastHours(cachedEntry.hours, now);

  const { hours } = await api.request<Schemas['WeatherForecast']>({ method: 'get', url: '/weather', params });
  await database.write('silent', async (db) => {
    const currentEntries = dropExpiredEntries(await forecastCache.get(db), now);
    await forecastCache.set(db, [{ key, fetchedAtMs: now.getTime(), hours }, ...currentEntries]);
  });
  return dropPastHours(hours, now);
}
