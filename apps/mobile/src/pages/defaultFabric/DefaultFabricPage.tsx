import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function DefaultFabricPage(): ReactElement {
  return <Screen title="Fabric">{null}</Screen>;
}
