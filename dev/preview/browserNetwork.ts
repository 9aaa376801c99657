import { AxiosError, type CreateAxiosDefaults, getAdapter } from 'axios';

import type { NetworkMonitor } from '../../src/device/deviceAdapters';

/** The "Airplane mode" switch of the preview page sets this key in localStorage. */
const AIRPLANE_MODE_KEY = 'preview.airplaneMode';
const EVENT_NAMES = ['online', 'offline', 'storage'];

function isOnline(): boolean {
  return navigator.onLine && localStorage.getItem(AIRPLANE_MODE_KEY) !== 'true';
}

export const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(isOnline());
    EVENT_NAMES.forEach((name) => addEventListener(name, reportState));
    reportState();
    return () => EVENT_NAMES.forEach((name) => removeEventListener(name, reportState));
  },
};

/** The preview server forwards /api to the API. */
export const httpDefaults: CreateAxiosDefaults = {
  baseURL: '/api',
  adapter: (config) =>
    isOnline()
      ? getAdapter('xhr')(config)
      : Promise.reject(new AxiosError('Offline', AxiosError.ERR_NETWORK, config)),
};
