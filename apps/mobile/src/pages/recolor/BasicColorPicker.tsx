import { isDarkColor } from '@tambour/pattern';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius } from '../../theme/metrics';

/** Thread colors, not interface colors: they do not follow the theme. */
const BASIC_COLORS = {
  White: '#FFFFFF',
  Grey: '#9A9A9A',
  Black: '#1A1A1A',
  Brown: '#6B4226',
  Tan: '#D2AE7E',
  Yellow: '#F6CF2F',
  Orange: '#EF7F24',
  Red: '#CC1F2D',
  Pink: '#F29BB7',
  Purple: '#70409B',
  Blue: '#2760B4',
  Green: '#35873F',
};

interface BasicColorPickerProps {
  selectedHex: string | null;
  onSelect: (hex: string) => void;
}

/** A starting point for choosing by eye; the suggested threads follow the chosen color. */
export function BasicColorPicker({ selectedHex, onSelect }: BasicColorPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Basic colors" style={styles.grid}>
      {Object.entries(BASIC_COLORS).map(([name, hex]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={hex === selectedHex}
          onPress={() => onSelect(hex)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: hex }]}>
            {hex === selectedHex && <Check color={isDarkColor(hex) ? 'white' : 'black'} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const CELL_PADDING = 3;

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '16.66%', height: MIN_TOUCH_SIZE, padding: CELL_PADDING },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
