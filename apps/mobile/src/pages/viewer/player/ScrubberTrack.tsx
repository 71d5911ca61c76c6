import type { StitchPattern } from '@tambour/pattern';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getThreadHex } from '../../../designs/threadDisplay';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { DesignThread } from '../../../types/design';

interface ScrubberTrackProps {
  pattern: StitchPattern;
  threads: readonly DesignThread[];
}

const TRACK_HEIGHT = 16;
/** With more blocks than this, gaps would hide the colors, so the segments touch. */
const MAX_SEPARATED_BLOCK_COUNT = 24;
/** An outline would cover the color of a segment narrower than this share of the track. */
const MIN_OUTLINED_FRACTION = 0.02;

/** One segment per color block, as wide as its share of the stitches. */
export const ScrubberTrack = memo(function ScrubberTrack({
  pattern: { blocks, stitchCount },
  threads,
}: ScrubberTrackProps): ReactElement {
  const styles = useStyles();
  const isSeparated = blocks.length <= MAX_SEPARATED_BLOCK_COUNT;
  return (
    <View style={[styles.track, !isSeparated && styles.outline]}>
      {blocks.map((block, index) => (
        <View key={index} style={{ flex: block.stitchCount }}>
          <View
            style={[
              styles.segment,
              isSeparated && styles.separatedSegment,
              isSeparated &&
                block.stitchCount / stitchCount >= MIN_OUTLINED_FRACTION &&
                styles.outline,
              { backgroundColor: getThreadHex(threads[index]) },
            ]}
          />
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  track: { height: TRACK_HEIGHT, flexDirection: 'row', pointerEvents: 'none' },
  outline: {
    borderRadius: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.controlBorder,
    overflow: 'hidden',
  },
  segment: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0 },
  separatedSegment: { right: 2, minWidth: 2 },
}));
