import { convertHexToRgb, getBoundsCenter, type PatternThread, type Point } from '@tambour/pattern';
import { ByteWriter } from '../byteWriter';
import { DEFAULT_LIMITS } from '../defaultLimits';
import type { EncodedDesign, FormatWriter, TextField } from '../formatWriter';
import { encodeUtf8, fitText } from '../headerText';
import { encodeVp3Blocks, type Vp3Block } from './vp3Records';

/** The producer text of Wilcom's files. */
const PRODUCER = 'Produced by     Software Ltd';
/** Header positions are in 0.001 mm with y up. */
const HEADER_SCALE = 100;
const THREAD_TEXT_FIELD: TextField = { charset: 'utf8', maxByteLength: 255 };
const RAYON_MATERIAL = 5;
const THREAD_WEIGHT = 40;

const SectionTag = { records: 1, file: 2, design: 3, color: 5 } as const;

function createWriter(): ByteWriter {
  return new ByteWriter('bigEndian');
}

function encodeSection(tag: number, content: ByteWriter): Uint8Array {
  return createWriter()
    .writeBytes([0, tag, 0])
    .writeInt32(content.length)
    .writeBytes(content.toBytes())
    .toBytes();
}

function encodeWideString(text: string): Uint8Array {
  const codeUnits = Array.from(text, (character) => character.charCodeAt(0));
  return createWriter()
    .writeInt16(codeUnits.length * 2, ...codeUnits)
    .toBytes();
}

function convertToHeaderOffset(from: Point, to: Point): [number, number] {
  return [(to.x - from.x) * HEADER_SCALE, (from.y - to.y) * HEADER_SCALE];
}

function encodeColorSection(block: Vp3Block, thread: PatternThread, center: Point): Uint8Array {
  const content = createWriter()
    .writeInt32(...convertToHeaderOffset(center, block.start))
    .writeBytes([1, 0, ...convertHexToRgb(thread.hex), 0, 0, 0, RAYON_MATERIAL, THREAD_WEIGHT]);
  for (const text of [thread.code, thread.name, thread.brand]) {
    const textBytes = encodeUtf8(fitText(text ?? '', THREAD_TEXT_FIELD));
    content.writeInt16(textBytes.length).writeBytes(textBytes);
  }
  const records = createWriter().writeBytes([0x0a, 0xf6, 0x00]).writeBytes(block.records);
  content
    .writeInt32(...convertToHeaderOffset(block.start, block.end))
    .writeBytes(encodeSection(SectionTag.records, records))
    .writeZeros(1);
  return encodeSection(SectionTag.color, content);
}

function encodeDesignSection(design: EncodedDesign): Uint8Array {
  const { bounds, threads } = design;
  const center = getBoundsCenter(bounds);
  const width = (bounds.maxX - bounds.minX) * HEADER_SCALE;
  const height = (bounds.maxY - bounds.minY) * HEADER_SCALE;
  const content = createWriter()
    .writeInt32(...convertToHeaderOffset({ x: 0, y: 0 }, center))
    .writeZeros(3)
    .writeInt32(-width / 2, width / 2, -height / 2, height / 2, width, height)
    .writeBytes(encodeWideString('')) // Notes.
    .writeBytes([0x64, 0x64])
    .writeInt32(4096, 0, 0, 4096) // Identity matrix.
    .writeBytes([0x78, 0x78, 0x50, 0x50, 0x01, 0x00])
    .writeBytes(encodeWideString(PRODUCER))
    .writeInt16(threads.length);
  encodeVp3Blocks(design).forEach((block, blockIndex) => {
    content.writeBytes(encodeColorSection(block, threads[blockIndex], center));
  });
  return encodeSection(SectionTag.design, content);
}

function writeVp3(design: EncodedDesign): Uint8Array {
  const { minX, minY, maxX, maxY } = design.bounds;
  const content = createWriter()
    .writeBytes(encodeWideString('')) // Notes.
    .writeInt32(...[maxX, -minY, minX, -maxY].map((edge) => edge * HEADER_SCALE))
    .writeInt32(design.recordCounts.stitch)
    .writeInt16(design.threads.length)
    .writeBytes([0x0c])
    .writeInt16(1) // Design count.
    .writeBytes(encodeDesignSection(design));
  return createWriter()
    .writeText('%vsm%\0')
    .writeBytes(encodeWideString(PRODUCER))
    .writeBytes(encodeSection(SectionTag.file, content))
    .toBytes();
}

export const VP3_WRITER: FormatWriter = {
  write: writeVp3,
  machineLabel: 'Husqvarna Viking, Pfaff',
  limits: { ...DEFAULT_LIMITS, maxDisplacement: 32767, maxBlockCount: 255 },
  colorStorage: { kind: 'rgb' },
  threadTextField: THREAD_TEXT_FIELD,
  metadataFields: {},
  storesStops: true,
  storesMachineFunctions: false,
};
