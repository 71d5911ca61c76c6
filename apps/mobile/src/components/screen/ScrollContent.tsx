import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { READABLE_COLUMN, spacing } from '../../theme/metrics';

const styles = StyleSheet.create({
  content: { ...READABLE_COLUMN, flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  spaced: { gap: spacing.lg },
});

/** Spread onto a FlatList or SectionList that is a page's body. */
export const PAGE_LIST_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  contentContainerStyle: styles.content,
} as const;

/** A page's scrolling body, at a readable width, with even spacing between its children. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.spaced]}
    >
      {children}
    </ScrollView>
  );
}
