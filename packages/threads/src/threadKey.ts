import { memoizeByIdentity } from './memoizeByIdentity';
import { listThreadCharts, type ChartThread, type ThreadChart } from './threadChart';

const KEY_SEPARATOR = '|';

const getThreadsByKey = memoizeByIdentity(
  (chart: ThreadChart) => new Map(chart.threads.map((thread) => [getThreadKey(thread), thread])),
);

const chartsByKeyPrefix = new Map(listThreadCharts().map((chart) => [getKeyPrefix(chart), chart]));

/** `Isacord|Polyester|0010`. Keys are stored, so the format never changes. */
export function getThreadKey(thread: Pick<ChartThread, 'brand' | 'productLine' | 'code'>): string {
  return getKeyPrefix(thread) + thread.code;
}

/** Loads only the chart that `key` names. Returns null when no bundled thread has that key. */
export function findThreadByKey(key: string): ChartThread | null {
  const chart = chartsByKeyPrefix.get(key.slice(0, key.lastIndexOf(KEY_SEPARATOR) + 1));
  return chart === undefined ? null : (getThreadsByKey(chart).get(key) ?? null);
}

function getKeyPrefix({ brand, productLine }: Pick<ChartThread, 'brand' | 'productLine'>): string {
  return brand + KEY_SEPARATOR + productLine + KEY_SEPARATOR;
}
