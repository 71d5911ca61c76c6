import type { Units } from '@tambour/pattern';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { formatHoopSize, preventLineBreaks } from '../../components/hoops/hoopText';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { UNIT_OPTIONS } from '../../components/unitOptions';
import { spacing } from '../../theme/metrics';
import {
  createLengthInputs,
  describeLengthLimits,
  findSuggestedSize,
  formatLengthInput,
  parseLengthInput,
  type HoopDraft,
} from './hoopDraft';

const LENGTH_FIELDS = [
  { axis: 'width', label: 'Width' },
  { axis: 'height', label: 'Height' },
] as const;

interface SewingAreaFieldsProps {
  draft: HoopDraft;
  units: Units;
  areErrorsShown: boolean;
  onChange: (changes: Partial<HoopDraft>) => void;
  onChangeUnits: (units: Units) => void;
}

export function SewingAreaFields(props: SewingAreaFieldsProps): ReactElement {
  const { draft, units, onChange } = props;
  const suggestedSize = findSuggestedSize(draft, units);
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="bodyStrong" role="heading">
          Sewing area, from your manual
        </Text>
        <Text variant="caption" color="textMuted">
          It is smaller than the frame of the hoop.
        </Text>
      </View>
      <SegmentedControl
        accessibilityLabel="Units of the sewing area"
        options={UNIT_OPTIONS}
        value={units}
        onChange={props.onChangeUnits}
      />
      <View style={styles.lengths}>
        {LENGTH_FIELDS.map(({ axis, label }) => (
          <View key={axis} style={styles.length}>
            <TextField
              label={label}
              value={formatLengthInput(draft[axis], units)}
              onChangeText={(text) => onChange({ [axis]: { text } })}
              errorMessage={
                props.areErrorsShown && parseLengthInput(draft[axis], units) === null
                  ? describeLengthLimits(units)
                  : null
              }
              inputMode="decimal"
              trailing={<Text color="textMuted">{units}</Text>}
            />
          </View>
        ))}
      </View>
      {suggestedSize && (
        <Banner
          tone="warning"
          title={`Hoops sold as this size usually sew ${preventLineBreaks(formatHoopSize(suggestedSize, units))}`}
          description="Your machine goes by the real sewing area, not the name on the box."
          action={{
            label: `Use ${formatHoopSize(suggestedSize, units)}`,
            onPress: () => onChange(createLengthInputs(suggestedSize)),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  header: { paddingHorizontal: spacing.xs },
  lengths: { flexDirection: 'row', gap: spacing.md },
  length: { flex: 1 },
});
