import { convertHexToRgb, UNITS_PER_MM, type Bounds, type PatternThread } from '@tambour/pattern';
import { ByteWriter } from '../byteWriter';
import type { EncodedDesign, FormatWriter, TextField } from '../formatWriter';
import { encodeWindows1252, fitText } from '../headerText';
import { encodePecBlock, listPecIndexes, PEC_WRITER } from './pecWriter';
import { encodePesObjects, MAX_PES_RUN_COUNT } from './pesObjects';

/** The signature and the offset of the PEC block. */
const PREFIX_LENGTH = 12;
/** A length byte of 255 is an escape. */
const STRING_FIELD: TextField = { charset: 'windows1252', maxByteLength: 254 };
const METADATA_KEYS = ['name', 'category', 'author', 'keywords', 'comments'] as const;
const EMBROIDERY_THREAD_TYPE = 0x0a;
const MACHINE_FUNCTION_THREAD_TYPE = 0x02;
const TRAILER_INDEX_LIST_LENGTH = 128;
const TRAILER_BITMAP_LENGTH = 144;

/** Brother's hoops, smallest first, as width and height. */
const HOOP_SIZES_MM = [
  [100, 100],
  [130, 180],
  [160, 260],
  [200, 300],
  [240, 360],
];

function assemblePes(version: string, editorSection: ByteWriter, pecBlock: Uint8Array): ByteWriter {
  return new ByteWriter()
    .writeText(`#PES${version}`)
    .writeInt32(PREFIX_LENGTH + editorSection.length)
    .writeBytes(editorSection.toBytes())
    .writeBytes(pecBlock);
}

function writePesVersion1(design: EncodedDesign): Uint8Array {
  const pecIndexes = listPecIndexes(design);
  const editorSection = new ByteWriter()
    .writeInt16(1, 1) // Hoop and design area flags.
    .writeBytes(encodePesObjects(design, pecIndexes))
    .writeZeros(4);
  return assemblePes('0001', editorSection, encodePecBlock(design, pecIndexes)).toBytes();
}

function writePesVersion6(design: EncodedDesign): Uint8Array {
  const { threads, metadata } = design;
  const pecIndexes = listPecIndexes(design);
  const threadIndexes = threads.map((_, index) => index);
  const editorSection = new ByteWriter()
    .writeInt16(1)
    .writeText('02')
    .writeBytes(METADATA_KEYS.flatMap((key) => encodeString(metadata[key])))
    .writeInt16(0, 0, ...selectHoopSizeMm(design.bounds))
    .writeInt16(0, 200, 200, 100, 100, 100) // Rotation, page size and section size.
    .writeInt16(7, 19, 1, 1, 0, 100, 1, 0) // Page colors and grid.
    .writeBytes(encodeString('')) // Image path.
    .writeFloat32(1, 0, 0, 1, 0, 0)
    .writeInt16(0, 0, 0) // Fill, motif and feather pattern counts.
    .writeInt16(threads.length)
    .writeBytes(threads.flatMap((thread, index) => encodeThread(thread, pecIndexes[index])))
    .writeBytes(encodePesObjects(design, threadIndexes))
    .writeZeros(8)
    .writeInt32(...threadIndexes.flatMap((index) => [0, index]));
  return assemblePes('0060', editorSection, encodePecBlock(design, pecIndexes))
    .writeBytes(encodeColorTrailer(threads, pecIndexes))
    .toBytes();
}

function encodeString(text: string | null | undefined): number[] {
  const bytes = encodeWindows1252(fitText(text ?? '', STRING_FIELD));
  return [bytes.length, ...bytes];
}

/** Brother identifies a machine function by its thread type, and its PEC index as the name. */
function encodeThread(thread: PatternThread, pecIndex: number): number[] {
  const isFunction = thread.machineFunction !== null;
  const threadType = isFunction ? MACHINE_FUNCTION_THREAD_TYPE : EMBROIDERY_THREAD_TYPE;
  return [
    ...encodeString(thread.code),
    ...[...convertHexToRgb(thread.hex), 0],
    ...[threadType, 0, 0, 0],
    ...encodeString(isFunction ? String(pecIndex) : thread.name),
    ...encodeString(thread.brand),
    ...encodeString(''), // Chart.
  ];
}

function encodeColorTrailer(threads: readonly PatternThread[], pecIndexes: number[]): Uint8Array {
  return new ByteWriter()
    .writeBytes([pecIndexes.length - 1, ...pecIndexes])
    .padTo(TRAILER_INDEX_LIST_LENGTH, 0x20)
    .writeZeros(threads.length * TRAILER_BITMAP_LENGTH)
    .writeBytes(threads.flatMap(({ hex }) => convertHexToRgb(hex)))
    .writeZeros(2)
    .toBytes();
}

/** The smallest hoop that holds the design, or the design's own size when none does. */
function selectHoopSizeMm(bounds: Bounds): number[] {
  const widthMm = Math.ceil((bounds.maxX - bounds.minX) / UNITS_PER_MM);
  const heightMm = Math.ceil((bounds.maxY - bounds.minY) / UNITS_PER_MM);
  const hoopSizeMm = HOOP_SIZES_MM.find(
    ([width, height]) => widthMm <= width && heightMm <= height,
  );
  return hoopSizeMm ?? [widthMm, heightMm];
}

const VERSION_1_WRITER: FormatWriter = {
  ...PEC_WRITER,
  write: writePesVersion1,
  machineLabel: 'Brother, Baby Lock',
  limits: { ...PEC_WRITER.limits, maxRunCount: MAX_PES_RUN_COUNT },
};

export const PES_WRITER: FormatWriter = {
  ...VERSION_1_WRITER,
  version6: {
    ...VERSION_1_WRITER,
    write: writePesVersion6,
    machineLabel: 'Newer Brother, with exact colors',
    limits: { ...VERSION_1_WRITER.limits, maxBlockCount: TRAILER_INDEX_LIST_LENGTH - 1 },
    colorStorage: { kind: 'rgb' },
    threadTextField: STRING_FIELD,
    metadataFields: Object.fromEntries(METADATA_KEYS.map((key) => [key, STRING_FIELD])),
  },
};
