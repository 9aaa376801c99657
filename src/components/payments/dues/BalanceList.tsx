import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type BalanceFilter,
  type BalanceSummary,
  getBalanceSummary,
  listBalances,
} from '../../../database/repositories/duesQueries';
import { joinDetails } from '../../../i18n/format';
import { formatNumber, formatRupees } from '../../../i18n/numberFormat';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { Art } from '../../common/Art';
import { EmptyState, NoResultsState } from '../../common/EmptyState';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { useToday } from '../../common/hooks/useToday';
import { PagedList } from '../../common/PagedList';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { OutdatedDuesBanner } from '../OutdatedDuesBanner';
import { BalanceRow } from './BalanceRow';
import { BALANCE_CACHE_KEY } from './useBalanceCache';
import { type DuesSelection, MAX_BATCH_FARMER_COUNT } from './useDuesSelection';

interface SummaryCardProps {
  filter: BalanceFilter;
  summary: BalanceSummary;
}

function SummaryCard({ filter, summary: { total, farmerCount } }: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const backgroundClass = filter.status === 'due' ? 'bg-accent' : 'bg-tile-icon-background';
  return (
    <View accessible className={`flex-row items-center gap-2 rounded-2xl px-4 py-3 ${backgroundClass}`}>
      <View className="flex-1">
        <Text variant="secondary" color="white">
          {t(`payments.dues.totals.${filter.status}`)}
        </Text>
        <Text variant="figure" color="white">
          {formatRupees(total)}
        </Text>
        <Text variant="label" color="white">
          {joinDetails(
            t('payments.farmerCount', { count: farmerCount, total: formatNumber(farmerCount) }),
            filter.searchText.trim() !== '' && t('payments.dues.inSearch'),
          )}
        </Text>
      </View>
      <Art name="moneyBag" size={56} />
    </View>
  );
}

export function BalanceList({
  filter,
  selection,
}: {
  filter: BalanceFilter;
  selection: DuesSelection;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  const { status, searchText } = filter;
  const query = usePagedQuery([BALANCE_CACHE_KEY, 'list', filter], (db, page) =>
    listBalances(db, filter, page),
  );
  const { data: summary } = useLocalQuery(
    [BALANCE_CACHE_KEY, 'summary', filter],
    (db) => getBalanceSummary(db, filter),
    {
      keepsPreviousData: true,
    },
  );
  const selectedIds = selection.farmerIds;

  function getListAction(farmerCount: number): { label: string; onPress: () => void } | undefined {
    if (status === 'owes') return undefined;
    if (!selectedIds) return { label: t('payments.dues.paySeveral'), onPress: selection.start };
    return {
      label:
        farmerCount > MAX_BATCH_FARMER_COUNT
          ? t('payments.dues.selectOldest', { total: MAX_BATCH_FARMER_COUNT })
          : t('payments.dues.selectAll'),
      onPress: () => selection.selectMatches(searchText),
    };
  }

  return (
    <PagedList
      query={query}
      getKey={({ farmer }) => farmer.id}
      header={
        <>
          <OutdatedDuesBanner />
          {summary && summary.farmerCount > 0 && (
            <>
              {!selectedIds && <SummaryCard filter={filter} summary={summary} />}
              <SectionHeader
                title={t(`payments.dues.order.${status}`)}
                action={getListAction(summary.farmerCount)}
              />
            </>
          )}
        </>
      }
      renderRow={(item) => (
        <BalanceRow
          item={item}
          today={today}
          isChecked={selectedIds?.includes(item.farmer.id)}
          onPress={() =>
            selectedIds
              ? selection.toggleFarmer(item.farmer.id)
              : navigation.navigate('FarmerAccount', { farmerId: item.farmer.id })
          }
        />
      )}
      emptyState={
        searchText === '' ? (
          <EmptyState
            art={status === 'due' ? 'checkMark' : 'moneyBag'}
            title={t(`payments.dues.empty.${status}.title`)}
            message={t(`payments.dues.empty.${status}.message`)}
          />
        ) : (
          <NoResultsState />
        )
      }
    />
  );
}
