import { ByteCursor, createSignedView, parseOrNull } from '../byteCursor';
import { assertCommandCount } from '../commandBuffer';
import { createMetadata, decodeLabel } from '../headerText';
import { MAX_BLOCK_COUNT, MAX_COMMAND_COUNT } from '../limits';
import { PatternBuilder, type HeaderFields } from '../patternBuilder';
import type { ReaderResult } from '../readerResult';
import { getPaletteEntry } from '../threadEntries';
import { decompressHusStream } from './husCompression';
import { decodeVipColors } from './vipColors';

const HUS_COLOR_OFFSET = 0x2a;
const VIP_COLOR_OFFSET = 0x2e;

const STITCH = 0x80;
const JUMP = 0x81;
const COLOR_CHANGE = 0x84;
const TRIM = 0x88;
const END = 0x90;

/** `header` holds the bytes before the first compressed stream. */
type HeaderParser = (header: Uint8Array, colorCount: number) => HeaderFields;

export function readHus(bytes: Uint8Array): ReaderResult {
  return readCompressedFile(bytes, (header, colorCount) => {
    const cursor = new ByteCursor(header, HUS_COLOR_OFFSET);
    const storedCount = Math.min(colorCount, (header.length - HUS_COLOR_OFFSET) >> 1);
    return {
      threads: cursor.readList(storedCount, () => getPaletteEntry('hus', cursor.readUint16())),
    };
  });
}

export function readVip(bytes: Uint8Array): ReaderResult {
  return readCompressedFile(bytes, (header, colorCount) => {
    const cursor = new ByteCursor(header, VIP_COLOR_OFFSET + 8 * colorCount);
    const comments = parseOrNull(() =>
      decodeLabel(cursor.readBytes(cursor.readUint32() * 2), 'utf-16le'),
    );
    return {
      threads: decodeVipColors(header.subarray(VIP_COLOR_OFFSET), colorCount),
      metadata: createMetadata({ comments }),
    };
  });
}

/** Commands, dx and dy are three separately compressed streams of one byte per record. */
function readCompressedFile(bytes: Uint8Array, parseHeader: HeaderParser): ReaderResult {
  const cursor = new ByteCursor(bytes, 4);
  const recordCount = cursor.readUint32();
  const colorCount = Math.min(cursor.readUint32(), MAX_BLOCK_COUNT);
  cursor.skip(8); // extents
  const [commandOffset, xOffset, yOffset] = cursor.readList(3, () => cursor.readUint32());
  if (!(commandOffset < xOffset && xOffset < yOffset && yOffset < bytes.length)) return null;

  // The end record and one command beyond the limit show that the design exceeds it.
  const commands = decompressHusStream(
    bytes.subarray(commandOffset, xOffset),
    Math.min(recordCount, MAX_COMMAND_COUNT + 2),
  );
  assertCommandCount(commands.length - 1);
  const xDeltas = decompressHusStream(bytes.subarray(xOffset, yOffset), commands.length);
  const yDeltas = decompressHusStream(bytes.subarray(yOffset), xDeltas.length);

  const builder = new PatternBuilder(yDeltas.length);
  const isComplete = decodeRecords(builder, commands, xDeltas, yDeltas, recordCount);
  return builder.build({
    ...parseHeader(bytes.subarray(0, commandOffset), colorCount),
    isDamaged: !isComplete,
  });
}

/** Returns whether it met the end record or decoded `declaredCount` records. */
function decodeRecords(
  builder: PatternBuilder,
  commands: Uint8Array,
  xDeltas: Uint8Array,
  yDeltas: Uint8Array,
  declaredCount: number,
): boolean {
  const signedX = createSignedView(xDeltas);
  const signedY = createSignedView(yDeltas);
  const recordCount = yDeltas.length;
  for (let index = 0; index < recordCount; index++) {
    const command = commands[index];
    const dx = signedX[index];
    const dy = -signedY[index];
    if (command === STITCH) {
      builder.stitchBy(dx, dy);
    } else if (command === JUMP) {
      builder.jumpBy(dx, dy);
    } else if (command === COLOR_CHANGE || command === TRIM) {
      if (command === TRIM) builder.trim();
      else builder.changeColor();
      builder.moveBy(dx, dy);
    } else {
      // An end record with a displacement is also the last stitch.
      if (command === END && (dx !== 0 || dy !== 0)) builder.stitchBy(dx, dy);
      return command === END;
    }
  }
  return recordCount === declaredCount;
}
