import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const WIDTH = 28;
const HEIGHT = 36;
const CORNER_RADIUS = 6;
const WINDING_PITCH = 3;

const WINDING_PATH = Array.from(
  { length: 10 },
  (_, index) => `M1 ${5.5 + index * WINDING_PITCH}l26 -2`,
).join('');

/** A wound spool. The shading is light and clear in the middle, so the swatch shows the true hex value. */
export const ThreadSwatch = memo(function ThreadSwatch({ hex }: { hex: string }): ReactElement {
  const gradientId = useId().replace(/\W/g, '');
  const outline = { x: 0.5, y: 0.5, width: WIDTH - 1, height: HEIGHT - 1, rx: CORNER_RADIUS };
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor="black" stopOpacity={0.2} />
            <Stop offset="0.18" stopColor="black" stopOpacity={0} />
            <Stop offset="0.18" stopColor="white" stopOpacity={0} />
            <Stop offset="0.32" stopColor="white" stopOpacity={0.26} />
            <Stop offset="0.5" stopColor="white" stopOpacity={0} />
            <Stop offset="0.72" stopColor="black" stopOpacity={0} />
            <Stop offset="1" stopColor="black" stopOpacity={0.22} />
          </LinearGradient>
        </Defs>
        <Rect {...outline} fill={hex} />
        <Path d={WINDING_PATH} stroke="black" strokeOpacity={0.09} strokeWidth={0.7} />
        <Rect {...outline} fill={`url(#${gradientId})`} stroke="gray" strokeOpacity={0.4} />
      </Svg>
    </View>
  );
});
