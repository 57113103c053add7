// Lets Expo load the TypeScript files below.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidPrivacy } from './plugins/android-privacy';
import { androidWidgetTexts, withAndroidWidgets } from './plugins/android-widgets';
import { PRIVACY_MANIFEST } from './plugins/ios-privacy';
import { iosWidgetTexts, withIosWidgets } from './plugins/ios-widgets';
import { SYSTEM_TEXTS } from './src/locales/system-texts';
import { LINK_SCHEME } from './widgets/identity';

/** The bundle identifier, the package name, the widget extension and the app group all follow from it. */
const APP_ID: string = process.env.APP_ID ?? 'app.foodcosttracker';

const { cameraPermission, photosPermission } = SYSTEM_TEXTS.en;

const locales = Object.entries(SYSTEM_TEXTS).map(([language, texts]) => [
  language,
  {
    ios: {
      NSCameraUsageDescription: texts.cameraPermission,
      NSPhotoLibraryUsageDescription: texts.photosPermission,
      'Localizable.strings': iosWidgetTexts(texts),
    },
    android: androidWidgetTexts(texts),
  },
]);

const app: ExpoConfig = {
  name: 'Food Cost Tracker',
  slug: 'food-cost-tracker',
  scheme: LINK_SCHEME,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(locales),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDisplayName: 'Food Cost' },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APP_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-monochrome.png',
      backgroundColor: '#1B7546',
    },
    blockedPermissions: [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single' },
  // Otherwise whatever two lazy screens share is loaded before the first screen.
  experiments: { chunking: { mode: 'granular' }, reactCompiler: true },
  plugins: [
    [
      'expo-build-properties',
      {
        android: {
          // Before Android 10, expo-image-picker will not take a photo without the storage permission.
          minSdkVersion: 29,
          // The widgets bring WorkManager 2.8, which crashes at launch once R8 has removed these constructors.
          extraProguardRules: '-keep class androidx.work.** { <init>(...); }',
        },
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(SYSTEM_TEXTS), supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#F5F4EE',
        dark: { backgroundColor: '#101412' },
      },
    ],
  ],
};

export default ({ config }: ConfigContext): ExpoConfig =>
  withIosWidgets(withAndroidWidgets(withAndroidPrivacy({ ...config, ...app })), APP_ID);
