import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';

const appFolder = path.join(__dirname, '..');
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: appFolder,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { ios, android } = config._internal.modResults;

function checkIos() {
  const { infoPlist, entitlements, expoPlist } = ios;
  expect(config.ios.supportsTablet).toBe(true);
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  // With any finer key beside it, iOS ignores this one.
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect(entitlements).toEqual({});
  expect(expoPlist.EXUpdatesEnabled).toBe(false);
}

function checkAndroid() {
  const {
    'uses-permission': permissions,
    application: [application],
  } = android.manifest.manifest;
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
  expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
}

test('allows tablets, turning and plain HTTP, with no needless permission or hosted updates', () => {
  Platform.select({ ios: checkIos, android: checkAndroid })();
});

test('names pictures and sounds that exist', () => {
  const { _internal, ...resolved } = config;
  const files = JSON.stringify(resolved).match(/\.\/assets\/[^"]+/g);
  expect(files).toEqual(
    expect.arrayContaining([
      './assets/images/icon.png',
      './assets/images/splash.png',
      './assets/sounds/chime.wav',
    ]),
  );
  expect(files.filter((file) => !existsSync(path.join(appFolder, file)))).toEqual([]);
});

test('reports the version of the package', () => {
  expect(config.version).toBe(require('../../package.json').version);
});
