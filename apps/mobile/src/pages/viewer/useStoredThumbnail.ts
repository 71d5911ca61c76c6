import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { hasCurrentThumbnail } from '../../storage/thumbnails';
import type { Design } from '../../types/design';

/** The PNG that the design had when it was opened. Null while loading, and once it is outdated. */
export function useStoredThumbnail(design: Design): Uint8Array | null {
  const { documents } = useServices();
  const currentPath = hasCurrentThumbnail(design) ? design.thumbnailPath : null;
  const [initialPath] = useState(currentPath);
  const [pngBytes, setPngBytes] = useState<Uint8Array | null>(null);

  useEffect(() => {
    // The Library rebuilds an unreadable thumbnail; the canvas does without it.
    if (initialPath !== null) documents.readFile(initialPath).then(setPngBytes, () => undefined);
  }, [documents, initialPath]);

  return currentPath === initialPath ? pngBytes : null;
}
