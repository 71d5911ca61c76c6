import { addQuarterTurn } from '@tambour/pattern';

import { showUndoMessage } from '../../components/messages/showUndoMessage';
import { useLibraryStore } from '../../contexts/StoreContext';
import { useOpenDesign } from '../../designs/useOpenDesign';

/** Rotates the open design by 90° clockwise, with Undo. */
export function useRotateDesign(): () => void {
  const { id, rotationDegrees } = useOpenDesign().design;
  const updateDesign = useLibraryStore((state) => state.updateDesign);
  return () => {
    if (!updateDesign(id, { rotationDegrees: addQuarterTurn(rotationDegrees) })) return;
    showUndoMessage('Turned 90° clockwise.', () => updateDesign(id, { rotationDegrees }));
  };
}
