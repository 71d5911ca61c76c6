import { ByteCursor, hasTag } from '../byteCursor';
import { isPrintableByte } from '../foreignFiles';
import { createMetadata, decodeLabel, decodeText } from '../headerText';
import { PatternBuilder } from '../patternBuilder';
import type { ReaderResult } from '../readerResult';
import { getPaletteEntry } from '../threadEntries';
import { decodeVikingRecords, type VikingDialect } from './vikingRecords';

const BANNER_LENGTH = 86;

export function readShv(bytes: Uint8Array): ReaderResult {
  const cursor = new ByteCursor(bytes, 0, 'bigEndian');
  const banner = cursor.readBytes(BANNER_LENGTH);
  if (!banner.every((byte) => byte === 0 || isPrintableByte(byte))) return null;
  const name = decodeLabel(cursor.readBytes(cursor.readUint8()));
  const previewLength = cursor.readUint8() * Math.ceil(cursor.readUint8() / 2);
  cursor.skip(4 + previewLength);
  const blockCount = cursor.readUint8();
  if (blockCount === 0) return null;
  cursor.expectTag('\xC4\x28');
  cursor.skip(16); // constants, extents and total
  const blocks = cursor.readList(blockCount, () => ({
    byteLength: cursor.readUint32() * 2,
    thread: getPaletteEntry('shv', cursor.readBytes(10)[0]),
  }));

  // There is no color opcode: a block ends where the cumulative declared length is reached.
  const builder = new PatternBuilder((bytes.length - cursor.offset) / 2);
  const dialect = createDialect(bytes, decodeText(banner));
  let offset: number | null = cursor.offset;
  let declaredEndOffset = cursor.offset;
  for (let index = 0; index < blockCount && offset !== null; index++) {
    declaredEndOffset += blocks[index].byteLength;
    const endOffset = index === blockCount - 1 ? bytes.length : declaredEndOffset;
    builder.selectThread(index);
    offset = decodeVikingRecords(builder, bytes, offset, endOffset, dialect);
  }
  return builder.build({
    isDamaged: offset === null,
    threads: blocks.map((block) => block.thread),
    metadata: createMetadata({ name }),
  });
}

/** Wings uses long moves for travel only. Others end with a trim and a return to the origin. */
function createDialect(bytes: Uint8Array, banner: string): VikingDialect {
  const isFromWings = banner.includes('Wings');
  return {
    isLittleEndian: false,
    isPlainJump: (moveOffset, nextOffset) =>
      isFromWings || (nextOffset === bytes.length && hasTag(bytes, '\x80\x03', moveOffset - 2)),
  };
}
