import { findMachine } from '@tambour/formats';
import { formatCount } from '@tambour/pattern';
import { FABRIC_PRESETS } from '@tambour/renderer';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { UNIT_OPTIONS } from '../../components/unitOptions';
import {
  useHoopStore,
  useOwnedThreadStore,
  useSettings,
  useSettingsStore,
} from '../../contexts/StoreContext';
import type { PageProps } from '../../types/routes';

const PAPER_SIZE_OPTIONS = [
  { value: 'A4', label: 'A4' },
  { value: 'Letter', label: 'Letter' },
] as const;

export function SettingsPage({ navigation }: PageProps<'Settings'>): ReactElement {
  const settings = useSettings();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const hoops = useHoopStore((state) => state.hoops);
  const ownedHoopCount = useHoopStore((state) => state.ownedHoops.length);
  const ownedThreadCount = useOwnedThreadStore((state) => state.ownedThreadKeys.size);
  const defaultFabric = FABRIC_PRESETS.find(({ hex }) => hex === settings.defaultFabricHex);
  const defaultHoop = hoops.find(({ id }) => id === settings.defaultHoopId);
  const machine = findMachine(settings.machineBrand);

  return (
    <Screen title="Settings">
      <ScrollContent>
        <Section title="Measurements">
          <ListRow
            title="Units"
            trailing={
              <SegmentedControl
                isCompact
                accessibilityLabel="Units"
                options={UNIT_OPTIONS}
                value={settings.units}
                onChange={(units) => updateSettings({ units })}
              />
            }
          />
          <ListRow
            title="Paper size"
            trailing={
              <SegmentedControl
                isCompact
                accessibilityLabel="Paper size"
                options={PAPER_SIZE_OPTIONS}
                value={settings.paperSize}
                onChange={(paperSize) => updateSettings({ paperSize })}
              />
            }
          />
        </Section>
        <Section title="When you open a new design">
          <ListRow
            kind="link"
            title="Fabric"
            value={defaultFabric?.name ?? settings.defaultFabricHex}
            onPress={() => navigation.navigate('DefaultFabric')}
          />
          <ListRow
            kind="link"
            title="Hoop"
            value={defaultHoop?.label ?? 'None'}
            onPress={() => navigation.navigate('DefaultHoop')}
          />
          <SwitchRow
            title="Show jump stitches"
            isOn={settings.showJumps}
            onChange={(showJumps) => updateSettings({ showJumps })}
          />
        </Section>
        <Section title="My sewing room">
          <ListRow
            kind="link"
            title="My machine"
            value={machine?.brand ?? 'Not set'}
            onPress={() => navigation.navigate('Machine')}
          />
          <ListRow
            kind="link"
            title="My hoops"
            value={formatOwnedCount(ownedHoopCount)}
            onPress={() => navigation.navigate('OwnedHoops')}
          />
          <ListRow
            kind="link"
            title="My threads"
            value={formatOwnedCount(ownedThreadCount)}
            onPress={() => navigation.navigate('OwnedThreads')}
          />
        </Section>
        <Card>
          <ListRow
            kind="link"
            title="About and credits"
            onPress={() => navigation.navigate('About')}
          />
        </Card>
        <Text variant="caption" color="textMuted" isCentered>
          Tambour works offline and collects no data.
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function formatOwnedCount(count: number): string {
  return count === 0 ? 'None yet' : formatCount(count);
}
