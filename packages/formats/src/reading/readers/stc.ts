import { createSignedView } from '../byteCursor';
import { keepIfStitchesAreShort } from '../plausibility';
import type { ReaderResult } from '../readerResult';
import { readFixedLengthRecords } from './fixedLengthRecords';

const HEADER_LENGTH = 40;

const JUMP = 0;
const STITCH = 1;
const END = 25;

/** Every other control value selects one needle, without moving. */
export function readStc(bytes: Uint8Array): ReaderResult {
  const signedBytes = createSignedView(bytes);
  const result = readFixedLengthRecords(bytes, HEADER_LENGTH, 3, (builder, offset) => {
    const control = bytes[offset + 2];
    if (control === STITCH) return builder.stitchBy(signedBytes[offset], -signedBytes[offset + 1]);
    if (control === JUMP) return builder.jumpBy(signedBytes[offset], -signedBytes[offset + 1]);
    return control === END ? 'end' : builder.selectThread(control);
  });
  return keepIfStitchesAreShort(result);
}
