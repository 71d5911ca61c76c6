import type { ReactElement } from 'react';

import { Screen } from '../../components/screen/Screen';

export function SettingsPage(): ReactElement {
  return <Screen title="Settings">{null}</Screen>;
}
