import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing, WRAPPING_FILL } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  accent: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: TriangleAlert,
};

/** A faint outline separates the banner from a fabric of its own color. */
const BORDER_ALPHA_HEX = '33';

export interface BannerAction {
  label: string;
  onPress: () => void;
}

export interface BannerProps {
  tone: Tone;
  title: string;
  description?: string;
  action?: BannerAction;
  maxFontScale?: number;
}

export function Banner({
  tone,
  title,
  description,
  action,
  maxFontScale,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.banner,
        {
          backgroundColor: colors[background],
          borderColor: `${colors[foreground]}${BORDER_ALPHA_HEX}`,
        },
      ]}
    >
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <Icon icon={TONE_ICONS[tone]} color={foreground} size={20} />
        <View style={styles.text}>
          <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={maxFontScale}>
            {title}
          </Text>
          {description ? (
            <Text variant="caption" color={foreground} maxFontSizeMultiplier={maxFontScale}>
              {description}
            </Text>
          ) : null}
        </View>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <View style={[styles.actionOutline, { borderColor: colors[foreground] }]}>
            <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={maxFontScale}>
              {action.label}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.banner,
    borderWidth: 1,
  },
  message: { ...WRAPPING_FILL, flexBasis: 240, flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    marginVertical: -spacing.xs,
  },
  actionOutline: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
});
