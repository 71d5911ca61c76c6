import { Circle, Group } from '@shopify/react-native-skia';
import type { Point } from '@tambour/pattern';
import type { Camera } from '@tambour/renderer';
import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { CANVAS_COLORS } from './canvasColors';
import { useScreenLengthMm } from './useScreenLengthMm';

interface NeedleMarkerProps {
  camera: SharedValue<Camera>;
  /** In design space. */
  position: Point;
}

/** A ring of constant screen size that leaves the newest stitch visible. */
export function NeedleMarker({ camera, position }: NeedleMarkerProps): ReactElement {
  const radius = useScreenLengthMm(camera, 9);
  const haloWidth = useScreenLengthMm(camera, 5);
  const lineWidth = useScreenLengthMm(camera, 2.5);
  return (
    <Group style="stroke">
      <Circle c={position} r={radius} color={CANVAS_COLORS.halo} strokeWidth={haloWidth} />
      <Circle c={position} r={radius} color={CANVAS_COLORS.needle} strokeWidth={lineWidth} />
    </Group>
  );
}
