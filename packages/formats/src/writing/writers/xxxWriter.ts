import { convertHexToRgb } from '@tambour/pattern';
import { ByteWriter } from '../byteWriter';
import { DEFAULT_LIMITS } from '../defaultLimits';
import type { EncodedDesign, FormatWriter } from '../formatWriter';
import { encodeBytePairRecords, type EscapeCodes } from './bytePairRecords';

const HEADER_LENGTH = 0x100;
/** The last slot of the color table stays empty. */
const COLOR_SLOT_COUNT = 21;

const ESCAPE_CODES: EscapeCodes = {
  jump: [0x7f, 0x01],
  trim: [0x7f, 0x03, 0x00, 0x00],
  colorChange: [0x7f, 0x08, 0x00, 0x00],
};

function writeXxx(design: EncodedDesign): Uint8Array {
  const { threads, endPoint } = design;
  const { minX, minY, maxX, maxY } = design.bounds;
  const records = encodeBytePairRecords(design, ESCAPE_CODES);
  return new ByteWriter()
    .padTo(0x17)
    .writeInt32(design.kinds.length)
    .padTo(0x27)
    .writeInt16(threads.length)
    .padTo(0x2d)
    .writeInt16(maxX - minX, maxY - minY, endPoint.x, -endPoint.y, -minX, maxY)
    .padTo(0xfc)
    .writeInt32(HEADER_LENGTH + records.length)
    .writeBytes(records)
    .writeBytes([0x7f, 0x7f, 0x02, 0x14, 0x00, 0x00])
    .writeBytes(threads.flatMap(({ hex }) => [0, ...convertHexToRgb(hex)]))
    .writeZeros((COLOR_SLOT_COUNT - threads.length) * 4)
    .writeBytes([0x00, 0xff, 0xff, 0xff, 0x00, 0x01])
    .toBytes();
}

export const XXX_WRITER: FormatWriter = {
  write: writeXxx,
  machineLabel: 'Singer',
  // Readers disagree on the long record forms, so every move is split as Wilcom splits it.
  limits: { ...DEFAULT_LIMITS, maxDisplacement: 120, maxBlockCount: COLOR_SLOT_COUNT - 1 },
  colorStorage: { kind: 'rgb' },
  threadTextField: null,
  metadataFields: {},
  storesStops: true,
  storesMachineFunctions: false,
};
