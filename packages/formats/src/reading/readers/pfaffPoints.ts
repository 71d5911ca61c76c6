import { createDataView, readUint32At } from '../byteCursor';
import { PatternBuilder } from '../patternBuilder';
import { filterPlausibleResult } from '../plausibility';
import type { ReaderResult } from '../readerResult';

const MAX_POINT_COUNT_OFFSET = 0xd5;
const MAX_RECORD_OFFSET = 0xd9;
const SPX_RECORD_OFFSET = 0x11e;

/** MAX holds absolute needle points of one color, each axis as an s24 and an unknown byte. */
export function readMax(bytes: Uint8Array): ReaderResult {
  const pointCount = readUint32At(bytes, MAX_POINT_COUNT_OFFSET);
  const endOffset = MAX_RECORD_OFFSET + 8 * pointCount;
  if (endOffset > bytes.length) return null;
  const view = createDataView(bytes);
  const builder = new PatternBuilder(pointCount);
  for (let offset = MAX_RECORD_OFFSET; offset < endOffset; offset += 8) {
    const x = (view.getInt32(offset, true) << 8) >> 8;
    const y = (view.getInt32(offset + 4, true) << 8) >> 8;
    builder.stitchTo(x, y);
  }
  const result = builder.build({ isDamaged: false });
  return filterPlausibleResult(result, bytes.subarray(0, endOffset), {
    startOffset: MAX_RECORD_OFFSET,
  });
}

/** SPX holds relative stitches of one color, with dy split over two fields. */
export function readSpx(bytes: Uint8Array): ReaderResult {
  const view = createDataView(bytes);
  const builder = new PatternBuilder((bytes.length - SPX_RECORD_OFFSET) / 9);
  for (let offset = SPX_RECORD_OFFSET; offset + 9 <= bytes.length; offset += 9) {
    const dy = view.getInt16(offset + 2) + view.getInt8(offset + 6);
    builder.stitchBy(view.getInt16(offset + 4), -dy);
  }
  const result = builder.build({ isDamaged: false });
  return filterPlausibleResult(result, bytes, { startOffset: SPX_RECORD_OFFSET });
}
