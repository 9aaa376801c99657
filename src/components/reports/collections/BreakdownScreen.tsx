import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { ListScreen } from '../../common/ListScreen';
import { PagedList } from '../../common/PagedList';
import { type BreakdownParams, breakdownParamsSchema } from '../reportParams';
import { ValidParams } from '../ValidParams';
import { GroupRow } from './GroupRow';
import { MeasureBar } from './MeasureBar';
import { NoCollectionsState } from './NoCollectionsState';
import { useGroupTotals } from './useGroupTotals';

function BreakdownPage({ from, to, dimension, measure: initialMeasure }: BreakdownParams): ReactNode {
  const { t } = useTranslation();
  const [measure, setMeasure] = useState(initialMeasure);
  const dateRange = { from, to };
  const breakdown = { dateRange, dimension, measure };
  const { query, groups } = useGroupTotals(breakdown);
  // Ranking needs every group, so one query returns them all as a single page.
  const singlePage = {
    items: groups,
    status: query.status,
    isEmpty: query.isSuccess && groups.length === 0,
    resultKey: measure,
    loadNextPage: () => undefined,
    refetch: query.refetch,
  };

  return (
    <ListScreen
      title={t(`reports.dimensions.${dimension}`)}
      toolbar={<MeasureBar dateRange={dateRange} measure={measure} onChange={setMeasure} />}
    >
      <PagedList
        query={singlePage}
        getKey={(group) => group.key}
        header={<IncompleteDataBanner />}
        renderRow={(group) => <GroupRow group={group} groups={groups} {...breakdown} />}
        emptyState={<NoCollectionsState dateRange={dateRange} />}
      />
    </ListScreen>
  );
}

/** Every group of one dimension. */
export function BreakdownScreen(): ReactNode {
  return (
    <ValidParams schema={breakdownParamsSchema}>{(params) => <BreakdownPage {...params} />}</ValidParams>
  );
}
