import { showUndoMessage } from '../components/messages/showUndoMessage';
import { useOpenDesignStore } from '../contexts/StoreContext';
import type { DesignThread } from '../types/design';
import { useOpenDesign } from './useOpenDesign';

/** Saves the open design's threads and offers Undo. The function returns false when the write failed. */
export function useSaveThreadsWithUndo(): (threads: DesignThread[], message: string) => boolean {
  const { design, threads: previousThreads } = useOpenDesign();
  const saveThreads = useOpenDesignStore((state) => state.saveThreads);
  return (threads, message) => {
    if (!saveThreads(design.id, threads)) return false;
    showUndoMessage(message, () => saveThreads(design.id, previousThreads));
    return true;
  };
}
