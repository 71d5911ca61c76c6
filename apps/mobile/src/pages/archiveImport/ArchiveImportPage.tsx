import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function ArchiveImportPage(): ReactElement {
  return <Screen title="Import">{null}</Screen>;
}
