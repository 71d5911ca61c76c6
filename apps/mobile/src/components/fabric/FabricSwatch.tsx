import type { FabricPreset } from '@tambour/renderer';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useFabricSwatchUri } from './useFabricSwatchUri';

const RING_WIDTH = 2;
const RING_GAP = 3;

interface FabricSwatchProps {
  preset: FabricPreset;
  isSelected: boolean;
  onPress: () => void;
}

/** A quarter of a row. It shows the flat color until the weave is rendered. */
export function FabricSwatch({ preset, isSelected, onPress }: FabricSwatchProps): ReactElement {
  const styles = useStyles();
  const uri = useFabricSwatchUri(preset.hex);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={preset.name}
      onPress={() => onPress()}
      style={styles.cell}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.fabric, { backgroundColor: preset.hex }]}>
          {uri !== null && (
            <Image
              testID="fabric-weave"
              source={{ uri }}
              accessibilityIgnoresInvertColors
              style={StyleSheet.absoluteFill}
            />
          )}
          {isSelected && (
            <View style={styles.badge}>
              <Icon icon={Check} color="accent" size={18} />
            </View>
          )}
        </View>
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'label'}
        isCentered
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {preset.name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { width: '25%', gap: 2 },
  ring: {
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.banner + RING_GAP + RING_WIDTH,
  },
  selectedRing: { borderColor: colors.accent },
  fabric: {
    aspectRatio: 1.15,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.banner,
  },
  badge: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
