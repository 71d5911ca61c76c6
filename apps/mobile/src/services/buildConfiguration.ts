import packageJson from '../../package.json';
import type { BuildConfiguration } from '../types/services';

/** Expo inlines the `EXPO_PUBLIC_` variables when it bundles. */
export const BUILD_CONFIGURATION: BuildConfiguration = {
  version: packageJson.version,
  rateUrl: process.env.EXPO_PUBLIC_RATE_URL || null,
  feedbackUrl: process.env.EXPO_PUBLIC_FEEDBACK_URL || null,
};
