import { PatternBuilder, type HeaderFields, type TrimInference } from '../patternBuilder';
import { filterPlausibleResult } from '../plausibility';
import type { ReaderResult, StitchResult } from '../readerResult';

const RECORD_LENGTH = 3;
const MARK_BIT = 0x80;
const MIN_MOVE_SHARE = 0.7;

/** A number selects that needle. */
export type Operation =
  'stitch' | 'jump' | 'trim' | 'stop' | 'colorChange' | 'ignore' | 'end' | number;

/** A 3-byte record of two magnitudes and a control byte that holds the signs and the opcode. */
export interface SignMagnitudeLayout {
  controlIndex: number;
  xIndex: number;
  yIndex: number;
  /** The control bit that is set for a move to the left. */
  leftBit: number;
  /** The control bit that gives the vertical direction, and what it means when set. */
  verticalBit: number;
  verticalBitDirection: 'down' | 'up';
  opcodeMask: number;
  /** Returns undefined for an unknown opcode. */
  getOperation: (opcode: number) => Operation | undefined;
  /** True when bit 7 of every control byte is set. */
  isMarked: boolean;
  isAlmostAnyByteLegal?: boolean;
  /** True when the magnitudes of a stop or color change are no displacement. */
  isChangeStationary?: boolean;
  trimInference?: TrimInference;
  /** Stored steps per 0.1 mm; 1 by default. */
  stepsPerUnit?: number;
}

interface SignMagnitudeRecords {
  result: ReaderResult;
  endOffset: number;
  /** The share of stitches and jumps among the records. */
  moveShare: number;
}

/** Reads a format without a strong signature: an incomplete or implausible file gives null. */
export function readSignMagnitudeFile(
  bytes: Uint8Array,
  startOffset: number,
  layout: SignMagnitudeLayout,
  headerFields?: HeaderFields,
): StitchResult | null {
  const records = decodeSignMagnitudeRecords(bytes, startOffset, layout, headerFields);
  if (layout.isMarked && records.moveShare < MIN_MOVE_SHARE) return null;
  return filterPlausibleResult(records.result, bytes, {
    startOffset,
    endOffset: records.endOffset,
    isAlmostAnyByteLegal: layout.isAlmostAnyByteLegal,
  });
}

export function decodeSignMagnitudeRecords(
  bytes: Uint8Array,
  startOffset: number,
  layout: SignMagnitudeLayout,
  headerFields?: HeaderFields,
): SignMagnitudeRecords {
  const { controlIndex, xIndex, yIndex, leftBit, verticalBit, stepsPerUnit = 1 } = layout;
  const downValue = layout.verticalBitDirection === 'down' ? verticalBit : 0;
  const operations = Array.from({ length: 256 }, (_, control) =>
    layout.isMarked && !(control & MARK_BIT)
      ? undefined
      : layout.getOperation(control & layout.opcodeMask),
  );
  const builder = new PatternBuilder(
    (bytes.length - startOffset) / RECORD_LENGTH,
    layout.trimInference,
  );
  const lastOffset = bytes.length - RECORD_LENGTH;
  let hasEndRecord = false;
  let otherRecordCount = 0;
  let offset = startOffset;

  for (; offset <= lastOffset; offset += RECORD_LENGTH) {
    const control = bytes[offset + controlIndex];
    const operation = operations[control];
    const xMagnitude = bytes[offset + xIndex] / stepsPerUnit;
    const yMagnitude = bytes[offset + yIndex] / stepsPerUnit;
    const dx = control & leftBit ? -xMagnitude : xMagnitude;
    const dy = (control & verticalBit) === downValue ? yMagnitude : -yMagnitude;
    if (operation === 'stitch') {
      builder.stitchBy(dx, dy);
    } else if (operation === 'jump') {
      builder.jumpBy(dx, dy);
    } else if (operation === 'end' || operation === undefined) {
      hasEndRecord = operation === 'end';
      break;
    } else {
      otherRecordCount++;
      if (operation === 'ignore') continue;
      if (operation === 'trim') builder.trim();
      else if (operation === 'stop') builder.stop();
      else if (operation === 'colorChange') builder.changeColor();
      else builder.selectThread(operation);
      if (operation === 'trim' || !layout.isChangeStationary) builder.moveBy(dx, dy);
    }
  }
  return {
    result: builder.build({ ...headerFields, isDamaged: !hasEndRecord }),
    endOffset: offset,
    moveShare: 1 - (otherRecordCount * RECORD_LENGTH) / (offset - startOffset),
  };
}
