import {
  createDataView,
  createSignedView,
  MalformedDataError,
  type ByteCursor,
} from '../byteCursor';
import { decodeLabel } from '../headerText';
import type { PatternBuilder } from '../patternBuilder';

const ESCAPE = -0x80;
const LONG_MOVE = 0x01;
const LONG_MOVE_CLOSE = 0x02;
const TRIM = 0x03;
const LONG_MOVE_LENGTH = 6;

export interface VikingDialect {
  isLittleEndian: boolean;
  /** True for a long move that ends in no needle point. `nextOffset` is that of the next record. */
  isPlainJump?: (moveOffset: number, nextOffset: number) => boolean;
}

/** A u16 byte length, then UTF-8. */
export function readVikingString(cursor: ByteCursor): string | null {
  return decodeLabel(cursor.readBytes(cursor.readUint16()), 'utf-8');
}

/** Decodes `byteLength` bytes at the cursor, then throws if they were cut short or corrupt. */
export function decodeVikingBlock(
  builder: PatternBuilder,
  cursor: ByteCursor,
  byteLength: number,
): void {
  const { bytes, offset, isLittleEndian } = cursor;
  const records = bytes.subarray(offset, offset + byteLength);
  if (decodeVikingRecords(builder, records, 0, byteLength, { isLittleEndian }) === null) {
    throw new MalformedDataError(`The ${byteLength} record bytes at ${offset} are cut or corrupt.`);
  }
  cursor.skip(byteLength);
}

/**
 * Decodes the records that VP3, VP4 and SHV share, up to the first record boundary at or after
 * `endOffset`. Returns that boundary, or null at an unknown escape or the end of `bytes`.
 */
export function decodeVikingRecords(
  builder: PatternBuilder,
  bytes: Uint8Array,
  startOffset: number,
  endOffset: number,
  dialect: VikingDialect,
): number | null {
  const signedBytes = createSignedView(bytes);
  const view = createDataView(bytes);
  const pairEndOffset = Math.min(endOffset, bytes.length - 1);
  let offset = startOffset;

  while (offset < pairEndOffset) {
    const first = signedBytes[offset];
    const second = signedBytes[offset + 1];
    if (first !== ESCAPE) {
      builder.stitchBy(first, second);
    } else if (second === LONG_MOVE) {
      if (offset + LONG_MOVE_LENGTH > bytes.length) return null;
      decodeLongMove(builder, view, offset, dialect);
      offset += LONG_MOVE_LENGTH - 2;
    } else if (second === TRIM) {
      builder.trim();
    } else if (second !== LONG_MOVE_CLOSE) {
      return null;
    }
    offset += 2;
  }
  return offset >= endOffset ? offset : null;
}

/** There is no jump opcode: the context tells travel from a long stitch. */
function decodeLongMove(
  builder: PatternBuilder,
  view: DataView,
  offset: number,
  { isLittleEndian, isPlainJump }: VikingDialect,
): void {
  const dx = view.getInt16(offset + 2, isLittleEndian);
  const dy = view.getInt16(offset + 4, isLittleEndian);
  let nextOffset = offset + LONG_MOVE_LENGTH;
  if (hasPair(view, nextOffset, 0x8002)) nextOffset += 2;

  if (hasPair(view, nextOffset, 0x0000) || isPlainJump?.(offset, nextOffset)) {
    builder.jumpBy(dx, dy);
  } else if (builder.isThreadAttached()) {
    builder.stitchBy(dx, dy);
  } else {
    builder.jumpBy(dx, dy);
    builder.stitchBy(0, 0);
  }
}

function hasPair(view: DataView, offset: number, pair: number): boolean {
  return offset + 2 <= view.byteLength && view.getUint16(offset) === pair;
}
