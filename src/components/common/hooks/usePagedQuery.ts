import {
  hashKey,
  keepPreviousData,
  type QueryKey,
  type QueryStatus,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Db } from '../../../database/LocalDatabase';
import type { Page } from '../../../database/sqlHelpers';
import type { Failure } from '../../../services/api/apiTypes';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useMemberSession } from './useSession';

const PAGE_SIZE = 30;

export interface PagedQuery<Item> {
  items: Item[];
  status: QueryStatus;
  isEmpty: boolean;
  /** Identifies the query that produced `items`, which lags behind the key while a new search loads. */
  resultKey: string;
  loadNextPage: () => void;
  refetch: () => void;
  /** Set when a list that pages from the server could not be read. */
  requestFailure?: Failure;
}

/** Reads a list from SQLite page by page, and again after every write. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  readPage: (db: Db, page: Page) => Promise<Item[]>,
): PagedQuery<Item> {
  const { database } = useMemberSession();
  const { i18n } = useTranslation();
  const { data, status, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [...queryKey, i18n.language],
    enabled: useIsScreenFocused(),
    initialPageParam: 0,
    queryFn: async ({ pageParam, signal }) => ({
      items: await database.read((db) => readPage(db, { offset: pageParam, limit: PAGE_SIZE }), signal),
      resultKey: hashKey(queryKey),
    }),
    getNextPageParam: (lastPage, pages) =>
      lastPage.items.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage) return;
    // During a refetch this call only joins that refetch. Cancelling it instead would keep outdated pages.
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.data?.pages.length === data?.pages.length) await fetchNextPage({ cancelRefetch: false });
  }

  return {
    items,
    status,
    isEmpty: status === 'success' && items.length === 0,
    resultKey: data?.pages[0]?.resultKey ?? hashKey(queryKey),
    loadNextPage,
    refetch,
  };
}
