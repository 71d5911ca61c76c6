import { findThreadByKey, type ChartThread } from '@tambour/threads';
import { useMemo } from 'react';

import { useOwnedThreadStore } from '../contexts/StoreContext';

/** Loads the charts that `threadKeys` name. Sorted by key: brand, product line, then code. */
export function resolveThreadKeys(threadKeys: Iterable<string>): ChartThread[] {
  return [...threadKeys].sort().flatMap((threadKey) => findThreadByKey(threadKey) ?? []);
}

/** The array keeps its identity until ownership changes, because CIELAB values are cached by it. */
export function useOwnedThreads(): readonly ChartThread[] {
  const ownedThreadKeys = useOwnedThreadStore((state) => state.ownedThreadKeys);
  return useMemo(() => resolveThreadKeys(ownedThreadKeys), [ownedThreadKeys]);
}
