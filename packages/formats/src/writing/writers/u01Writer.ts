import { CommandKind, isStopBlock, type PatternThread } from '@tambour/pattern';
import { ByteWriter } from '../byteWriter';
import { DEFAULT_LIMITS } from '../defaultLimits';
import type { EncodedDesign, FormatWriter } from '../formatWriter';

const NEEDLE_COUNT = 15;
const MARKER_BIT = 0x80;
// Wilcom also sets the sign bit of an axis that does not move.
const LEFT_BIT = 0x20;
const DOWN_BIT = 0x40;
const STITCH_OPCODE = 0x00;
const JUMP_OPCODE = 0x01;
const TRIM_OPCODE = 0x07;
/** Needle n is selected by `STOP_OPCODE + n`. */
const STOP_OPCODE = 0x08;
const END_RECORD = [0xf8, 0x00, 0x00];

/** The opcode that opens each block. A color keeps its needle unless the previous block is on it. */
function listBlockOpcodes(threads: readonly PatternThread[]): number[] {
  const needlesByHex = new Map<string, number>();
  let lastAssignedNeedle = 0;
  let currentNeedle = 0;
  return threads.map(({ hex }, blockIndex) => {
    if (isStopBlock(threads, blockIndex)) return STOP_OPCODE;
    let needle = needlesByHex.get(hex) ?? currentNeedle;
    while (needle === currentNeedle) {
      lastAssignedNeedle = (lastAssignedNeedle % NEEDLE_COUNT) + 1;
      needle = lastAssignedNeedle;
    }
    needlesByHex.set(hex, needle);
    currentNeedle = needle;
    return STOP_OPCODE + needle;
  });
}

function encodeU01Records({ dx, dy, kinds, threads }: EncodedDesign): Uint8Array {
  const { stitch, jump, trim } = CommandKind;
  const blockOpcodes = listBlockOpcodes(threads);
  const recordCount = kinds.length;
  const bytes = new Uint8Array((recordCount + 1) * 3);
  bytes[0] = MARKER_BIT | LEFT_BIT | DOWN_BIT | blockOpcodes[0];
  let blockIndex = 0;
  for (let index = 0, offset = 3; index < recordCount; index++, offset += 3) {
    const kind = kinds[index];
    const moveX = dx[index];
    const moveY = dy[index];
    let opcode = STITCH_OPCODE;
    if (kind !== stitch) {
      if (kind === jump) opcode = JUMP_OPCODE;
      else opcode = kind === trim ? TRIM_OPCODE : blockOpcodes[++blockIndex];
    }
    bytes[offset] = MARKER_BIT | (moveX > 0 ? 0 : LEFT_BIT) | (moveY < 0 ? 0 : DOWN_BIT) | opcode;
    bytes[offset + 1] = moveY < 0 ? -moveY : moveY;
    bytes[offset + 2] = moveX < 0 ? -moveX : moveX;
  }
  return bytes;
}

function writeU01(design: EncodedDesign): Uint8Array {
  const { minX, minY, maxX, maxY } = design.bounds;
  const records = encodeU01Records(design);
  return new ByteWriter()
    .writeText('0'.repeat(0x80))
    .writeInt16(minX, -maxY, maxX, -minY)
    .writeInt32(0, (records.length + END_RECORD.length) / 3)
    .writeInt16(design.endPoint.x, -design.endPoint.y)
    .padTo(0x100)
    .writeBytes(records)
    .writeBytes(END_RECORD)
    .toBytes();
}

export const U01_WRITER: FormatWriter = {
  write: writeU01,
  machineLabel: 'Barudan',
  limits: DEFAULT_LIMITS,
  colorStorage: { kind: 'needles', needleCount: NEEDLE_COUNT },
  threadTextField: null,
  metadataFields: {},
  storesStops: true,
  storesMachineFunctions: false,
};
