import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from '../support/index.js';

const APP = join(ROOT, 'app');
const CRITICAL = 'com.apple.developer.usernotifications.critical-alerts';
const MAPS_KEY = 'com.google.android.geo.API_KEY';
const SENTRY = '@sentry/react-native';

/** What the config plugins would write into the iOS and Android projects. */
function generate(settings = {}) {
  const unset = { IOS_CRITICAL_ALERTS: '', GOOGLE_MAPS_ANDROID_KEY: '', SENTRY_DSN: '' };
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...unset, ...settings };
  const args = ['--no', '--', 'expo', 'config', '--type', 'introspect', '--json'];
  const config = JSON.parse(execFileSync('npx', args, { cwd: APP, env }).toString());
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  return {
    config,
    ...ios,
    application: application.$,
    permissions: manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', '')),
    metaData: Object.fromEntries(
      application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
    ),
  };
}

test('a plain build asks for what it needs and nothing else', () => {
  const { config, entitlements, infoPlist, application, permissions, metaData } = generate();

  expect(entitlements).toEqual({
    'aps-environment': expect.any(String),
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  expect(
    Object.keys(infoPlist)
      .filter(key => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSContactsUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
  expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
  expect(infoPlist.NSCameraUsageDescription).toMatch(/code on the watch.*photo/);
  expect(infoPlist.NSContactsUsageDescription).toMatch(/watch’s number/);
  expect(permissions.sort()).toEqual([
    'ACCESS_NOTIFICATION_POLICY',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'VIBRATE',
    'WRITE_CONTACTS',
  ]);
  expect(application['android:allowBackup']).toBe('false');
  expect(metaData).not.toHaveProperty([MAPS_KEY]);
  expect(config.extra.hasAndroidMapsKey).toBe(false);
  expect(config.extra.sentryDsn).toBeUndefined();
  expect(config._internal.pluginHistory).not.toHaveProperty([SENTRY]);
});

test("a DSN turns crash reports on with Sentry's plugin, and the upload token stays out of the app", () => {
  const dsn = 'https://key@sentry.example.org/1';
  const { config } = generate({
    SENTRY_DSN: dsn,
    SENTRY_ORG: 'family',
    SENTRY_PROJECT: 'app',
    SENTRY_AUTH_TOKEN: 'sample-token',
  });

  expect(config.extra.sentryDsn).toBe(dsn);
  expect(config._internal.pluginHistory).toHaveProperty([SENTRY]);
  expect(config.plugins).toContainEqual([
    `${SENTRY}/expo`,
    { organization: 'family', project: 'app' },
  ]);
  expect(JSON.stringify(config)).not.toContain('sample-token');
});

test('build settings add the critical-alert entitlement and the maps key', () => {
  const { config, entitlements, metaData } = generate({
    IOS_CRITICAL_ALERTS: '1',
    GOOGLE_MAPS_ANDROID_KEY: 'sample-key',
  });

  expect(entitlements[CRITICAL]).toBe(true);
  expect(metaData[MAPS_KEY]).toBe('sample-key');
  expect(config.extra.hasAndroidMapsKey).toBe(true);
});

test('the alarm sound is bundled, and is short enough for iOS to play', () => {
  const [, { sounds }] = generate().config.plugins.find(([name]) => name === 'expo-notifications');
  expect(sounds).toEqual([expect.stringMatching(/\/alarm\.wav$/)]);

  const wav = readFileSync(join(APP, sounds[0]));
  expect(wav.toString('latin1', 8, 12)).toBe('WAVE');
  const seconds = wav.readUInt32LE(40) / wav.readUInt32LE(28);
  expect(seconds).toBeGreaterThan(5);
  expect(seconds).toBeLessThan(30);
});
