import type { ExpoConfig } from 'expo/config';

import permissionPrompts from './assets/permissionPrompts.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.wellworn';
const NAVY = '#2D4263';
const DARK_BACKGROUND = '#04050A';

const config: ExpoConfig = {
  name: 'Wellworn',
  slug: 'wellworn',
  scheme: 'wellworn',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  primaryColor: NAVY,
  userInterfaceStyle: 'automatic',
  locales: permissionPrompts,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionPrompts.en.ios,
      RCTAsyncStorageExcludeFromBackup: false,
      // For iPhones only: `supportsTablet` adds every orientation for iPads.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: NAVY,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    // Declared by Expo's template and by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/withAndroidStorage.ts',
    './plugins/withoutPushEntitlement.ts',
    '@react-native-community/datetimepicker',
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionPrompts) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    // Its own backup rules would exclude the records; withAndroidStorage supplies the rules.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: NAVY,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
