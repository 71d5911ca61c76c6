import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { TEXT_VARIANTS } from '../theme/typography';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** The label is still announced by screen readers. */
  isLabelHidden?: boolean;
  errorMessage?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textMuted" aria-hidden style={styles.caption}>
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          disableFullscreenUI
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <Text
          variant="caption"
          color="error"
          role="alert"
          accessibilityLiveRegion="polite"
          style={styles.caption}
        >
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.banner,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
