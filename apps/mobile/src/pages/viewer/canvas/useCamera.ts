import {
  convertScreenToDesign,
  getFitCamera,
  panCamera,
  zoomCamera,
  type Camera,
  type CameraLayout,
} from '@tambour/renderer';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

interface CameraControls {
  /** Changes on every frame of a gesture or animation, without a React render. */
  camera: SharedValue<Camera>;
  /** Where the camera last came to rest, or where it is animating to. */
  settledCamera: Camera;
  /** Records where a gesture left the camera. */
  settleCamera(camera: Camera): void;
  fitCamera(): void;
  /** Zooms around the center of the visible area. */
  zoomCameraBy(factor: number): void;
}

/** Reanimated skips the animation when the system's Reduce Motion setting is on. */
const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/**
 * Refits whenever `fitKey` changes. When only the canvas is resized, a camera that the user moved
 * keeps its zoom. `layout` must be memoized.
 */
export function useCamera(layout: CameraLayout, fitKey: string): CameraControls {
  const [settledCamera, setSettledCamera] = useState(() => getFitCamera(layout));
  const camera = useSharedValue(settledCamera);
  /** The `fitKey` under which the user last moved the camera; null while it is fitted. */
  const movedFitKey = useRef<string | null>(null);
  const previousLayout = useRef(layout);

  const moveCamera = useCallback(
    (target: Camera, isAnimated = true) => {
      camera.set(isAnimated ? withTiming({ ...target }, TIMING) : target);
      setSettledCamera(target);
    },
    [camera],
  );

  const fitCamera = useCallback(() => {
    movedFitKey.current = null;
    moveCamera(getFitCamera(layout));
  }, [moveCamera, layout]);

  const settleCamera = useCallback(
    (target: Camera) => {
      movedFitKey.current = fitKey;
      setSettledCamera(target);
    },
    [fitKey],
  );

  function zoomCameraBy(factor: number): void {
    const center = getFitCamera(layout);
    const anchorMm = convertScreenToDesign(settledCamera, center);
    movedFitKey.current = fitKey;
    moveCamera(zoomCamera(settledCamera.scale * factor, anchorMm, center, layout));
  }

  useLayoutEffect(() => {
    const isFirstMeasurement = previousLayout.current.visibleRect.width === 0;
    previousLayout.current = layout;
    if (movedFitKey.current !== fitKey) movedFitKey.current = null;
    const target =
      movedFitKey.current === null
        ? getFitCamera(layout)
        : panCamera(camera.get(), { x: 0, y: 0 }, layout);
    moveCamera(target, !isFirstMeasurement);
  }, [moveCamera, camera, fitKey, layout]);

  return { camera, settledCamera, settleCamera, fitCamera, zoomCameraBy };
}
