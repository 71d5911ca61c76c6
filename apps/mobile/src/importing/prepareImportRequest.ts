import {
  DesignReadError,
  isColorSidecarName,
  MAX_FILE_BYTE_SIZE,
  readColorSidecar,
  splitFileName,
} from '@tambour/formats';

import type { ImportRequest } from '../storage/importDesign';
import type { IncomingFile } from '../types/services';

export interface ImportCandidate {
  file: IncomingFile;
  sidecarFile: IncomingFile | null;
}

export class FileAccessError extends Error {}

/** Pairs each design with the color sidecar of its base name. An unpaired sidecar is its own candidate. */
export function splitSidecars(files: readonly IncomingFile[]): ImportCandidate[] {
  const getBaseName = (file: IncomingFile): string =>
    splitFileName(file.name).baseName.toLowerCase();
  const sidecarFiles = files.filter((file) => isColorSidecarName(file.name));
  const designFiles = files.filter((file) => !isColorSidecarName(file.name));
  const designBaseNames = new Set(designFiles.map(getBaseName));
  return [
    ...designFiles.map((file) => ({
      file,
      sidecarFile:
        sidecarFiles.find((sidecarFile) => getBaseName(sidecarFile) === getBaseName(file)) ?? null,
    })),
    ...sidecarFiles
      .filter((file) => !designBaseNames.has(getBaseName(file)))
      .map((file) => ({ file, sidecarFile: null })),
  ];
}

export async function prepareImportRequest({
  file,
  sidecarFile,
}: ImportCandidate): Promise<ImportRequest> {
  return {
    fileName: file.name,
    bytes: await readIncomingFile(file),
    sidecarThreads: sidecarFile
      ? readColorSidecar(await readIncomingFile(sidecarFile), sidecarFile.name)
      : undefined,
  };
}

async function readIncomingFile(file: IncomingFile): Promise<Uint8Array> {
  if (file.byteSize > MAX_FILE_BYTE_SIZE) {
    throw new DesignReadError(
      'fileTooLarge',
      `byteSize ${file.byteSize} exceeds ${MAX_FILE_BYTE_SIZE}.`,
    );
  }
  return file.readBytes().catch((cause: unknown) => {
    throw new FileAccessError(`Failed to read ${file.name}.`, { cause });
  });
}
