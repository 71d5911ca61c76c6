import { formatCount } from '@tambour/pattern';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '../../../components/Text';
import { ThreadSwatch } from '../../../components/ThreadSwatch';
import {
  formatThreadName,
  getEffectiveThread,
  getThreadHex,
  isStopThread,
} from '../../../designs/threadDisplay';
import { spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import type { DesignThread } from '../../../types/design';
import type { Playback } from './playbackStore';

interface PlayerStatusProps {
  playback: Playback;
  threads: readonly DesignThread[];
}

/** `Thread 7 of 7 · 0870 Muslin`. A machine function or a stop is a step, not a new thread. */
function formatStep(threads: readonly DesignThread[], index: number): string {
  const thread = getEffectiveThread(threads[index]);
  const position = `${index + 1} of ${threads.length}`;
  if (thread.machineFunction) return `Step ${position} · ${formatThreadName(thread)}`;
  if (isStopThread(threads, index)) return `Step ${position} · Stop, same thread`;
  return `Thread ${position} · ${formatThreadName(thread)}`;
}

export function PlayerStatus({ playback, threads }: PlayerStatusProps): ReactElement {
  const { pattern, blockIndex, stitchNumber } = useStore(playback);
  // Single lines keep the panel's height, and so the canvas's size, constant during playback.
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <View accessible style={styles.status}>
      <ThreadSwatch hex={getThreadHex(threads[blockIndex])} />
      <View style={styles.text}>
        <Text variant="bodyStrong" {...lineProps}>
          {formatStep(threads, blockIndex)}
        </Text>
        <Text variant="caption" color="textMuted" isTabular {...lineProps}>
          {`Stitch ${formatCount(stitchNumber)} of ${formatCount(pattern.stitchCount)}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
