import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { FLOATING_SHADOW, radius, spacing } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { HEADER_HEIGHT } from './Header';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

interface MenuProps {
  items: readonly MenuItem[];
  onClose: () => void;
}

/** An overlay, not a Modal: iOS cannot present a dialog or share sheet while a Modal is being dismissed. */
export function Menu({ items, onClose }: MenuProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { paddingTop: insets.top + HEADER_HEIGHT, paddingRight: insets.right },
      ]}
    >
      <Pressable
        role="button"
        aria-label="Close menu"
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View role="menu" style={styles.menu}>
        <ScrollView bounces={false} style={styles.list}>
          {items.map(({ label, icon, onPress, isDestructive }) => (
            <Touchable
              key={label}
              role="menuitem"
              onPress={() => {
                onClose();
                onPress();
              }}
              style={styles.item}
              pressedStyle={styles.pressed}
            >
              <Icon icon={icon} color={isDestructive ? 'error' : 'accent'} />
              <Text color={isDestructive ? 'error' : 'text'} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { alignItems: 'flex-end' },
  menu: {
    minWidth: 220,
    flexShrink: 1,
    marginHorizontal: spacing.md,
    marginBottom: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  // Under Yoga, a ScrollView's default flexGrow would stretch the menu to the bottom of the screen.
  list: { flexGrow: 0 },
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  label: { flexShrink: 1 },
}));
