import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import bn from '../../assets/locales/bn.json';
import en from '../../assets/locales/en.json';

async function introspect(apiUrl) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
  const { android, ios } = JSON.parse(stdout)._internal.modResults;
  return { manifest: android.manifest.manifest, ...ios };
}

let build;

beforeAll(async () => {
  build = await introspect('https://api.example.com');
});

test.each([undefined, 'api.example.com'])(
  'a build for the address %s names the setting',
  async (url) => {
    await expect(introspect(url)).rejects.toMatchObject({
      stderr: expect.stringContaining('Set EXPO_PUBLIC_API_URL'),
    });
  },
);

test('Android gets only the permissions that the app uses', () => {
  const declared = [
    ...build.manifest['uses-permission'],
    ...build.manifest['uses-permission-sdk-23'],
  ];
  const terms = declared.map(({ $ }) => [
    $['android:name'].split('.').at(-1),
    $['tools:node'] ?? $['android:maxSdkVersion'] ?? $['android:usesPermissionFlags'] ?? 'used',
  ]);
  expect(Object.fromEntries(terms)).toEqual({
    INTERNET: 'used',
    VIBRATE: 'used',
    READ_CONTACTS: 'used',
    BLUETOOTH: 'used',
    BLUETOOTH_ADMIN: 'used',
    BLUETOOTH_CONNECT: 'used',
    BLUETOOTH_SCAN: 'neverForLocation',
    ACCESS_COARSE_LOCATION: '30',
    ACCESS_FINE_LOCATION: '30',
    READ_EXTERNAL_STORAGE: '32',
    WRITE_EXTERNAL_STORAGE: '32',
    RECEIVE: 'remove',
    RECORD_AUDIO: 'remove',
    SYSTEM_ALERT_WINDOW: 'remove',
    USE_BIOMETRIC: 'remove',
    USE_FINGERPRINT: 'remove',
    WRITE_CONTACTS: 'remove',
  });
});

test('Android backs nothing up', () => {
  expect(build.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS gives each reason in Bengali and English, and claims no push service', () => {
  // expo-dev-client adds the local network, and takes it out of a release build.
  const reasons = Object.keys(build.infoPlist).filter((key) =>
    /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
  );
  expect(reasons).toHaveLength(4);
  for (const key of reasons) {
    expect(build.infoPlist[key]).toBe(bn.ios[key]);
    expect(bn.ios[key]).toMatch(/^\p{Script=Bengali}/u);
    expect(en.ios[key]).toMatch(/^Bakinama uses/);
  }
  expect(build.entitlements).toEqual({});
});
