import { createOffscreenSurface } from '@tambour/renderer';
import { Asset } from 'expo-asset';

import { BUILD_CONFIGURATION } from '../../apps/mobile/src/services/buildConfiguration';
import type { Services } from '../../apps/mobile/src/types/services';
import { computeSha256 } from '../fakes/computeSha256';
import { downloadBlob, pickBrowserFiles, subscribeToDroppedFiles } from './browserFiles';
import {
  createBrowserPrinter,
  IframeHtmlPreview,
  isHtmlInPlaceOfPdf,
  printHtmlFile,
} from './browserPrinter';
import { BlobUrlFileStore } from './BlobUrlFileStore';
import { openPersistentDatabase, openPersistentFileStore } from './persistentStorage';

/** Browser stand-ins: IndexedDB for storage, downloads for sharing, and dropped files for "Open in". */
export async function createPreviewServices(): Promise<Services> {
  const [database, documents] = await Promise.all([
    openPersistentDatabase(),
    openPersistentFileStore(),
  ]);
  const temporaryFiles = new BlobUrlFileStore();

  return {
    openDatabase: () => database,
    documents,
    temporaryFiles,
    readAsset: async (assetModule) =>
      new Uint8Array(await (await fetch(Asset.fromModule(assetModule).uri)).arrayBuffer()),
    computeSha256,
    pickFiles: pickBrowserFiles,
    subscribeToIncomingFiles: subscribeToDroppedFiles,
    pickDirectory: async () => ({
      listFileNames: () => [],
      writeFile: async (fileName, bytes) => downloadBlob(fileName, new Blob([bytes.slice()])),
    }),
    shareFile: async (uri) => {
      const file = temporaryFiles.getFileByUri(uri);
      if (await isHtmlInPlaceOfPdf(file)) await printHtmlFile(file);
      else downloadBlob(file.name, file);
    },
    shareText: async (text) => downloadBlob('shared.txt', new Blob([text])),
    openLink: async (url) => {
      if (!navigator.onLine) throw new Error(`Cannot open ${url}: the browser is offline.`);
      window.open(url, '_blank', 'noopener');
    },
    printer: createBrowserPrinter(),
    HtmlPreview: IframeHtmlPreview,
    createSurface: createOffscreenSurface,
    playHapticTap: () => undefined,
    hideSplashScreen: () => undefined,
    regionCode: new Intl.Locale(navigator.language).region ?? null,
    buildConfiguration: BUILD_CONFIGURATION,
  };
}
