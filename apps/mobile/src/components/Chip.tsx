import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A switch announces `isActive` as its state; a button only shows it. */
  role?: 'button' | 'switch';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isActive?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip(props: ChipProps): ReactElement {
  const {
    label,
    onPress,
    role = 'button',
    icon,
    trailingIcon,
    isActive = false,
    isDisabled,
  } = props;
  const styles = useStyles();
  const color = isActive ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === 'switch' ? isActive : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isActive && styles.active, props.style]}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  label: { flexShrink: 1 },
}));
