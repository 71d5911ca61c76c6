import { useLayoutEffect, useState, type ReactElement } from 'react';

import { useOpenDesignStore, useStores } from '../../contexts/StoreContext';
import type { PageProps } from '../../types/routes';
import { DesignViewer } from './DesignViewer';
import { PendingViewer } from './PendingViewer';

/** Keeps its design open for as long as it is mounted; the pages above it read that design. */
export function ViewerPage({ route }: PageProps<'Viewer'>): ReactElement | null {
  const { designId } = route.params;
  const stores = useStores();
  const [design] = useState(() =>
    stores.library.getState().designs.find(({ id }) => id === designId),
  );
  const isLoaded = useOpenDesignStore((state) => state.openDesign?.design.id === designId);

  useLayoutEffect(() => {
    const { loadDesign, closeDesign } = stores.openDesign.getState();
    if (design) void loadDesign(design);
    return closeDesign;
  }, [stores, design]);

  if (isLoaded) return <DesignViewer />;
  return design ? <PendingViewer design={design} /> : null;
}
