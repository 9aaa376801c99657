import type { RouteDefinitions } from '../../navigation/routeTypes';
import { TripChallanScreen } from './challan/TripChallanScreen';
import { TripFormScreen } from './form/TripFormScreen';
import { TripDeliveryScreen } from './TripDeliveryScreen';
import { TripListScreen } from './TripListScreen';
import { TripScreen } from './TripScreen';
import { TripSourcesScreen } from './TripSourcesScreen';

export type TripParamList = {
  TripList: undefined;
  TripForm: { tripId?: string } | undefined;
  Trip: { tripId: string };
  TripDelivery: { tripId: string };
  TripSources: { tripId: string };
  TripChallan: { tripId: string };
};

export const tripRoutes: RouteDefinitions<keyof TripParamList> = {
  TripList: { component: TripListScreen, path: 'trips', permission: 'readTrips' },
  TripForm: { component: TripFormScreen, path: 'trips/form', permission: 'manageTrips' },
  Trip: { component: TripScreen, path: 'trips/:tripId', permission: 'readTrips' },
  TripDelivery: { component: TripDeliveryScreen, path: 'trips/:tripId/delivery', permission: 'manageTrips' },
  TripSources: { component: TripSourcesScreen, path: 'trips/:tripId/receipts', permission: 'readTrips' },
  TripChallan: { component: TripChallanScreen, path: 'trips/:tripId/challan', permission: 'readTrips' },
};
