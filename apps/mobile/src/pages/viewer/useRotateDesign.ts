import { addQuarterTurn } from '@tambour/pattern';

import { showMessage } from '../../components/messages/showMessage';
import { useLibraryStore } from '../../contexts/StoreContext';
import { useOpenDesign } from '../../designs/useOpenDesign';

/** Rotates the open design by 90° clockwise, with Undo. */
export function useRotateDesign(): () => void {
  const { id, rotationDegrees } = useOpenDesign().design;
  const updateDesign = useLibraryStore((state) => state.updateDesign);
  return () => {
    if (!updateDesign(id, { rotationDegrees: addQuarterTurn(rotationDegrees) })) return;
    showMessage({
      text: 'Turned 90° clockwise.',
      action: { label: 'Undo', onPress: () => updateDesign(id, { rotationDegrees }) },
    });
  };
}
