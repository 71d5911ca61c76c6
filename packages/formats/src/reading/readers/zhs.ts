import type { PatternThread } from '@tambour/pattern';

import { ByteCursor, parseOrNull, readUint32At } from '../byteCursor';
import { cleanLabel, decodeText } from '../headerText';
import { PatternBuilder } from '../patternBuilder';
import type { ReaderResult } from '../readerResult';
import { decodeRgbTable } from '../threadEntries';

const RECORD_POINTER_OFFSET = 0x0f;
const THREAD_POINTER_OFFSET = 0x13;

const JUMP = 0x01;
const STITCH = 0x02;
const COLOR_CHANGE = 0x04;
const CHECKSUM = 0x10;
const END = 0x80;

export function readZhs(bytes: Uint8Array): ReaderResult {
  const recordOffset = readUint32At(bytes, RECORD_POINTER_OFFSET);
  const threadOffset = readUint32At(bytes, THREAD_POINTER_OFFSET);
  if (recordOffset >= bytes.length || threadOffset >= bytes.length) return null;
  const builder = new PatternBuilder((bytes.length - recordOffset) / 3);
  const hasEndRecord = decodeRecords(builder, bytes, recordOffset);
  const threads = parseOrNull(() => readThreads(new ByteCursor(bytes, threadOffset))) ?? [];
  return builder.build({ isDamaged: !hasEndRecord, threads });
}

/** In the text, `&$` starts a thread and `&#` separates its chart, description and code. */
function readThreads(cursor: ByteCursor): PatternThread[] {
  const threads = decodeRgbTable(cursor.readBytes(3 * cursor.readUint8()), 3);
  const text = parseOrNull(() => decodeText(cursor.readBytes(cursor.readUint16()), 'utf-8')) ?? '';
  const descriptions = text.split('&$').slice(1);
  return threads.map((thread, index) => {
    const [brand, name = '', code = ''] = (descriptions[index] ?? '').split('&#');
    return {
      ...thread,
      brand: cleanLabel(brand),
      name: cleanLabel(name),
      code: cleanLabel(code.slice(0, -2)),
    };
  });
}

/** The bits of dx and dy are interleaved over two bytes. Returns whether it met the end record. */
function decodeRecords(builder: PatternBuilder, bytes: Uint8Array, startOffset: number): boolean {
  // A record with any other control carries its displacement into the next stitch or jump.
  let dx = 0;
  let dy = 0;
  for (let offset = startOffset; offset < bytes.length; offset += 3) {
    const control = bytes[offset];
    if (control === END) return true;
    if (control === CHECKSUM || offset + 3 > bytes.length) continue;
    const first = bytes[offset + 1];
    const second = bytes[offset + 2];
    dx += (((first & 0x55) | (second & 0xaa)) << 24) >> 24;
    dy -= (((second & 0x55) | (first & 0xaa)) << 24) >> 24;

    if (control === STITCH) builder.stitchBy(dx, dy);
    else if (control === JUMP) builder.jumpBy(dx, dy);
    else if (control === COLOR_CHANGE) builder.changeColor();
    else continue;
    dx = 0;
    dy = 0;
  }
  return false;
}
