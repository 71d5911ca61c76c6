import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function DesignInfoPage(): ReactElement {
  return <Screen title="Design Info">{null}</Screen>;
}
