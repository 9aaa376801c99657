import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type BalanceFilter, getBalanceSummary } from '../../../database/repositories/duesQueries';
import { formatRupees } from '../../../i18n/numberFormat';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { ArtDisc } from '../../common/Art';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { ListRow } from '../../common/ListRow';
import { Text } from '../../common/Text';
import { BALANCE_CACHE_KEY, useBalanceCache } from '../../payments/dues/useBalanceCache';

const ALL_DUES: BalanceFilter = { status: 'due', searchText: '' };

/** Shows no amount until the balance cache is complete. */
function DuesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const isCacheReady = useBalanceCache().status === 'success';
  const { data: dues } = useLocalQuery([BALANCE_CACHE_KEY, 'reportSummary', isCacheReady], async (db) =>
    isCacheReady ? getBalanceSummary(db, ALL_DUES) : undefined,
  );
  return (
    <ListRow
      leading={<ArtDisc name="moneyBag" />}
      title={t('payments.dues.totals.due')}
      subtitle={t('reports.allDates')}
      trailing={dues && <Text variant="strong">{formatRupees(dues.total)}</Text>}
      onPress={() => navigation.navigate('Dues')}
    />
  );
}

/** Reports that do not follow the chosen period. */
export function RelatedLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <View>
      <DuesRow />
      <ListRow
        leading={<ArtDisc name="memo" />}
        title={t('reports.day.title')}
        subtitle={t('reports.day.linkCaption')}
        onPress={() => navigation.navigate('DaySummary')}
      />
    </View>
  );
}
