import type { ReactElement } from 'react';

import { HoopPicker } from '../../components/hoops/HoopPicker';
import { Sheet } from '../../components/Sheet';
import { useLibraryStore } from '../../contexts/StoreContext';
import { checkDesignFit } from '../../designs/designFit';
import { useOpenDesign } from '../../designs/useOpenDesign';
import type { PageProps } from '../../types/routes';

export function HoopSheetPage({ navigation }: PageProps<'HoopSheet'>): ReactElement {
  const { design, fitOutline } = useOpenDesign();
  const updateDesign = useLibraryStore((state) => state.updateDesign);
  return (
    <Sheet title="Hoop" isTall>
      <HoopPicker
        selectedHoopId={design.hoopId}
        onSelect={(hoopId) => updateDesign(design.id, { hoopId })}
        checkFit={(hoop) => checkDesignFit(design, fitOutline, hoop)}
        // iOS would present a page that is pushed above this modal as a modal too.
        onEditOwnedHoops={() => navigation.replace('OwnedHoops')}
      />
    </Sheet>
  );
}
