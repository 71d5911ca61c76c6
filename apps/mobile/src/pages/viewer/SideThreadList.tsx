import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CardSegment } from '../../components/Card';
import { SectionTitle } from '../../components/Section';
import { ThreadRow } from '../../components/ThreadRow';
import { isStopThread } from '../../designs/threadDisplay';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { spacing } from '../../theme/metrics';

/** The thread list beside the canvas, on tablets and in landscape. */
export function SideThreadList(): ReactElement {
  const navigation = useNavigation();
  const { threads } = useOpenDesign();
  return (
    <FlatList
      data={threads}
      keyExtractor={(thread) => String(thread.index)}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<SectionTitle title="Threads, in sewing order" />}
      renderItem={({ item, index }) => (
        <CardSegment index={index} itemCount={threads.length}>
          <ThreadRow
            thread={item}
            isStop={isStopThread(threads, index)}
            onPress={() => navigation.navigate('Recolor', { threadIndex: index })}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
