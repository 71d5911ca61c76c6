import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '../theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled looks. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
