import { createDataView, createSignedView, hasTag } from '../byteCursor';
import { PatternBuilder } from '../patternBuilder';
import { filterPlausibleResult } from '../plausibility';
import type { ReaderResult } from '../readerResult';

const FIRST_BYTE = 0x55;
const RECORD_OFFSET = 0x100;

const ESCAPE = 0x80;
/** `80 01`, a code, and an s16 for each axis. */
const LONG_RECORD_LENGTH = 7;
const FIRST_MOVE = 0x00;
const COLOR_CHANGE = 0x02;
const LONG_MOVE = 0x03;
const SELECT_NEEDLE = 0xe0;
const SHORT_END_RECORD = '\x80\x02';
const LONG_END_RECORD = '\x80\x01\x7E';

export function readBro(bytes: Uint8Array): ReaderResult {
  if (bytes[0] !== FIRST_BYTE) return null;
  const signedBytes = createSignedView(bytes);
  const view = createDataView(bytes);
  const builder = new PatternBuilder((bytes.length - RECORD_OFFSET) / 2);
  let offset = RECORD_OFFSET;

  while (offset + 1 < bytes.length) {
    if (bytes[offset] !== ESCAPE) {
      builder.stitchBy(signedBytes[offset], -signedBytes[offset + 1]);
      offset += 2;
      continue;
    }
    if (hasTag(bytes, SHORT_END_RECORD, offset) || hasTag(bytes, LONG_END_RECORD, offset)) {
      const range = { startOffset: RECORD_OFFSET, endOffset: offset };
      return filterPlausibleResult(builder.build({ isDamaged: false }), bytes, range);
    }
    if (bytes[offset + 1] !== 0x01 || offset + LONG_RECORD_LENGTH > bytes.length) return null;

    const code = bytes[offset + 2];
    const dx = view.getInt16(offset + 3, true);
    const dy = -view.getInt16(offset + 5, true);
    offset += LONG_RECORD_LENGTH;
    // The offset is a slot that no needle and no other change uses.
    if (code === COLOR_CHANGE) builder.selectThread(offset);
    else if ((code & 0xf0) === SELECT_NEEDLE) builder.selectThread(code);
    else if (code !== FIRST_MOVE && code !== LONG_MOVE) return null;

    const isTravel =
      code !== LONG_MOVE || hasTag(bytes, '\0\0', offset) || hasTag(bytes, LONG_END_RECORD, offset);
    if (isTravel) builder.moveBy(dx, dy);
    else builder.stitchBy(dx, dy);
  }
  return null;
}
