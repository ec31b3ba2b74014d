import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { version } from '@/package.json';
import withOfflineRelease from '@/plugins/withOfflineRelease.cjs';
import { scratch } from './support/world';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const config = JSON.parse(execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env }));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const permissions = Object.fromEntries(
  manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => [$['android:name'].split('.').at(-1), $]),
);

test('Android declares only the permissions in use', () => {
  expect(Object.keys(permissions).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'NFC',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(permissions.BLUETOOTH_SCAN['android:usesPermissionFlags']).toBe('neverForLocation');
  expect(permissions.ACCESS_FINE_LOCATION['android:maxSdkVersion']).toBeUndefined();
  expect(permissions.WRITE_EXTERNAL_STORAGE['android:maxSdkVersion']).toBe('28');
  expect(new Set(manifest['uses-feature'].map(({ $ }) => $['android:required']))).toEqual(new Set(['false']));
  expect(application.service).toMatchObject([{ $: { 'android:foregroundServiceType': 'connectedDevice' } }]);
});

test('Android backs up and transfers nothing, and a release build has no INTERNET', async () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
  expect(config.plugins).toContain('./plugins/withOfflineRelease.cjs');
  const platformProjectRoot = scratch();
  const planned = withOfflineRelease({});
  await planned.mods.android.dangerous({ ...planned, modRequest: { platformProjectRoot } });
  expect(readFileSync(join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'), 'utf8')).toContain(
    '"android.permission.INTERNET" tools:node="remove"',
  );
});

test('iOS explains each permission in use, in plain words', () => {
  // The dev client takes its own entry out of release builds.
  const usages = Object.entries(ios.infoPlist).filter(
    ([key]) => /UsageDescription$/.test(key) && key !== 'NSLocalNetworkUsageDescription',
  );
  expect(usages.map(([key]) => key.replace('UsageDescription', '')).sort()).toEqual([
    'NFCReader',
    'NSBluetoothAlways',
    'NSCamera',
    'NSLocationWhenInUse',
    'NSMicrophone',
    'NSPhotoLibrary',
  ]);
  for (const [, text] of usages) expect(text).toMatch(/^Sealbook .*\.$/);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.infoPlist['com.apple.developer.nfc.readersession.iso7816.select-identifiers']).toEqual(['D2760000850101']);
  expect(ios.entitlements).toEqual({ 'com.apple.developer.nfc.readersession.formats': ['TAG'] });
});

test('the app and its package have one version', () => expect(config.version).toBe(version));
