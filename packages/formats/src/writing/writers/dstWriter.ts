import { CommandKind } from '@tambour/pattern';
import { ByteWriter } from '../byteWriter';
import { DEFAULT_LIMITS } from '../defaultLimits';
import type { EncodedDesign, FormatWriter } from '../formatWriter';

const HEADER_LENGTH = 512;
const LABEL_LENGTH = 16;
const MAX_DISPLACEMENT = 121;
const TRIM_JUMP_COUNT = 3;
const END_OF_TEXT = 0x1a;
const END_RECORD = [0x00, 0x00, 0xf3];

/** Byte 2 of a record, by command kind. DST has no trim code: a trim is a run of jumps. */
const CONTROL_BYTES = Uint8Array.of(0x03, 0x83, 0x83, 0xc3);

// The [minus, plus] bits of the weights 1, 3, 9, 27 and 81 in a 24-bit little-endian record.
const X_BITS = buildTernaryTable([
  [1, 0],
  [9, 8],
  [3, 2],
  [11, 10],
  [19, 18],
]);
const Y_BITS = buildTernaryTable([
  [6, 7],
  [14, 15],
  [4, 5],
  [12, 13],
  [20, 21],
]);

/** Element `d + 121` holds the record bits of displacement `d`, from its five base-3 digits. */
function buildTernaryTable(weightBits: [minusBit: number, plusBit: number][]): Int32Array {
  return Int32Array.from({ length: 2 * MAX_DISPLACEMENT + 1 }, (_, value) =>
    weightBits.reduce((bits, [minusBit, plusBit], power) => {
      const digit = Math.floor(value / 3 ** power) % 3;
      return bits | [1 << minusBit, 0, 1 << plusBit][digit];
    }, 0),
  );
}

function encodeDstRecords({ dx, dy, kinds, recordCounts }: EncodedDesign): Uint8Array {
  const { trim } = CommandKind;
  const recordCount = kinds.length;
  const bytes = new Uint8Array((recordCount + recordCounts.trim * (TRIM_JUMP_COUNT - 1)) * 3);
  let offset = 0;
  for (let index = 0; index < recordCount; index++) {
    const kind = kinds[index];
    const bits = X_BITS[MAX_DISPLACEMENT + dx[index]] | Y_BITS[MAX_DISPLACEMENT - dy[index]];
    let repeatCount = kind === trim ? TRIM_JUMP_COUNT : 1;
    do {
      bytes[offset] = bits;
      bytes[offset + 1] = bits >> 8;
      bytes[offset + 2] = (bits >> 16) | CONTROL_BYTES[kind];
      offset += 3;
    } while (--repeatCount > 0);
  }
  return bytes;
}

function formatHeader(design: EncodedDesign, recordCount: number): string {
  const { bounds, endPoint } = design;
  const lines = [
    `LA:${(design.metadata.name ?? '').padEnd(LABEL_LENGTH)}`,
    `ST:${formatUnsigned(recordCount, 7)}`,
    `CO:${formatUnsigned(design.recordCounts.colorChange, 3)}`,
    `+X:${formatUnsigned(bounds.maxX, 5)}`,
    `-X:${formatUnsigned(-bounds.minX, 5)}`,
    `+Y:${formatUnsigned(-bounds.minY, 5)}`,
    `-Y:${formatUnsigned(bounds.maxY, 5)}`,
    `AX:${formatSigned(endPoint.x)}`,
    `AY:${formatSigned(-endPoint.y)}`,
    `MX:${formatSigned(0)}`,
    `MY:${formatSigned(0)}`,
    'PD:******',
  ];
  return lines.map((line) => `${line}\r`).join('');
}

/** An uncentered design can lie wholly on one side of the origin; its extent on the other is 0. */
function formatUnsigned(value: number, width: number): string {
  return String(Math.max(value, 0)).padStart(width);
}

function formatSigned(value: number): string {
  return (value < 0 ? '-' : '+') + formatUnsigned(Math.abs(value), 5);
}

function writeDst(design: EncodedDesign): Uint8Array {
  const records = encodeDstRecords(design);
  return new ByteWriter()
    .writeText(formatHeader(design, (records.length + END_RECORD.length) / 3))
    .writeBytes([END_OF_TEXT])
    .padTo(HEADER_LENGTH, 0x20)
    .writeBytes(records)
    .writeBytes([...END_RECORD, END_OF_TEXT])
    .toBytes();
}

export const DST_WRITER: FormatWriter = {
  write: writeDst,
  machineLabel: 'Tajima and most commercial',
  limits: {
    ...DEFAULT_LIMITS,
    maxDisplacement: MAX_DISPLACEMENT,
    trimJumpCount: TRIM_JUMP_COUNT,
    maxBlockCount: 1000,
  },
  colorStorage: { kind: 'none' },
  threadTextField: null,
  metadataFields: { name: { charset: 'ascii', maxByteLength: LABEL_LENGTH } },
  storesStops: false,
  storesMachineFunctions: false,
};
