import chartIndex from '../data/chartIndex.json';
import { CHART_LOADERS } from './chartLoaders';

export interface ChartThread {
  brand: string;
  productLine: string;
  /** Text, not a number: `0010`, `B5200`, `Ecru`. */
  code: string;
  /** Empty for a few threads. */
  name: string;
  /** Upper-case `#RRGGBB`. */
  hex: string;
}

/**
 * A chart, or any other selection of threads. Derived data is cached by the identity of `threads`,
 * so keep the array between calls and replace it rather than modify it.
 */
export interface ThreadList {
  readonly threads: readonly ChartThread[];
}

/** One product line of one brand. Reading `threads` loads the chart; the other properties do not. */
export interface ThreadChart extends ThreadList {
  /** Stored in settings, so it never changes. */
  readonly id: string;
  readonly brand: string;
  readonly productLine: string;
  readonly threadCount: number;
  readonly isHandFloss: boolean;
}

const charts = chartIndex.map(createLazyChart);

/** DMC, Madeira, Isacord and Sulky, then the other brands alphabetically. */
export function listThreadCharts(): ThreadChart[] {
  return [...charts];
}

function createLazyChart(summary: Omit<ThreadChart, 'threads'>): ThreadChart {
  const { id, brand, productLine, threadCount, isHandFloss } = summary;
  let threads: ChartThread[] | undefined;
  // No object spread here: Babel compiles it to Object.assign, which would invoke the getter.
  return {
    id,
    brand,
    productLine,
    threadCount,
    isHandFloss,
    get threads() {
      threads ??= CHART_LOADERS[id]().map(([code, name, hex]) => ({
        brand,
        productLine,
        code,
        name,
        hex,
      }));
      return threads;
    },
  };
}
