import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function MachinePage(): ReactElement {
  return <Screen title="My machine">{null}</Screen>;
}
