import type { RouteDefinitions } from '../../navigation/routeTypes';
import { BuyerFormScreen, BuyerListScreen } from './BuyerScreens';
import { CollectionPointFormScreen, CollectionPointListScreen } from './CollectionPointScreens';
import { CommodityFormScreen, CommodityListScreen } from './CommodityScreens';
import { DeductionFormScreen, DeductionListScreen } from './DeductionScreens';
import { RateFormScreen } from './RateFormScreen';
import { RateHistoryScreen } from './RateHistoryScreen';
import { RateListScreen } from './RateListScreen';
import { SettingsScreen } from './SettingsScreen';
import { VehicleFormScreen, VehicleListScreen } from './VehicleScreens';
import { WarehouseFormScreen, WarehouseSettingsListScreen } from './WarehouseScreens';

export type SettingsParamList = {
  Settings: undefined;
  CommodityList: undefined;
  CommodityForm: { id?: string } | undefined;
  CollectionPointList: undefined;
  CollectionPointForm: { id?: string } | undefined;
  WarehouseSettingsList: undefined;
  WarehouseForm: { id?: string } | undefined;
  VehicleList: undefined;
  VehicleForm: { id?: string } | undefined;
  BuyerList: undefined;
  BuyerForm: { id?: string } | undefined;
  RateList: undefined;
  RateHistory: { commodityId: string };
  RateForm: { commodityId: string };
  DeductionList: undefined;
  DeductionForm: { commodityId: string };
};

const permission = 'manageSettings';

export const settingsRoutes: RouteDefinitions<keyof SettingsParamList> = {
  Settings: { component: SettingsScreen, path: 'settings', permission },
  CommodityList: { component: CommodityListScreen, path: 'settings/commodities', permission },
  CommodityForm: { component: CommodityFormScreen, path: 'settings/commodities/form', permission },
  CollectionPointList: { component: CollectionPointListScreen, path: 'settings/points', permission },
  CollectionPointForm: { component: CollectionPointFormScreen, path: 'settings/points/form', permission },
  WarehouseSettingsList: { component: WarehouseSettingsListScreen, path: 'settings/warehouses', permission },
  WarehouseForm: { component: WarehouseFormScreen, path: 'settings/warehouses/form', permission },
  VehicleList: { component: VehicleListScreen, path: 'settings/vehicles', permission },
  VehicleForm: { component: VehicleFormScreen, path: 'settings/vehicles/form', permission },
  BuyerList: { component: BuyerListScreen, path: 'settings/buyers', permission },
  BuyerForm: { component: BuyerFormScreen, path: 'settings/buyers/form', permission },
  RateList: { component: RateListScreen, path: 'settings/rates', permission },
  RateHistory: { component: RateHistoryScreen, path: 'settings/rates/:commodityId', permission },
  RateForm: { component: RateFormScreen, path: 'settings/rates/:commodityId/form', permission },
  DeductionList: { component: DeductionListScreen, path: 'settings/deductions', permission },
  DeductionForm: { component: DeductionFormScreen, path: 'settings/deductions/:commodityId', permission },
};
