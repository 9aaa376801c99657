import type { ReactNode } from 'react';

import { listWarehouseStocks } from '../../database/repositories/stockBalances';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { WarehouseCard } from './WarehouseCard';

const SHOWN_WAREHOUSE_COUNT = 3;

/** A manager's shortcut on Home: the first warehouses with their stock. */
export function WarehouseShortcuts(): ReactNode {
  const { data: stocks } = useLocalQuery(['warehouseStocks'], listWarehouseStocks);
  return stocks
    ?.slice(0, SHOWN_WAREHOUSE_COUNT)
    .map((stock) => <WarehouseCard key={stock.warehouse.id} {...stock} />);
}
