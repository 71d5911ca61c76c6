import { Group, Points } from '@shopify/react-native-skia';
import type { Bounds, Point } from '@tambour/pattern';
import { convertPatternToDesign, type Camera } from '@tambour/renderer';
import { useMemo, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { CANVAS_COLORS } from './canvasColors';
import { useScreenLengthMm } from './useScreenLengthMm';

interface MarkerLayerProps {
  camera: SharedValue<Camera>;
  /** In pattern units. */
  markers: readonly Point[];
  stitchBounds: Bounds;
}

/**
 * Rings of constant screen size. Each is a disc with its center cleared, so overlapping rings merge
 * into one outline and leave the stitches inside visible.
 */
export function MarkerLayer({ camera, markers, stitchBounds }: MarkerLayerProps): ReactElement {
  const points = useMemo(
    () => markers.map((marker) => convertPatternToDesign(marker, stitchBounds)),
    [markers, stitchBounds],
  );
  const haloDiameter = useScreenLengthMm(camera, 23);
  const outerDiameter = useScreenLengthMm(camera, 20);
  const innerDiameter = useScreenLengthMm(camera, 15);
  return (
    <Group layer style="stroke" strokeCap="round">
      <Points mode="points" points={points} strokeWidth={haloDiameter} color={CANVAS_COLORS.halo} />
      <Points
        mode="points"
        points={points}
        strokeWidth={outerDiameter}
        color={CANVAS_COLORS.marker}
      />
      <Points mode="points" points={points} strokeWidth={innerDiameter} blendMode="clear" />
    </Group>
  );
}
