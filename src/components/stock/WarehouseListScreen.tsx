import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listWarehouseStocks } from '../../database/repositories/stockBalances';
import type { ScreenProps } from '../../navigation/routeTypes';
import { EmptyState } from '../common/EmptyState';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { usePermission } from '../common/hooks/useSession';
import { useSyncRefreshControl } from '../common/hooks/useSyncRefreshControl';
import { IncompleteDataBanner } from '../common/IncompleteDataBanner';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';

import { WarehouseCard } from './WarehouseCard';

export function WarehouseListScreen({ navigation }: ScreenProps<'WarehouseList'>): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery(['warehouseStocks'], listWarehouseStocks);
  const refreshControl = useSyncRefreshControl();
  const addAction = usePermission('manageSettings')
    ? {
        icon: 'plus' as const,
        label: t('settings.warehouses.add'),
        onPress: () => navigation.navigate('WarehouseForm'),
      }
    : undefined;
  const title = t('settings.warehouses.title');

  return (
    <QueryScreen title={title} skeleton="detail" query={query}>
      {(stocks) => (
        <Screen
          title={title}
          action={stocks.length > 0 ? addAction : undefined}
          refreshControl={refreshControl}
        >
          <IncompleteDataBanner />
          {stocks.map((stock) => (
            <WarehouseCard key={stock.warehouse.id} {...stock} />
          ))}
          {stocks.length === 0 && (
            <EmptyState
              art="warehouse"
              title={t('settings.warehouses.emptyTitle')}
              message={addAction ? t('settings.warehouses.emptyMessage') : t('stock.askAdmin')}
              action={addAction}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
