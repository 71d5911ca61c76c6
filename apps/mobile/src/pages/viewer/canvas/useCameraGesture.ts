import {
  convertScreenToDesign,
  panCamera,
  zoomCamera,
  type Camera,
  type CameraLayout,
} from '@tambour/renderer';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface CameraGestureOptions {
  camera: SharedValue<Camera>;
  layout: CameraLayout;
  onSettle(camera: Camera): void;
  onDoubleTap(): void;
}

/** A pan that starts this close to the left edge is left to the system's back gesture. */
const BACK_GESTURE_WIDTH_PT = 20;
const MAX_TAP_DISTANCE_PT = 24;

/** Pinch, pan and double tap. The JavaScript thread is called only when a gesture ends. */
export function useCameraGesture(options: CameraGestureOptions): ComposedGesture {
  const { camera, layout, onSettle, onDoubleTap } = options;
  const pinchAnchorMm = useSharedValue({ x: 0, y: 0 });

  const reportSettledCamera = () => {
    'worklet';
    scheduleOnRN(onSettle, camera.get());
  };

  const pinch = usePinchGesture({
    testID: 'canvas-pinch',
    onActivate: ({ focalX, focalY }) => {
      'worklet';
      pinchAnchorMm.set(convertScreenToDesign(camera.get(), { x: focalX, y: focalY }));
    },
    onUpdate: ({ focalX, focalY, scaleChange, numberOfPointers }) => {
      'worklet';
      const focalPoint = { x: focalX, y: focalY };
      // When one finger lifts, iOS moves the focal point to the other one.
      if (numberOfPointers < 2) return;
      camera.set(
        zoomCamera(camera.get().scale * scaleChange, pinchAnchorMm.get(), focalPoint, layout),
      );
    },
    onDeactivate: reportSettledCamera,
  });

  const pan = usePanGesture({
    testID: 'canvas-pan',
    averageTouches: true,
    hitSlop: { left: -BACK_GESTURE_WIDTH_PT },
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      // With two fingers, the pinch follows their focal point.
      if (numberOfPointers > 1) return;
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, layout));
    },
    onDeactivate: reportSettledCamera,
  });

  const doubleTap = useTapGesture({
    testID: 'canvas-double-tap',
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE_PT,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onDoubleTap);
    },
  });

  return useCompetingGestures(useSimultaneousGestures(pinch, pan), doubleTap);
}
