import type { RouteDefinitions } from '../../navigation/routeTypes';

export type ReportParamList = Record<never, never>;

export const reportRoutes: RouteDefinitions<keyof ReportParamList> = {};
