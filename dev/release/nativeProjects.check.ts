/** Checks the Android and iOS projects that `expo prebuild` generates for a release, in a temporary copy. */
import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import plist from '@expo/plist';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig } from 'expo/config-plugins';

import { listLibraryAndroidManifests, listLibraryPrivacyManifests } from './libraryFiles';
import { createTemporaryDirectory, releaseVariables, REPOSITORY_DIRECTORY, runExpo } from './releaseBuild';

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>;

const { Manifest, Scheme } = AndroidConfig;
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];
const IOS_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const projectDirectory = createTemporaryDirectory();

function readProjectFile(relativePath: string): string {
  return readFileSync(path.resolve(projectDirectory, relativePath), 'utf8');
}

before(() => {
  for (const name of PREBUILD_INPUTS)
    cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(projectDirectory, ['prebuild', '--no-install']);
});

describe('the Android project', () => {
  let appManifest: AndroidConfig.Manifest.AndroidManifest;
  let application: AndroidConfig.Manifest.ManifestApplication;

  before(async () => {
    appManifest = await Manifest.readAndroidManifestAsync(
      path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
    application = Manifest.getMainApplicationOrThrow(appManifest);
  });

  /** The app's permissions and the libraries', without those that the app's manifest removes. */
  async function listMergedPermissions(): Promise<string[]> {
    const libraryManifests = await Promise.all(
      listLibraryAndroidManifests().map(Manifest.readAndroidManifestAsync),
    );
    const entries = [appManifest, ...libraryManifests].flatMap(
      ({ manifest }) => manifest['uses-permission'] ?? [],
    );
    const names = new Set(entries.map((entry) => entry.$['android:name']));
    for (const entry of appManifest.manifest['uses-permission'] ?? [])
      if (entry.$['tools:node'] === 'remove') names.delete(entry.$['android:name']);
    return [...names].sort();
  }

  it('requests only the permissions in use', async () => {
    assert.deepEqual(await listMergedPermissions(), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('disables backup', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  it('excludes its files and preferences from a device-to-device transfer', () => {
    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
    const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
    assert.match(rules, /<device-transfer>.*<exclude domain="file" path="\."/s);
    assert.match(rules, /<device-transfer>.*<exclude domain="sharedpref" path="\."/s);
  });

  it('holds the Maps key', () => {
    assert.equal(
      Manifest.getMainApplicationMetaDataValue(appManifest, 'com.google.android.geo.API_KEY'),
      releaseVariables.GOOGLE_MAPS_ANDROID_KEY,
    );
  });

  it('forbids cleartext traffic', () => {
    assert.equal(application.$['android:usesCleartextTraffic'], 'false');
    assert.equal(application.$['android:networkSecurityConfig'], undefined);
  });

  it('opens no link of the development client', () => {
    assert.deepEqual(Scheme.getSchemesFromManifest(appManifest), ['kothar']);
  });
});

describe('the iOS project', () => {
  const readInfoPlist = () => plist.parse(readProjectFile('ios/Kothar/Info.plist'));

  function listApiCategories(manifestPath: string): string[] {
    const manifest: PrivacyManifest = plist.parse(readProjectFile(manifestPath));
    return (manifest.NSPrivacyAccessedAPITypes ?? []).map((entry) => entry.NSPrivacyAccessedAPIType);
  }

  it('explains only the permissions in use', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), [...IOS_PERMISSION_KEYS, 'NSLocalNetworkUsageDescription'].sort());
  });

  it("strips the development client's local network permission from a release", () => {
    assert.match(
      readProjectFile('ios/Kothar.xcodeproj/project.pbxproj'),
      /Delete :NSLocalNetworkUsageDescription/,
    );
  });

  for (const language of ['hi', 'mr']) {
    it(`translates each permission text into ${language}`, () => {
      const strings = readProjectFile(`ios/Kothar/Supporting/${language}.lproj/InfoPlist.strings`);
      for (const key of IOS_PERMISSION_KEYS)
        assert.match(strings, new RegExp(`${key} = "\\p{Script=Devanagari}`, 'u'));
    });
  }

  it('excludes its databases and photos from iCloud backup', () => {
    assert.match(readProjectFile('ios/Kothar/AppDelegate.swift'), /isExcludedFromBackup = true/);
  });

  it('holds the Maps key', () => {
    const expectedCall = `GMSServices.provideAPIKey("${releaseVariables.GOOGLE_MAPS_IOS_KEY}")`;
    assert.ok(readProjectFile('ios/Kothar/AppDelegate.swift').includes(expectedCall));
  });

  it('forbids cleartext traffic', () => {
    assert.deepEqual(
      { ...readInfoPlist().NSAppTransportSecurity },
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    );
  });

  it('opens no link of the development client', () => {
    const urlTypes: { CFBundleURLSchemes: string[] }[] = readInfoPlist().CFBundleURLTypes;
    assert.deepEqual(
      urlTypes.flatMap((urlType) => urlType.CFBundleURLSchemes),
      ['kothar', 'in.kothar.app'],
    );
  });

  it('declares exactly the required-reason APIs that its libraries declare', () => {
    assert.deepEqual(
      new Set(listApiCategories('ios/Kothar/PrivacyInfo.xcprivacy')),
      new Set(listLibraryPrivacyManifests().flatMap(listApiCategories)),
    );
  });
});
