import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type CommodityRates,
  findCommodityRates,
  listRateHistory,
} from '../../database/repositories/gradeRateRepository';
import type { GradeRate } from '../../database/tables/referenceTables';
import {
  formatDate,
  formatDateTime,
  formatRatePerKg,
  formatRatePerQuintal,
  joinDetails,
} from '../../i18n/format';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { useToday } from '../common/hooks/useToday';
import { ListRow } from '../common/ListRow';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { QueryScreen } from '../common/QueryScreen';
import { SectionHeader } from '../common/SectionHeader';
import { SyncBadge } from '../common/SyncBadge';
import { CommodityRatesCard } from './CommodityRatesCard';

function RateHistory({ commodity, rates, today }: CommodityRates & { today: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const query = usePagedQuery(['rateHistory', commodity.id], (db, page) =>
    listRateHistory(db, commodity.id, page),
  );

  function renderBadge(rate: GradeRate): ReactNode {
    if (rate.sync_state !== 'synced') return <SyncBadge state={rate.sync_state} />;
    if (rate.valid_from > today) return <Badge tone="info" label={t('settings.rates.upcoming')} />;
    return rate.id === rates[rate.grade]?.id && <Badge tone="success" label={t('settings.rates.current')} />;
  }

  return (
    <ListScreen
      title={t('settings.rates.historyTitle')}
      footer={
        <Button
          label={t('settings.rates.set')}
          onPress={() => navigation.navigate('RateForm', { commodityId: commodity.id })}
        />
      }
    >
      <PagedList
        query={query}
        getKey={(rate) => rate.id}
        header={<CommodityRatesCard commodity={commodity} rates={rates} />}
        renderRow={(rate, previousRate) => (
          <>
            {rate.valid_from !== previousRate?.valid_from && (
              <View className="pt-3">
                <SectionHeader title={t('settings.rates.from', { date: formatDate(rate.valid_from) })} />
              </View>
            )}
            <ListRow
              leading={<Avatar name={rate.grade} />}
              title={formatRatePerKg(rate.rate_per_kg)}
              excerpt={joinDetails(
                t('common.gradeName', { grade: rate.grade }),
                formatRatePerQuintal(rate.rate_per_kg),
              )}
              subtitle={t('settings.rates.enteredAt', { time: formatDateTime(rate.created_at, today) })}
              trailing={renderBadge(rate)}
            />
          </>
        )}
        emptyState={
          <EmptyState
            art="priceTag"
            title={t('settings.rates.emptyTitle')}
            message={t('settings.rates.emptyMessage')}
          />
        }
      />
    </ListScreen>
  );
}

export function RateHistoryScreen({ route }: ScreenProps<'RateHistory'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { commodityId } = route.params;
  const query = useLocalQuery(['commodityRates', commodityId, today], (db) =>
    findCommodityRates(db, commodityId, today),
  );
  return (
    <QueryScreen title={t('settings.rates.historyTitle')} skeleton="detail" query={query}>
      {(commodityRates) => <RateHistory {...commodityRates} today={today} />}
    </QueryScreen>
  );
}
