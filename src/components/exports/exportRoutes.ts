import type { RouteDefinitions } from '../../navigation/routeTypes';
import { ExportsScreen } from './ExportsScreen';

export type ExportParamList = { Exports: undefined };

export const exportRoutes: RouteDefinitions<keyof ExportParamList> = {
  Exports: { component: ExportsScreen, path: 'exports', permission: 'exportRegisters' },
};
