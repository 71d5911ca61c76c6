import {
  compareSidecarNames,
  getBaseNameKey,
  isColorSidecarName,
  readColorSidecar,
  parseFileName,
} from '@tambour/formats';
import type { PatternThread } from '@tambour/pattern';

import type { IncomingFile } from '../types/services';
import { readIncomingFile } from './readIncomingFile';

export interface ImportCandidate {
  file: IncomingFile;
  /** The preferred one first. */
  sidecarFiles: IncomingFile[];
}

/** Pairs each design with the color sidecars of its base name. An unpaired sidecar is its own candidate. */
export function pairSidecars(files: readonly IncomingFile[]): ImportCandidate[] {
  const allSidecarFiles = files
    .filter((file) => isColorSidecarName(file.name))
    .sort((left, right) => compareSidecarNames(left.name, right.name));
  const findSidecarFiles = ({ name }: IncomingFile): IncomingFile[] =>
    parseFileName(name).extension === 'zip'
      ? []
      : allSidecarFiles.filter((other) => getBaseNameKey(other.name) === getBaseNameKey(name));

  const candidates = files
    .filter((file) => !allSidecarFiles.includes(file))
    .map((file) => ({ file, sidecarFiles: findSidecarFiles(file) }));
  const pairedFiles = new Set(candidates.flatMap(({ sidecarFiles }) => sidecarFiles));
  const unpairedFiles = allSidecarFiles.filter((file) => !pairedFiles.has(file));
  return [...candidates, ...unpairedFiles.map((file) => ({ file, sidecarFiles: [] }))];
}

/** The threads of the first readable sidecar; undefined when none is readable. */
export async function readSidecarThreads(
  sidecarFiles: readonly IncomingFile[],
): Promise<PatternThread[] | undefined> {
  for (const file of sidecarFiles) {
    const threads = await readIncomingFile(file)
      .then((bytes) => readColorSidecar(bytes, file.name))
      .catch(() => undefined);
    if (threads) return threads;
  }
  return undefined;
}
