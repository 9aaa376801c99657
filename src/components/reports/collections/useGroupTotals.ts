import type { UseQueryResult } from '@tanstack/react-query';
import Big from 'big.js';

import { type GroupTotals, listGroupTotals } from '../../../database/repositories/reports/collectionReports';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import type { Breakdown } from './GroupRow';

interface GroupTotalsQuery {
  query: UseQueryResult<GroupTotals[] | null>;
  /** The largest by the measure first. A change of measure sorts them again without a query. */
  groups: GroupTotals[];
}

export function useGroupTotals({ dateRange, dimension, measure }: Breakdown): GroupTotalsQuery {
  const query = useLocalQuery(['groupTotals', dateRange, dimension], (db) =>
    listGroupTotals(db, { dateRange }, dimension),
  );
  const groups = [...(query.data ?? [])].sort((first, second) =>
    new Big(second[measure]).cmp(first[measure]),
  );
  return { query, groups };
}
