import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function AboutPage(): ReactElement {
  return <Screen title="About">{null}</Screen>;
}
