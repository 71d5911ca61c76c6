/** Pattern coordinates are in 0.1 mm, with x pointing right and y pointing down. */
export const UNITS_PER_MM = 10;

/**
 * Values of `StitchPattern.kinds`. Destructure them before a per-command loop:
 * Hermes has no JIT, so it repeats an imported property lookup on every iteration.
 */
export const CommandKind = {
  stitch: 0,
  jump: 1,
  trim: 2,
  colorChange: 3,
} as const;

export type CommandKind = (typeof CommandKind)[keyof typeof CommandKind];

/** A Brother machine step (PEC indexes 62 to 65) that occupies a color block but is not a thread. */
export type MachineFunction =
  'appliqueMaterial' | 'appliquePosition' | 'appliqueTackDown' | 'cuttingLine';

export interface PatternThread {
  /** Upper-case `#RRGGBB`. */
  hex: string;
  /** True when the file holds no color for this block and `hex` comes from the default palette. */
  isAssumed: boolean;
  brand: string | null;
  code: string | null;
  name: string | null;
  machineFunction: MachineFunction | null;
}

export type MetadataKey = 'name' | 'author' | 'category' | 'keywords' | 'comments' | 'copyright';

/** Header text. A key is absent when its value is empty. */
export type PatternMetadata = Partial<Record<MetadataKey, string>>;

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The commands `[startIndex, endIndex)` of one thread, without the color change that follows them. */
export interface ColorBlock {
  startIndex: number;
  endIndex: number;
  stitchCount: number;
}

/**
 * Parallel arrays with one element per command. `x` and `y` hold the absolute position after the
 * command; a trim or color change repeats the previous position. There is no end command.
 */
export interface CommandArrays {
  readonly x: Float32Array;
  readonly y: Float32Array;
  readonly kinds: Uint8Array;
}

/** An immutable design. Every color block holds at least one stitch. */
export interface StitchPattern extends CommandArrays {
  /** One thread per color block, in sewing order. A stop repeats the previous block's thread. */
  readonly threads: readonly PatternThread[];
  readonly blocks: readonly ColorBlock[];
  /** Bounding box of the needle points; jumps are excluded. */
  readonly bounds: Bounds;
  readonly stitchCount: number;
  readonly jumpCount: number;
  readonly trimCount: number;
  /** Sequin drops in the source file. They are stored as jumps. */
  readonly sequinCount: number;
  readonly metadata: PatternMetadata;
}
