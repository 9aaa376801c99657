import { t } from 'i18next';

import { sumDecimals } from '../../../domain/decimal';
import { getCapacityUsage } from '../../../domain/stock/warehouse';
import { listWarehouseStocks } from '../../database/repositories/stockBalances';
import { formatKg } from '../../i18n/format';
import type { HomeTile } from '../home/homeTile';

export const warehouseTile: HomeTile = {
  titleKey: 'stock.title',
  art: 'warehouse',
  permission: 'manageStock',
  open: (navigation) => navigation.navigate('WarehouseList'),
  async loadCaption(db) {
    const stocks = await listWarehouseStocks(db);
    const nearlyFullStocks = stocks.filter(
      ({ warehouse, totalKg }) => getCapacityUsage(totalKg, warehouse.capacity_kg).isNearlyFull,
    );
    return nearlyFullStocks.length > 0
      ? t('stock.nearlyFullCount', { total: nearlyFullStocks.length })
      : t('stock.inStock', { quantity: formatKg(sumDecimals(stocks.map((stock) => stock.totalKg))) });
  },
};
