import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { READABLE_COLUMN, spacing } from '../../theme/metrics';
import { useSetMessageOffset } from '../messages/messageOffset';
import { Header } from './Header';
import { Menu, type MenuItem } from './Menu';

interface ScreenProps {
  title: string;
  /** The first page has a large title and no back button. */
  isRoot?: boolean;
  menuItems?: readonly MenuItem[];
  /** Main actions, pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** The height of controls at the bottom of `children`, which messages must not cover. */
  bottomControlsHeight?: number;
  children: ReactNode;
}

/** The frame of every page: safe areas, header, menu, keyboard avoidance and footer. */
export function Screen({
  title,
  isRoot = false,
  menuItems,
  footer,
  bottomControlsHeight = 0,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  useSetMessageOffset(footer ? footerHeight : bottomControlsHeight);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={styles.screen}>
      {/* Were it collapsable, each change of aria-hidden would reparent the page's native views. */}
      <View aria-hidden={isMenuOpen} collapsable={false} style={[styles.fill, safeAreaPadding]}>
        <Header
          title={title}
          isRoot={isRoot}
          onOpenMenu={menuItems && (() => setIsMenuOpen(true))}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          {footer ? (
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={styles.footer}
            >
              <View style={styles.footerContent}>{footer}</View>
            </View>
          ) : null}
        </KeyboardAvoidingView>
      </View>
      {isMenuOpen && menuItems && <Menu items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: {
    ...READABLE_COLUMN,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
