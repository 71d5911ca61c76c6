import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; isDisabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Takes only the width of its labels. Under Yoga, growing segments also widen their track. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={props.accessibilityLabel}
      style={[styles.track, props.style]}
    >
      {props.options.map(({ value, label, isDisabled }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => props.onChange(value)}
            style={[
              styles.segment,
              !props.isCompact && styles.growing,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant={isSelected ? 'captionStrong' : 'label'}
              isCentered
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.banner,
    backgroundColor: colors.border,
  },
  segment: {
    flexShrink: 1,
    minWidth: 56,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.banner - TRACK_PADDING,
  },
  growing: { flexGrow: 1 },
  selected: { backgroundColor: colors.surfaceRaised },
}));
