import { createThread, type PatternThread } from '@tambour/pattern';

/**
 * A block's thread, or a key for a thread whose color the file does not hold.
 * Equal keys denote the same thread.
 */
export type ThreadEntry = PatternThread | string;

/** Mid and dark tones that stay visible on cream fabric, ordered so that neighbors differ in hue. */
const ASSUMED_HEXES = [
  '#1F6F8B',
  '#D1495B',
  '#3F8F4F',
  '#D9902A',
  '#6B4C9A',
  '#2AA198',
  '#8C2F39',
  '#4A7FD4',
  '#D9622B',
  '#24405F',
  '#D96FA3',
  '#7C8F2B',
  '#A23B8C',
  '#8A5A36',
  '#1D5C43',
  '#6E7681',
];

/**
 * Replaces each key with an assumed color. Neighboring blocks share an assumed color only when
 * their keys are equal, because equal neighbors mean a stop.
 */
export function assignAssumedColors(entries: readonly ThreadEntry[]): PatternThread[] {
  const paletteIndexByKey = new Map<string, number>();
  const threads: PatternThread[] = [];
  entries.forEach((entry, blockIndex) => {
    if (typeof entry !== 'string') {
      threads.push(entry);
    } else if (entry === entries[blockIndex - 1]) {
      threads.push(threads[blockIndex - 1]);
    } else {
      const paletteIndex = paletteIndexByKey.get(entry) ?? paletteIndexByKey.size;
      paletteIndexByKey.set(entry, paletteIndex);
      const neighborHexes = [threads[blockIndex - 1]?.hex, findNextFileHex(entries, blockIndex)];
      threads.push(
        createThread(selectAssumedHex(paletteIndex, neighborHexes), { isAssumed: true }),
      );
    }
  });
  return threads;
}

/** The color of the first block after the run of equal keys at `blockIndex`, if the file holds it. */
function findNextFileHex(entries: readonly ThreadEntry[], blockIndex: number): string | undefined {
  let nextIndex = blockIndex + 1;
  while (entries[nextIndex] === entries[blockIndex]) nextIndex++;
  const nextEntry = entries[nextIndex];
  return typeof nextEntry === 'object' ? nextEntry.hex : undefined;
}

function selectAssumedHex(
  paletteIndex: number,
  excludedHexes: readonly (string | undefined)[],
): string {
  const hex = ASSUMED_HEXES[paletteIndex % ASSUMED_HEXES.length];
  return excludedHexes.includes(hex) ? selectAssumedHex(paletteIndex + 1, excludedHexes) : hex;
}
