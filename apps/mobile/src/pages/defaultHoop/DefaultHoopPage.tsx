import type { ReactElement } from 'react';

import { HoopPicker } from '../../components/hoops/HoopPicker';
import { PageIntroduction } from '../../components/PageIntroduction';
import { Screen } from '../../components/screen/Screen';
import { useSettings, useSettingsStore } from '../../contexts/StoreContext';
import type { PageProps } from '../../types/routes';

export function DefaultHoopPage({ navigation }: PageProps<'DefaultHoop'>): ReactElement {
  const { defaultHoopId } = useSettings();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <Screen title="Default hoop">
      <HoopPicker
        header={
          <PageIntroduction text="New designs are checked against this hoop. Designs already in your Library keep theirs." />
        }
        selectedHoopId={defaultHoopId}
        onSelect={(hoopId) => updateSettings({ defaultHoopId: hoopId })}
        onEditOwnedHoops={() => navigation.navigate('OwnedHoops')}
      />
    </Screen>
  );
}
