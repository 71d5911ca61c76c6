import type { ThreadList } from '@tambour/threads';
import { useMemo } from 'react';

import { useOwnedThreadStore, useSettings } from '../../contexts/StoreContext';
import { useMatchCharts } from '../../designs/useMatchCharts';
import { resolveThreadKeys } from '../../designs/useOwnedThreads';

/** The lists to search: the chosen charts, or the owned threads. Empty when there is nothing to search. */
export function useMatchLists(): readonly ThreadList[] {
  const { isMatchingOwnedThreads } = useSettings();
  const { charts } = useMatchCharts();
  const ownedThreadKeys = useOwnedThreadStore((state) => state.ownedThreadKeys);
  return useMemo(() => {
    if (!isMatchingOwnedThreads) return charts;
    const threads = resolveThreadKeys(ownedThreadKeys);
    return threads.length === 0 ? [] : [{ threads }];
  }, [isMatchingOwnedThreads, charts, ownedThreadKeys]);
}
