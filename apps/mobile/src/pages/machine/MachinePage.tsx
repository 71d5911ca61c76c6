import { getPreferredExportFormatId, listMachines } from '@tambour/formats';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Section, SectionNote } from '../../components/Section';
import { useSettings, useSettingsStore } from '../../contexts/StoreContext';

export function MachinePage(): ReactElement {
  const { machineBrand } = useSettings();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const machines = [...listMachines()].sort((first, second) =>
    first.brand.localeCompare(second.brand),
  );

  return (
    <Screen title="My machine">
      <ScrollContent>
        <SectionNote text="Tambour picks your machine's format when you export a design or open a ZIP." />
        <Section>
          <ListRow
            kind="radio"
            title="Not set"
            isChecked={machineBrand === null}
            onPress={() => updateSettings({ machineBrand: null })}
          />
          {machines.map((machine) => {
            const isChecked = machine.id === machineBrand;
            const formatLabel = getPreferredExportFormatId(machine).toUpperCase();
            return (
              <ListRow
                key={machine.id}
                kind="radio"
                title={machine.brand}
                subtitle={[`${formatLabel} files`, isChecked && machine.note]
                  .filter(Boolean)
                  .join('. ')}
                isChecked={isChecked}
                onPress={() => updateSettings({ machineBrand: machine.id })}
              />
            );
          })}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
