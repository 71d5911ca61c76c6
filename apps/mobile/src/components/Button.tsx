import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { ColorRole } from '../theme/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentSurface' },
  destructive: { foreground: 'error', background: 'errorSurface' },
  plain: { foreground: 'accent', background: null },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole | null }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} />
      )}
      <Text
        variant="heading"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  filled: { minHeight: BUTTON_HEIGHT, paddingHorizontal: spacing.lg, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
