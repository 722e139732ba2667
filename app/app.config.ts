import type { ExpoConfig } from 'expo/config';

const appId = process.env.APP_ID ?? 'org.example.familysos';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const sentryDsn = process.env.SENTRY_DSN || undefined;
/** Signing fails with this entitlement until Apple has granted it to the developer account. */
const criticalAlerts = process.env.IOS_CRITICAL_ALERTS === '1';

/** Its build step uploads source maps and fails without an account, so it comes only with a DSN. */
const sentryPlugin: [string, object] = [
  '@sentry/react-native/expo',
  {
    url: process.env.SENTRY_URL || undefined,
    organization: process.env.SENTRY_ORG,
    project: process.env.SENTRY_PROJECT,
  },
];

const config: ExpoConfig = {
  name: 'Family SOS',
  slug: 'family-sos',
  scheme: 'familysos',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/images/icon.png',
  ios: {
    bundleIdentifier: appId,
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(criticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },
  android: {
    package: appId,
    // The cache holds the wearer's position, which must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/images/mark.png',
      monochromeImage: './src/assets/images/mark.png',
      backgroundColor: '#0D4C92',
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './src/assets/images/icon.png' },
  plugins: [
    // Built with Xcode 27, an app that has no scene manifest stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-notifications',
      {
        icon: './src/assets/images/notification.png',
        color: '#0D4C92',
        sounds: ['./src/assets/sounds/alarm.wav'],
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera scans the code on the watch and takes the wearer’s photo.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Saves the watch’s number, if it is not in your contacts yet. Your contacts stay on this phone.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    ...(sentryDsn ? [sentryPlugin] : []),
  ],
  extra: {
    serverAddress: process.env.SERVER_ADDRESS,
    hasAndroidMapsKey: Boolean(mapsKey),
    sentryDsn,
  },
};

export default config;
