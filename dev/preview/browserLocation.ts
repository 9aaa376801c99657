import type { LocationProvider, PermissionStatus } from '../../src/device/deviceAdapters';

const permissionStatuses: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

async function getPermission(): Promise<PermissionStatus> {
  return permissionStatuses[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

export const browserLocation: LocationProvider = {
  getPermission,
  async requestPermission() {
    await new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve));
    return getPermission();
  },
  watchPosition(onFix, onUnavailable) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
      onUnavailable,
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
