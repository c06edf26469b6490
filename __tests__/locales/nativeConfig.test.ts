import { execFileSync } from 'node:child_process';

import englishStrings from '@/locales/native/en.json';
import spanishStrings from '@/locales/native/es.json';

let nativeConfig;

beforeAll(() => {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  nativeConfig = JSON.parse(json)._internal.modResults;
});

test.each([
  ['English', englishStrings],
  ['Spanish', spanishStrings],
])('has every iOS purpose string in %s', (_language, strings) => {
  // expo-dev-launcher adds the local network's string, and removes it from a release build.
  const purposeKeys = Object.keys(nativeConfig.ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(Object.keys(strings.ios).sort()).toEqual(purposeKeys.sort());
});

test('has no iOS entitlement', () => {
  expect(nativeConfig.ios.entitlements).toEqual({});
});

test("declares only the expected permissions in the app's Android manifest", () => {
  const permissionNames = nativeConfig.android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});
