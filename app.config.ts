import type { ExpoConfig } from 'expo/config';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { permissionPrompts } from './src/i18n/locales/en.json';

const APPLICATION_ID = 'com.callstride.app';
const BRAND_BACKGROUND = '#0B1E3D';
const mapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
const buildNumber = process.env.BUILD_NUMBER ?? '1';
const localesDirectory = join(__dirname, 'src/i18n/locales');

function buildIosStrings(fileName: string): Record<string, string> {
  const prompts: typeof permissionPrompts = JSON.parse(
    readFileSync(join(localesDirectory, fileName), 'utf8'),
  ).permissionPrompts;
  return {
    NSCameraUsageDescription: prompts.camera,
    NSContactsUsageDescription: prompts.contacts,
    NSLocationWhenInUseUsageDescription: prompts.location,
    NSMicrophoneUsageDescription: prompts.microphone,
    NSPhotoLibraryUsageDescription: prompts.photos,
  };
}

// iOS names Simplified Chinese zh-Hans.
const locales = Object.fromEntries(
  readdirSync(localesDirectory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      basename(fileName, '.json').replace('zh', 'zh-Hans'),
      { ios: buildIosStrings(fileName) },
    ]),
);

const config: ExpoConfig = {
  name: 'Callstride',
  slug: 'callstride',
  scheme: 'callstride',
  version: '0.2.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(buildNumber),
    allowBackup: false,
    permissions: ['android.permission.CALL_PHONE', 'android.permission.SCHEDULE_EXACT_ALARM'],
    // The project template and libraries declare these, but the app does not use them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/logo.png',
      monochromeImage: './assets/logo.png',
      backgroundColor: BRAND_BACKGROUND,
    },
  },
  extra: {
    apiUrl: process.env.API_URL,
    hasGoogleMapsKey: Boolean(mapsApiKey),
    termsUrl: process.env.TERMS_URL,
    privacyUrl: process.env.PRIVACY_URL,
  },
  locales,
  plugins: [
    'expo-router',
    'expo-sqlite',
    // The supportsRTL option would undo the direction that the app sets for a chosen language.
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    'expo-iap',
    'expo-image',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_BACKGROUND }],
    'expo-video',
    '@react-native-community/datetimepicker',
    [
      'expo-audio',
      { microphonePermission: permissionPrompts.microphone, enableBackgroundPlayback: false },
    ],
    ['expo-contacts', { contactsPermission: permissionPrompts.contacts }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionPrompts.camera,
        microphonePermission: permissionPrompts.microphone,
        photosPermission: permissionPrompts.photos,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionPrompts.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey: mapsApiKey, androidGoogleMapsApiKey: mapsApiKey }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 220, backgroundColor: BRAND_BACKGROUND },
    ],
  ],
};

export default config;
