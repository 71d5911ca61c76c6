// Expo compiles only this file; tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { assertProductionUrls } from './config/assertProductionUrls';
import {
  ANDROID_MIME_TYPES,
  createAndroidViewFilters,
  createIosDocumentTypes,
} from './config/fileAssociations';
import { BLOCKED_ANDROID_PERMISSIONS, IOS_PRIVACY_MANIFEST } from './config/privacy';
import packageJson from './package.json';
import { DARK_THEME, LIGHT_THEME } from './src/theme/colors';

const APPLICATION_ID = 'app.tambour.mobile';
const SPLASH_IMAGE = './assets/images/splash-icon.png';

assertProductionUrls(process.env);

const config: ExpoConfig = {
  name: 'Tambour',
  slug: 'tambour',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: IOS_PRIVACY_MANIFEST,
    infoPlist: createIosDocumentTypes(APPLICATION_ID),
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: LIGHT_THEME.colors.accent,
    },
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    intentFilters: createAndroidViewFilters(),
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 180,
        backgroundColor: LIGHT_THEME.colors.background,
        dark: { image: SPLASH_IMAGE, backgroundColor: DARK_THEME.colors.background },
      },
    ],
    // With this setting, iOS hands over a copy of the file and never the sender's own.
    ['expo-file-system', { supportsOpeningDocumentsInPlace: false }],
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: ANDROID_MIME_TYPES,
          multipleShareMimeTypes: ANDROID_MIME_TYPES,
        },
      },
    ],
    './config/withDebugInternetPermission.ts',
  ],
};

export default config;
