import type { ReactElement } from 'react';

import { SectionTitle } from '../../components/Section';
import { ThreadFlatList } from '../../components/ThreadFlatList';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';

/** The thread list beside the canvas, on tablets and in landscape. */
export function SideThreadList(): ReactElement {
  const styles = useStyles();
  return (
    <ThreadFlatList
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<SectionTitle title="Threads, in sewing order" />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}));
