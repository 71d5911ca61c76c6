import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function MatchColorsPage(): ReactElement {
  return <Screen title="Match Colors">{null}</Screen>;
}
