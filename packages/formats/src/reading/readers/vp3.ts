import type { PatternThread, Point } from '@tambour/pattern';

import { ByteCursor, parseOrNull } from '../byteCursor';
import { assertBlockCount, PatternBuilder } from '../patternBuilder';
import type { ReaderResult } from '../readerResult';
import { createFileThread, decodeHex } from '../threadEntries';
import { decodeVikingBlock, readVikingString } from './vikingRecords';

/** Header positions are in 0.001 mm. */
const HEADER_UNITS_PER_UNIT = 100;
const RECORD_PREFIX_LENGTH = 3;

export function readVp3(bytes: Uint8Array): ReaderResult {
  const cursor = new ByteCursor(bytes, 6, 'bigEndian');
  const builder = new PatternBuilder(bytes.length / 2);
  const threads: PatternThread[] = [];
  const isComplete = parseOrNull(() => {
    skipString(cursor); // producer
    enterSection(cursor, '\0\x02\0');
    skipString(cursor); // notes
    cursor.skip(23); // extents and counts
    const designCount = cursor.readUint16();
    for (let index = 0; index < designCount; index++) readDesignSection(cursor, builder, threads);
    return true;
  });
  return builder.build({ isDamaged: !isComplete, threads });
}

function readDesignSection(
  cursor: ByteCursor,
  builder: PatternBuilder,
  threads: PatternThread[],
): void {
  enterSection(cursor, '\0\x03\0');
  const center = readPoint(cursor);
  cursor.skip(27); // extents
  skipString(cursor); // notes
  cursor.skip(24); // transform and constants
  skipString(cursor); // producer
  const blockCount = cursor.readUint16();
  assertBlockCount(threads.length + blockCount);

  for (let index = 0; index < blockCount; index++) {
    enterSection(cursor, '\0\x05\0');
    const start = readPoint(cursor);
    builder.selectThread(threads.length);
    threads.push(readThread(cursor));
    builder.jumpTo(
      (center.x + start.x) / HEADER_UNITS_PER_UNIT,
      (0 - center.y - start.y) / HEADER_UNITS_PER_UNIT,
    );
    cursor.skip(8); // block displacement
    readRecordSection(cursor, builder);
  }
}

function readThread(cursor: ByteCursor): PatternThread {
  const colorCount = cursor.readUint8();
  cursor.skip(1); // transition
  const hex = decodeHex(cursor.readBytes(6));
  cursor.skip(6 * (colorCount - 1) + 2); // further colors, material and weight
  const [code, name, brand] = cursor.readList(3, () => readVikingString(cursor));
  return createFileThread(hex, { code, name, brand });
}

/** Only this section's length is used: some writers get the enclosing lengths wrong. */
function readRecordSection(cursor: ByteCursor, builder: PatternBuilder): void {
  const sectionLength = enterSection(cursor, '\0\x01\0');
  cursor.skip(RECORD_PREFIX_LENGTH);
  decodeVikingBlock(builder, cursor, sectionLength - RECORD_PREFIX_LENGTH);
  cursor.offset++; // a zero byte, which the last section may lack
}

/** Consumes a section's tag and returns its declared length. */
function enterSection(cursor: ByteCursor, tag: string): number {
  cursor.expectTag(tag);
  return cursor.readUint32();
}

function readPoint(cursor: ByteCursor): Point {
  return { x: cursor.readInt32(), y: cursor.readInt32() };
}

function skipString(cursor: ByteCursor): void {
  cursor.skip(cursor.readUint16());
}
