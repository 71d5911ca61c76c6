import { createOffscreenSurface } from '@tambour/renderer';
import { Asset } from 'expo-asset';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Share } from 'react-native';

import type { AssetModule, Services } from '../types/services';
import { BUILD_CONFIGURATION } from './buildConfiguration';
import { createDeviceFileStore } from './deviceFileStore';
import { devicePrinter } from './devicePrinter';
import { deleteStaleCopies } from './incomingCopies';
import { subscribeToIncomingFiles } from './incomingFiles';
import { openDeviceDatabase } from './openDeviceDatabase';
import { openLink } from './openLink';
import { pickDirectory } from './pickDirectory';
import { pickFiles } from './pickFiles';
import { shareFile } from './shareFile';
import { WebViewHtmlPreview } from './WebViewHtmlPreview';

export function createDeviceServices(): Services {
  deleteStaleCopies();
  return {
    openDatabase: openDeviceDatabase,
    documents: createDeviceFileStore(Paths.document),
    temporaryFiles: createDeviceFileStore(Paths.cache),
    readAsset,
    computeSha256,
    pickFiles,
    subscribeToIncomingFiles,
    pickDirectory,
    shareFile,
    shareText: async (message) => {
      await Share.share({ message });
    },
    openLink,
    printer: devicePrinter,
    HtmlPreview: WebViewHtmlPreview,
    createSurface: createOffscreenSurface,
    // A device without a vibration motor rejects, which needs no message.
    playHapticTap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
    hideSplashScreen,
    regionCode: getLocales()[0].regionCode,
    buildConfiguration: BUILD_CONFIGURATION,
  };
}

async function readAsset(assetModule: AssetModule): Promise<Uint8Array> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri.`);
  return new File(localUri).bytes();
}

async function computeSha256(bytes: Uint8Array): Promise<string> {
  const digestBytes = new Uint8Array(
    await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>),
  );
  return Array.from(digestBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
