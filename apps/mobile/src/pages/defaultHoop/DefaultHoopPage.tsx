import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function DefaultHoopPage(): ReactElement {
  return <Screen title="Hoop">{null}</Screen>;
}
