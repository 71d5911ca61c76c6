import {
  findNearestThreads,
  listThreadCharts,
  searchThreads,
  type ChartThread,
  type ThreadList,
} from '@tambour/threads';
import { useMemo } from 'react';

import type { CardSection } from '../../components/CardSectionList';
import { formatChartName } from '../../designs/chartText';
import { useMatchCharts } from '../../designs/useMatchCharts';
import { useOwnedThreads } from '../../designs/useOwnedThreads';
import type { DesignThread } from '../../types/design';

const NEAREST_OWNED_COUNT = 5;
const NEAREST_CHART_COUNT = 12;
/** Suggested from until the user has a chart of their own. */
const DEFAULT_CHART_IDS = ['madeira-polyneon', 'isacord-polyester', 'sulky-rayon'];

/**
 * The search results from every chart or, for an empty `query`, the threads nearest to `hex`.
 * Charts that the user matches against, or has used in `threads`, come first.
 */
export function useThreadSuggestions(
  query: string,
  hex: string,
  threads: readonly DesignThread[],
): CardSection<ChartThread>[] {
  const ownedThreads = useOwnedThreads();
  const { charts: matchCharts } = useMatchCharts();

  return useMemo(() => {
    const allCharts = listThreadCharts();
    const usedChartNames = threads.map(
      ({ override }) => override?.chartThread && formatChartName(override.chartThread),
    );
    const userCharts = allCharts.filter(
      (chart) => matchCharts.includes(chart) || usedChartNames.includes(formatChartName(chart)),
    );

    if (query !== '') {
      const otherCharts = allCharts.filter((chart) => !userCharts.includes(chart));
      const results = searchThreads(userCharts, query).concat(searchThreads(otherCharts, query));
      return [{ key: 'results', data: results }];
    }

    const preferredCharts =
      userCharts.length > 0
        ? userCharts
        : allCharts.filter(({ id }) => DEFAULT_CHART_IDS.includes(id));
    const listNearest = (lists: readonly ThreadList[], count: number): ChartThread[] =>
      findNearestThreads(hex, lists, count).map(({ thread }) => thread);
    const nearestOwned = listNearest([{ threads: ownedThreads }], NEAREST_OWNED_COUNT);
    const nearestOthers = listNearest(preferredCharts, NEAREST_CHART_COUNT).filter(
      (thread) => !nearestOwned.includes(thread),
    );
    return [
      { key: 'owned', title: 'Closest in My threads', data: nearestOwned },
      { key: 'charts', title: 'Closest threads', data: nearestOthers },
    ];
  }, [query, hex, threads, ownedThreads, matchCharts]);
}
