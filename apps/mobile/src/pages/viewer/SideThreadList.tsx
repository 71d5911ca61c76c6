import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SectionTitle } from '../../components/Section';
import { ThreadFlatList } from '../../components/ThreadFlatList';
import { spacing } from '../../theme/metrics';

/** The thread list beside the canvas, on tablets and in landscape. */
export function SideThreadList(): ReactElement {
  return (
    <ThreadFlatList
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<SectionTitle title="Threads, in sewing order" />}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
