import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { ThreadSwatch } from '../../components/ThreadSwatch';
import { Touchable } from '../../components/Touchable';
import { formatThreadName, getEffectiveThread } from '../../designs/threadDisplay';
import { formatStepNumbers } from '../../designs/threadListText';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import type { DesignThread } from '../../types/design';

interface StepCardProps {
  thread: DesignThread;
  stepCount: number;
  targetIndexes: readonly number[];
  preview: ReactNode;
  onPreviousStep: (() => void) | null;
  onRestoreFileColor: () => void;
}

/** The step being edited and its color. Its height does not depend on which actions are enabled. */
export function StepCard(props: StepCardProps): ReactElement {
  const { thread, stepCount, targetIndexes } = props;
  const effectiveThread = getEffectiveThread(thread);
  return (
    <Card>
      <View style={styles.summary}>
        {props.preview}
        <View accessible aria-live="polite" testID="step-summary" style={styles.text}>
          <Text variant="figure">{`Step ${thread.index + 1} of ${stepCount}`}</Text>
          <View style={styles.color}>
            <ThreadSwatch hex={effectiveThread.hex} />
            <View style={styles.colorText}>
              <Text variant="bodyStrong">{formatThreadName(effectiveThread)}</Text>
              <Text variant="caption" color="textMuted">
                {effectiveThread.brand ?? describeOrigin(thread)}
              </Text>
            </View>
          </View>
          {targetIndexes.length > 1 && (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {`Changes ${formatStepNumbers(targetIndexes)}`}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <CardAction label="Previous step" icon={ChevronLeft} onPress={props.onPreviousStep} />
        <CardAction
          label="Use file color"
          icon={RotateCcw}
          onPress={thread.override && props.onRestoreFileColor}
        />
      </View>
    </Card>
  );
}

function describeOrigin({ source, override }: DesignThread): string {
  if (override) return 'Your color';
  return source.isAssumed ? 'Choose the real one' : 'Color from the file';
}

interface CardActionProps {
  label: string;
  icon: LucideIcon;
  /** Null disables the action. */
  onPress: (() => void) | null;
}

function CardAction({ label, icon, onPress }: CardActionProps): ReactElement {
  return (
    <Touchable disabled={onPress === null} onPress={() => onPress?.()} style={styles.action}>
      <Icon icon={icon} color="accent" size={18} />
      <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  text: { flex: 1, gap: spacing.sm },
  color: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  colorText: { flex: 1, minWidth: 120 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});
