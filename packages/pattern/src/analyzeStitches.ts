import type { Point } from './bounds';
import { findHighDensityRegions } from './highDensityRegions';
import { CommandKind, UNITS_PER_MM, type StitchPattern } from './stitchPattern';

// docs/data-sources.md gives the reason for each threshold.
/** A stitch longer than this is long. */
export const LONG_STITCH_MM = 12.1;
/** A stitch shorter than this, but not of zero length, is short. */
export const SHORT_STITCH_MM = 0.3;
/** Short stitches are reported only in a sequence of at least this many. */
const MIN_SHORT_STITCH_SEQUENCE_LENGTH = 5;
/** This many stitches at each end of a run may be lock stitches, which are short on purpose. */
const LOCK_STITCH_COUNT = 6;

/** Each marker list holds at most this many points. The counts are not capped. */
export const MAX_STITCH_MARKER_COUNT = 500;

/** Marker positions are in pattern coordinates. */
export interface StitchAnalysis {
  /** The densest point of each region, densest first. */
  highDensityRegions: Point[];
  highDensityRegionCount: number;
  /** The midpoint of each long stitch, in sewing order. */
  longStitches: Point[];
  longStitchCount: number;
  /** One point for each sequence of short stitches, in sewing order. */
  shortStitches: Point[];
  /** The stitches in those sequences. */
  shortStitchCount: number;
}

/** Finds what may break a thread or snag, in linear time. */
export function analyzeStitches(pattern: StitchPattern): StitchAnalysis {
  const regions = findHighDensityRegions(pattern);
  return {
    highDensityRegions: regions.slice(0, MAX_STITCH_MARKER_COUNT),
    highDensityRegionCount: regions.length,
    ...findLongStitches(pattern),
    ...findShortStitches(pattern),
  };
}

function findLongStitches({
  x,
  y,
  kinds,
}: StitchPattern): Pick<StitchAnalysis, 'longStitches' | 'longStitchCount'> {
  const { stitch } = CommandKind;
  const commandCount = kinds.length;
  const maxSquaredLength = (LONG_STITCH_MM * UNITS_PER_MM) ** 2;
  const longStitches: Point[] = [];
  let longStitchCount = 0;
  for (let index = 1; index < commandCount; index++) {
    if (kinds[index] !== stitch || kinds[index - 1] !== stitch) continue;
    const deltaX = x[index] - x[index - 1];
    const deltaY = y[index] - y[index - 1];
    if (deltaX * deltaX + deltaY * deltaY <= maxSquaredLength) continue;
    longStitchCount++;
    if (longStitches.length < MAX_STITCH_MARKER_COUNT) {
      longStitches.push({ x: x[index] - deltaX / 2, y: y[index] - deltaY / 2 });
    }
  }
  return { longStitches, longStitchCount };
}

function findShortStitches(
  pattern: StitchPattern,
): Pick<StitchAnalysis, 'shortStitches' | 'shortStitchCount'> {
  const { x, y, kinds } = pattern;
  const minSquaredLength = (SHORT_STITCH_MM * UNITS_PER_MM) ** 2;
  const shortStitches: Point[] = [];
  let shortStitchCount = 0;
  forEachStitchRun(kinds, (startIndex, endIndex) => {
    let sequenceLength = 0;
    const lockStartIndex = endIndex - LOCK_STITCH_COUNT;
    for (let index = startIndex + LOCK_STITCH_COUNT + 1; index < lockStartIndex; index++) {
      const deltaX = x[index] - x[index - 1];
      const deltaY = y[index] - y[index - 1];
      const squaredLength = deltaX * deltaX + deltaY * deltaY;
      if (squaredLength === 0) continue;
      sequenceLength = squaredLength < minSquaredLength ? sequenceLength + 1 : 0;
      if (sequenceLength > MIN_SHORT_STITCH_SEQUENCE_LENGTH) {
        shortStitchCount++;
      } else if (sequenceLength === MIN_SHORT_STITCH_SEQUENCE_LENGTH) {
        shortStitchCount += sequenceLength;
        if (shortStitches.length < MAX_STITCH_MARKER_COUNT) {
          shortStitches.push({ x: x[index], y: y[index] });
        }
      }
    }
  });
  return { shortStitches, shortStitchCount };
}

/** A run is the needle points `[startIndex, endIndex)` between two commands of another kind. */
function forEachStitchRun(
  kinds: Uint8Array,
  onRun: (startIndex: number, endIndex: number) => void,
): void {
  const { stitch } = CommandKind;
  const commandCount = kinds.length;
  let startIndex = 0;
  for (let index = 0; index <= commandCount; index++) {
    if (index < commandCount && kinds[index] === stitch) continue;
    if (index > startIndex) onRun(startIndex, index);
    startIndex = index + 1;
  }
}
