import type { PatternThread } from '@tambour/pattern';

import { ByteCursor, createSignedView, hasTag } from '../byteCursor';
import { createMetadata, decodeLabel } from '../headerText';
import { PatternBuilder } from '../patternBuilder';
import type { ReaderResult } from '../readerResult';
import { decodeRgbTable } from '../threadEntries';

const LABEL_OFFSET = 0x83;
const NEEDLE_SEQUENCE_OFFSET = 0x10a;
const THREAD_TABLE_OFFSET = 0x20e;
const THREAD_ENTRY_LENGTH = 5;
const THREAD_ENTRY_MARK = 0x45;
const RECORD_OFFSET = 0x600;

const STITCH = 0x80;
const JUMP = 0x90;
const NEXT_NEEDLE = 0x81;
const TRIM = 0x86;
const STOP = 0x40;
const END = 0x8f;

export function hasTbfHeader(bytes: Uint8Array): boolean {
  return hasTag(bytes, 'LA:', LABEL_OFFSET - 3) && hasTag(bytes, 'DO:', NEEDLE_SEQUENCE_OFFSET - 3);
}

export function readTbf(bytes: Uint8Array): ReaderResult {
  const header = new ByteCursor(bytes).readBytes(RECORD_OFFSET);
  const builder = new PatternBuilder((bytes.length - RECORD_OFFSET) / 3);
  const hasEndRecord = decodeRecords(builder, bytes);
  return builder.build({
    isDamaged: !hasEndRecord,
    // Needle numbers start at 1.
    threads: [undefined, ...readThreadTable(header)],
    metadata: createMetadata({
      name: decodeLabel(header.subarray(LABEL_OFFSET, LABEL_OFFSET + 16)),
    }),
  });
}

function readThreadTable(header: Uint8Array): PatternThread[] {
  let endOffset = THREAD_TABLE_OFFSET;
  while (header[endOffset] === THREAD_ENTRY_MARK) endOffset += THREAD_ENTRY_LENGTH;
  return decodeRgbTable(header.subarray(THREAD_TABLE_OFFSET, endOffset), THREAD_ENTRY_LENGTH, 1);
}

/** Returns whether it met the end record. */
function decodeRecords(builder: PatternBuilder, bytes: Uint8Array): boolean {
  const signedBytes = createSignedView(bytes);
  const needleSequence = bytes.subarray(NEEDLE_SEQUENCE_OFFSET, NEEDLE_SEQUENCE_OFFSET + 256);
  let sequenceIndex = 0;
  builder.selectThread(needleSequence[0]);

  for (let offset = RECORD_OFFSET; offset + 3 <= bytes.length; offset += 3) {
    const dx = signedBytes[offset];
    const dy = -signedBytes[offset + 1];
    const control = bytes[offset + 2];
    if (control === STITCH) {
      builder.stitchBy(dx, dy);
    } else if (control === JUMP) {
      builder.jumpBy(dx, dy);
    } else if (control === TRIM) {
      builder.trim();
      builder.moveBy(dx, dy);
    } else if (control === NEXT_NEEDLE || control === STOP) {
      const needle = control === NEXT_NEEDLE ? needleSequence[++sequenceIndex] : 0;
      if (needle) builder.selectThread(needle);
      else builder.stop();
      builder.moveBy(dx, dy);
    } else {
      return control === END;
    }
  }
  return false;
}
