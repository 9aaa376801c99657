import type { ExpoConfig } from 'expo/config';

import { ios as permissionTexts } from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'in.kothar.app';
const BRAND_COLOR = '#007A5C';
const LANGUAGES = ['en', 'hi', 'mr'];

const apiUrl = process.env.KOTHAR_API_URL;
const mapsKeys = {
  androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
  iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
};

/** Version 1.2.3 is build 10203, so that a higher `version` is also a higher build for both stores. */
const buildNumber = version.split('.').reduce((total, part) => total * 100 + Number(part), 0);

/** Expo's template and the installed libraries declare these, or their Maven dependencies may. No feature uses them. */
const blockedPermissions = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.gms.permission.AD_ID',
];

/** What the app sends to the organisation's server. docs/deployment.md names the fields of each type. */
const collectedDataTypes = [
  'Name',
  'PhoneNumber',
  'EmailAddress',
  'PhysicalAddress',
  'PaymentInfo',
  'OtherFinancialInfo',
  'PreciseLocation',
  'PhotosorVideos',
  'OtherUserContent',
  'UserID',
  'DeviceID',
  'OtherDiagnosticData',
];

/** The required-reason APIs that React Native and the Expo modules call, with Apple's reason codes. */
const reasonsByApiCategory = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Kothar',
  slug: 'kothar',
  scheme: 'kothar',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`])),
  extra: {
    apiUrl,
    hasMapsKey: {
      android: Boolean(mapsKeys.androidGoogleMapsApiKey),
      ios: Boolean(mapsKeys.iosGoogleMapsApiKey),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: './assets/logo.png',
      monochromeImage: './assets/logo.png',
      backgroundColor: BRAND_COLOR,
    },
    allowBackup: false,
    // The stack navigator and the forms' discard question need the back event before the screen moves.
    predictiveBackGestureEnabled: false,
    blockedPermissions,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(buildNumber),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        // A development build reaches Metro and the API over HTTP. A build for an HTTPS server gets no exception.
        NSAllowsLocalNetworking: !apiUrl?.startsWith('https://'),
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: collectedDataTypes.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(reasonsByApiCategory).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  plugins: [
    './plugins/withoutBackup',
    './plugins/withoutCleartextTraffic',
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-sqlite',
    // The development client opens through `scheme`, so a release needs no scheme of the client's own.
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['react-native-maps', mapsKeys],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 280, backgroundColor: BRAND_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
