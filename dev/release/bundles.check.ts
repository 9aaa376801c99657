/** Exports the Android and iOS bundles, which also compiles them with Hermes, and reads their source maps. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { createTemporaryDirectory, REPOSITORY_DIRECTORY, runExpo } from './releaseBuild';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_MODULE =
  /^\/(dev|test|e2e|bench|server)\/|^\/node_modules\/(expo-dev-[a-z-]+|react-native-web|react-dom)\//;
/** React Native ships no Hermes compiler for Linux on Arm. */
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const outputDirectory = createTemporaryDirectory();

/** Returns the paths of the bundle's modules, such as `/src/App.tsx`. */
function listBundledModules(platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
}

before(() => {
  runExpo(REPOSITORY_DIRECTORY, [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    '--source-maps',
    `--output-dir=${outputDirectory}`,
  ]);
});

for (const platform of PLATFORMS) {
  describe(`the ${platform} bundle`, () => {
    it('contains the native adapters', () => {
      assert.ok(listBundledModules(platform).includes('/src/device/native/createNativeAdapters.ts'));
    });

    it('contains no development module', () => {
      const developmentModules = listBundledModules(platform).filter((name) => DEVELOPMENT_MODULE.test(name));
      assert.deepEqual(developmentModules, []);
    });
  });
}
