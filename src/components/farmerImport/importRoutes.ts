import type { RouteDefinitions } from '../../navigation/routeTypes';

export type ImportParamList = Record<never, undefined>;

export const importRoutes: RouteDefinitions<keyof ImportParamList> = {};
