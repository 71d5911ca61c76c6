import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function RecolorPage(): ReactElement {
  return <Screen title="Change color">{null}</Screen>;
}
