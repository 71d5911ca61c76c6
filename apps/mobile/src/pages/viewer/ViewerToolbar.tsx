import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Palette from 'lucide-react-native/icons/palette';
import Play from 'lucide-react-native/icons/play';
import Scan from 'lucide-react-native/icons/scan';
import Share from 'lucide-react-native/icons/share';
import Spline from 'lucide-react-native/icons/spline';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenDesignStore } from '../../contexts/StoreContext';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';

const PAGE_BUTTONS = [
  { label: 'Info', icon: Info, routeName: 'DesignInfo' },
  { label: 'Match Colors', icon: Palette, routeName: 'MatchColors' },
  { label: 'Export', icon: Share, routeName: 'Export' },
  { label: 'Worksheet', icon: FileText, routeName: 'Worksheet' },
] as const;

export function ViewerToolbar({ onPlay }: { onPlay: () => void }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { design, pattern } = useOpenDesign();
  const showJumps = useOpenDesignStore((state) => state.showJumps);
  const toggleJumps = useOpenDesignStore((state) => state.toggleJumps);
  const hasStitches = pattern !== null;

  return (
    <>
      <View style={styles.chips}>
        <Chip
          label="Jumps"
          icon={Spline}
          role="switch"
          isActive={showJumps && hasStitches}
          isDisabled={!hasStitches}
          onPress={toggleJumps}
          style={styles.chip}
        />
        <Chip
          label="Fabric"
          icon={SwatchBook}
          onPress={() => navigation.navigate('FabricSheet')}
          style={styles.chip}
        />
        <Chip
          label="Hoop"
          icon={Scan}
          isActive={design.hoopId !== null}
          onPress={() => navigation.navigate('HoopSheet')}
          style={styles.chip}
        />
        <Chip
          label="Play"
          icon={Play}
          isDisabled={!hasStitches}
          onPress={onPlay}
          style={styles.chip}
        />
      </View>
      <View style={styles.pageButtons}>
        {PAGE_BUTTONS.map(({ label, icon, routeName }) => (
          <Touchable
            key={routeName}
            onPress={() => navigation.navigate(routeName)}
            style={styles.pageButton}
          >
            <Icon icon={icon} size={24} />
            <Text variant="tag" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  chip: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: 3 },
  pageButtons: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  pageButton: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    minHeight: 62,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
}));
