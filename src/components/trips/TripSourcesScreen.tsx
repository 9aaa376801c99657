import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listTripSources } from '../../database/repositories/traceQueries';
import { getRow } from '../../database/rows';
import { trips } from '../../database/tables/tripTables';
import type { ScreenProps } from '../../navigation/routeTypes';
import { EmptyState } from '../common/EmptyState';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { getSourceKey, SourceRow } from '../stock/SourceRow';

export function TripSourcesScreen({ route }: ScreenProps<'TripSources'>): ReactNode {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const query = usePagedQuery(['tripSources', tripId], async (db, page) =>
    listTripSources(db, await getRow(db, trips, tripId), page),
  );
  return (
    <ListScreen title={t('stock.trace.sources')}>
      <PagedList
        query={query}
        getKey={getSourceKey}
        renderRow={(source) => <SourceRow {...source} />}
        emptyState={
          <EmptyState art="scale" title={t('stock.trace.emptyTitle')} message={t('stock.trace.afterSync')} />
        }
      />
    </ListScreen>
  );
}
