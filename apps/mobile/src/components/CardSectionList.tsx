import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { CardSegment } from './Card';
import { PAGE_LIST_PROPS } from './screen/ScrollContent';
import { SectionTitle } from './Section';

export interface CardSection<Item> {
  key: string;
  title?: string;
  data: readonly Item[];
}

interface CardSectionListProps<Item> {
  sections: readonly CardSection<Item>[];
  getItemKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header: ReactElement;
  footer?: ReactElement;
  /** Shown below the header when no section has an item. */
  emptyState?: ReactElement;
}

/** A page's virtualized body: one card per section. Empty sections are left out. */
export function CardSectionList<Item>({
  sections,
  getItemKey,
  renderRow,
  header,
  footer,
  emptyState,
}: CardSectionListProps<Item>): ReactElement {
  return (
    <SectionList<Item, CardSection<Item>>
      {...PAGE_LIST_PROPS}
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={getItemKey}
      initialNumToRender={16}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section: { title } }) => (
        <View style={title === undefined ? styles.untitledGap : styles.titledGap}>
          {title !== undefined && <SectionTitle title={title} />}
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment index={index} itemCount={section.data.length}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  untitledGap: { paddingTop: spacing.md },
  titledGap: { paddingTop: spacing.sm },
});
