import type { Hoop, HoopFitResult } from '@tambour/hoops';
import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from 'react-native';

import { useHoopStore } from '../../contexts/StoreContext';
import { spacing } from '../../theme/metrics';
import { Card, CardSegment } from '../Card';
import { groupByBrand } from '../groupByBrand';
import { ListRow } from '../ListRow';
import { PAGE_LIST_PROPS } from '../screen/ScrollContent';
import { SectionTitle } from '../Section';
import { HoopRow } from './HoopRow';

/** The space left above the selected row, which shows its section title or its neighbor. */
const SELECTED_ROW_MARGIN = 120;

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
  const hasOwnedHoops = ownedHoops.length > 0;

  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const scrollTargetIdRef = useRef(selectedHoopId);
  function scrollToInitialSelection(hoop: Hoop, { nativeEvent }: LayoutChangeEvent): void {
    if (hoop.id !== scrollTargetIdRef.current) return;
    scrollTargetIdRef.current = null;
    const y = Math.max(0, nativeEvent.layout.y - SELECTED_ROW_MARGIN);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  const groupProps = { selectedHoopId, onSelect, checkFit, onRowLayout: scrollToInitialSelection };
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
      {hasOwnedHoops && (
        <HoopGroup title="My hoops" hoops={ownedHoops} isBrandShown {...groupProps} />
      )}
      <Card style={styles.spaced}>
        <ListRow
          title={hasOwnedHoops ? 'Edit my hoops' : 'Add my hoops'}
          kind="link"
          onPress={props.onEditOwnedHoops}
        />
      </Card>
      {groupByBrand(otherHoops).map((group) => (
        <HoopGroup key={group.brand} title={group.brand} hoops={group.items} {...groupProps} />
      ))}
    </ScrollView>
  );
}

interface HoopGroupProps extends Pick<HoopPickerProps, 'selectedHoopId' | 'onSelect' | 'checkFit'> {
  title: string;
  hoops: readonly Hoop[];
  isBrandShown?: boolean;
  onRowLayout: (hoop: Hoop, event: LayoutChangeEvent) => void;
}

/** Has no wrapping view, so that a row's layout position is its scroll offset. */
function HoopGroup({ title, hoops, ...props }: HoopGroupProps): ReactElement {
  return (
    <>
      <View style={styles.spaced}>
        <SectionTitle title={title} />
      </View>
      {hoops.map((hoop, index) => (
        <View key={hoop.id} onLayout={(event) => props.onRowLayout(hoop, event)}>
          <CardSegment index={index} itemCount={hoops.length}>
            <HoopRow
              hoop={hoop}
              kind="radio"
              isChecked={hoop.id === props.selectedHoopId}
              isBrandShown={props.isBrandShown}
              fitResult={props.checkFit?.(hoop)}
              onPress={() => props.onSelect(hoop.id)}
            />
          </CardSegment>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.lg },
  spaced: { marginTop: spacing.sm },
});
