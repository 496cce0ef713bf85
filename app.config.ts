import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.callstride.app';
const BRAND_BACKGROUND = '#0B1E3D';

const config: ExpoConfig = {
  name: 'Callstride',
  slug: 'callstride',
  scheme: 'callstride',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: ['android.permission.CALL_PHONE'],
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: BRAND_BACKGROUND },
  },
  extra: { apiUrl: process.env.API_URL },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 220, backgroundColor: BRAND_BACKGROUND },
    ],
  ],
};

export default config;
