import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function ExportPage(): ReactElement {
  return <Screen title="Export">{null}</Screen>;
}
