import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { negateDecimal } from '../../../domain/decimal';
import { isOutgoing } from '../../../domain/stock/movement';
import { getCapacityUsage } from '../../../domain/stock/warehouse';
import type { WarehouseStock } from '../../database/repositories/stockBalances';
import { formatKg } from '../../i18n/format';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { groupByCommodity } from './commodityStocks';

/** How full a warehouse is at `stockKg`, as a warning from 90%. */
export function CapacityStatus({ stockKg, capacityKg }: { stockKg: string; capacityKg: string }): ReactNode {
  const { t } = useTranslation();
  const { percent, freeKg, isNearlyFull } = getCapacityUsage(stockKg, capacityKg);
  const usage = t('stock.capacity.full', { percent });
  const space = isOutgoing({ qty_kg: freeKg })
    ? t('stock.capacity.over', { quantity: formatKg(negateDecimal(freeKg)) })
    : t('stock.capacity.left', { quantity: formatKg(freeKg) });

  if (!isNearlyFull) return <Text variant="secondary">{`${usage} ${space}`}</Text>;
  return (
    <View
      testID="capacity-warning"
      className="flex-row items-center gap-2.5 rounded-xl bg-warning-background px-3 py-1.5"
    >
      <Icon name="alert-outline" size={20} color="warning" />
      <View accessible className="flex-1 flex-row flex-wrap">
        <Text variant="strong" color="warning">{`${usage} `}</Text>
        <Text color="warning" className="shrink">
          {space}
        </Text>
      </View>
    </View>
  );
}

/** A bar with one segment for each commodity, above the same figure in words. */
export function CapacityMeter({ warehouse, balances, totalKg }: WarehouseStock): ReactNode {
  const scaleKg = Math.max(Number(warehouse.capacity_kg), Number(totalKg));
  return (
    <View className="gap-2.5">
      <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full bg-border">
        {groupByCommodity(balances).map((stock) => (
          <View
            key={stock.id}
            className="shrink"
            style={{ width: `${(Number(stock.totalKg) / scaleKg) * 100}%`, backgroundColor: stock.color }}
          />
        ))}
      </View>
      <CapacityStatus stockKg={totalKg} capacityKg={warehouse.capacity_kg} />
    </View>
  );
}
