import type { RouteDefinitions } from '../../navigation/routeTypes';

export type ExportParamList = Record<never, never>;

export const exportRoutes: RouteDefinitions<keyof ExportParamList> = {};
