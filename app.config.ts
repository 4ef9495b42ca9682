import type { ExpoConfig } from 'expo/config';

import permissionPrompts from './assets/permissionPrompts.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.wellworn';
const NAVY = '#2D4263';
const DARK_BACKGROUND = '#04050A';

// Each `name` is one of WIDGET_NAMES in src/services/widgets.ts.
const WIDGETS = [
  {
    name: 'ItemWidget',
    label: 'Item',
    description: 'What one item costs you per day or per use.',
    previewImage: './assets/item-widget-preview.png',
  },
  {
    name: 'MonthWidget',
    label: 'This month',
    description: 'What you have spent this month, against your allowance.',
    previewImage: './assets/month-widget-preview.png',
  },
];

// Android's headless task cannot use the fonts that the app loads at start-up.
const WIDGET_FONTS = [
  '@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf',
  '@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf',
  '@expo-google-fonts/unbounded/500Medium/Unbounded_500Medium.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
].map((fontPath) => `./node_modules/${fontPath}`);

/** The shortest period that Android allows. It bounds how late a widget rolls over. */
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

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
    './plugins/withLatestIntent.ts',
    './plugins/withoutLiveActivities.ts',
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
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: WIDGETS.map(({ name, label, description }) => ({
          name,
          displayName: label,
          description,
          ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
        })),
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: WIDGET_FONTS,
        widgets: WIDGETS.map((widget) => ({
          ...widget,
          minWidth: '110dp',
          minHeight: '110dp',
          targetCellWidth: 2,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
        })),
      },
    ],
  ],
};

export default config;
