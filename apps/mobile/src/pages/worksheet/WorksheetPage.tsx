import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function WorksheetPage(): ReactElement {
  return <Screen title="Worksheet">{null}</Screen>;
}
