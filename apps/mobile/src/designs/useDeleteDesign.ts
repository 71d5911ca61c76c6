import { useCallback } from 'react';

import { showUndoMessage } from '../components/messages/showUndoMessage';
import { useLibraryStore } from '../contexts/StoreContext';

/** Deletes at once and offers Undo. The function returns false when the write failed. */
export function useDeleteDesign(): (designId: string) => boolean {
  const deleteDesign = useLibraryStore((state) => state.deleteDesign);
  const restoreDesign = useLibraryStore((state) => state.restoreDesign);
  return useCallback(
    (designId) => {
      if (!deleteDesign(designId)) return false;
      showUndoMessage('Design deleted.', () => restoreDesign(designId));
      return true;
    },
    [deleteDesign, restoreDesign],
  );
}
