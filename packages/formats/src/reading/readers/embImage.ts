import { Unzlib } from 'fflate';

import { hasTag, readUint32At } from '../byteCursor';

/** The embedded pictures are at most 256 × 256 pixels. */
const MAX_IMAGE_BYTE_LENGTH = 4 * 1024 * 1024;
/** Deflate expands at most about 1,000 times, so one chunk adds at most about 4 MB. */
const CHUNK_LENGTH = 4096;
const LENGTH_FIELD_LENGTH = 4;
const ZLIB_FIRST_BYTE = 0x78;

/** Expands a u32 length and a zlib stream. Returns null unless the result is a JPEG or a BMP. */
export function extractEmbImage(stream: Uint8Array | null): Uint8Array | null {
  if (!stream || stream.length <= LENGTH_FIELD_LENGTH) return null;
  if (stream.length > MAX_IMAGE_BYTE_LENGTH) return null;
  const plain =
    stream[LENGTH_FIELD_LENGTH] === ZLIB_FIRST_BYTE ? stream : stream.map(decodeArtByte);
  const image = inflateExactly(plain.subarray(LENGTH_FIELD_LENGTH), readUint32At(plain, 0));
  return image && (hasTag(image, '\xFF\xD8\xFF') || hasTag(image, 'BM')) ? image : null;
}

/** ART stores each byte under a fixed, keyless transform. */
function decodeArtByte(byte: number): number {
  const xored = byte ^ 0xd2;
  return (xored << 1) | (xored >> 7);
}

/** Returns null when the stream is corrupt or its length is not `byteLength`. */
function inflateExactly(compressed: Uint8Array, byteLength: number): Uint8Array | null {
  if (byteLength > MAX_IMAGE_BYTE_LENGTH) return null;
  const output = new Uint8Array(byteLength);
  let length = 0;
  const inflater = new Unzlib((chunk) => {
    if (length + chunk.length <= byteLength) output.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (
      let offset = 0;
      offset < compressed.length && length <= byteLength;
      offset += CHUNK_LENGTH
    ) {
      const endOffset = offset + CHUNK_LENGTH;
      inflater.push(compressed.subarray(offset, endOffset), endOffset >= compressed.length);
    }
  } catch {
    // fflate reports corrupt data by throwing. The design's other streams remain usable.
    return null;
  }
  return length === byteLength ? output : null;
}
