import { CommandKind, type StitchPattern } from '@tambour/pattern';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Multiples of a home machine's speed. */
const SPEEDS = [1, 4, 16, 64, 256];
const MACHINE_STITCHES_PER_SECOND = 10;
/** The initial speed is the lowest one that sews the design within this time. */
const MAX_INITIAL_DURATION_SECONDS = 90;

export interface PlaybackState {
  readonly pattern: StitchPattern;
  /** How many stitches are sewn, from 1 to `pattern.stitchCount`. */
  stitchNumber: number;
  /** The color block of the last sewn stitch. */
  blockIndex: number;
  /** The commands before this one are sewn. */
  playheadIndex: number;
  isPlaying: boolean;
  speed: number;
  /** At the end of the design, starts again from the first stitch. */
  play(): void;
  pause(): void;
  selectNextSpeed(): void;
  /** Pauses at `stitchNumber`, which is clamped to the design. */
  seekToStitch(stitchNumber: number): void;
  /** Goes to the start of the current block or, from there, of the previous one. */
  seekToPreviousBlock(): void;
  /** Goes to the start of the next block or, from the last block, to the end. */
  seekToNextBlock(): void;
  /** Sews the stitches that are due after `elapsedMs`, and pauses at the end. */
  advancePlayhead(elapsedMs: number): void;
}

export type Playback = StoreApi<PlaybackState>;

/** The command index of each stitch. */
function listStitchIndexes({ kinds, stitchCount }: StitchPattern): Uint32Array {
  const { stitch } = CommandKind;
  const indexes = new Uint32Array(stitchCount);
  for (let index = 0, count = 0; count < stitchCount; index++) {
    if (kinds[index] === stitch) indexes[count++] = index;
  }
  return indexes;
}

function listFirstStitchNumbers({ blocks }: StitchPattern): number[] {
  const numbers = [1];
  blocks.slice(0, -1).forEach((block, index) => numbers.push(numbers[index] + block.stitchCount));
  return numbers;
}

function getInitialSpeed(stitchCount: number): number {
  const minSpeed = stitchCount / MACHINE_STITCHES_PER_SECOND / MAX_INITIAL_DURATION_SECONDS;
  return SPEEDS.find((speed) => speed >= minSpeed) ?? Math.max(...SPEEDS);
}

/** Starts paused at the first stitch. */
export function createPlayback(pattern: StitchPattern): Playback {
  const stitchIndexes = listStitchIndexes(pattern);
  const firstStitchNumbers = listFirstStitchNumbers(pattern);
  let fractionalStitchCount = 0;

  function getPosition(requestedNumber: number) {
    const stitchNumber = Math.min(Math.max(Math.round(requestedNumber), 1), pattern.stitchCount);
    const commandIndex = stitchIndexes[stitchNumber - 1];
    const blockIndex = pattern.blocks.findIndex((block) => commandIndex < block.endIndex);
    return { stitchNumber, blockIndex, playheadIndex: commandIndex + 1 };
  }

  return createStore<PlaybackState>((set, get) => ({
    pattern,
    ...getPosition(1),
    isPlaying: false,
    speed: getInitialSpeed(pattern.stitchCount),
    play: () => {
      const { stitchNumber } = get();
      const isAtEnd = stitchNumber === pattern.stitchCount;
      set({ ...getPosition(isAtEnd ? 1 : stitchNumber), isPlaying: true });
    },
    pause: () => set({ isPlaying: false }),
    selectNextSpeed: () =>
      set({ speed: SPEEDS[(SPEEDS.indexOf(get().speed) + 1) % SPEEDS.length] }),
    seekToStitch: (stitchNumber) => set({ ...getPosition(stitchNumber), isPlaying: false }),
    seekToPreviousBlock: () => {
      const { blockIndex } = getPosition(get().stitchNumber - 1);
      get().seekToStitch(firstStitchNumbers[blockIndex]);
    },
    seekToNextBlock: () =>
      get().seekToStitch(firstStitchNumbers[get().blockIndex + 1] ?? pattern.stitchCount),
    advancePlayhead: (elapsedMs) => {
      fractionalStitchCount += (get().speed * MACHINE_STITCHES_PER_SECOND * elapsedMs) / 1000;
      const dueStitchCount = Math.floor(fractionalStitchCount);
      if (dueStitchCount === 0) return;
      fractionalStitchCount -= dueStitchCount;
      const position = getPosition(get().stitchNumber + dueStitchCount);
      set({ ...position, isPlaying: position.stitchNumber < pattern.stitchCount });
    },
  }));
}
