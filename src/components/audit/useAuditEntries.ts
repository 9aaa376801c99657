import { hashKey, useInfiniteQuery } from '@tanstack/react-query';

import type { Db } from '../../database/LocalDatabase';
import { findRow } from '../../database/rows';
import { members } from '../../database/tables/organisationTables';
import { convertToFailure } from '../../services/api/ApiError';
import type { Schemas } from '../../services/api/apiTypes';
import { useAppSelector } from '../../store/store';
import type { PagedQuery } from '../common/hooks/usePagedQuery';
import { SERVER_QUERY_META } from '../common/hooks/useServerQuery';
import { useMemberSession } from '../common/hooks/useSession';
import { type ColumnChange, describeChanges } from './describeChanges';

export interface AuditFilter {
  table?: string;
  row_id?: string;
  member_id?: string;
  date?: string;
}

export interface DescribedEntry {
  entry: Schemas['AuditEntry'];
  /** Absent for an operator's command. */
  memberName: string | undefined;
  changes: ColumnChange[];
}

async function describeEntries(db: Db, entries: Schemas['AuditEntry'][]): Promise<DescribedEntry[]> {
  const items: DescribedEntry[] = [];
  for (const entry of entries) {
    const member = entry.member_id ? await findRow(db, members, entry.member_id) : undefined;
    items.push({ entry, memberName: member?.name, changes: await describeChanges(db, entry) });
  }
  return items;
}

/** Pages through the audit log on the server, newest first. */
export function useAuditEntries(filter: AuditFilter): PagedQuery<DescribedEntry> {
  const { api, database } = useMemberSession();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const queryKey = ['auditEntries', filter, isOnline];
  const { data, status, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    meta: SERVER_QUERY_META,
    initialPageParam: undefined as number | undefined,
    async queryFn({ pageParam }) {
      const { entries, has_more } = await api.request<Schemas['AuditPage']>({
        url: '/audit',
        params: { ...filter, before: pageParam },
      });
      return {
        items: await database.read((db) => describeEntries(db, entries)),
        nextCursor: has_more ? entries.at(-1)?.id : undefined,
      };
    },
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = data?.pages.flatMap((page) => page.items) ?? [];

  return {
    items,
    status,
    isEmpty: status === 'success' && items.length === 0,
    resultKey: hashKey(queryKey),
    loadNextPage: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    refetch,
    requestFailure: error ? convertToFailure(error) : undefined,
  };
}
