import type { ChartThread } from '@tambour/threads';
import type { ReactElement } from 'react';

import { formatChartName, formatChartThreadName } from '../designs/chartText';
import { ListRow } from './ListRow';
import { ThreadSwatch } from './ThreadSwatch';

interface ChartThreadRowProps {
  thread: ChartThread;
  kind: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
  /** Replaces the chart's name as the second line. Null leaves the line out. */
  subtitle?: string | null;
}

/** A selectable thread of a chart. */
export function ChartThreadRow({
  thread,
  subtitle = formatChartName(thread),
  ...rowProps
}: ChartThreadRowProps): ReactElement {
  const title = formatChartThreadName(thread);
  return (
    <ListRow
      title={title}
      subtitle={subtitle ?? undefined}
      leading={<ThreadSwatch hex={thread.hex} />}
      accessibilityLabel={`${title}, ${subtitle ?? formatChartName(thread)}`}
      {...rowProps}
    />
  );
}
