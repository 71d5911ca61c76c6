import { findNearestThreads, type ThreadList, type ThreadMatch } from '@tambour/threads';

import type { DesignThread } from '../types/design';
import { getThreadHex } from './threadDisplay';
import { isMachineFunction, listSameColorIndexes } from './threadEdits';

const CANDIDATE_COUNT = 5;

export function listCandidates(thread: DesignThread, lists: readonly ThreadList[]): ThreadMatch[] {
  return findNearestThreads(getThreadHex(thread), lists, CANDIDATE_COUNT);
}

/** Gives every thread, except machine functions, its nearest thread in `lists`. */
export function matchThreads(
  threads: readonly DesignThread[],
  lists: readonly ThreadList[],
): DesignThread[] {
  const matchesByHex = new Map<string, ThreadMatch | null>();
  return threads.map((thread) => {
    if (isMachineFunction(thread)) return thread;
    const hex = getThreadHex(thread);
    const match = matchesByHex.get(hex) ?? findNearestThreads(hex, lists, 1).at(0) ?? null;
    matchesByHex.set(hex, match);
    return { ...thread, match };
  });
}

/** Sets the match of `threads[threadIndex]` and of every thread of the same color. */
export function setMatch(
  threads: readonly DesignThread[],
  threadIndex: number,
  match: ThreadMatch,
): DesignThread[] {
  const threadIndexes = listSameColorIndexes(threads, threadIndex);
  return threads.map((thread) =>
    threadIndexes.includes(thread.index) ? { ...thread, match } : thread,
  );
}

export function clearMatches(threads: readonly DesignThread[]): DesignThread[] {
  return threads.map((thread) => ({ ...thread, match: null }));
}

/** Copies the matches of `draftThreads`, except for threads recolored since the draft was made. */
export function applyDraftMatches(
  savedThreads: readonly DesignThread[],
  draftThreads: readonly DesignThread[],
): DesignThread[] {
  return savedThreads.map((thread) => {
    const draft = draftThreads[thread.index];
    return getThreadHex(draft) === getThreadHex(thread)
      ? { ...thread, match: draft.match }
      : thread;
  });
}
