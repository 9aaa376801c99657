import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildGroupFilter,
  findGroupName,
  getCollectionSummary,
} from '../../../database/repositories/reports/collectionReports';
import { formatDateRange } from '../../../i18n/format';
import { CollectionList, useCollectionListQuery } from '../../collections/CollectionList';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { ListScreen } from '../../common/ListScreen';
import { ChartCard } from '../charts/ChartCard';
import { QueryContent } from '../QueryContent';
import { formatGroupName } from '../reportFormat';
import { type CollectionsParams, collectionsParamsSchema } from '../reportParams';
import { ValidParams } from '../ValidParams';
import { NoCollectionsState } from './NoCollectionsState';
import { getSummaryLines } from './summaryLines';
import { SummaryTable } from './SummaryTable';

function CollectionsPage({ from, to, dimension, groupKey = '' }: CollectionsParams): ReactNode {
  const { t } = useTranslation();
  const dateRange = { from, to };
  const filter = { ...(dimension && buildGroupFilter(dimension, groupKey)), dateRange, isCounted: true };
  const { data: groupName } = useLocalQuery(['groupName', dimension, groupKey], async (db) =>
    dimension ? formatGroupName(await findGroupName(db, dimension, groupKey)) : undefined,
  );
  const listQuery = useCollectionListQuery(filter);
  const summaryQuery = useLocalQuery(['collectionSummary', filter], (db) => getCollectionSummary(db, filter));

  return (
    <ListScreen title={dimension ? (groupName ?? '') : t('collections.title')}>
      <CollectionList
        query={listQuery}
        filter={filter}
        header={
          <>
            <IncompleteDataBanner />
            {!listQuery.isEmpty && (
              <ChartCard title={formatDateRange(dateRange)}>
                <QueryContent query={summaryQuery} skeleton="row">
                  {(summary) => <SummaryTable {...getSummaryLines(summary)} />}
                </QueryContent>
              </ChartCard>
            )}
          </>
        }
        emptyState={<NoCollectionsState dateRange={dateRange} />}
      />
    </ListScreen>
  );
}

/** The receipts behind a figure, under their exact totals. */
export function ReportCollectionsScreen(): ReactNode {
  return (
    <ValidParams schema={collectionsParamsSchema}>{(params) => <CollectionsPage {...params} />}</ValidParams>
  );
}
