import { CommandKind } from '@tambour/pattern';
import type { EncodedDesign } from '../formatWriter';

export interface EscapeCodes {
  /** Followed by the displacement. */
  jump: readonly [number, number];
  trim: readonly number[];
  colorChange: readonly number[];
}

/** The records of EXP, JEF and XXX: a stitch is s8 dx, s8 dy with y up, and the rest are escapes. */
export function encodeBytePairRecords(design: EncodedDesign, codes: EscapeCodes): Uint8Array {
  const { dx, dy, kinds, recordCounts } = design;
  const { stitch, jump, trim } = CommandKind;
  const [jumpEscape, jumpCode] = codes.jump;
  const recordCount = kinds.length;
  const bytes = new Uint8Array(
    recordCounts.stitch * 2 +
      recordCounts.jump * 4 +
      recordCounts.trim * codes.trim.length +
      recordCounts.colorChange * codes.colorChange.length,
  );
  let offset = 0;
  for (let index = 0; index < recordCount; index++) {
    const kind = kinds[index];
    if (kind === stitch || kind === jump) {
      if (kind === jump) {
        bytes[offset++] = jumpEscape;
        bytes[offset++] = jumpCode;
      }
      bytes[offset++] = dx[index];
      bytes[offset++] = 0 - dy[index];
    } else {
      const escape = kind === trim ? codes.trim : codes.colorChange;
      bytes.set(escape, offset);
      offset += escape.length;
    }
  }
  return bytes;
}
