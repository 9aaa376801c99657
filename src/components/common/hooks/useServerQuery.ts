import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { MemberApi } from '../../../services/api/MemberApi';
import { useAppSelector } from '../../../store/store';
import { useMemberSession } from './useSession';

/** Marks a query that a write to SQLite does not invalidate. */
export const SERVER_QUERY_META = { isServerQuery: true };

/** Reads what is not synced, such as the device list, from the API. It reads again when the network returns. */
export function useServerQuery<Data>(
  queryKey: QueryKey,
  request: (api: MemberApi) => Promise<Data>,
): UseQueryResult<Data> {
  const { api } = useMemberSession();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  return useQuery({
    queryKey: [...queryKey, isOnline],
    queryFn: () => request(api),
    meta: SERVER_QUERY_META,
  });
}
