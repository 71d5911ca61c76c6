import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { ColorRole } from '../theme/colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
}
