import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { READABLE_COLUMN, spacing } from '../../../theme/metrics';
import type { DesignThread } from '../../../types/design';
import type { Playback } from './playbackStore';
import { PlayerStatus } from './PlayerStatus';
import { Scrubber } from './Scrubber';
import { TransportControls } from './TransportControls';
import { usePlaybackClock } from './usePlaybackClock';

interface PlayerPanelProps {
  playback: Playback;
  threads: readonly DesignThread[];
  onDone(): void;
}

/** Each part subscribes to the playback values that it shows; the panel ignores the playhead. */
export function PlayerPanel({ playback, threads, onDone }: PlayerPanelProps): ReactElement {
  usePlaybackClock(playback);
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <PlayerStatus playback={playback} threads={threads} />
        <Button label="Done" variant="plain" onPress={onDone} style={styles.doneButton} />
      </View>
      <Scrubber playback={playback} threads={threads} />
      <TransportControls playback={playback} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...READABLE_COLUMN, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  doneButton: { marginRight: -spacing.sm },
});
