import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function OwnedThreadsPage(): ReactElement {
  return <Screen title="My threads">{null}</Screen>;
}
