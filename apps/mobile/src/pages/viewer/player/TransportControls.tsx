import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '../../../theme/metrics';
import type { Playback } from './playbackStore';

export function TransportControls({ playback }: { playback: Playback }): ReactElement {
  const styles = useStyles();
  const isPlaying = useStore(playback, (state) => state.isPlaying);
  const speed = useStore(playback, (state) => state.speed);
  const isAtStart = useStore(playback, (state) => state.stitchNumber === 1);
  const isAtEnd = useStore(playback, (state) => state.stitchNumber === state.pattern.stitchCount);
  const actions = playback.getState();
  const stepBy = (stitchCount: number) =>
    actions.seekToStitch(playback.getState().stitchNumber + stitchCount);

  return (
    <View style={styles.row}>
      <Chip
        label={`${speed}×`}
        accessibilityLabel={`Speed, ${speed} times`}
        onPress={actions.selectNextSpeed}
        style={styles.speedChip}
      />
      <IconButton
        icon={SkipBack}
        color="text"
        accessibilityLabel="Previous color"
        isDisabled={isAtStart}
        onPress={actions.seekToPreviousBlock}
      />
      <IconButton
        icon={ChevronLeft}
        color="text"
        accessibilityLabel="Previous stitch"
        isDisabled={isAtStart}
        onPress={() => stepBy(-1)}
      />
      <Touchable
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onPress={isPlaying ? actions.pause : actions.play}
        style={styles.playButton}
      >
        <Icon icon={isPlaying ? Pause : Play} color="onAccent" size={26} />
      </Touchable>
      <IconButton
        icon={ChevronRight}
        color="text"
        accessibilityLabel="Next stitch"
        isDisabled={isAtEnd}
        onPress={() => stepBy(1)}
      />
      <IconButton
        icon={SkipForward}
        color="text"
        accessibilityLabel="Next color"
        isDisabled={isAtEnd}
        onPress={actions.seekToNextBlock}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margin lets six full-size targets fit a 320 pt screen.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    marginRight: -spacing.md,
  },
  speedChip: { width: MIN_TOUCH_SIZE + spacing.xs, paddingHorizontal: 0 },
  playButton: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
