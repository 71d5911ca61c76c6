import type { PatternMetadata, PatternThread, StitchPattern } from '@tambour/pattern';

/** What a file reveals when its stitches cannot be read. */
export interface DesignPreview {
  widthMm: number;
  heightMm: number;
  /** As the file declares it, jumps included. */
  stitchCount: number;
  threads: PatternThread[];
  /** One declared count per thread. */
  threadStitchCounts: (number | null)[];
  metadata: PatternMetadata;
  /** An encoded JPEG or BMP. */
  imageBytes: Uint8Array | null;
}

export interface StitchResult {
  outcome: 'design' | 'damaged';
  pattern: StitchPattern;
}

export interface PreviewResult {
  outcome: 'previewOnly';
  preview: DesignPreview;
}

/** Null means that the bytes are not in the reader's format, or end before the first stitch. */
export type ReaderResult = StitchResult | PreviewResult | { outcome: 'empty' } | null;

/** May throw `MalformedDataError`, which means the same as a null result. */
export type FormatReader = (bytes: Uint8Array) => ReaderResult;
