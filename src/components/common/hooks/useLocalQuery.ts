import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Db } from '../../../database/LocalDatabase';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useMemberSession } from './useSession';

/**
 * Reads from SQLite, and again after every write, or for a covered screen when it is shown. `queryKey` holds a name and each value that `read` uses.
 * A missing row is null. `keepsPreviousData` shows the last result while a changed key loads.
 */
export function useLocalQuery<Data>(
  queryKey: QueryKey,
  read: (db: Db) => Promise<Data | undefined>,
  { keepsPreviousData = false } = {},
): UseQueryResult<Data | null> {
  const { database } = useMemberSession();
  const { i18n } = useTranslation();
  return useQuery({
    queryKey: [...queryKey, i18n.language],
    enabled: useIsScreenFocused(),
    queryFn: async ({ signal }) => (await database.read(read, signal)) ?? null,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
