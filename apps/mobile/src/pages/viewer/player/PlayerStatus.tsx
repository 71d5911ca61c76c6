import { formatCount } from '@tambour/pattern';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '../../../components/Text';
import { ThreadSwatch } from '../../../components/ThreadSwatch';
import {
  formatThreadName,
  getSpoolThread,
  getThreadHex,
  isStopThread,
  STOP_LABEL,
} from '../../../designs/threadDisplay';
import { spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import type { DesignThread } from '../../../types/design';
import type { Playback } from './playbackStore';

interface PlayerStatusProps {
  playback: Playback;
  threads: readonly DesignThread[];
}

/** In a narrower window, measured at the default text size, the name needs the space of "Step". */
const MIN_FULL_LABEL_WIDTH = 360;

/** Names the spool that Design Info and the worksheet name. */
function describeBlock(threads: readonly DesignThread[], index: number): string {
  const thread = getSpoolThread(threads[index]);
  return isStopThread(threads, index) && !thread.machineFunction
    ? STOP_LABEL
    : formatThreadName(thread);
}

export function PlayerStatus({ playback, threads }: PlayerStatusProps): ReactElement {
  const { pattern, blockIndex, stitchNumber } = useStore(playback);
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / Math.min(fontScale, MAX_BAR_FONT_SCALE) < MIN_FULL_LABEL_WIDTH;
  const name = describeBlock(threads, blockIndex);
  const blockLabel = `${blockIndex + 1} of ${threads.length} · ${name}`;
  // Single lines keep the panel's height, and so the canvas's size, constant during playback.
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <View accessible style={styles.status}>
      <ThreadSwatch hex={getThreadHex(threads[blockIndex])} />
      <View style={styles.text}>
        <Text variant="bodyStrong" {...lineProps}>
          {isCompact ? blockLabel : `Step ${blockLabel}`}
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
