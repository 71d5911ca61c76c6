import { createSignedView } from '../byteCursor';
import { PatternBuilder } from '../patternBuilder';
import type { ReaderResult } from '../readerResult';

const RECORD_OFFSET = 0x30;

const ESCAPE = 0x80;
const JUMP = 0x80;
const COLOR_CHANGE = 0x2a;
const START_MARKER = 0x7d;
const TRIM = 0xad;
/** Only the return to the origin follows it, with a zero-length stitch that is not sewn. */
const FINAL_TRIM = 0x90;
const END = 0xfd;

export function readEmd(bytes: Uint8Array): ReaderResult {
  const signedBytes = createSignedView(bytes);
  const builder = new PatternBuilder((bytes.length - RECORD_OFFSET) / 2);

  for (let offset = RECORD_OFFSET; offset + 1 < bytes.length; offset += 2) {
    const code = bytes[offset + 1];
    if (bytes[offset] !== ESCAPE) {
      builder.stitchBy(signedBytes[offset], -signedBytes[offset + 1]);
    } else if (code === JUMP && offset + 4 <= bytes.length) {
      offset += 2;
      builder.jumpBy(signedBytes[offset], -signedBytes[offset + 1]);
    } else if (code === COLOR_CHANGE) {
      builder.changeColor();
    } else if (code === TRIM) {
      builder.trim();
    } else if (code !== START_MARKER) {
      return builder.build({ isDamaged: code !== FINAL_TRIM && code !== END });
    }
  }
  return builder.build({ isDamaged: true });
}
