import type { RouteDefinitions } from '../../navigation/routeTypes';

export type PaymentParamList = Record<never, never>;

export const paymentRoutes: RouteDefinitions<keyof PaymentParamList> = {};
