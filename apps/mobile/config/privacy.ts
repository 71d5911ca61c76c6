import type { ExpoConfig } from 'expo/config';

export const INTERNET_PERMISSION = 'android.permission.INTERNET';

/** The template and the libraries request these. The system pickers need no storage permission. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  INTERNET_PERMISSION,
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** Apple's reason codes for the API categories that React Native, Expo and SQLite call. */
const ACCESS_REASONS = {
  // Metadata of the app's own files, and of files that the user picked.
  FileTimestamp: ['C617.1', '3B52.1'],
  // Checking for room before a write.
  DiskSpace: ['E174.1'],
  // Measuring elapsed time.
  SystemBootTime: ['35F9.1'],
  // The app's own preferences.
  UserDefaults: ['CA92.1'],
};

export const IOS_PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(ACCESS_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
