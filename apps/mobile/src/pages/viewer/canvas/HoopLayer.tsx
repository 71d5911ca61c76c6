import { Group, Oval, Points, RoundedRect } from '@shopify/react-native-skia';
import type { HoopFitVerdict, HoopShape } from '@tambour/hoops';
import type { Point, SizeMm } from '@tambour/pattern';
import type { Camera } from '@tambour/renderer';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { CANVAS_COLORS } from './canvasColors';
import { useScreenLengthMm } from './useScreenLengthMm';

export interface HoopOutline extends SizeMm {
  shape: HoopShape;
  verdict: HoopFitVerdict;
}

interface HoopLayerProps {
  camera: SharedValue<Camera>;
  outline: HoopOutline;
}

const LINE_WIDTH_PT = 2.5;
const HALO_WIDTH_PT = 4;
const CORNER_RADIUS_PT = 3;
const TICK_HALF_LENGTH_PT = 7;

/** The hoop's sewing area, centered on the design, with a tick at the middle of each side. */
export function HoopLayer({ camera, outline }: HoopLayerProps): ReactElement {
  const { widthMm: width, heightMm: height, shape, verdict } = outline;
  const lineWidth = useScreenLengthMm(camera, LINE_WIDTH_PT);
  const haloWidth = useScreenLengthMm(camera, HALO_WIDTH_PT);
  const cornerRadius = useScreenLengthMm(camera, CORNER_RADIUS_PT);
  const tickEndpoints = useDerivedValue(() => {
    const halfLength = TICK_HALF_LENGTH_PT / camera.get().scale;
    const points: Point[] = [];
    for (const side of [-0.5, 0.5]) {
      const x = side * width;
      const y = side * height;
      points.push({ x: x - halfLength, y: 0 }, { x: x + halfLength, y: 0 });
      points.push({ x: 0, y: y - halfLength }, { x: 0, y: y + halfLength });
    }
    return points;
  });

  const rect = { x: -width / 2, y: -height / 2, width, height };
  const shapes = (
    <>
      {shape === 'oval' ? <Oval {...rect} /> : <RoundedRect {...rect} r={cornerRadius} />}
      <Points mode="lines" points={tickEndpoints} />
    </>
  );
  return (
    <Group style="stroke" strokeCap="round">
      <Group color={CANVAS_COLORS.halo} strokeWidth={haloWidth}>
        {shapes}
      </Group>
      <Group color={CANVAS_COLORS.hoop[verdict]} strokeWidth={lineWidth}>
        {shapes}
      </Group>
    </Group>
  );
}
