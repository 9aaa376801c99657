import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ForecastHour } from '../../../domain/weather';
import { convertToFailure } from '../../services/api/ApiError';
import type { MemberSession } from '../../services/session/MemberSession';
import { loadForecastHours } from '../../services/weather/loadForecastHours';
import { useMemberSession } from '../common/hooks/useSession';

/** An open screen reads the cache again at this interval, which drops past hours and replaces an expired copy. */
const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

type ForecastResult = { status: 'loaded'; hours: ForecastHour[] } | { status: 'noForecast' | 'failed' };

async function loadForecastResult(session: MemberSession, lat: number, lng: number): Promise<ForecastResult> {
  try {
    return { status: 'loaded', hours: await loadForecastHours(session, lat, lng) };
  } catch (error) {
    return { status: convertToFailure(error).code === 'weather_unavailable' ? 'noForecast' : 'failed' };
  }
}

export function useForecast(lat: number, lng: number): UseQueryResult<ForecastResult> {
  const session = useMemberSession();
  return useQuery({
    queryKey: ['forecast', lat, lng],
    queryFn: () => loadForecastResult(session, lat, lng),
    // A static query ignores the invalidation after each SQLite write, but only once it has data.
    // A failure is therefore returned as data instead of thrown.
    staleTime: 'static',
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
