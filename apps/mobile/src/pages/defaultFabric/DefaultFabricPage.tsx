import type { ReactElement } from 'react';

import { FabricPicker } from '../../components/fabric/FabricPicker';
import { PageIntroduction } from '../../components/PageIntroduction';
import { Screen } from '../../components/screen/Screen';
import { useSettings, useSettingsStore } from '../../contexts/StoreContext';

export function DefaultFabricPage(): ReactElement {
  const { defaultFabricHex } = useSettings();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <Screen title="Default fabric">
      <FabricPicker
        header={
          <PageIntroduction text="New designs are shown on this fabric. Designs already in your Library keep theirs." />
        }
        fabricHex={defaultFabricHex}
        onChange={(fabricHex) => updateSettings({ defaultFabricHex: fabricHex })}
      />
    </Screen>
  );
}
