import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '../../navigation/useGoBack';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export const HEADER_HEIGHT = 52;

interface HeaderProps {
  title: string;
  isRoot: boolean;
  onOpenMenu?: () => void;
}

export function Header({ title, isRoot, onOpenMenu }: HeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={goBack} />}
      <Text
        variant={isRoot ? 'display' : 'heading'}
        role="heading"
        isCentered={!isRoot}
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.menuSlot}>
        {onOpenMenu && (
          <IconButton
            icon={Ellipsis}
            accessibilityLabel="Menu"
            color={isRoot ? 'text' : 'accent'}
            onPress={onOpenMenu}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  rootHeader: {
    paddingLeft: 20,
    paddingRight: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  menuSlot: { width: MIN_TOUCH_SIZE },
});
