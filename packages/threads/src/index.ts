export { computeDeltaE, convertHexToLab, type Lab } from './cielab';
export { THREAD_DATA_SOURCES } from './dataSources';
export { findNearestThreads, isWeakMatch, type ThreadMatch } from './nearestThreads';
export { searchThreadCharts, searchThreads } from './searchThreads';
export {
  listThreadCharts,
  type ChartThread,
  type ThreadChart,
  type ThreadList,
} from './threadChart';
export { findThreadByKey, getThreadKey } from './threadKey';
