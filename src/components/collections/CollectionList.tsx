import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getBusinessDate } from '../../../domain/date';
import {
  type CollectionFilter,
  type CollectionListItem,
  getCollectionTotals,
  listCollections,
} from '../../database/repositories/collectionQueries';
import { formatKg, formatRelativeDate, joinDetails } from '../../i18n/format';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { type PagedQuery, usePagedQuery } from '../common/hooks/usePagedQuery';
import { useToday } from '../common/hooks/useToday';
import { PagedList } from '../common/PagedList';
import { SectionHeader } from '../common/SectionHeader';
import { CollectionRow } from './CollectionRow';

function getItemDate({ collection }: CollectionListItem): string {
  return getBusinessDate(new Date(collection.collected_at));
}

function DayHeading({ date, filter }: { date: string; filter: CollectionFilter }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // Totals of search results would repeat the search for every heading, and are not what a search is for.
  const { data: totals } = useLocalQuery(['dayTotals', filter, date], async (db) =>
    filter.searchText ? undefined : getCollectionTotals(db, { ...filter, businessDate: date }),
  );
  const detail = totals?.receiptCount
    ? joinDetails(t('collections.receiptCount', { count: totals.receiptCount }), formatKg(totals.netKg))
    : undefined;
  return (
    <View className="pt-2">
      <SectionHeader
        title={formatRelativeDate(date, today)}
        detail={detail}
        isMinor={filter.farmerId !== undefined}
      />
    </View>
  );
}

export function useCollectionListQuery(filter: CollectionFilter): PagedQuery<CollectionListItem> {
  return usePagedQuery(['collections', filter], (db, page) => listCollections(db, filter, page));
}

interface CollectionListProps {
  query: PagedQuery<CollectionListItem>;
  filter: CollectionFilter;
  header: ReactNode;
  emptyState: ReactNode;
}

/** Collections under date headings with the day's totals. */
export function CollectionList({ filter, ...listProps }: CollectionListProps): ReactNode {
  return (
    <PagedList
      {...listProps}
      getKey={({ collection }) => collection.id}
      renderRow={(item, previousItem) => (
        <>
          {(!previousItem || getItemDate(previousItem) !== getItemDate(item)) && (
            <DayHeading date={getItemDate(item)} filter={filter} />
          )}
          <CollectionRow {...item} hidesFarmer={filter.farmerId !== undefined} />
        </>
      )}
    />
  );
}
