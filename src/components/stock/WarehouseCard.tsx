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
import { type CommodityStock, groupByCommodity } from './commodityStocks';
import { formatGradeBalances } from './stockFormat';

function CommodityLine({ name, icon, balances, totalKg, color }: CommodityStock): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="w-1 self-stretch rounded-full" style={{ backgroundColor: color }} />
      <Art name={getCommodityArt(icon)} size={26} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-end gap-x-2">
          <Text variant="label" className="max-w-full grow">
            {name}
          </Text>
          <Text variant="label">{formatKg(totalKg)}</Text>
        </View>
        <Text variant="secondary">{formatGradeBalances(balances)}</Text>
      </View>
    </View>
  );
}

export function WarehouseCard(stock: WarehouseStock): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { warehouse, balances, totalKg } = stock;
  return (
    <Card className="gap-3" onPress={() => navigation.navigate('Warehouse', { warehouseId: warehouse.id })}>
      <View className="flex-row items-center gap-3">
        <ArtDisc name="warehouse" size={56} variant="tile" />
        <View className="flex-1 items-start">
          <View className="flex-row self-stretch">
            <Text variant="strong" className="flex-1">
              {warehouse.name}
            </Text>
            <Icon name="chevron-right" color="text-muted" />
          </View>
          <Text variant="figure">{formatKg(totalKg)}</Text>
          {warehouse.archived && (
            <Badge tone="neutral" icon="archive-outline" label={t('settings.archived')} />
          )}
          <SyncBadge state={warehouse.sync_state} />
        </View>
      </View>
      <CapacityMeter {...stock} />
      {groupByCommodity(balances).map((commodityStock) => (
        <CommodityLine key={commodityStock.id} {...commodityStock} />
      ))}
    </Card>
  );
}
