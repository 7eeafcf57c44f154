import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import lockfile from '../../package-lock.json';
import { engines, version } from '../../package.json';
import { inRoot } from '../../scripts/run';

const release = {
  EXPO_PUBLIC_API_URL: 'https://work.example.org',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
};

const expo = (args, settings) =>
  promisify(execFile)(process.execPath, [inRoot('node_modules/expo/bin/cli'), ...args], {
    cwd: inRoot('mobile'),
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...release,
      ...settings,
    },
  });

const generate = async (settings = {}) =>
  JSON.parse((await expo(['config', '--type', 'introspect', '--json'], settings)).stdout)._internal
    .modResults;

test('a release has its keys, scenes, room for parcels, and location in the foreground only', async () => {
  const { ios, android } = await generate();

  expect(ios.infoPlist).toMatchObject({ GMSApiKey: 'ios-key', CFBundleShortVersionString: version });
  expect(
    ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toHaveLength(1);
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);

  const {
    application: [app],
    'uses-permission': permissions,
  } = android.manifest.manifest;
  expect(app.$['android:allowBackup']).toBe('false');
  expect(app['meta-data'].map(({ $ }) => $)).toContainEqual({
    'android:name': 'com.google.android.geo.API_KEY',
    'android:value': 'android-key',
  });
  const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name']);
  expect(asked.map((name) => name.split('.').at(-1)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test.each([
  ['GOOGLE_MAPS_ANDROID_KEY', ''],
  ['GOOGLE_MAPS_IOS_KEY', ' '],
  ['EXPO_PUBLIC_API_URL', 'http://work.example.org'],
])('a release stops at %s=%j, and names it', async (name, value) => {
  await expect(generate({ [name]: value })).rejects.toThrow(`Set ${name} to`);
});

test('a development project needs no HTTPS, but a release cannot be bundled from it', async () => {
  const development = { APP_VARIANT: 'development', EXPO_PUBLIC_API_URL: '' };
  expect((await generate(development)).ios.infoPlist.GMSApiKey).toBe('ios-key');

  const output = join(tmpdir(), 'pestwork-never-written.bundle');
  const bundling = ['export:embed', '--platform', 'android', '--dev', 'false', '--bundle-output', output];
  await expect(expo(bundling, development)).rejects.toThrow('Set EXPO_PUBLIC_API_URL to');
});

test('the Node versions allowed are those that Metro runs on', () => {
  const bare = (range) => range.replaceAll(' ', '');
  expect(bare(engines.node)).toBe(bare(lockfile.packages['node_modules/metro'].engines.node));
});
