import { collectionRoutes } from '../components/collections/collectionRoutes';
import { importRoutes } from '../components/farmerImport/importRoutes';
import { farmerRoutes } from '../components/farmers/farmerRoutes';
import { farmRoutes } from '../components/farms/farmRoutes';
import { administrationRoutes } from '../components/members/administrationRoutes';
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
  NotFound: { component: NotFoundScreen, path: '*', permission: null },
};
