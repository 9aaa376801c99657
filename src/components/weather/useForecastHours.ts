import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ForecastHour } from '../../../domain/weather';
import { loadForecastHours } from '../../services/weather/loadForecastHours';
import { useMemberSession } from '../common/hooks/useSession';

/** An open screen reads the cache again at this interval, which drops past hours and replaces an expired copy. */
const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

export function useForecastHours(lat: number, lng: number): UseQueryResult<ForecastHour[]> {
  const session = useMemberSession();
  return useQuery({
    queryKey: ['forecast', lat, lng],
    queryFn: () => loadForecastHours(session, lat, lng),
    // A static query ignores the invalidation that follows each SQLite write.
    staleTime: 'static',
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
