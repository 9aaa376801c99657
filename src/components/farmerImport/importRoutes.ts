import type { RouteDefinitions } from '../../navigation/routeTypes';
import { FarmerCardsScreen } from './cards/FarmerCardsScreen';
import { FarmerImportScreen } from './FarmerImportScreen';

export type ImportParamList = {
  FarmerImport: undefined;
  /** Without parameters it offers a choice of village. */
  FarmerCards: { farmerId?: string; village?: string } | undefined;
};

export const importRoutes: RouteDefinitions<keyof ImportParamList> = {
  FarmerImport: { component: FarmerImportScreen, path: 'farmers/import', permission: 'importFarmers' },
  FarmerCards: { component: FarmerCardsScreen, path: 'farmers/cards', permission: 'manageFarmers' },
};
