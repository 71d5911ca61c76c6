import { ByteWriter } from '../byteWriter';
import { DEFAULT_LIMITS } from '../defaultLimits';
import type { EncodedDesign, FormatWriter } from '../formatWriter';
import { encodeBytePairRecords, type EscapeCodes } from './bytePairRecords';

const ESCAPE_CODES: EscapeCodes = {
  jump: [0x80, 0x04],
  trim: [0x80, 0x80, 0x07, 0x00],
  colorChange: [0x80, 0x01, 0x00, 0x00],
};

function writeExp(design: EncodedDesign): Uint8Array {
  // EXP has no signature and is recognized by its escapes. An opening zero-length jump gives even
  // a design of a single run the two that detection needs.
  return new ByteWriter()
    .writeBytes([...ESCAPE_CODES.jump, 0, 0])
    .writeBytes(encodeBytePairRecords(design, ESCAPE_CODES))
    .toBytes();
}

export const EXP_WRITER: FormatWriter = {
  write: writeExp,
  machineLabel: 'Bernina, Melco',
  limits: { ...DEFAULT_LIMITS, trimJumpCount: 3 },
  colorStorage: { kind: 'none' },
  threadTextField: null,
  metadataFields: {},
  storesStops: false,
  storesMachineFunctions: false,
};
