import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { StatementLine } from '../../database/repositories/statementQueries';
import { Banner } from '../common/Banner';
import { useToday } from '../common/hooks/useToday';
import { PagedList } from '../common/PagedList';
import { StatementLineRow } from './StatementLineRow';

interface StatementLineListProps {
  query: Pick<UseQueryResult, 'status' | 'refetch'>;
  lines: StatementLine[];
  header: ReactNode;
  emptyMessage: string;
}

/** A running balance needs all of the farmer's lines, so they form one page. */
export function StatementLineList({ query, lines, header, emptyMessage }: StatementLineListProps): ReactNode {
  const today = useToday();
  return (
    <PagedList
      query={{
        items: lines,
        status: query.status,
        isEmpty: lines.length === 0,
        resultKey: 'statementLines',
        loadNextPage: () => undefined,
        refetch: query.refetch,
      }}
      getKey={(line) => line.id}
      header={header}
      renderRow={(line) => <StatementLineRow line={line} today={today} />}
      emptyState={<Banner tone="neutral" message={emptyMessage} />}
    />
  );
}
