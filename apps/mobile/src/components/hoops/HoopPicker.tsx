import type { Hoop, HoopFitResult } from '@tambour/hoops';
import { Fragment, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useHoopStore } from '../../contexts/StoreContext';
import { spacing } from '../../theme/metrics';
import { Card, CardSegment } from '../Card';
import { ListRow } from '../ListRow';
import { PAGE_LIST_PROPS } from '../screen/ScrollContent';
import { SectionTitle } from '../Section';
import { groupHoopsByBrand } from './groupHoopsByBrand';
import { HoopRow } from './HoopRow';

/** The space left above the selected row, which shows its section title or its neighbor. */
const SELECTED_ROW_MARGIN = 108;

interface HoopPickerProps {
  selectedHoopId: string | null;
  onSelect: (hoopId: string | null) => void;
  onEditOwnedHoops: () => void;
  /** Gives each row a verdict. */
  checkFit?: (hoop: Hoop) => HoopFitResult;
  header?: ReactNode;
}

/** None, the owned hoops, then the other hoops by brand. Opens scrolled to the selected hoop. */
export function HoopPicker(props: HoopPickerProps): ReactElement {
  const { selectedHoopId, onSelect, checkFit } = props;
  const hoops = useHoopStore((state) => state.hoops);
  const ownedHoops = useHoopStore((state) => state.ownedHoops);
  const otherHoops = hoops.filter((hoop) => !ownedHoops.some(({ id }) => id === hoop.id));

  const scrollViewRef = useRef<ScrollView>(null);
  const scrollTargetIdRef = useRef(selectedHoopId);
  function scrollToInitialSelection(hoop: Hoop, { nativeEvent }: LayoutChangeEvent): void {
    if (hoop.id !== scrollTargetIdRef.current) return;
    scrollTargetIdRef.current = null;
    const y = Math.max(0, nativeEvent.layout.y - SELECTED_ROW_MARGIN);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  // The rows are direct children of the scroll content, so that their layout is a scroll offset.
  function renderGroup(title: string, groupHoops: readonly Hoop[]): ReactElement {
    return (
      <Fragment key={title}>
        <View style={styles.spaced}>
          <SectionTitle title={title} />
        </View>
        {groupHoops.map((hoop, index) => (
          <View key={hoop.id} onLayout={(event) => scrollToInitialSelection(hoop, event)}>
            <CardSegment index={index} itemCount={groupHoops.length}>
              <HoopRow
                hoop={hoop}
                kind="radio"
                isChecked={hoop.id === selectedHoopId}
                isBrandShown={groupHoops === ownedHoops}
                fitResult={checkFit?.(hoop)}
                onPress={() => onSelect(hoop.id)}
              />
            </CardSegment>
          </View>
        ))}
      </Fragment>
    );
  }

  const hasOwnedHoops = ownedHoops.length > 0;
  return (
    <ScrollView ref={scrollViewRef} {...PAGE_LIST_PROPS}>
      {props.header && <View style={styles.header}>{props.header}</View>}
      <Card>
        <ListRow
          title="None"
          kind="radio"
          isChecked={selectedHoopId === null}
          onPress={() => onSelect(null)}
        />
      </Card>
      {hasOwnedHoops && renderGroup('My hoops', ownedHoops)}
      <Card style={styles.spaced}>
        <ListRow
          title={hasOwnedHoops ? 'Edit my hoops' : 'Add my hoops'}
          kind="link"
          onPress={props.onEditOwnedHoops}
        />
      </Card>
      {groupHoopsByBrand(otherHoops).map((group) => renderGroup(group.brand, group.hoops))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.lg },
  spaced: { marginTop: spacing.sm },
});
