import type { ReactElement } from 'react';

import { ChartList } from '../../components/ChartList';
import { Screen } from '../../components/screen/Screen';
import type { PageProps } from '../../types/routes';

export function OwnedChartPickerPage({ navigation }: PageProps<'OwnedChartPicker'>): ReactElement {
  return (
    <Screen title="Add from a chart">
      <ChartList
        getRowProps={({ id }) => ({
          kind: 'link',
          onPress: () => navigation.navigate('OwnedChart', { chartId: id }),
        })}
      />
    </Screen>
  );
}
