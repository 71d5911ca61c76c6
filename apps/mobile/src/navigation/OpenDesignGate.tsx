import type { ReactElement } from 'react';

import { useOpenDesignStore } from '../contexts/StoreContext';

/** Unmounts a page when the Viewer closes its design, so that the page can rely on `useOpenDesign`. */
export function OpenDesignGate({ children }: { children: ReactElement }): ReactElement | null {
  const isDesignOpen = useOpenDesignStore((state) => state.openDesign !== null);
  return isDesignOpen ? children : null;
}
