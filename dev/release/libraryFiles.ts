import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { packages } from '../../package-lock.json';
import { REPOSITORY_DIRECTORY } from './releaseBuild';

const ANDROID_MANIFEST_PATHS = [
  'android/src/main/AndroidManifest.xml',
  'android/src/release/AndroidManifest.xml',
  'ReactAndroid/src/main/AndroidManifest.xml',
];
const IOS_SOURCE_DIRECTORIES = ['ios', 'apple', 'React', 'ReactCommon', 'third-party-podspecs'];

/** Returns each of `relativePaths` that exists in an installed production package. */
function findLibraryPaths(relativePaths: string[]): string[] {
  return Object.entries(packages)
    .filter(([packagePath, details]) => packagePath.startsWith('node_modules/') && !('dev' in details))
    .flatMap(([packagePath]) =>
      relativePaths.map((relativePath) => path.join(REPOSITORY_DIRECTORY, packagePath, relativePath)),
    )
    .filter((libraryPath) => existsSync(libraryPath));
}

/** The manifests that Gradle merges into a release, apart from those of Maven dependencies. */
export function listLibraryAndroidManifests(): string[] {
  return findLibraryPaths(ANDROID_MANIFEST_PATHS);
}

export function listLibraryPrivacyManifests(): string[] {
  return findLibraryPaths(IOS_SOURCE_DIRECTORIES).flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => filePath.endsWith('.xcprivacy'))
      .map((filePath) => path.join(directory, filePath)),
  );
}
