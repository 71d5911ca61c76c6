import { ByteWriter } from '../byteWriter';
import { DEFAULT_LIMITS } from '../defaultLimits';
import type { EncodedDesign, FormatWriter, TextField } from '../formatWriter';
import { fitText } from '../headerText';
import { snapToPecPalette } from '../paletteSnapping';
import { drawPecIcons, ICON_HEIGHT, ICON_STRIDE } from './pecIcons';
import { encodePecRecords } from './pecRecords';

const LABEL_FIELD: TextField = { charset: 'identifier', maxByteLength: 16 };
const SPACE = 0x20;
const STREAM_OFFSET = 512;
const STREAM_HEADER_LENGTH = 16;

export function listPecIndexes(design: EncodedDesign): number[] {
  return snapToPecPalette(design.threads).map(({ index }) => index);
}

/** The part of a PEC or PES file that the machine reads. */
export function encodePecBlock(design: EncodedDesign, pecIndexes: number[]): Uint8Array {
  const { minX, minY, maxX, maxY } = design.bounds;
  const label = fitText(design.metadata.name ?? '', LABEL_FIELD);
  const records = encodePecRecords(design);
  const streamLength = STREAM_HEADER_LENGTH + records.length;
  return new ByteWriter()
    .writeText(`LA:${label.padEnd(LABEL_FIELD.maxByteLength)}\r`)
    .padTo(32, SPACE)
    .writeBytes([0xff, 0x00, ICON_STRIDE, ICON_HEIGHT])
    .padTo(48, SPACE)
    .writeBytes([pecIndexes.length - 1, ...pecIndexes])
    .padTo(STREAM_OFFSET, SPACE)
    .writeBytes([0x00, 0x00, streamLength, streamLength >> 8, streamLength >> 16])
    .writeBytes([0x31, 0xff, 0xf0])
    .writeInt16(maxX - minX, maxY - minY, 0x01e0, 0x01b0)
    .writeBytes(records)
    .writeBytes(drawPecIcons(design))
    .toBytes();
}

function writePec(design: EncodedDesign): Uint8Array {
  return new ByteWriter()
    .writeText('#PEC0001')
    .writeBytes(encodePecBlock(design, listPecIndexes(design)))
    .toBytes();
}

export const PEC_WRITER: FormatWriter = {
  write: writePec,
  machineLabel: 'Older Brother and Baby Lock',
  // The first record must cover half of each side in one 12-bit move.
  limits: { ...DEFAULT_LIMITS, maxDisplacement: 2047, maxSideMm: 409, maxBlockCount: 255 },
  colorStorage: { kind: 'palette', snapThreads: snapToPecPalette },
  threadTextField: null,
  metadataFields: { name: LABEL_FIELD },
  storesStops: true,
  storesMachineFunctions: true,
};
