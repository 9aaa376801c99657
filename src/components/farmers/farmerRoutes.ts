import type { RouteDefinitions } from '../../navigation/routeTypes';
import { FarmerDetailScreen } from './FarmerDetailScreen';
import { FarmerFormScreen } from './FarmerFormScreen';
import { FarmerListScreen } from './FarmerListScreen';

export type FarmerParamList = {
  FarmerList: undefined;
  FarmerDetail: { farmerId: string };
  FarmerForm: { farmerId?: string } | undefined;
};

export const farmerRoutes: RouteDefinitions<keyof FarmerParamList> = {
  FarmerList: { component: FarmerListScreen, path: 'farmers', permission: 'manageFarmers' },
  FarmerDetail: { component: FarmerDetailScreen, path: 'farmers/:farmerId', permission: 'manageFarmers' },
  FarmerForm: { component: FarmerFormScreen, path: 'farmers/form', permission: 'manageFarmers' },
};
