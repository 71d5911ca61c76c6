import type { SkSurface } from '@shopify/react-native-skia';
import type { PageSizePoints } from '@tambour/worksheet';
import type { ComponentType } from 'react';

export type SqlValue = string | number | null;

/** One synchronous SQLite connection. */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): void;
  run(sql: string, parameters: readonly SqlValue[]): void;
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Row[];
}

/** A directory tree. Paths are relative to its root and use `/`. */
export interface FileStore {
  hasFile(path: string): boolean;
  /** Names of the files directly in `directoryPath`; empty when it does not exist. */
  listFileNames(directoryPath: string): string[];
  readFile(path: string): Promise<Uint8Array>;
  /** Creates missing parent directories and replaces an existing file. Not atomic. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): void;
  /** Recursive. Does nothing when the directory does not exist. */
  deleteDirectory(directoryPath: string): void;
  /** A URI for `<Image>`, the share sheet and the printer. Valid for this launch only. */
  getUri(path: string): string;
}

/** A file from the picker or from another app. Its size is known before it is read. */
export interface IncomingFile {
  name: string;
  byteSize: number;
  readBytes(): Promise<Uint8Array>;
}

/** A directory outside the app, chosen by the user. */
export interface OutputDirectory {
  listFileNames(): string[];
  /** Replaces an existing file of exactly this name. A failed write leaves no truncated file. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
}

export interface Printer {
  createPdf(html: string, pageSize: PageSizePoints): Promise<Uint8Array>;
  /** Opens the system print dialog. Resolves when the user cancels, too. */
  printPdf(uri: string): Promise<void>;
}

export interface HtmlPreviewProps {
  html: string;
  accessibilityLabel: string;
}

export interface BuildConfiguration {
  version: string;
  rateUrl: string | null;
  feedbackUrl: string | null;
}

/** The value of an imported asset file. */
export type AssetModule = number;

/** All I/O of the app. The phone entry hands in Expo modules; the preview and tests hand in fakes. */
export interface Services {
  openDatabase(): Database;
  /** Persistent files, under the document directory. */
  documents: FileStore;
  /** Files that the system may remove, under the cache directory. */
  temporaryFiles: FileStore;
  readAsset(assetModule: AssetModule): Promise<Uint8Array>;
  /** Lower-case hexadecimal digest. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** Resolves to an empty array when the user cancels. */
  pickFiles(): Promise<IncomingFile[]>;
  /** Reports "Open in" and "Share to" files, those that launched the app included. */
  subscribeToIncomingFiles(listener: (files: IncomingFile[]) => void): () => void;
  /** Resolves to null when the user cancels. */
  pickDirectory(): Promise<OutputDirectory | null>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  openLink(url: string): Promise<void>;
  printer: Printer;
  /** Shows a zoomable HTML document with scripts off. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  /** Creates the renderer's one offscreen surface. */
  createSurface(): SkSurface;
  playHapticTap(): void;
  hideSplashScreen(): void;
  /** ISO 3166-1 alpha-2 code of the device's region. */
  regionCode: string | null;
  buildConfiguration: BuildConfiguration;
}
