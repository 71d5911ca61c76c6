import type { ExportFormat } from '@tambour/formats';
import { formatQuantity } from '@tambour/pattern';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, spacing, WRAPPING_FILL } from '../../theme/metrics';
import { EXPORT_FORMATS } from './exportPlan';

/** Behind "More formats" at first, which leaves room for the warnings below the list. */
const UNCOMMON_FORMAT_LABELS = ['PES 6', 'PEC', 'U01'];

interface FormatListProps {
  selectedFormat: ExportFormat;
  /** Marks the selected row, because the warnings themselves may be off screen. */
  warningCount: number;
  onSelect: (format: ExportFormat) => void;
}

export function FormatList({
  selectedFormat,
  warningCount,
  onSelect,
}: FormatListProps): ReactElement {
  const styles = useStyles();
  const [initialFormat] = useState(selectedFormat);
  const [isExpanded, setIsExpanded] = useState(false);
  const isShown = (format: ExportFormat): boolean =>
    isExpanded ||
    [initialFormat, selectedFormat].includes(format) ||
    !UNCOMMON_FORMAT_LABELS.includes(format.label);
  const hiddenLabels = EXPORT_FORMATS.filter((row) => !isShown(row)).map(({ label }) => label);

  return (
    <Section title="Format">
      {EXPORT_FORMATS.filter(isShown).map((format) => {
        const isSelected = format === selectedFormat;
        const hasWarnings = isSelected && warningCount > 0;
        return (
          <Touchable
            key={format.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${format.label}, ${format.machineLabel}`}
            accessibilityHint={hasWarnings ? formatQuantity(warningCount, 'warning') : undefined}
            onPress={() => onSelect(format)}
            style={[styles.row, isSelected && styles.selected]}
            pressedStyle={styles.pressed}
          >
            <View style={styles.text}>
              <Text variant="bodyStrong" style={styles.label}>
                {format.label}
              </Text>
              <Text variant="caption" color="textMuted" style={styles.machines}>
                {format.machineLabel}
              </Text>
            </View>
            {hasWarnings && <Icon icon={TriangleAlert} color="warning" size={18} />}
            {isSelected && <SelectionMark kind="radio" isChecked />}
          </Touchable>
        );
      })}
      {!isExpanded && (
        <Touchable
          aria-label="More formats"
          onPress={() => setIsExpanded(true)}
          style={styles.row}
          pressedStyle={styles.pressed}
        >
          <View style={styles.text}>
            <Text variant="captionStrong" color="accent">
              More formats
            </Text>
            <Text variant="caption" color="textMuted">
              {hiddenLabels.join(', ')}
            </Text>
          </View>
          <Icon icon={ChevronDown} color="textMuted" />
        </Touchable>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  selected: { backgroundColor: colors.accentSurface },
  pressed: { backgroundColor: colors.surfacePressed },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  label: { minWidth: 48 },
  machines: { ...WRAPPING_FILL, flexBasis: 120 },
}));
