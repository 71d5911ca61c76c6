import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useTheme } from '../../../contexts/ThemeContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { FLOATING_SHADOW, radius, spacing } from '../../../theme/metrics';

const LABEL = 'Drawing stitches';

/** The scene first reports progress after 300 ms, so a fast render never shows this. */
export function RenderProgressBadge({ progress }: { progress: number }): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  if (progress === 0) return null;

  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={LABEL}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.badge}
    >
      <ActivityIndicator color={colors.accent} aria-hidden />
      <Text variant="label" isTabular>
        {LABEL}… {percent}%
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));
