import type { FormatId } from '@tambour/formats';
import type {
  PatternMetadata,
  PatternThread,
  RotationDegrees,
  SizeMm,
  StitchPattern,
} from '@tambour/pattern';
import type { ChartThread, ThreadMatch } from '@tambour/threads';

/** `failed`: the stored source copy is missing or can no longer be read. */
export type ParseState = 'parsed' | 'damaged' | 'previewOnly' | 'failed';

/** A Library record. It holds no stitch data. */
export interface Design {
  /** SHA-256 of the source file. */
  id: string;
  /** The name under which the file was imported; format detection needs its extension. */
  fileName: string;
  displayName: string;
  formatId: FormatId;
  byteSize: number;
  /** Milliseconds since the epoch. */
  importedAt: number;
  /** When the file was last opened with the picker or from another app; orders the Library. */
  lastOpenedAt: number;
  parseState: ParseState;
  /** The size as displayed, after `rotationDegrees`. */
  size: SizeMm;
  stitchCount: number;
  jumpCount: number;
  trimCount: number;
  colorChangeCount: number;
  metadata: PatternMetadata;
  fabricHex: string;
  hoopId: string | null;
  rotationDegrees: RotationDegrees;
  /** Incremented by every change to the design's picture: fabric, rotation or thread colors. */
  appearanceRevision: number;
  /** Relative to the document directory. */
  thumbnailPath: string | null;
  /** The `appearanceRevision` that the thumbnail shows. */
  thumbnailRevision: number | null;
}

export type DesignChanges = Partial<
  Pick<Design, 'displayName' | 'fabricHex' | 'hoopId' | 'rotationDegrees'>
>;

/** The user's recolor: a chart thread, or a bare hex color. */
export interface ThreadOverride {
  hex: string;
  chartThread: ChartThread | null;
}

/** One color block. Its three values are independent: none of them overwrites another. */
export interface DesignThread {
  index: number;
  /** Null when a preview-only file does not declare it. */
  stitchCount: number | null;
  /** From the file, or from a color sidecar that was opened with it. */
  source: PatternThread;
  override: ThreadOverride | null;
  match: ThreadMatch | null;
}

export type DesignContent =
  { kind: 'stitches'; pattern: StitchPattern } | { kind: 'picture'; imageBytes: Uint8Array | null };
