import type { Hoop } from '@tambour/hoops';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

const ICON_SIZE = 40;
const STROKE_WIDTH = 1.4;
/** The longest side of a bundled hoop. A longer hoop is scaled down to the icon. */
const FULL_SCALE_LENGTH_MM = 400;

/** A hoop's sewing area. All hoops share one scale, so their sizes can be compared. */
export function HoopShapeIcon({ hoop }: { hoop: Hoop }): ReactElement {
  const { colors } = useTheme();
  const scale =
    (ICON_SIZE - 2 * STROKE_WIDTH) / Math.max(FULL_SCALE_LENGTH_MM, hoop.widthMm, hoop.heightMm);
  const width = hoop.widthMm * scale;
  const height = hoop.heightMm * scale;
  const center = ICON_SIZE / 2;
  const paint = { fill: 'none', stroke: colors.textMuted, strokeWidth: STROKE_WIDTH };
  return (
    <View aria-hidden>
      <Svg width={ICON_SIZE} height={ICON_SIZE}>
        {hoop.shape === 'oval' ? (
          <Ellipse cx={center} cy={center} rx={width / 2} ry={height / 2} {...paint} />
        ) : (
          <Rect
            x={center - width / 2}
            y={center - height / 2}
            width={width}
            height={height}
            rx={2.5}
            {...paint}
          />
        )}
      </Svg>
    </View>
  );
}
