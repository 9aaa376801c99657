import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { GpsFix, LocationProvider, PermissionStatus } from '../deviceAdapters';
import { getPermissionStatus } from './getPermissionStatus';

const watchOptions: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would otherwise interrupt each form with its "improve accuracy" dialog.
  mayShowUserSettingsDialog: false,
};

const SERVICES_CHECK_INTERVAL_MS = 3000;
const MAX_FIX_AGE_MS = 15_000;

/**
 * iOS starts a watch with its cached position, however old, and gives an invalid one a negative accuracy.
 * Android stamps a fix with satellite time, which cannot be compared with a device clock that may be wrong.
 */
function isUsable({ coords, timestamp }: Location.LocationObject): boolean {
  if (Platform.OS !== 'ios') return true;
  return (coords.accuracy ?? 0) >= 0 && Date.now() - timestamp <= MAX_FIX_AGE_MS;
}

async function assertServicesEnabled(): Promise<void> {
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');
}

async function startWatching(
  onFix: (fix: GpsFix) => void,
  onUnavailable: () => void,
): Promise<Location.LocationSubscription> {
  await assertServicesEnabled();
  return Location.watchPositionAsync(
    watchOptions,
    (position) => {
      const { latitude, longitude, accuracy } = position.coords;
      if (isUsable(position)) onFix({ lat: latitude, lng: longitude, accuracyM: accuracy });
    },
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
    // When location is switched off during a watch, Android stops the fixes and reports no error.
    const timer = setInterval(
      () => void assertServicesEnabled().catch(onUnavailable),
      SERVICES_CHECK_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
