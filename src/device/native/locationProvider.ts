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

/** An approximate location is kilometres off, so it counts as refused. Only the system settings reliably change it. */
function getPreciseStatus(response: Location.LocationPermissionResponse): PermissionStatus {
  const isApproximate = response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return response.granted && isApproximate ? 'blocked' : getPermissionStatus(response);
}

export const locationProvider: LocationProvider = {
  getPermission: async (): Promise<PermissionStatus> =>
    getPreciseStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async (): Promise<PermissionStatus> =>
    getPreciseStatus(await Location.requestForegroundPermissionsAsync()),
  watchPosition(onFix, onUnavailable) {
    const pendingSubscription = startWatching(onFix, onUnavailable).catch(onUnavailable);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
