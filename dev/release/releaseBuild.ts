import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Sample values of the variables that a release is built with. */
export const releaseVariables = {
  KOTHAR_API_URL: 'https://api.example.org',
  GOOGLE_MAPS_ANDROID_KEY: 'sample-android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'sample-ios-maps-key',
};

/** Creates a directory that is deleted after the calling file's tests. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'kothar-release-'));
  after(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs an Expo command offline, with `releaseVariables`. A failure throws with the command's error output. */
export function runExpo(projectDirectory: string, args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...releaseVariables, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}
