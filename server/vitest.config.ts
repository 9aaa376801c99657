import { defineConfig } from 'vitest/config';

export default defineConfig({
  // ../domain must resolve these from this package, whether or not the app's packages are installed.
  resolve: {
    dedupe: [
      'zod',
      'big.js',
      'libphonenumber-js',
      '@turf/centroid',
      '@turf/kinks',
      'geographiclib-geodesic',
      'uuid',
    ],
  },
  oxc: { tsconfig: false },
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    env: { TZ: 'UTC' },
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
