import { CommandKind } from '@tambour/pattern';
import { ByteWriter } from '../byteWriter';
import type { EncodedDesign } from '../formatWriter';

/** The segment count is 16 bits wide, and each run takes a travel and a stitch segment. */
export const MAX_PES_RUN_COUNT = 32_000;
const MAX_SEGMENT_POINT_COUNT = 0xffff;
const PAGE_CENTER = 1000;
const SEGMENT_SEPARATOR = 0x8003;
const STITCH_SEGMENT = 0;
const TRAVEL_SEGMENT = 1;
/** Separator, kind, color and point count. */
const SEGMENT_HEADER_WORD_COUNT = 4;

interface Segments {
  bytes: Uint8Array;
  segmentCount: number;
  /** The index of each block's first segment. */
  firstSegmentIndexes: number[];
}

/**
 * The editor section's single object, which PE-DESIGN reads instead of the PEC block.
 * `blockColors` holds a PEC index (version 1) or a thread table index (version 6) per block.
 */
export function encodePesObjects(design: EncodedDesign, blockColors: number[]): Uint8Array {
  const width = design.bounds.maxX - design.bounds.minX;
  const height = design.bounds.maxY - design.bounds.minY;
  const left = PAGE_CENTER - Math.floor(width / 2);
  const top = PAGE_CENTER - Math.floor(height / 2);
  const edges = [left, top, left + width, top + height];
  const { bytes, segmentCount, firstSegmentIndexes } = encodeSegments(design, blockColors);
  return new ByteWriter()
    .writeInt16(1) // Object count.
    .writeBytes(encodeClassMarker('CEmbOne'))
    .writeInt16(...edges, ...edges)
    .writeFloat32(1, 0, 0, 1, left, top + height)
    .writeInt16(1, 0, 0, width, height)
    .writeZeros(8)
    .writeInt16(segmentCount)
    .writeBytes(encodeClassMarker('CSewSeg'))
    .writeBytes(bytes)
    .writeInt16(blockColors.length)
    .writeInt16(...blockColors.flatMap((color, index) => [firstSegmentIndexes[index], color]))
    .toBytes();
}

function encodeClassMarker(className: string): Uint8Array {
  return new ByteWriter().writeInt16(0xffff, 0, className.length).writeText(className).toBytes();
}

/** One stitch segment per run, with a two-point travel segment between consecutive runs. */
function encodeSegments(design: EncodedDesign, blockColors: number[]): Segments {
  const { dx, dy, kinds, bounds, recordCounts } = design;
  const { stitch, colorChange } = CommandKind;
  const recordCount = kinds.length;
  const maxSegmentCount = 2 * design.runCount + Math.ceil(recordCount / MAX_SEGMENT_POINT_COUNT);
  // Every field is a little-endian 16-bit word, the byte order of all supported processors.
  const words = new Int16Array(
    2 * recordCounts.stitch + (SEGMENT_HEADER_WORD_COUNT + 4) * maxSegmentCount,
  );
  const firstSegmentIndexes = [0];
  let color = blockColors[0];
  let segmentCount = 0;
  let offset = 0;
  // Points are measured from the bottom-left corner of the bounds.
  let x = -bounds.minX;
  let y = -bounds.maxY;

  for (let index = 0; index < recordCount;) {
    const startX = x;
    const startY = y;
    const travelStartIndex = index;
    for (; kinds[index] !== stitch; index++) {
      x += dx[index];
      y += dy[index];
      if (kinds[index] === colorChange) {
        color = blockColors[firstSegmentIndexes.length];
        firstSegmentIndexes.push(segmentCount);
      }
    }
    if (segmentCount > 0 && index > travelStartIndex) {
      const end = [x + dx[index], y + dy[index]];
      words.set([SEGMENT_SEPARATOR, TRAVEL_SEGMENT, color, 2, startX, startY, ...end], offset);
      offset += SEGMENT_HEADER_WORD_COUNT + 4;
      segmentCount++;
    }

    const headerOffset = offset;
    const startIndex = index;
    const endIndex = Math.min(recordCount, index + MAX_SEGMENT_POINT_COUNT);
    offset += SEGMENT_HEADER_WORD_COUNT;
    for (; index < endIndex && kinds[index] === stitch; index++) {
      words[offset++] = x += dx[index];
      words[offset++] = y += dy[index];
    }
    words.set([SEGMENT_SEPARATOR, STITCH_SEGMENT, color, index - startIndex], headerOffset);
    segmentCount++;
  }
  // No separator precedes the first segment.
  const bytes = new Uint8Array(words.buffer).subarray(2, offset * 2);
  return { bytes, segmentCount, firstSegmentIndexes };
}
