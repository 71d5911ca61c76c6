import { listThreadCharts, type ChartThread, type ThreadChart } from '@tambour/threads';

import type { CardSection } from '../../components/CardSectionList';
import { formatChartName } from '../../designs/chartText';

export interface ChartSummary {
  chart: ThreadChart;
  ownedCount: number;
}

/** One section per chart with an owned thread: a summary, then the threads unless all are owned. */
export function listOwnedSections(
  ownedThreads: readonly ChartThread[],
): CardSection<ChartSummary | ChartThread>[] {
  const ownedThreadSet = new Set(ownedThreads);
  const chartNames = new Set(ownedThreads.map(formatChartName));
  return listThreadCharts()
    .filter((chart) => chartNames.has(formatChartName(chart)))
    .map((chart) => {
      const threads = chart.threads.filter((thread) => ownedThreadSet.has(thread));
      const summary = { chart, ownedCount: threads.length };
      const isWholeChart = threads.length === chart.threadCount;
      return { key: chart.id, data: isWholeChart ? [summary] : [summary, ...threads] };
    });
}

export function formatOwnedCount({ chart, ownedCount }: ChartSummary): string {
  return ownedCount === chart.threadCount
    ? `You own all ${ownedCount} colors`
    : `You own ${ownedCount} of ${chart.threadCount} colors`;
}
