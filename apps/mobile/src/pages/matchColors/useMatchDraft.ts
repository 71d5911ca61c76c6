import type { ThreadList, ThreadMatch } from '@tambour/threads';
import { useState } from 'react';

import { showMessage } from '../../components/messages/showMessage';
import { useOpenDesignStore } from '../../contexts/StoreContext';
import { areThreadsEqual, isMachineFunction } from '../../designs/threadEdits';
import {
  applyDraftMatches,
  clearMatches,
  matchThreads,
  setMatch,
} from '../../designs/threadMatching';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { useSaveThreadsWithUndo } from '../../designs/useSaveThreadsWithUndo';
import type { DesignThread } from '../../types/design';

export interface MatchDraft {
  /** The design's threads, with the unsaved matches. */
  threads: readonly DesignThread[];
  hasUnsavedChanges: boolean;
  hasSavedMatches: boolean;
  /** True when every thread has a match and `lists` has not changed since the last edit. */
  isComplete: boolean;
  findMatches(): void;
  selectMatch(threadIndex: number, match: ThreadMatch): void;
  saveMatches(): void;
  /** Removes the saved matches at once, with Undo. */
  removeMatches(): void;
}

export function useMatchDraft(lists: readonly ThreadList[]): MatchDraft {
  const { design, threads: savedThreads } = useOpenDesign();
  const saveThreads = useOpenDesignStore((state) => state.saveThreads);
  const saveThreadsWithUndo = useSaveThreadsWithUndo();
  const [draftThreads, setDraftThreads] = useState<DesignThread[] | null>(null);
  const [editedLists, setEditedLists] = useState<readonly ThreadList[] | null>(null);
  const threads = draftThreads ? applyDraftMatches(savedThreads, draftThreads) : savedThreads;

  function editThreads(editedThreads: DesignThread[]): void {
    setDraftThreads(editedThreads);
    setEditedLists(lists);
  }

  return {
    threads,
    hasUnsavedChanges: !areThreadsEqual(threads, savedThreads),
    hasSavedMatches: savedThreads.some(({ match }) => match !== null),
    isComplete:
      editedLists === lists &&
      threads.every((thread) => thread.match !== null || isMachineFunction(thread)),
    findMatches: () => editThreads(matchThreads(threads, lists)),
    selectMatch: (threadIndex, match) => editThreads(setMatch(threads, threadIndex, match)),
    saveMatches: () => {
      if (!saveThreads(design.id, threads)) return;
      setDraftThreads(null);
      showMessage({ text: 'Matches saved.' });
    },
    removeMatches: () => {
      if (saveThreadsWithUndo(clearMatches(savedThreads), 'Matches cleared.')) {
        setDraftThreads(null);
      }
    },
  };
}
