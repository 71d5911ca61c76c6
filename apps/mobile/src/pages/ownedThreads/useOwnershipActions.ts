import { formatQuantity } from '@tambour/pattern';
import { getThreadKey, type ChartThread } from '@tambour/threads';

import { showUndoMessage } from '../../components/messages/showUndoMessage';
import { useOwnedThreadStore } from '../../contexts/StoreContext';

interface OwnershipActions {
  isThreadOwned(thread: ChartThread): boolean;
  toggleThread(thread: ChartThread): void;
  /** Undo reverts only the threads that changed, so an earlier selection is restored exactly. */
  setOwnedWithUndo(threads: readonly ChartThread[], isOwned: boolean): void;
}

export function useOwnershipActions(): OwnershipActions {
  const ownedThreadKeys = useOwnedThreadStore((state) => state.ownedThreadKeys);
  const setThreadsOwned = useOwnedThreadStore((state) => state.setThreadsOwned);
  const isThreadOwned = (thread: ChartThread): boolean => ownedThreadKeys.has(getThreadKey(thread));

  return {
    isThreadOwned,
    toggleThread: (thread) => setThreadsOwned([getThreadKey(thread)], !isThreadOwned(thread)),
    setOwnedWithUndo: (threads, isOwned) => {
      const changedKeys = threads
        .filter((thread) => isThreadOwned(thread) !== isOwned)
        .map(getThreadKey);
      if (!setThreadsOwned(changedKeys, isOwned)) return;
      showUndoMessage(
        `${formatQuantity(changedKeys.length, 'spool')} ${isOwned ? 'added' : 'removed'}.`,
        () => setThreadsOwned(changedKeys, !isOwned),
      );
    },
  };
}
