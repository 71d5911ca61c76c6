import { listThreadCharts, type ThreadChart } from '@tambour/threads';
import { useMemo } from 'react';

import { useSettingsStore } from '../contexts/StoreContext';

interface MatchCharts {
  /** The charts last chosen for matching. Reading this array loads none of them. */
  charts: readonly ThreadChart[];
  /** Adds or removes a chart. */
  toggleChart(chart: ThreadChart): void;
}

export function useMatchCharts(): MatchCharts {
  const chartIds = useSettingsStore((state) => state.settings.matchChartIds);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const charts = useMemo(
    () => listThreadCharts().filter(({ id }) => chartIds.includes(id)),
    [chartIds],
  );
  return {
    charts,
    toggleChart: ({ id }) =>
      updateSettings({
        matchChartIds: chartIds.includes(id)
          ? chartIds.filter((chartId) => chartId !== id)
          : [...chartIds, id],
      }),
  };
}
