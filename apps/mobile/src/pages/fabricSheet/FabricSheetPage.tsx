import type { ReactElement } from 'react';

import { FabricPicker } from '../../components/fabric/FabricPicker';
import { Sheet } from '../../components/Sheet';
import { useLibraryStore } from '../../contexts/StoreContext';
import { useOpenDesign } from '../../designs/useOpenDesign';

export function FabricSheetPage(): ReactElement {
  const { design } = useOpenDesign();
  const updateDesign = useLibraryStore((state) => state.updateDesign);
  return (
    <Sheet title="Fabric">
      <FabricPicker
        fabricHex={design.fabricHex}
        onChange={(fabricHex) => updateDesign(design.id, { fabricHex })}
      />
    </Sheet>
  );
}
