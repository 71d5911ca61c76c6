import { EMPTY_SCENE_FRAME, getSourceSizeMm } from '@tambour/renderer';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Banner } from '../../../components/Banner';
import { spacing } from '../../../theme/metrics';
import type { RenderProgress } from './DesignLayers';
import { RenderProgressBadge } from './RenderProgressBadge';
import { SceneCanvas, type CanvasContent } from './SceneCanvas';
import { useCamera } from './useCamera';
import { useCameraGesture } from './useCameraGesture';
import { useCameraLayout, type CanvasInsets, type CanvasSize } from './useCameraLayout';

interface DesignCanvasProps extends CanvasContent {
  /** The area that banners or a sheet cover; the design is fitted to the rest. */
  insets: CanvasInsets;
  accessibilityLabel: string;
  /** Called when the user asks to fit the design. */
  onFit(): void;
}

const ZOOM_ACTION_FACTOR = 2;
const ACCESSIBILITY_ACTIONS = [
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
  { name: 'fit', label: 'Fit to screen' },
];

/** The design as thread on fabric, with pinch, pan and double tap. It fills its parent. */
export function DesignCanvas(props: DesignCanvasProps): ReactElement {
  const { insets, accessibilityLabel, onFit, ...content } = props;
  const [size, setSize] = useState<CanvasSize>({ width: 0, height: 0 });
  const [{ status, progress }, setRenderProgress] = useState<RenderProgress>(EMPTY_SCENE_FRAME);
  const [attemptCount, setAttemptCount] = useState(0);
  const designSize = getSourceSizeMm(content.source);
  const { layout, fitKey } = useCameraLayout(size, insets, designSize, content.hoopOutline);
  const { camera, settledCamera, settleCamera, fitCamera, zoomCameraBy } = useCamera(
    layout,
    fitKey,
  );

  function fitDesign(): void {
    fitCamera();
    onFit();
  }

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'zoomIn') zoomCameraBy(ZOOM_ACTION_FACTOR);
    if (actionName === 'zoomOut') zoomCameraBy(1 / ZOOM_ACTION_FACTOR);
    if (actionName === 'fit') fitDesign();
  }

  const gesture = useCameraGesture({
    camera,
    layout,
    onSettle: settleCamera,
    onDoubleTap: fitDesign,
  });

  return (
    <View style={[styles.fill, { backgroundColor: content.fabricHex }]}>
      <GestureDetector gesture={gesture}>
        <View
          testID="design-canvas"
          accessible
          role="img"
          aria-label={accessibilityLabel}
          aria-busy={status === 'building' || status === 'updating'}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={runAccessibilityAction}
          onLayout={({
            nativeEvent: {
              layout: { width, height },
            },
          }) => setSize({ width, height })}
          style={styles.fill}
        >
          {size.width > 0 && (
            <SceneCanvas
              {...content}
              size={size}
              camera={camera}
              settledCamera={settledCamera}
              attemptCount={attemptCount}
              onProgress={setRenderProgress}
            />
          )}
        </View>
      </GestureDetector>
      <View style={[styles.overlay, { bottom: insets.bottom }]}>
        {status === 'building' && <RenderProgressBadge progress={progress} />}
        {status === 'failed' && (
          <Banner
            tone="error"
            title="Couldn't draw this design."
            description="Your design is unchanged. Close other apps to free some memory, then try again."
            action={{ label: 'Try again', onPress: () => setAttemptCount(attemptCount + 1) }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    margin: spacing.md,
    pointerEvents: 'box-none',
  },
});
