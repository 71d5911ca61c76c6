import { writeDesign, type FormatId, type WriteOptions } from '@tambour/formats';
import {
  createPatternFromCommands,
  createThread,
  UNITS_PER_MM,
  type CommandLiteral,
  type PatternMetadata,
  type StitchPattern,
} from '@tambour/pattern';

export interface FixtureFile {
  name: string;
  bytes: Uint8Array;
}

interface RectangleOptions {
  widthMm?: number;
  heightMm?: number;
  /** One color block each. */
  threadHexes?: readonly string[];
  metadata?: PatternMetadata;
}

const STITCHES_PER_SIDE = 25;

/**
 * Concentric rectangles in running stitch, one per thread, the first of exactly the given size.
 * Each has 101 stitches and is reached by a trim and a jump.
 */
export function createRectanglePattern(options: RectangleOptions = {}): StitchPattern {
  const { widthMm = 40, heightMm = 30, threadHexes = ['#FF0000'], metadata } = options;
  const commands = threadHexes.flatMap((_, blockIndex): CommandLiteral[] => {
    const insetFraction = (0.5 * blockIndex) / threadHexes.length;
    const points = listRectanglePoints(
      widthMm * UNITS_PER_MM,
      heightMm * UNITS_PER_MM,
      insetFraction,
    );
    return blockIndex === 0 ? points : ['trim', 'colorChange', ['jump', ...points[0]], ...points];
  });
  return createPatternFromCommands(
    commands,
    threadHexes.map((hex) => createThread(hex)),
    metadata,
  );
}

/** Writes a pattern in the format of `name`'s extension. A PES is version 6, which keeps exact colors. */
export function createDesignFile(
  name: string,
  design: RectangleOptions | StitchPattern = {},
): FixtureFile {
  const pattern = 'kinds' in design ? design : createRectanglePattern(design);
  const formatId = name.slice(name.lastIndexOf('.') + 1).toLowerCase() as FormatId;
  const options: WriteOptions = { pesVersion: 6 };
  return { name, bytes: writeDesign(pattern, formatId, options) };
}

/** A DST that ends in the middle of its stitches. */
export function createDamagedFile(name: string): FixtureFile {
  return { name, bytes: createDesignFile('whole.dst').bytes.slice(0, -100) };
}

export function createTextFile(
  name: string,
  text = 'Shopping list: stabilizer, needles, bobbins.\n',
): FixtureFile {
  return { name, bytes: new TextEncoder().encode(text) };
}

function listRectanglePoints(
  width: number,
  height: number,
  insetFraction: number,
): [number, number][] {
  const [low, high] = [insetFraction, 1 - insetFraction];
  const corners = [
    [low, low],
    [high, low],
    [high, high],
    [low, high],
    [low, low],
    [low, low],
  ];
  return Array.from({ length: 4 * STITCHES_PER_SIDE + 1 }, (_, index) => {
    const sideIndex = Math.floor(index / STITCHES_PER_SIDE);
    const fraction = (index % STITCHES_PER_SIDE) / STITCHES_PER_SIDE;
    const [[startX, startY], [endX, endY]] = corners.slice(sideIndex);
    return [
      Math.round(width * (startX + (endX - startX) * fraction)),
      Math.round(height * (startY + (endY - startY) * fraction)),
    ];
  });
}
