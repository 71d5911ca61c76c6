import { formatQuantity } from '@tambour/pattern';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ChartList } from '../../components/ChartList';
import { Screen } from '../../components/screen/Screen';
import { useMatchCharts } from '../../designs/useMatchCharts';
import { useGoBack } from '../../navigation/useGoBack';

/** Chooses the charts that Match Colors searches. Each choice is saved at once. */
export function ChartPickerPage(): ReactElement {
  const goBack = useGoBack();
  const { charts, toggleChart } = useMatchCharts();
  const label = charts.length === 0 ? 'Done' : `Use ${formatQuantity(charts.length, 'chart')}`;
  return (
    <Screen title="Thread charts" footer={<Button label={label} onPress={goBack} />}>
      <ChartList
        getRowProps={(chart) => ({
          kind: 'checkbox',
          isChecked: charts.includes(chart),
          onPress: () => toggleChart(chart),
        })}
      />
    </Screen>
  );
}
