import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function CustomHoopPage(): ReactElement {
  return <Screen title="Custom hoop">{null}</Screen>;
}
