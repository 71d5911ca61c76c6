import type { HoopFitVerdict } from '@tambour/hoops';
import { useEffect, useRef } from 'react';

import { useServices } from '../../contexts/ServicesContext';

/** Plays a tap when a new hoop verdict appears; opening a design and choosing None play none. */
export function useVerdictHaptic(verdict: HoopFitVerdict | undefined): void {
  const { playHapticTap } = useServices();
  const previousVerdict = useRef(verdict);
  useEffect(() => {
    if (verdict !== undefined && verdict !== previousVerdict.current) playHapticTap();
    previousVerdict.current = verdict;
  }, [verdict, playHapticTap]);
}
