import { collectionRoutes } from '../components/collections/collectionRoutes';
import { exportRoutes } from '../components/exports/exportRoutes';
import { importRoutes } from '../components/farmerImport/importRoutes';
import { farmerRoutes } from '../components/farmers/farmerRoutes';
import { farmRoutes } from '../components/farms/farmRoutes';
import { administrationRoutes } from '../components/members/administrationRoutes';
import { paymentRoutes } from '../components/payments/paymentRoutes';
import { reportRoutes } from '../components/reports/reportRoutes';
import { settingsRoutes } from '../components/settings/settingsRoutes';
import { stockRoutes } from '../components/stock/stockRoutes';
import { tripRoutes } from '../components/trips/tripRoutes';
import { NotFoundScreen } from './ErrorScreens';
import type { RouteDefinitions, RouteName } from './routeTypes';

/** Every screen above the tabs. */
export const routes: RouteDefinitions<Exclude<RouteName, 'Tabs'>> = {
  ...farmerRoutes,
  ...importRoutes,
  ...farmRoutes,
  ...collectionRoutes,
  ...settingsRoutes,
  ...administrationRoutes,
  ...stockRoutes,
  ...tripRoutes,
  ...paymentRoutes,
  ...reportRoutes,
  ...exportRoutes,
  NotFound: { component: NotFoundScreen, path: '*', permission: null },
};
