import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { isStopThread } from '../designs/threadDisplay';
import { useOpenDesign } from '../designs/useOpenDesign';
import type { DesignThread } from '../types/design';
import { CardSegment } from './Card';
import { ThreadRow } from './ThreadRow';

type ThreadFlatListProps = Omit<
  FlatListProps<DesignThread>,
  'data' | 'keyExtractor' | 'renderItem'
>;

/** The open design's threads, in sewing order. A row opens the recolor page. */
export function ThreadFlatList(listProps: ThreadFlatListProps): ReactElement {
  const navigation = useNavigation();
  const { threads } = useOpenDesign();
  return (
    <FlatList
      {...listProps}
      data={threads}
      keyExtractor={(thread) => String(thread.index)}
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
