import type { CommandArrays, StitchPattern } from './stitchPattern';

/** Increment when the layout or any reader's output changes; stored caches are then rebuilt. */
const CACHE_VERSION = 2;

// Layout, in the platform's byte order: four u32 header words, x, y, kinds, then the summary as
// UTF-8 JSON, then zeros. The checksum covers the words after itself, which fill whole groups.
const CHECKSUM_WORD = 0;
const VERSION_WORD = 1;
const COMMAND_COUNT_WORD = 2;
const SUMMARY_LENGTH_WORD = 3;
const HEADER_BYTE_LENGTH = 16;
const BYTES_PER_COMMAND = 9;
const GROUP_WORD_COUNT = 8;
const GROUP_BYTE_LENGTH = 4 * GROUP_WORD_COUNT;

type PatternSummary = Omit<StitchPattern, keyof CommandArrays>;

export function encodeStitchCache({ x, y, kinds, ...summary }: StitchPattern): Uint8Array {
  const summaryBytes = new TextEncoder().encode(JSON.stringify(summary));
  const summaryOffset = HEADER_BYTE_LENGTH + kinds.length * BYTES_PER_COMMAND;
  const groupCount = Math.ceil((summaryOffset + summaryBytes.length) / GROUP_BYTE_LENGTH);
  const words = new Uint32Array(1 + groupCount * GROUP_WORD_COUNT);
  const bytes = new Uint8Array(words.buffer);
  const commands = viewCommands(bytes, kinds.length);
  commands.x.set(x);
  commands.y.set(y);
  commands.kinds.set(kinds);
  bytes.set(summaryBytes, summaryOffset);
  words[VERSION_WORD] = CACHE_VERSION;
  words[COMMAND_COUNT_WORD] = kinds.length;
  words[SUMMARY_LENGTH_WORD] = summaryBytes.length;
  words[CHECKSUM_WORD] = computeChecksum(bytes);
  return bytes;
}

/** Returns views into `cacheBytes`, or null when the cache is corrupt or has another version. */
export function decodeStitchCache(cacheBytes: Uint8Array): StitchPattern | null {
  if (cacheBytes.length < HEADER_BYTE_LENGTH || cacheBytes.length % GROUP_BYTE_LENGTH !== 4)
    return null;
  const bytes = cacheBytes.byteOffset % 4 === 0 ? cacheBytes : new Uint8Array(cacheBytes);
  const header = new Uint32Array(bytes.buffer, bytes.byteOffset, HEADER_BYTE_LENGTH / 4);
  if (header[VERSION_WORD] !== CACHE_VERSION) return null;
  if (header[CHECKSUM_WORD] !== computeChecksum(bytes)) return null;

  const commandCount = header[COMMAND_COUNT_WORD];
  const summaryOffset = HEADER_BYTE_LENGTH + commandCount * BYTES_PER_COMMAND;
  const summaryBytes = bytes.subarray(summaryOffset, summaryOffset + header[SUMMARY_LENGTH_WORD]);
  const summary = JSON.parse(new TextDecoder().decode(summaryBytes)) as PatternSummary;
  return { ...viewCommands(bytes, commandCount), ...summary };
}

function viewCommands({ buffer, byteOffset }: Uint8Array, commandCount: number): CommandArrays {
  const start = byteOffset + HEADER_BYTE_LENGTH;
  return {
    x: new Float32Array(buffer, start, commandCount),
    y: new Float32Array(buffer, start + commandCount * 4, commandCount),
    kinds: new Uint8Array(buffer, start + commandCount * 8, commandCount),
  };
}

/**
 * Rotate-and-add: any change to a single word changes the result. It rotates once per group of
 * words, because without a JIT the loop and the rotation cost more than the additions.
 */
function computeChecksum({ buffer, byteOffset, length }: Uint8Array): number {
  const wordCount = length / 4;
  const words = new Int32Array(buffer, byteOffset, wordCount);
  let checksum = wordCount;
  for (let index = CHECKSUM_WORD + 1; index < wordCount; index += GROUP_WORD_COUNT) {
    const firstSum = words[index] + words[index + 1] + words[index + 2] + words[index + 3];
    const secondSum = words[index + 4] + words[index + 5] + words[index + 6] + words[index + 7];
    checksum = (((checksum << 1) | (checksum >>> 31)) + firstSum + secondSum) | 0;
  }
  return checksum >>> 0;
}
