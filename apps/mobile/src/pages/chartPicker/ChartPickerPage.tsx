import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function ChartPickerPage(): ReactElement {
  return <Screen title="Charts">{null}</Screen>;
}
