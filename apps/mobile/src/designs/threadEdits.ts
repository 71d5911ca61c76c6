import type { DesignThread, ThreadOverride } from '../types/design';
import { getThreadHex, hasAssumedColor } from './threadDisplay';

export function isMachineFunction({ source }: DesignThread): boolean {
  return source.machineFunction !== null;
}

/**
 * The indexes of the threads that have the color of `threads[threadIndex]`, itself included.
 * Equal assumed colors are a coincidence of the default palette, so each forms a group of its own.
 */
export function listSameColorIndexes(
  threads: readonly DesignThread[],
  threadIndex: number,
): number[] {
  const hasKnownColor = (thread: DesignThread): boolean =>
    !isMachineFunction(thread) && !hasAssumedColor(thread);
  if (!hasKnownColor(threads[threadIndex])) return [threadIndex];
  const hex = getThreadHex(threads[threadIndex]);
  return threads
    .filter((thread) => hasKnownColor(thread) && getThreadHex(thread) === hex)
    .map(({ index }) => index);
}

/** Recolors the threads at `threadIndexes` and clears their matches. Null restores the file's color. */
export function setOverride(
  threads: readonly DesignThread[],
  threadIndexes: readonly number[],
  override: ThreadOverride | null,
): DesignThread[] {
  return threads.map((thread) => {
    const isUnchanged =
      !threadIndexes.includes(thread.index) || (override === null && thread.override === null);
    return isUnchanged ? thread : { ...thread, override, match: null };
  });
}

export function clearOverrides(threads: readonly DesignThread[]): DesignThread[] {
  const threadIndexes = threads.map(({ index }) => index);
  return setOverride(threads, threadIndexes, null);
}

export function areThreadsEqual(
  left: readonly DesignThread[],
  right: readonly DesignThread[],
): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}
