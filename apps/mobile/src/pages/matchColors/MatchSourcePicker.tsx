import { useNavigation } from '@react-navigation/native';
import { formatQuantity } from '@tambour/pattern';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useOwnedThreadStore, useSettings, useSettingsStore } from '../../contexts/StoreContext';
import { formatChartName } from '../../designs/chartText';
import { useMatchCharts } from '../../designs/useMatchCharts';
import { spacing } from '../../theme/metrics';

const SOURCE_OPTIONS = [
  { value: 'charts', label: 'Thread charts' },
  { value: 'owned', label: 'My threads' },
] as const;

/** More charts than this share one chip, so that the results stay in view. */
const MAX_CHART_CHIP_COUNT = 3;

export function MatchSourcePicker(): ReactElement {
  const { isMatchingOwnedThreads } = useSettings();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <>
      <SegmentedControl
        accessibilityLabel="Match against"
        options={SOURCE_OPTIONS}
        value={isMatchingOwnedThreads ? 'owned' : 'charts'}
        onChange={(source) => updateSettings({ isMatchingOwnedThreads: source === 'owned' })}
      />
      {isMatchingOwnedThreads ? <OwnedThreadsChip /> : <ChartChips />}
    </>
  );
}

function ChartChips(): ReactElement | null {
  const navigation = useNavigation();
  const { charts, toggleChart } = useMatchCharts();
  const openChartPicker = (): void => navigation.navigate('ChartPicker');

  if (charts.length === 0) return null;
  if (charts.length > MAX_CHART_CHIP_COUNT) {
    return <EditChip label={formatQuantity(charts.length, 'chart')} onPress={openChartPicker} />;
  }
  return (
    <View style={styles.chips}>
      {charts.map((chart) => (
        <Chip
          key={chart.id}
          label={formatChartName(chart)}
          accessibilityLabel={`Remove ${formatChartName(chart)}`}
          trailingIcon={X}
          isActive
          onPress={() => toggleChart(chart)}
        />
      ))}
      <Chip label="Charts" accessibilityLabel="Add charts" icon={Plus} onPress={openChartPicker} />
    </View>
  );
}

function OwnedThreadsChip(): ReactElement | null {
  const navigation = useNavigation();
  const ownedCount = useOwnedThreadStore((state) => state.ownedThreadKeys.size);
  if (ownedCount === 0) return null;
  return (
    <EditChip
      label={formatQuantity(ownedCount, 'spool')}
      onPress={() => navigation.navigate('OwnedThreads')}
    />
  );
}

function EditChip({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <View style={styles.chips}>
      <Chip label={`Edit ${label}`} icon={Pencil} isActive onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
