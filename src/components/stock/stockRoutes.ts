import type { RouteDefinitions } from '../../navigation/routeTypes';
import { AdjustStockScreen } from './forms/AdjustStockScreen';
import { DispatchStockScreen } from './forms/DispatchStockScreen';
import { ReceiveStockScreen } from './forms/ReceiveStockScreen';
import type { StockFormParams } from './forms/useStockFormData';
import { StockLedgerScreen } from './StockLedgerScreen';
import { StockMovementScreen } from './StockMovementScreen';
import { WarehouseListScreen } from './WarehouseListScreen';
import { WarehouseScreen } from './WarehouseScreen';

export type StockParamList = {
  WarehouseList: undefined;
  Warehouse: { warehouseId: string };
  ReceiveStock: StockFormParams;
  DispatchStock: StockFormParams;
  AdjustStock: StockFormParams;
  StockLedger: { warehouseId: string; commodityId?: string };
  StockMovement: { movementId: string };
};

const permission = 'manageStock';

export const stockRoutes: RouteDefinitions<keyof StockParamList> = {
  WarehouseList: { component: WarehouseListScreen, path: 'warehouses', permission },
  Warehouse: { component: WarehouseScreen, path: 'warehouses/:warehouseId', permission },
  ReceiveStock: { component: ReceiveStockScreen, path: 'warehouses/:warehouseId/receive', permission },
  DispatchStock: { component: DispatchStockScreen, path: 'warehouses/:warehouseId/dispatch', permission },
  AdjustStock: { component: AdjustStockScreen, path: 'warehouses/:warehouseId/adjust', permission },
  StockLedger: {
    component: StockLedgerScreen,
    path: 'warehouses/:warehouseId/ledger',
    permission: 'readStock',
  },
  StockMovement: { component: StockMovementScreen, path: 'movements/:movementId', permission: 'readStock' },
};
