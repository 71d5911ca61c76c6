import type { Hoop, HoopFitResult } from '@tambour/hoops';

import { useHoopStore } from '../contexts/StoreContext';
import { checkDesignFit } from './designFit';
import { useOpenDesign } from './useOpenDesign';

export interface HoopFit {
  hoop: Hoop;
  result: HoopFitResult;
}

/** The open design's hoop and verdict; null when it has no hoop. */
export function useHoopFit(): HoopFit | null {
  const { design, fitOutline } = useOpenDesign();
  const hoop = useHoopStore((state) => state.hoops.find(({ id }) => id === design.hoopId));
  return hoop ? { hoop, result: checkDesignFit(design, fitOutline, hoop) } : null;
}
