import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCommodityRates } from '../../database/repositories/gradeRateRepository';
import type { ScreenProps } from '../../navigation/routeTypes';
import { EmptyState } from '../common/EmptyState';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { useToday } from '../common/hooks/useToday';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { CommodityRatesCard } from './CommodityRatesCard';

export function RateListScreen({ navigation }: ScreenProps<'RateList'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = usePagedQuery(['commodityRateList', today], (db, page) =>
    listCommodityRates(db, today, page),
  );
  return (
    <ListScreen title={t('settings.rates.title')}>
      <PagedList
        query={query}
        getKey={({ commodity }) => commodity.id}
        renderRow={(item) => (
          <View className="pb-3">
            <CommodityRatesCard
              {...item}
              onPress={() => navigation.navigate('RateHistory', { commodityId: item.commodity.id })}
            />
          </View>
        )}
        emptyState={
          <EmptyState
            art="priceTag"
            title={t('settings.commodities.emptyTitle')}
            message={t('settings.commodities.emptyMessage')}
            action={{
              label: t('settings.commodities.add'),
              icon: 'plus',
              onPress: () => navigation.navigate('CommodityForm'),
            }}
          />
        }
      />
    </ListScreen>
  );
}
