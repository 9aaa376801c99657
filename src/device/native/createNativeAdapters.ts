import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import { z } from 'zod';

import type { DeviceAdapters } from '../deviceAdapters';
import { createFileAdapters } from './createFileAdapters';
import { createMapAdapters } from './createMapAdapters';
import { createUuid } from './createUuid';
import { documentOutput } from './documentOutput';
import { locationProvider } from './locationProvider';
import { NativeDatePicker } from './NativeDatePicker';
import { networkMonitor } from './networkMonitor';
import { openDatabase } from './openDatabase';
import { openFileStore } from './openFileStore';
import { photoSource } from './photoSource';
import { qrScanner } from './qrScanner';
import { secureStorage } from './secureStorage';

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ apiUrl: z.string('Set KOTHAR_API_URL when building or starting the app') }),
});

export function createNativeAdapters(): DeviceAdapters {
  const appConfig = appConfigSchema.parse(Constants.expoConfig);
  return {
    ...createFileAdapters(),
    ...createMapAdapters(),
    httpDefaults: { baseURL: appConfig.extra.apiUrl },
    appVersion: appConfig.version,
    openDatabase,
    openFileStore,
    secureStorage,
    createUuid,
    getDeviceTimeMs: Date.now,
    getPreferredLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    network: networkMonitor,
    location: locationProvider,
    photoSource,
    documents: documentOutput,
    qrScanner,
    DatePicker: NativeDatePicker,
    openSystemSettings: () => Linking.openSettings(),
    // A device without a vibrator must not turn a successful save into an error.
    playSuccessHaptic: () =>
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined),
    hideSplashScreen: SplashScreen.hide,
  };
}
