// Lets this file and its plugins import TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { FIXED_COLORS, THEME_COLORS } from './constants/tokens';
import { USAGE_DESCRIPTIONS } from './locales/usageDescriptions';
import { version } from './package.json';
import { SNAPSHOT_DIRECTORY } from './services/fileStore';

const APPLICATION_ID = 'app.leeway.cars';
const BUILD_NUMBER = 2;

/** Declared by dependencies, for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.RECORD_AUDIO',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/**
 * Android would recreate the activity on these. Expo 57 reports the destruction after the new
 * activity has resumed, so React Native ignores it, expo-image-picker does not register its launchers
 * again, and every later pick throws. Expo's template and expo-localization add the other changes.
 */
const HANDLED_CONFIG_CHANGES = [
  'colorMode',
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'grammaticalGender',
  'mcc',
  'mnc',
  'navigation',
  'touchscreen',
];

/** Android's file providers disagree on the types of CSV and ZIP files. */
const INCOMING_MIME_TYPES = [
  'application/pdf',
  'image/*',
  'application/zip',
  'application/x-zip-compressed',
  'text/csv',
  'text/comma-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

const INCOMING_DOCUMENT_TYPE = {
  CFBundleTypeName: 'Documents, backups and spreadsheets',
  CFBundleTypeRole: 'Viewer',
  LSHandlerRank: 'Alternate',
  LSItemContentTypes: [
    'com.adobe.pdf',
    'public.image',
    'public.zip-archive',
    'public.comma-separated-values-text',
    'org.openxmlformats.spreadsheetml.sheet',
  ],
};

function getThemedColor(name: keyof typeof THEME_COLORS.light): { light: string; dark: string } {
  return { light: THEME_COLORS.light[name], dark: THEME_COLORS.dark[name] };
}

const buildProperties = {
  // An Xcode 27 build does not launch without the scene life cycle.
  ios: { enableSceneSupport: true },
  android: {
    // Notifee ships its core library as a local Maven repository.
    extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
    // react-native-pdf and React Native each bundle the C++ runtime.
    packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
  },
};

const splashScreen = {
  image: './assets/splash-icon.png',
  imageWidth: 128,
  backgroundColor: THEME_COLORS.light.header,
  dark: { image: './assets/splash-icon.png', backgroundColor: THEME_COLORS.dark.background },
};

// These plugins keep a description that `ios.infoPlist` sets, and omit one that is `false`.
const imagePicker = { microphonePermission: false };
const location = { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false };

const datePicker = {
  colorAccent: getThemedColor('primary'),
  textColorPrimary: getThemedColor('onSurface'),
  textColorSecondary: getThemedColor('onSurfaceVariant'),
  textColorPrimaryInverse: getThemedColor('onPrimary'),
  textColorSecondaryInverse: getThemedColor('onPrimary'),
  windowBackground: getThemedColor('surface'),
};

export default {
  name: 'Leeway',
  slug: 'leeway',
  // expo-sharing reports a share as a URL of this scheme.
  scheme: 'leeway',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: THEME_COLORS.light.primary,
  locales: { en: { ios: USAGE_DESCRIPTIONS.en }, es: { ios: USAGE_DESCRIPTIONS.es } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    infoPlist: {
      ...USAGE_DESCRIPTIONS.en,
      CFBundleDocumentTypes: [INCOMING_DOCUMENT_TYPE],
      // The app receives a copy, never the user's original.
      LSSupportsOpeningDocumentsInPlace: false,
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: true,
    permissions: ['android.permission.CAMERA', 'android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: BLOCKED_PERMISSIONS,
    intentFilters: [
      {
        action: 'VIEW',
        category: 'DEFAULT',
        data: INCOMING_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: FIXED_COLORS.gradientStart,
    },
  },
  plugins: [
    ['expo-build-properties', buildProperties],
    ['expo-splash-screen', splashScreen],
    ['expo-image-picker', imagePicker],
    ['expo-location', location],
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: INCOMING_MIME_TYPES } }],
    [
      'expo-localization',
      {
        supportedLocales: { ios: ['en', 'es'] },
        supportsRTL: false,
        allowDynamicLocaleChangesAndroid: true,
      },
    ],
    ['@react-native-community/datetimepicker', { android: { datePicker } }],
    ['./plugins/withBackupRules.ts', { directory: SNAPSHOT_DIRECTORY }],
    ['./plugins/withConfigChanges.ts', { changes: HANDLED_CONFIG_CHANGES }],
    ['./plugins/withNotificationIcon.ts', { icon: './assets/notification-icon.png' }],
  ],
} satisfies ExpoConfig;
