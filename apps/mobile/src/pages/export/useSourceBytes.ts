import { useEffect, useState } from 'react';

import { useOpenDesignStore } from '../../contexts/StoreContext';

/** The original file: undefined while it loads, and null when the stored copy cannot be read. */
export function useSourceBytes(designId: string): Uint8Array | null | undefined {
  const readSourceBytes = useOpenDesignStore((state) => state.readSourceBytes);
  const [sourceBytes, setSourceBytes] = useState<Uint8Array | null>();
  useEffect(() => {
    readSourceBytes(designId).then(setSourceBytes, () => setSourceBytes(null));
  }, [readSourceBytes, designId]);
  return sourceBytes;
}
