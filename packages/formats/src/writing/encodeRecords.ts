import { CommandKind, type Point, type StitchPattern } from '@tambour/pattern';
import type { EncodedDesign, FormatLimits } from './formatWriter';
import { RecordBuffer } from './recordBuffer';

type EncodedRecords = Omit<EncodedDesign, 'threads' | 'metadata' | 'bounds'>;

const JUMP_BIT = 1 << CommandKind.jump;
const TRIM_BIT = 1 << CommandKind.trim;
const COLOR_CHANGE_BIT = 1 << CommandKind.colorChange;

/**
 * Converts absolute commands to relative records, with the top-left corner of the bounds at
 * `corner`. The commands between two needle points become one straight travel.
 */
export function encodeRecords(
  pattern: StitchPattern,
  corner: Point,
  limits: FormatLimits,
): EncodedRecords {
  const { x, y, kinds, stitchCount } = pattern;
  const { minX, minY } = pattern.bounds;
  const { x: left, y: top } = corner;
  const { stitch } = CommandKind;
  const { round } = Math;
  const maximum = limits.maxDisplacement;
  const minimum = -maximum;
  const commandCount = kinds.length;
  const records = new RecordBuffer(Math.ceil(commandCount * 1.25));
  const travels = new TravelEncoder(records, limits);
  let previousX = 0;
  let previousY = 0;
  // One bit per command kind met since the previous needle point.
  let pendingKinds = JUMP_BIT;

  for (let index = 0; index < commandCount; index++) {
    const kind = kinds[index];
    if (kind !== stitch) {
      pendingKinds |= 1 << kind;
      continue;
    }
    // Absolute positions are rounded, so that no error accumulates. Measuring them from the corner
    // keeps the rounded size, and therefore the hoop fit, equal to the source's.
    const pointX = round(x[index] - minX) + left;
    const pointY = round(y[index] - minY) + top;
    const dx = pointX - previousX;
    const dy = pointY - previousY;
    previousX = pointX;
    previousY = pointY;
    if (pendingKinds !== 0) {
      travels.appendTravel(dx, dy, pendingKinds);
      pendingKinds = 0;
    } else if (dx > maximum || dx < minimum || dy > maximum || dy < minimum) {
      travels.appendSplitStitch(dx, dy);
    } else {
      records.append(stitch, dx, dy);
    }
  }

  const { trimCount, runCount, splitStitchCount, addedTrimCount } = travels;
  const colorChange = pattern.blocks.length - 1;
  const jump = records.length - stitchCount - trimCount - colorChange;
  return {
    ...records.toArrays(),
    endPoint: { x: previousX, y: previousY },
    recordCounts: { stitch: stitchCount, jump, trim: trimCount, colorChange },
    runCount,
    splitStitchCount,
    addedTrimCount,
  };
}

/** Encodes and counts the moves that are more than one stitch record. */
class TravelEncoder {
  trimCount = 0;
  runCount = 0;
  splitStitchCount = 0;
  addedTrimCount = 0;
  private readonly records: RecordBuffer;
  private readonly maxDisplacement: number;
  private readonly trimJumpCount: number;

  constructor(records: RecordBuffer, limits: FormatLimits) {
    this.records = records;
    this.maxDisplacement = limits.maxDisplacement;
    this.trimJumpCount = limits.trimJumpCount ?? Infinity;
  }

  appendSplitStitch(dx: number, dy: number): void {
    this.splitStitchCount++;
    this.appendJumpsEndingInStitch(dx, dy, this.countPieces(dx, dy));
  }

  appendTravel(dx: number, dy: number, pendingKinds: number): void {
    const { records } = this;
    const pieceCount = this.countPieces(dx, dy);
    const isFirstTravel = records.length === 0;
    if (!isFirstTravel && pendingKinds === JUMP_BIT) {
      // The thread stays uncut, so use the form that is least likely to be taken for a trim.
      if (pieceCount === 0) return records.append(CommandKind.stitch, 0, 0);
      if (pieceCount >= this.trimJumpCount) {
        return this.appendJumpsEndingInStitch(dx, dy, pieceCount);
      }
    }
    if (!isFirstTravel && pendingKinds & TRIM_BIT) {
      records.append(CommandKind.trim, 0, 0);
      this.trimCount++;
    }
    if (pendingKinds & COLOR_CHANGE_BIT) records.append(CommandKind.colorChange, 0, 0);
    records.appendPieces(CommandKind.jump, dx, dy, Math.max(pieceCount, 1));
    records.append(CommandKind.stitch, 0, 0);
    this.runCount++;
  }

  private appendJumpsEndingInStitch(dx: number, dy: number, pieceCount: number): void {
    this.records.appendPieces(CommandKind.stitch, dx, dy, pieceCount);
    this.runCount++;
    if (pieceCount - 1 >= this.trimJumpCount) this.addedTrimCount++;
  }

  private countPieces(dx: number, dy: number): number {
    return Math.ceil(Math.max(Math.abs(dx), Math.abs(dy)) / this.maxDisplacement);
  }
}
