import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = 'accent', icon }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="tag" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});
