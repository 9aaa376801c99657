import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type WarehouseStock } from '../../database/repositories/stockBalances';
import { formatKg } from '../../i18n/format';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Art, ArtDisc } from '../common/Art';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { getCommodityArt } from '../common/commodityArt';
import { Icon } from '../common/Icon';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import { CapacityMeter } from './CapacityMeter';
import { groupByCommodity } from './commodityStocks';

export function WarehouseCard(stock: WarehouseStock): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { warehouse, balances, totalKg } = stock;
  return (
    <Card className="gap-3" onPress={() => navigation.navigate('Warehouse', { warehouseId: warehouse.id })}>
      <View className="flex-row items-center gap-3">
        <ArtDisc name="warehouse" size={56} variant="tile" />
        <View className="flex-1 items-start">
          <Text variant="strong">{warehouse.name}</Text>
          <Text variant="figure">{formatKg(totalKg)}</Text>
          {warehouse.archived && (
            <Badge tone="neutral" icon="archive-outline" label={t('settings.archived')} />
          )}
          <SyncBadge state={warehouse.sync_state} />
        </View>
        <Icon name="chevron-right" color="text-muted" />
      </View>
      <CapacityMeter {...stock} />
      {balances.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {groupByCommodity(balances).map(({ id, name, icon, totalKg: commodityKg }) => (
            <View
              key={id}
              className="shrink flex-row items-center gap-1.5 rounded-full bg-art-background py-1 pl-2 pr-3"
            >
              <Art name={getCommodityArt(icon)} size={18} />
              <Text variant="caption" className="shrink">{`${name} ${formatKg(commodityKg)}`}</Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
