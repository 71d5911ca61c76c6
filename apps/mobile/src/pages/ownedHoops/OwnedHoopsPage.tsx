import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function OwnedHoopsPage(): ReactElement {
  return <Screen title="My hoops">{null}</Screen>;
}
