import * as Location from 'expo-location';

import type { GpsFix, LocationProvider, PermissionStatus } from '../deviceAdapters';
import { getPermissionStatus } from './getPermissionStatus';

const watchOptions: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would otherwise interrupt each form with its "improve accuracy" dialog.
  mayShowUserSettingsDialog: false,
};

async function startWatching(
  onFix: (fix: GpsFix) => void,
  onUnavailable: () => void,
): Promise<Location.LocationSubscription> {
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');
  return Location.watchPositionAsync(
    watchOptions,
    ({ coords }) => onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
    onUnavailable,
  );
}

export const locationProvider: LocationProvider = {
  getPermission: async (): Promise<PermissionStatus> =>
    getPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async (): Promise<PermissionStatus> =>
    getPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  watchPosition(onFix, onUnavailable) {
    const pendingSubscription = startWatching(onFix, onUnavailable).catch(onUnavailable);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
