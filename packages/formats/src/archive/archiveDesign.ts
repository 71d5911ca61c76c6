import type { PatternThread, SizeMm } from '@tambour/pattern';

import type { DesignReadResult } from '../reading/readDesign';
import { summarizeDesign } from '../reading/summarizeDesign';
import type { FormatId } from '../registry/formatEntry';
import type { ArchiveEntry } from './archiveEntry';

/** One readable entry. It holds no stitches. */
export interface ArchiveFile {
  entry: ArchiveEntry;
  formatId: FormatId;
  outcome: DesignReadResult['outcome'];
  size: SizeMm;
  stitchCount: number;
  /** The file's own threads, one per color block. */
  threads: readonly PatternThread[];
  sidecarThreads?: readonly PatternThread[];
}

/** One design at one size. */
export interface ArchiveDesign {
  /** The design's index in its archive. */
  id: number;
  /** One per format, the richest first. */
  files: ArchiveFile[];
}

export function createArchiveFile(entry: ArchiveEntry, result: DesignReadResult): ArchiveFile {
  const { size, stitchCount, threads } = summarizeDesign(result);
  const { formatId, outcome } = result;
  return { entry, formatId, outcome, size, stitchCount, threads };
}

export function hasOwnColors({ threads }: ArchiveFile): boolean {
  return threads.every((thread) => !thread.isAssumed);
}
