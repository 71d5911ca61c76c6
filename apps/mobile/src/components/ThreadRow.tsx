import { formatCount, formatQuantity } from '@tambour/pattern';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  formatThreadName,
  getEffectiveThread,
  getSpoolThread,
  listMatchWarnings,
  MACHINE_FUNCTION_NOTE,
  STOP_LABEL,
} from '../designs/threadDisplay';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/metrics';
import type { DesignThread } from '../types/design';
import { Icon } from './Icon';
import { StepSwatches } from './StepSwatches';
import { Tag } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ThreadRowProps {
  thread: DesignThread;
  isStop: boolean;
  /** Opens the recolor page. Not offered for machine functions. */
  onPress: () => void;
}

/** One step of a design's thread list: the spool to use, and the values that it came from. */
export function ThreadRow({ thread, isStop, onPress }: ThreadRowProps): ReactElement {
  const styles = useStyles();
  const { index, stitchCount } = thread;
  const title = formatThreadName(getSpoolThread(thread));
  const details = listThreadDetails(thread);
  const warnings = listMatchWarnings(thread);
  const isEditable = thread.source.machineFunction === null;
  const spokenStitchCount =
    stitchCount === null ? null : formatQuantity(stitchCount, 'stitch', 'stitches');
  const accessibilityLabel = [
    `Step ${index + 1}`,
    title,
    ...details,
    ...warnings,
    isStop && 'Stop',
    spokenStitchCount,
  ]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      <StepSwatches thread={thread} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {stitchCount !== null && (
            <Text variant="caption" color="textMuted" isTabular>
              {formatCount(stitchCount)}
            </Text>
          )}
        </View>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="textMuted">
            {detail}
          </Text>
        ))}
        {(isStop || warnings.length > 0) && (
          <View style={styles.tags}>
            {warnings.map((warning) => (
              <Tag key={warning} label={warning} tone="warning" />
            ))}
            {isStop && <Tag label={STOP_LABEL} tone="neutral" />}
          </View>
        )}
      </View>
      <View style={styles.chevron}>
        {isEditable && <Icon icon={ChevronRight} color="textMuted" size={18} />}
      </View>
    </>
  );

  return isEditable ? (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint="Changes this color"
      onPress={() => onPress()}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      {content}
    </View>
  );
}

function listThreadDetails(thread: DesignThread): string[] {
  const { source, override, match } = thread;
  if (source.machineFunction) return [MACHINE_FUNCTION_NOTE];

  const { hex, brand } = getEffectiveThread(thread);
  if (!override && !match) {
    const isNamed = formatThreadName(source) !== hex;
    return [[isNamed && hex, brand].filter(Boolean).join(' · ') || 'Color from the file'];
  }

  const spoolLine = match
    ? `${hex} → ${getSpoolThread(thread).brand}`
    : brand
      ? `${hex} · ${brand}`
      : 'Your color';
  if (source.isAssumed) return [spoolLine];
  const sourceValues = [override && source.hex, source.brand, source.code, source.name];
  const sourceText = sourceValues.filter(Boolean).join(' ');
  return sourceText ? [spoolLine, `File: ${sourceText}`] : [spoolLine];
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  chevron: { width: 18 },
}));
