import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { DesignDescription } from './describeDesign';

export interface CorpusExpectation extends Omit<DesignDescription, 'format' | 'outcome'> {
  /** `unknown` requires only that reading does not crash. */
  outcome: DesignDescription['outcome'] | 'unknown';
  sizeToleranceMm?: number;
}

export interface CorpusFile {
  path: string;
  fileName: string;
  bytes: Uint8Array;
  expected: CorpusExpectation;
}

export function getCorpusDirectory(): string {
  return process.env.CORPUS_DIRECTORY ?? '../shared/corpus';
}

export function hasCorpus(): boolean {
  return existsSync(join(getCorpusDirectory(), 'manifest.json'));
}

/** Loads every entry of `$CORPUS_DIRECTORY/manifest.json`. */
export function loadCorpus(): CorpusFile[] {
  const corpusDirectory = getCorpusDirectory();
  const manifestPath = join(corpusDirectory, 'manifest.json');
  if (!hasCorpus()) {
    throw new Error(`${manifestPath} does not exist; set CORPUS_DIRECTORY.`);
  }
  const entries = JSON.parse(readFileSync(manifestPath, 'utf8')) as Pick<
    CorpusFile,
    'path' | 'expected'
  >[];
  return entries.map(({ path, expected }) => ({
    path,
    fileName: basename(path),
    bytes: readFileSync(join(corpusDirectory, path)),
    expected,
  }));
}
