import { useMemo } from 'react';

import { useHoopStore, useLibraryStore } from '../../contexts/StoreContext';
import { checkDesignFit } from '../../designs/designFit';
import type { Design } from '../../types/design';

/** The designs whose name or format holds every word of `query`, and that fit an owned hoop if required. */
export function useFilteredDesigns(query: string, mustFitOwnedHoop: boolean): Design[] {
  const designs = useLibraryStore((state) => state.designs);
  const getFitOutline = useLibraryStore((state) => state.getFitOutline);
  const ownedHoops = useHoopStore((state) => state.ownedHoops);

  const fittingDesigns = useMemo(() => {
    if (!mustFitOwnedHoop) return designs;
    return designs.filter((design) =>
      ownedHoops.some(
        (hoop) => checkDesignFit(design, getFitOutline(design), hoop).verdict === 'fits',
      ),
    );
  }, [designs, mustFitOwnedHoop, ownedHoops, getFitOutline]);

  return useMemo(() => {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return fittingDesigns;
    return fittingDesigns.filter(({ displayName, formatId }) => {
      const text = foldText(`${displayName} ${formatId}`);
      return words.every((word) => text.includes(word));
    });
  }, [fittingDesigns, query]);
}

/** Ignores letter case and accents. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
