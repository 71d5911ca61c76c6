import { PatternBuilder, type HeaderFields } from '../patternBuilder';
import { filterPlausibleResult, type RecordRange } from '../plausibility';
import type { StitchResult } from '../readerResult';

/** Applies the record at `offset` to `builder`, unless it is the end record or unknown. */
export type RecordDecoder = (builder: PatternBuilder, offset: number) => 'end' | 'unknown' | void;

interface RecordLayout extends Omit<RecordRange, 'endOffset'> {
  recordLength: number;
}

/**
 * Reads a format without a signature whose records have a fixed length and finish with an end
 * record. An incomplete or implausible file gives null.
 */
export function readFixedLengthRecords(
  bytes: Uint8Array,
  { startOffset, recordLength, isAlmostAnyByteLegal }: RecordLayout,
  decodeRecord: RecordDecoder,
  headerFields?: HeaderFields,
): StitchResult | null {
  const builder = new PatternBuilder((bytes.length - startOffset) / recordLength);
  const lastOffset = bytes.length - recordLength;
  for (let offset = startOffset; offset <= lastOffset; offset += recordLength) {
    const termination = decodeRecord(builder, offset);
    if (termination === 'unknown') break;
    if (termination === 'end') {
      const result = builder.build({ ...headerFields, isDamaged: false });
      return filterPlausibleResult(result, bytes, {
        startOffset,
        endOffset: offset,
        isAlmostAnyByteLegal,
      });
    }
  }
  return null;
}

/** Decodes a byte whose bit 7 is the sign and whose other bits are the magnitude. */
export function decodeSignMagnitudeByte(byte: number): number {
  return byte & 0x80 ? -(byte & 0x7f) : byte;
}
