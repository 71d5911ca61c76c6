import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: LucideIcon;
  illustration?: ReactNode;
  title: string;
  description?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a page or list that has nothing to show, or that failed. */
export function EmptyState({
  icon,
  illustration,
  title,
  description,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} color="accent" size={32} />
        </View>
      )}
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      {description !== undefined && (
        <Text color="textMuted" isCentered>
          {description}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  iconCircle: { padding: 20, borderRadius: radius.pill, backgroundColor: colors.accentSurface },
  actions: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.md },
}));
