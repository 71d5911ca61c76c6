import { createSignedView } from '../byteCursor';
import type { ReaderResult } from '../readerResult';
import { readFixedLengthRecords } from './fixedLengthRecords';

const LAYOUT = { startOffset: 40, recordLength: 3, isAlmostAnyByteLegal: true };

const JUMP = 0;
const STITCH = 1;
const END = 25;

/** Each control value between `STITCH` and `END` selects one needle, without moving. */
export function readStc(bytes: Uint8Array): ReaderResult {
  const signedBytes = createSignedView(bytes);
  return readFixedLengthRecords(bytes, LAYOUT, (builder, offset) => {
    const control = bytes[offset + 2];
    if (control === STITCH) return builder.stitchBy(signedBytes[offset], -signedBytes[offset + 1]);
    if (control === JUMP) return builder.jumpBy(signedBytes[offset], -signedBytes[offset + 1]);
    if (control < END) return builder.selectThread(control);
    return control === END ? 'end' : 'unknown';
  });
}
