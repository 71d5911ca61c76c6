import type { PatternThread } from '@tambour/pattern';

import { ByteCursor, hasTag, MalformedDataError, parseOrNull } from '../byteCursor';
import { assertBlockCount, PatternBuilder } from '../patternBuilder';
import type { ReaderResult } from '../readerResult';
import { createFileThread, decodeHex } from '../threadEntries';
import { decodeVikingBlock, readVikingString } from './vikingRecords';

const INFO_CHUNK_OFFSET = 29;

export function readVp4(bytes: Uint8Array): ReaderResult {
  const cursor = new ByteCursor(bytes, INFO_CHUNK_OFFSET);
  const builder = new PatternBuilder(bytes.length / 2);
  const threads: PatternThread[] = [];
  const isComplete = parseOrNull(() => {
    readChunk(cursor, 'info');
    while (!hasTag(bytes, 'sbds', cursor.offset)) skipOptionalChunk(cursor, 'hoop');
    enterChunk(cursor, 'sbds');
    const designCount = cursor.readUint16();
    for (let index = 0; index < designCount; index++) readDesignChunk(cursor, builder, threads);
    return true;
  });
  return builder.build({ isDamaged: !isComplete, threads });
}

function readDesignChunk(
  cursor: ByteCursor,
  builder: PatternBuilder,
  threads: PatternThread[],
): void {
  const chunkLength = enterChunk(cursor, 'sbdn');
  const endOffset = cursor.offset + chunkLength;
  cursor.skip(17);
  readChunk(cursor, 'nttn'); // notes
  skipOptionalChunk(cursor, 'trns'); // an untransformed copy of the design
  const blockCount = cursor.readUint32();
  assertBlockCount(threads.length + blockCount);

  for (let index = 0; index < blockCount; index++) {
    builder.selectThread(threads.length);
    builder.jumpTo(cursor.readInt16(), cursor.readInt16());
    threads.push(readThread(readChunk(cursor, 'thrd')));
    decodeVikingBlock(builder, cursor, cursor.readUint32());
  }
  cursor.offset = Math.max(cursor.offset, endOffset);
}

function readThread(cursor: ByteCursor): PatternThread {
  const [brand, code, name] = cursor.readList(3, () => readVikingString(cursor));
  cursor.skip(2); // material and weight
  return createFileThread(decodeHex(cursor.readBytes(3)), { brand, code, name });
}

/** Consumes a chunk's tag and version, and returns its declared length. */
function enterChunk(cursor: ByteCursor, tag: string): number {
  cursor.expectTag(tag);
  cursor.skip(4);
  return cursor.readUint32();
}

function readChunk(cursor: ByteCursor, tag: string): ByteCursor {
  return new ByteCursor(cursor.readBytes(enterChunk(cursor, tag)));
}

/** A flag byte tells whether the chunk is present. */
function skipOptionalChunk(cursor: ByteCursor, tag: string): void {
  const flag = cursor.readUint8();
  if (flag > 1) throw new MalformedDataError(`The ${tag} flag is ${flag}; expected 0 or 1.`);
  if (flag === 1) readChunk(cursor, tag);
}
