import type { PatternThread } from '@tambour/pattern';
import type { ChartThread } from '@tambour/threads';

import type { DesignThread } from '../types/design';
import { formatChartName } from './chartText';
import { formatThreadName, getSpoolThread, hasAssumedColor } from './threadDisplay';
import { isMachineFunction } from './threadEdits';

/** `step 2` or `steps 1, 3`. */
export function formatStepNumbers(threadIndexes: readonly number[]): string {
  const noun = threadIndexes.length === 1 ? 'step' : 'steps';
  return `${noun} ${threadIndexes.map((index) => index + 1).join(', ')}`;
}

/** The shopping list: one line per distinct spool, in order of first use. */
export function formatThreadList(
  displayName: string,
  threads: readonly DesignThread[],
  ownedThreads: readonly ChartThread[],
): string {
  const spools = new Map<string, { spool: PatternThread; threadIndexes: number[] }>();
  for (const thread of threads) {
    if (isMachineFunction(thread)) continue;
    const spool = getSpoolThread(thread);
    const key = spool.isAssumed ? String(thread.index) : formatSpool(spool);
    const threadIndexes = [...(spools.get(key)?.threadIndexes ?? []), thread.index];
    spools.set(key, { spool, threadIndexes });
  }

  const lines = [...spools.values()].map(({ spool, threadIndexes }) => {
    const line = `${formatSpool(spool)} (${formatStepNumbers(threadIndexes)})`;
    if (spool.isAssumed) return line;
    const isOwned = ownedThreads.some((owned) => isSameSpool(spool, owned));
    const isAssumed = threadIndexes.every((index) => hasAssumedColor(threads[index]));
    return [line, isAssumed && 'matched to an assumed color', !isOwned && 'not in My threads']
      .filter(Boolean)
      .join(' — ');
  });
  return [`Threads for ${displayName}`, '', ...lines].join('\n');
}

/** Without a code, only the hex value identifies the color. */
function formatSpool(spool: PatternThread): string {
  if (spool.isAssumed) return 'Color not set';
  const parts = spool.code ? [formatThreadName(spool)] : [spool.name, spool.hex];
  return [spool.brand, ...parts].filter(Boolean).join(' ');
}

/** Files name brands in their own words, so an equal code and color also identify a spool. */
function isSameSpool(spool: PatternThread, chartThread: ChartThread): boolean {
  if (spool.code !== chartThread.code) return false;
  const isChartNamed = spool.brand?.startsWith(`${chartThread.brand} `) === true;
  return isChartNamed
    ? spool.brand === formatChartName(chartThread)
    : spool.hex === chartThread.hex;
}
