// Expo compiles only this file. The hook lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { assertGuideUrl } from './plugins/assertGuideUrl';
import { PALETTES } from './src/theme/colors';

assertGuideUrl(process.env);

const APPLICATION_ID = 'id.jamtayang.app';

const CALENDAR_USAGE_DESCRIPTIONS = {
  en: 'Jam Tayang adds the programmes you choose to your calendar and updates them when the schedule changes.',
  id: 'Jam Tayang menambahkan acara pilihanmu ke kalender dan memperbaruinya saat jadwal berubah.',
};

const locales = Object.fromEntries(
  Object.entries(CALENDAR_USAGE_DESCRIPTIONS).map(([language, description]) => [
    language,
    {
      ios: {
        NSCalendarsUsageDescription: description,
        NSCalendarsFullAccessUsageDescription: description,
      },
    },
  ])
);

const config: ExpoConfig = {
  name: 'Jam Tayang',
  slug: 'jamtayang',
  scheme: 'jamtayang',
  version,
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  primaryColor: PALETTES.light.primary,
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: PALETTES.light.primary,
    },
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      // Notifee declares it so that Xiaomi phones show heads-up notifications by default.
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ],
    // Expo's template and the libraries' manifests add these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['expo-localization', { supportedLocales: Object.keys(locales), supportsRTL: false }],
    [
      'expo-calendar',
      { calendarPermission: CALENDAR_USAGE_DESCRIPTIONS.en, remindersPermission: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 184,
        backgroundColor: PALETTES.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: PALETTES.dark.background },
      },
    ],
    [
      'expo-build-properties',
      // app.notifee:core is published only inside the npm package. The path is relative to android/app.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    ['./plugins/withNotificationIcon.ts', { imagePath: './assets/notification-icon.png' }],
    './plugins/withBackupRules.ts',
  ],
};

export default config;
