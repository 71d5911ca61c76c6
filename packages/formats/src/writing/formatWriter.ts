import type {
  Bounds,
  CommandKind,
  MetadataKey,
  PatternMetadata,
  PatternThread,
  Point,
} from '@tambour/pattern';

/** What the encoder has to respect. A design beyond a `max…` value of the whole design is refused. */
export interface FormatLimits {
  /** Largest displacement per axis in one record, in 0.1 mm. A longer move is split. */
  maxDisplacement: number;
  /** Number of consecutive jumps that machines take for a trim; null when only explicit trims count. */
  trimJumpCount: number | null;
  maxSideMm: number;
  maxBlockCount: number;
  /** Largest number of uninterrupted runs of stitches. */
  maxRunCount: number;
}

/** The character set and capacity of a header field. */
export interface TextField {
  charset: 'identifier' | 'ascii' | 'windows1252' | 'utf8';
  maxByteLength: number;
}

export type ColorStorage =
  | { kind: 'none' }
  | { kind: 'needles'; needleCount: number }
  /** `snapThreads` returns the palette thread that each block is written as. */
  | { kind: 'palette'; snapThreads: (threads: readonly PatternThread[]) => PatternThread[] }
  | { kind: 'rgb' };

/** One element per record. Displacements are whole 0.1 mm with y down; only stitches and jumps move. */
export interface RecordArrays {
  readonly dx: Int16Array;
  readonly dy: Int16Array;
  readonly kinds: Uint8Array;
}

/**
 * A design as records that start at the origin. Each needle point is one stitch record. A trim or
 * color change directly follows a stitch (or a trim, for a color change), and every block and every
 * trimmed travel opens with at least one jump and then a zero-length stitch.
 */
export interface EncodedDesign extends RecordArrays {
  readonly threads: readonly PatternThread[];
  /** Already fitted to the writer's `metadataFields`. */
  readonly metadata: PatternMetadata;
  /** Integer bounds of the needle points. */
  readonly bounds: Bounds;
  readonly endPoint: Point;
  readonly recordCounts: Readonly<Record<keyof typeof CommandKind, number>>;
  readonly runCount: number;
  /** Stitches longer than `maxDisplacement`, written as jumps and one stitch. */
  readonly splitStitchCount: number;
  /** Untrimmed moves that take `trimJumpCount` jumps or more. */
  readonly addedTrimCount: number;
}

/** A format's serializer, with its limits and capabilities as data for the encoder and the warnings. */
export interface FormatWriter {
  write: (design: EncodedDesign, createdAt: Date) => Uint8Array;
  /** The machines that read the format, in the user's words. */
  machineLabel: string;
  limits: FormatLimits;
  colorStorage: ColorStorage;
  /** The field that holds each of a thread's brand, code and name. */
  threadTextField: TextField | null;
  metadataFields: Partial<Record<MetadataKey, TextField>>;
  /** False when a stop cannot be told from a color change. */
  storesStops: boolean;
  storesMachineFunctions: boolean;
  /** Side of the largest hoop that the header can name, for a format that must name one. */
  maxHoopSideMm?: number;
  /** The writer that `WriteOptions.pesVersion` 6 selects. */
  version6?: FormatWriter;
}
