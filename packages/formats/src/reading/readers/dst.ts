import { hasTag, isAllZero } from '../byteCursor';
import { isText } from '../foreignFiles';
import { PatternBuilder } from '../patternBuilder';
import { filterPlausibleResult } from '../plausibility';
import type { ReaderResult } from '../readerResult';
import { DST_HEADER_LENGTH, parseDstHeader, type DstHeader } from './dstHeader';
import {
  decodeTernaryRecords,
  sampleTernaryRecords,
  TERNARY_RECORD_LENGTH,
} from './ternaryRecords';

const CHECKED_RECORD_COUNT = 2000;
const MIN_VALID_SHARE = 0.95;
/** The number of records that establishes their alignment, or the format of a headerless file. */
const MIN_RECORD_COUNT = 20;
const T01_HEADER_LENGTH = 0x0c;
const EXY_HEADER_LENGTH = 0x100;

export function hasDstLabel(bytes: Uint8Array): boolean {
  return hasTag(bytes, 'LA:');
}

export function readDst(bytes: Uint8Array): ReaderResult {
  if (!hasDstLabel(bytes)) return readRecords(bytes, 0) ?? readRecords(bytes, DST_HEADER_LENGTH);
  const header = parseDstHeader(bytes);
  return readRecords(bytes, findRecordOffset(bytes, header.textLength), header);
}

export function readTap(bytes: Uint8Array): ReaderResult {
  return readRecords(bytes, 0);
}

export function readT01(bytes: Uint8Array): ReaderResult {
  const hasHeader = isAllZero(bytes.subarray(4, T01_HEADER_LENGTH));
  return readRecords(bytes, hasHeader ? T01_HEADER_LENGTH : 0);
}

export function readExy(bytes: Uint8Array): ReaderResult {
  return readRecords(bytes, EXY_HEADER_LENGTH);
}

/** A header can be short or lengthened by CRLF, and a record can start with two padding bytes. */
function findRecordOffset(bytes: Uint8Array, textLength: number): number {
  let paddingEnd = textLength;
  while (bytes[paddingEnd] === 0x20 || bytes[paddingEnd] === 0x00) paddingEnd++;
  const candidates = [paddingEnd - 2, paddingEnd - 1, paddingEnd];
  if (candidates.includes(DST_HEADER_LENGTH)) candidates.unshift(DST_HEADER_LENGTH);
  const recordOffset = candidates.find((offset) => {
    const { recordCount, validCount } = sampleTernaryRecords(bytes, offset, MIN_RECORD_COUNT);
    return recordCount > 0 && validCount === recordCount;
  });
  return recordOffset ?? DST_HEADER_LENGTH;
}

function readRecords(bytes: Uint8Array, startOffset: number, header?: DstHeader): ReaderResult {
  const sample = sampleTernaryRecords(bytes, startOffset, CHECKED_RECORD_COUNT);
  if (sample.validCount < sample.recordCount * MIN_VALID_SHARE) return null;
  if (!header && isText(bytes.subarray(startOffset, sample.endOffset))) return null;

  const recordCount = (bytes.length - startOffset) / TERNARY_RECORD_LENGTH;
  const builder = new PatternBuilder(recordCount, 'jumpRun');
  const hasEndRecord = decodeTernaryRecords(builder, bytes, startOffset);
  // Some writers omit the end record; the declared count then shows that nothing is missing.
  const declaredCount = header?.declaredRecordCount ?? 0;
  const hasAllRecords =
    declaredCount > 0 && Number.isInteger(recordCount) && recordCount >= declaredCount;
  const result = builder.build({
    isDamaged: !hasEndRecord && !hasAllRecords,
    threads: header?.threads,
    metadata: header?.metadata,
  });
  // Without a header, a few valid records can be chance.
  return header || sample.recordCount >= MIN_RECORD_COUNT
    ? result
    : filterPlausibleResult(result, bytes, { startOffset, endOffset: sample.endOffset });
}
