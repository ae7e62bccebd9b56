import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#4f46e5';
const APP_ID = 'com.shiftlark.app';
const CAMERA_PURPOSE =
  'Shiftlark uses the camera for clock selfies and to photograph receipts and documents.';

const config: ExpoConfig = {
  name: 'Shiftlark',
  slug: 'shiftlark',
  scheme: 'shiftlark',
  version: '1.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: APP_ID,
    // A backup would copy the session token and replay old clocks on another phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // notifee declares these for scheduled and ongoing notifications, which the app does not show.
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
  },
  web: { favicon: './assets/favicon.png', themeColor: BRAND_COLOR },
  experiments: { baseUrl: '/app' },
  extra: { apiUrl: process.env.API_URL || undefined },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 140, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        photosPermission: 'Shiftlark attaches the photos that you choose.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Shiftlark records where you are when you clock in or out.',
        motionUsagePermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    // Adds the drawable that Android shows for a notification in the status bar.
    ['expo-asset', { assets: ['./assets/notification_icon.png'] }],
    ['expo-localization', { supportedLocales: ['en', 'pt', 'es'] }],
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: false,
          // notifee ships its core library inside its npm package. The path is relative to android/app.
          extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
  ],
};

export default config;
