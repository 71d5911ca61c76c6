import type { PatternThread } from '@tambour/pattern';

import { createDataView, createSignedView, isAllZero, readUint32At } from '../byteCursor';
import { assertBlockCount, PatternBuilder } from '../patternBuilder';
import { hasPlausibleStitchLengths, filterPlausibleResult } from '../plausibility';
import type { ReaderResult } from '../readerResult';
import { decodeRgbTable } from '../threadEntries';

const RECORD_COUNT_OFFSET = 0x17;
const END_POINTER_OFFSET = 0xfc;
const RECORD_OFFSET = 0x100;
const SLOT_LENGTH = 4;

const LONG_STITCH = 0x7d;
const ESCAPE = 0x7f;
const JUMP = 0x01;
const TRIM = 0x03;
const NEXT_SLOT = 0x08;
const FIRST_SELECT_SLOT = 0x09;
const LAST_SELECT_SLOT = 0x11;
const COMPUCON_END = 0x18;
const END = 0x7f;

interface EndRecord {
  endOffset: number;
  /** The number of color slots that the records use. */
  slotCount: number;
}

export function readXxx(bytes: Uint8Array): ReaderResult {
  if (bytes.length <= RECORD_OFFSET + 4) return null;
  const builder = new PatternBuilder((bytes.length - RECORD_OFFSET) / 2);
  const termination = decodeRecords(builder, bytes);
  if (termination === 'unknownEscape') return null;
  const hasUsualHeader = isAllZero(bytes.subarray(0, RECORD_COUNT_OFFSET));
  if (termination === 'endOfData') {
    const declaresRecords = hasUsualHeader && readUint32At(bytes, RECORD_COUNT_OFFSET) > 0;
    return declaresRecords ? builder.build({ isDamaged: true }) : null;
  }
  const result = builder.build({ isDamaged: false, threads: readSlots(bytes, termination) });
  if (hasUsualHeader) return result;
  // Random data also reaches an end record, so the stitches must pass the plausibility checks.
  const range = { startOffset: RECORD_OFFSET, endOffset: termination.endOffset };
  const plausible = filterPlausibleResult(result, bytes, range);
  return plausible && hasPlausibleStitchLengths(plausible.pattern) ? plausible : null;
}

/** Slots of `00 R G B` follow the end record and two zero bytes. */
function readSlots(bytes: Uint8Array, { endOffset, slotCount }: EndRecord): PatternThread[] {
  const slotOffset = endOffset + 6;
  const slots = bytes.subarray(slotOffset, slotOffset + SLOT_LENGTH * slotCount);
  if (bytes[endOffset + 1] === COMPUCON_END && isAllZero(slots)) return [];
  return decodeRgbTable(slots, SLOT_LENGTH, 1);
}

function decodeRecords(
  builder: PatternBuilder,
  bytes: Uint8Array,
): EndRecord | 'endOfData' | 'unknownEscape' {
  const signedBytes = createSignedView(bytes);
  const view = createDataView(bytes);
  const byteLength = bytes.length;
  const declaredEndOffset = readUint32At(bytes, END_POINTER_OFFSET);
  let slot = 0;
  let highestSlot = 0;
  let offset = RECORD_OFFSET;

  while (offset + 1 < byteLength) {
    const first = signedBytes[offset];
    if (first < LONG_STITCH) {
      builder.stitchBy(first, -signedBytes[offset + 1]);
      offset += 2;
      continue;
    }
    if (first !== ESCAPE) {
      if (offset + 5 > byteLength) break;
      const longDx = view.getInt16(offset + 1, true);
      const longDy = -view.getInt16(offset + 3, true);
      if (first === LONG_STITCH) builder.stitchBy(longDx, longDy);
      else builder.jumpBy(longDx, longDy);
      offset += 5;
      continue;
    }

    if (offset + 4 > byteLength) break;
    const code = bytes[offset + 1];
    const dx = signedBytes[offset + 2];
    const dy = -signedBytes[offset + 3];
    if (code === END || (code === COMPUCON_END && declaredEndOffset <= offset)) {
      return { endOffset: offset, slotCount: highestSlot + 1 };
    } else if (code === JUMP) {
      builder.jumpBy(dx, dy);
    } else if (code === TRIM) {
      if (dx !== 0 || dy !== 0) builder.stitchBy(dx, dy);
      builder.trim();
    } else if (code >= NEXT_SLOT) {
      slot = getNextSlot(code, slot, highestSlot);
      highestSlot = Math.max(highestSlot, slot);
      assertBlockCount(highestSlot);
      builder.selectThread(slot);
      builder.moveBy(dx, dy);
    } else {
      return 'unknownEscape';
    }
    offset += 4;
  }
  return 'endOfData';
}

function getNextSlot(code: number, slot: number, highestSlot: number): number {
  if (code === NEXT_SLOT) return slot + 1;
  return code <= LAST_SELECT_SLOT ? code - FIRST_SELECT_SLOT : highestSlot + 1;
}
