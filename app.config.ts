import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'app.hushtide';
const BACKGROUND_COLOR = '#0b0f19';
const ACCENT_COLOR = '#4169e6';

/** Permissions that the project template or a library declares and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // Firebase Messaging, a Maven dependency of expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  // Install Referrer, a Maven dependency of expo-application, which expo-notifications depends on.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a Maven dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Hushtide',
  slug: 'hushtide',
  scheme: 'hushtide',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    // Mods run in reverse order, so the first plugin can remove what the libraries' plugins add.
    './plugins/withLocalNotificationsOnly',
    './plugins/withOfflineAndroidRelease',
    './plugins/withAndroidBackupExclusion',
    './plugins/withIosBackupExclusion',
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'ko', 'es'] }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 192, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: true,
        androidForegroundService: true,
        androidFSTypes: ['mediaPlayback'],
        androidFSStopWithTask: false,
        // The built-in decoder reads FLAC, so the build downloads no prebuilt codec.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
};

export default config;
