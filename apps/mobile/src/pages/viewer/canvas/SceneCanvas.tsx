import { Canvas, Group } from '@shopify/react-native-skia';
import { isDarkColor, type Point } from '@tambour/pattern';
import type { Camera, RenderSource } from '@tambour/renderer';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { useRenderer } from '../../../contexts/StoreContext';
import type { Playback } from '../player/playbackStore';
import { CANVAS_COLORS } from './canvasColors';
import { DesignLayers, type RenderProgress } from './DesignLayers';
import { FabricLayer } from './FabricLayer';
import { getGeometryKey } from './getGeometryKey';
import { HoopLayer, type HoopOutline } from './HoopLayer';
import { MarkerLayer } from './MarkerLayer';
import type { CanvasSize } from './useCameraLayout';

export interface CanvasContent {
  source: RenderSource;
  fabricHex: string;
  hoopOutline: HoopOutline | null;
  showJumps: boolean;
  /** Stitch-check rings, in pattern units. */
  markers: readonly Point[] | null;
  /** The stored thumbnail, shown in place until the first sharp image is ready. */
  placeholderPng: Uint8Array | null;
  playback: Playback | null;
}

interface SceneCanvasProps extends CanvasContent {
  size: CanvasSize;
  camera: SharedValue<Camera>;
  settledCamera: Camera;
  /** A new value discards the cached images and renders them again. */
  attemptCount: number;
  onProgress(progress: RenderProgress): void;
}

function getJumpHex(fabricHex: string): string {
  return isDarkColor(fabricHex) ? CANVAS_COLORS.jumpOnDarkFabric : CANVAS_COLORS.jumpOnLightFabric;
}

/** The layers from bottom to top. Contexts do not reach into `<Canvas>`, so all data is props. */
export function SceneCanvas(props: SceneCanvasProps): ReactElement {
  const { source, fabricHex, hoopOutline, markers, playback, size, camera, settledCamera } = props;
  const renderer = useRenderer();
  const { scale: pixelRatio } = useWindowDimensions();
  const viewport = useMemo(
    () => ({ camera: settledCamera, widthPt: size.width, heightPt: size.height, pixelRatio }),
    [settledCamera, size, pixelRatio],
  );
  const transform = useDerivedValue(() => {
    const { x, y, scale } = camera.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });

  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <FabricLayer camera={camera} fabricHex={fabricHex} pixelRatio={pixelRatio} />
        <DesignLayers
          key={`${getGeometryKey(source)}/${props.attemptCount}`}
          renderer={renderer}
          source={source}
          viewport={viewport}
          jumpHex={props.showJumps ? getJumpHex(fabricHex) : null}
          playback={playback}
          camera={camera}
          placeholderPng={props.placeholderPng}
          onProgress={props.onProgress}
        />
        {hoopOutline && <HoopLayer camera={camera} outline={hoopOutline} />}
        {markers && source.kind === 'stitches' && playback === null && (
          <MarkerLayer camera={camera} markers={markers} stitchBounds={source.pattern.bounds} />
        )}
      </Group>
    </Canvas>
  );
}
