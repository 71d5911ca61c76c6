import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';

import { INTERNET_PERMISSION } from './privacy';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/** Debug builds need INTERNET to reach Metro. Their manifests outrank the main one, which blocks it. */
const withDebugInternetPermission: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);

async function addInternetPermission(manifestPath: string): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET_PERMISSION,
  );
  document.manifest['uses-permission'] = [
    ...otherPermissions,
    { $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

export default withDebugInternetPermission;
