import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'in.kothar.app';
const BRAND_COLOR = '#007A5C';

const mapsKeys = {
  androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
  iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
};
const CAMERA_PERMISSION = 'Kothar photographs crops and scans the QR codes of receipts and farmer cards.';

const config: ExpoConfig = {
  name: 'Kothar',
  slug: 'kothar',
  scheme: 'kothar',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  extra: {
    apiUrl: process.env.KOTHAR_API_URL,
    hasMapsKey: {
      android: Boolean(mapsKeys.androidGoogleMapsApiKey),
      ios: Boolean(mapsKeys.iosGoogleMapsApiKey),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: BRAND_COLOR },
    // A restored backup would give two devices the same receipt sequence.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-sqlite',
    ['react-native-maps', mapsKeys],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Kothar attaches the crop photos that you choose.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'hi', 'mr'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 240, backgroundColor: BRAND_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Kothar maps farm boundaries and records where field work is done.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
