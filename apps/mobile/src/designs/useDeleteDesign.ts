import { useCallback } from 'react';

import { showMessage } from '../components/messages/showMessage';
import { useLibraryStore } from '../contexts/StoreContext';
import { UNDO_DURATION_MS } from '../stores/libraryStore';

/** Deletes at once and offers Undo. The function returns false when the write failed. */
export function useDeleteDesign(): (designId: string) => boolean {
  const deleteDesign = useLibraryStore((state) => state.deleteDesign);
  const restoreDesign = useLibraryStore((state) => state.restoreDesign);
  return useCallback(
    (designId) => {
      if (!deleteDesign(designId)) return false;
      showMessage({
        text: 'Design deleted.',
        durationMs: UNDO_DURATION_MS,
        action: { label: 'Undo', onPress: () => restoreDesign(designId) },
      });
      return true;
    },
    [deleteDesign, restoreDesign],
  );
}
