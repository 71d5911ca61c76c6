import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radius } from '../../../theme/metrics';
import type { DesignThread } from '../../../types/design';
import type { Playback } from './playbackStore';
import { ScrubberTrack } from './ScrubberTrack';

interface ScrubberProps {
  playback: Playback;
  threads: readonly DesignThread[];
}

const THUMB_WIDTH = 10;
const THUMB_HEIGHT = 32;
/** A screen reader crosses the design in this many steps. */
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function ScrubberThumb({
  playback,
  trackWidth,
}: {
  playback: Playback;
  trackWidth: number;
}): ReactElement {
  const styles = useStyles();
  const translateX = useStore(playback, ({ stitchNumber, pattern }) =>
    Math.round((trackWidth * stitchNumber) / pattern.stitchCount),
  );
  return <View style={[styles.thumb, { transform: [{ translateX }] }]} />;
}

export function Scrubber({ playback, threads }: ScrubberProps): ReactElement {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const { pattern, seekToStitch } = playback.getState();
  const percent = useStore(playback, ({ stitchNumber }) =>
    Math.round((100 * stitchNumber) / pattern.stitchCount),
  );

  const seekToTouch = ({ x }: { x: number }) =>
    seekToStitch((pattern.stitchCount * x) / trackWidth);
  const gesture = usePanGesture({
    testID: 'scrubber-pan',
    enabled: trackWidth > 0,
    minDistance: 0,
    disableReanimated: true,
    onBegin: seekToTouch,
    onUpdate: seekToTouch,
  });

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const step = Math.ceil(pattern.stitchCount / ACCESSIBILITY_STEP_COUNT);
    seekToStitch(playback.getState().stitchNumber + (actionName === 'increment' ? step : -step));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Sewing progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={runAccessibilityAction}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        style={styles.scrubber}
      >
        <ScrubberTrack pattern={pattern} threads={threads} />
        <ScrubberThumb playback={playback} trackWidth={trackWidth} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrubber: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    left: -THUMB_WIDTH / 2,
    top: (MIN_TOUCH_SIZE - THUMB_HEIGHT) / 2,
    width: THUMB_WIDTH,
    height: THUMB_HEIGHT,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
