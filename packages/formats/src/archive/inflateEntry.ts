import { Inflate, ZipPassThrough } from 'fflate';

import { MAX_FILE_BYTE_SIZE } from '../reading/limits';
import { ArchiveError } from './archiveError';
import { assertArchiveLimit } from './archiveLimits';
import type { Checkpoint } from './checkpoint';
import type { ZipEntry } from './zipDirectory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands at most 1,032-fold, so the limits are checked at least every 4 MB of output. */
const INPUT_CHUNK_LENGTH = 4 * 1024;
const CRC_CHUNK_LENGTH = 256 * 1024;
/** Above the largest stored block, which fflate buffers whole before it emits anything. */
const MAX_INPUT_SURPLUS = 128 * 1024;
/** Corruption changes an entry's size by little. An entry that overruns by more is a ZIP bomb. */
const MAX_OUTPUT_SURPLUS = 64 * 1024;

/**
 * Returns exactly `declaredByteSize` bytes with the declared CRC. Inflating stops as soon as the
 * output overruns that size, so a limit that holds for declared sizes holds for real ones.
 * @throws ArchiveError
 */
export async function inflateEntry(entry: ZipEntry, checkpoint: Checkpoint): Promise<Uint8Array> {
  await checkpoint();
  const { name, compressionMethod, declaredByteSize } = entry;
  if (entry.isEncrypted) throw new ArchiveError('encrypted', `${name} is encrypted.`);
  if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new ArchiveError('unsupportedMethod', `${name} uses method ${compressionMethod}.`);
  }
  assertArchiveLimit('entryTooLarge', declaredByteSize, MAX_FILE_BYTE_SIZE);

  const bytes =
    compressionMethod === STORED_METHOD
      ? entry.compressedBytes
      : await inflateChunks(entry, checkpoint);
  if (
    bytes?.length !== declaredByteSize ||
    (await computeCrc32(bytes, checkpoint)) !== entry.crc32
  ) {
    throw new ArchiveError('corruptEntry', `${name} does not match its declared size and CRC.`);
  }
  return bytes;
}

/** Null when the stream is malformed or does not have the declared size. */
async function inflateChunks(
  { compressedBytes, declaredByteSize }: ZipEntry,
  checkpoint: Checkpoint,
): Promise<Uint8Array | null> {
  const output = new Uint8Array(declaredByteSize);
  let outputLength = 0;
  const inflater = new Inflate((chunk) => {
    if (outputLength + chunk.length <= declaredByteSize) output.set(chunk, outputLength);
    outputLength += chunk.length;
  });

  for (let offset = 0; offset < compressedBytes.length; offset += INPUT_CHUNK_LENGTH) {
    // Input that yields no output would accumulate inside the inflater, in quadratic time.
    if (offset > outputLength * 2 + MAX_INPUT_SURPLUS) return null;
    const endOffset = offset + INPUT_CHUNK_LENGTH;
    try {
      inflater.push(
        compressedBytes.subarray(offset, endOffset),
        endOffset >= compressedBytes.length,
      );
    } catch {
      return null;
    }
    assertArchiveLimit('inflatedTooLarge', outputLength, declaredByteSize + MAX_OUTPUT_SURPLUS);
    await checkpoint();
  }
  return outputLength === declaredByteSize ? output : null;
}

/** fflate exposes its CRC-32 only through its writer streams. */
async function computeCrc32(bytes: Uint8Array, checkpoint: Checkpoint): Promise<number> {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  for (let offset = 0; offset < bytes.length; offset += CRC_CHUNK_LENGTH) {
    stream.push(bytes.subarray(offset, offset + CRC_CHUNK_LENGTH));
    await checkpoint();
  }
  stream.push(new Uint8Array(0), true);
  return stream.crc >>> 0;
}
