import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getThreadHex } from '../designs/threadDisplay';
import { spacing } from '../theme/metrics';
import type { DesignThread } from '../types/design';
import { Text } from './Text';
import { ThreadSwatch } from './ThreadSwatch';

interface StepSwatchesProps {
  thread: DesignThread;
  /** Stands in for the match's swatch while there is no match. */
  matchPlaceholder?: ReactNode;
}

/** The start of a thread row: the step's number, its color and its match. */
export function StepSwatches({ thread, matchPlaceholder }: StepSwatchesProps): ReactElement {
  return (
    <>
      <Text variant="caption" color="textMuted" isTabular isCentered style={styles.index}>
        {thread.index + 1}
      </Text>
      <View style={styles.swatches}>
        <ThreadSwatch hex={getThreadHex(thread)} />
        {thread.match ? <ThreadSwatch hex={thread.match.thread.hex} /> : matchPlaceholder}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  index: { minWidth: 24 },
  swatches: { flexDirection: 'row', gap: 2, marginRight: spacing.xs },
});
