import { version } from '../../package.json';
import type { DeviceAdapters } from '../../src/device/deviceAdapters';
import { createUuid } from '../../src/device/native/createUuid';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocuments } from './browserDocuments';
import { browserFileAdapters } from './browserFileAdapters';
import { browserLocation } from './browserLocation';
import { browserMapAdapters } from './browserMapAdapters';
import { browserNetwork, httpDefaults } from './browserNetwork';
import { browserPhotoSource } from './browserPhotoSource';
import { browserQrScanner } from './browserQrScanner';
import { openBrowserDatabase } from './openBrowserDatabase';
import { openBrowserFileStore } from './openBrowserFileStore';

export const browserAdapters: DeviceAdapters = {
  ...browserFileAdapters,
  ...browserMapAdapters,
  httpDefaults,
  appVersion: version,
  openDatabase: openBrowserDatabase,
  openFileStore: openBrowserFileStore,
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  },
  createUuid,
  getDeviceTimeMs: () => Date.now(),
  getPreferredLanguages: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
  network: browserNetwork,
  location: browserLocation,
  photoSource: browserPhotoSource,
  documents: browserDocuments,
  qrScanner: browserQrScanner,
  DatePicker: BrowserDatePicker,
  openSystemSettings: async () => alert("Change this permission in the browser's site settings."),
  playSuccessHaptic: () => undefined,
  hideSplashScreen: () => undefined,
};
