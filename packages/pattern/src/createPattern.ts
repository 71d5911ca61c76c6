import {
  CommandKind,
  type ColorBlock,
  type CommandArrays,
  type PatternMetadata,
  type PatternThread,
  type StitchPattern,
} from './stitchPattern';

interface PatternInput extends CommandArrays {
  threads: readonly PatternThread[];
  metadata?: PatternMetadata;
  sequinCount?: number;
}

/**
 * Derives bounds, counts and color blocks in one pass. The arrays are not copied.
 * @throws RangeError when a block has no stitch, or `threads` does not hold one entry per block.
 */
export function createPattern(input: PatternInput): StitchPattern {
  const { x, y, kinds, threads, metadata = {}, sequinCount = 0 } = input;
  const { stitch, jump, trim } = CommandKind;
  const commandCount = kinds.length;
  const blocks: ColorBlock[] = [];
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  let jumpCount = 0;
  let trimCount = 0;
  let startIndex = 0;
  let blockStitchCount = 0;

  for (let index = 0; index < commandCount; index++) {
    const kind = kinds[index];
    if (kind === stitch) {
      const pointX = x[index];
      const pointY = y[index];
      if (pointX < minX) minX = pointX;
      if (pointX > maxX) maxX = pointX;
      if (pointY < minY) minY = pointY;
      if (pointY > maxY) maxY = pointY;
      blockStitchCount++;
    } else if (kind === jump) {
      jumpCount++;
    } else if (kind === trim) {
      trimCount++;
    } else {
      blocks.push({ startIndex, endIndex: index, stitchCount: blockStitchCount });
      startIndex = index + 1;
      blockStitchCount = 0;
    }
  }
  blocks.push({ startIndex, endIndex: commandCount, stitchCount: blockStitchCount });
  assertValidBlocks(blocks, threads.length);

  return {
    x,
    y,
    kinds,
    threads,
    blocks,
    bounds: { minX, minY, maxX, maxY },
    stitchCount: blocks.reduce((sum, block) => sum + block.stitchCount, 0),
    jumpCount,
    trimCount,
    sequinCount,
    metadata,
  };
}

function assertValidBlocks(blocks: readonly ColorBlock[], threadCount: number): void {
  const emptyBlockIndex = blocks.findIndex((block) => block.stitchCount === 0);
  if (emptyBlockIndex !== -1) {
    throw new RangeError(`Color block ${emptyBlockIndex} has no stitch.`);
  }
  if (threadCount !== blocks.length) {
    throw new RangeError(`threads.length is ${threadCount}; expected ${blocks.length}.`);
  }
}
