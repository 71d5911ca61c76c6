import { Skia } from '@shopify/react-native-skia';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createElement } from 'react';
import { View } from 'react-native';
import type { SqlJsStatic } from 'sql.js';

import type {
  HtmlPreviewProps,
  IncomingFile,
  Services,
} from '../../apps/mobile/src/types/services';
import { FakeDatabase } from './FakeDatabase';
import { FakeFileStore } from './FakeFileStore';

/** Provided by dev/jest/webAssemblyEnvironment.js. */
declare const SqlJs: SqlJsStatic;

/** The thread shaders are slow on a CPU surface. */
const SURFACE_SIZE_PX = 32;

/** What a device keeps across a restart. */
export interface StorageSnapshot {
  databaseBytes?: Uint8Array;
  documents?: Iterable<[string, Uint8Array]>;
  temporaryFiles?: Iterable<[string, Uint8Array]>;
}

export interface OutputFile {
  fileName: string;
  bytes: Uint8Array;
}

/** Services for Jest, with the inputs that a test sets and the outputs that it asserts on. */
export interface FakeServices extends Services {
  database: FakeDatabase;
  documents: FakeFileStore;
  temporaryFiles: FakeFileStore;
  /** What the picker returns. */
  pickedFiles: IncomingFile[];
  /** Delivers files as another app would. Files delivered before the app subscribes are a cold start. */
  deliverIncomingFiles(files: IncomingFile[]): void;
  /** The contents of the directory that the directory picker returns. */
  outputDirectory: Map<string, Uint8Array>;
  sharedFiles: (OutputFile & { mimeType: string })[];
  sharedTexts: string[];
  printedFiles: OutputFile[];
  openedLinks: string[];
  hapticTapCount: number;
  createSnapshot(): StorageSnapshot;
}

export function createFakeServices(snapshot: StorageSnapshot = {}): FakeServices {
  let incomingFileListener: ((files: IncomingFile[]) => void) | null = null;
  const launchFiles: IncomingFile[] = [];

  async function readOutputFile(uri: string): Promise<OutputFile> {
    const path = uri.slice(services.temporaryFiles.rootUri.length + 1);
    return {
      fileName: path.slice(path.lastIndexOf('/') + 1),
      bytes: await services.temporaryFiles.readFile(path),
    };
  }

  const services: FakeServices = {
    database: new FakeDatabase(SqlJs, snapshot.databaseBytes),
    documents: new FakeFileStore(snapshot.documents),
    temporaryFiles: new FakeFileStore(snapshot.temporaryFiles),
    pickedFiles: [],
    outputDirectory: new Map(),
    sharedFiles: [],
    sharedTexts: [],
    printedFiles: [],
    openedLinks: [],
    hapticTapCount: 0,
    regionCode: 'DE',
    buildConfiguration: { version: '1.0.0', rateUrl: null, feedbackUrl: null },

    openDatabase: () => services.database,
    // Under Jest an asset module is its path: see dev/jest/assetPathTransformer.js.
    readAsset: async (assetModule) => new Uint8Array(readFileSync(String(assetModule))),
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    pickFiles: async () => services.pickedFiles,
    subscribeToIncomingFiles: (listener) => {
      incomingFileListener = listener;
      if (launchFiles.length > 0) listener(launchFiles.splice(0));
      return () => {
        incomingFileListener = null;
      };
    },
    deliverIncomingFiles: (files) => {
      if (incomingFileListener) incomingFileListener(files);
      else launchFiles.push(...files);
    },
    pickDirectory: async () => ({
      listFileNames: () => [...services.outputDirectory.keys()],
      writeFile: async (fileName, bytes) => void services.outputDirectory.set(fileName, bytes),
    }),
    shareFile: async (uri, mimeType) =>
      void services.sharedFiles.push({ ...(await readOutputFile(uri)), mimeType }),
    shareText: async (text) => void services.sharedTexts.push(text),
    openLink: async (url) => void services.openedLinks.push(url),
    printer: {
      // The fake PDF is the HTML itself, so a test can read what was printed.
      createPdf: async (html) => new TextEncoder().encode(html),
      printPdf: async (uri) => void services.printedFiles.push(await readOutputFile(uri)),
    },
    HtmlPreview: (props: HtmlPreviewProps) =>
      createElement(View, { ...props, testID: 'html-preview' }),
    createSurface: () => Skia.Surface.Make(SURFACE_SIZE_PX, SURFACE_SIZE_PX)!,
    playHapticTap: () => void services.hapticTapCount++,
    hideSplashScreen: () => undefined,
    createSnapshot: () => ({
      databaseBytes: services.database.exportBytes(),
      documents: [...services.documents.files],
      temporaryFiles: [...services.temporaryFiles.files],
    }),
  };
  return services;
}
