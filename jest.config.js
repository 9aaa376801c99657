const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'gifted-charts-core',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  globalSetup: '<rootDir>/test/support/globalSetup.ts',
  testTimeout: 60_000,
  projects: [
    {
      // Rules, repositories, and sync against the real server.
      displayName: 'node',
      testMatch: ['<rootDir>/{domain,src,test}/**/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
    },
    {
      // Screens and native adapters.
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
      resolver: 'react-native-worklets/jest/resolver',
      transformIgnorePatterns: [
        `node_modules/(?!(${ESM_PACKAGES.join('|')})/)`,
        'react-native-reanimated/plugin/',
        '@react-native/babel-preset/',
      ],
    },
  ],
};
