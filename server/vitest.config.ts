import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

/** `ownerKind` is the kind of role in the server's DATABASE_URL. */
function createProject(ownerKind: string, include: string[]): TestProjectInlineConfiguration {
  return { extends: true, test: { name: ownerKind, include, globalSetup: 'test/support/globalSetup.ts' } };
}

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
    env: { TZ: 'UTC' },
    testTimeout: 30_000,
    hookTimeout: 30_000,
    projects: [
      createProject('superuser', ['test/**/*.test.ts']),
      // Forced policies bind a plain owner and not a superuser, so these tests run for both.
      createProject('plain owner', ['test/access/*.test.ts', 'test/{migrations,otp,sessions}.test.ts']),
    ],
  },
});
