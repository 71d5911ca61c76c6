import { useNavigation } from '@react-navigation/native';
import Scan from 'lucide-react-native/icons/scan';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { RenameDialog } from '../../components/RenameDialog';
import { SearchField } from '../../components/SearchField';
import { useHoopStore } from '../../contexts/StoreContext';
import { useDeleteDesign } from '../../designs/useDeleteDesign';
import { spacing, WRAPPING_FILL } from '../../theme/metrics';
import { useWindowLayout } from '../../theme/useWindowLayout';
import type { Design } from '../../types/design';
import { DesignCard } from './DesignCard';
import { useFilteredDesigns } from './useFilteredDesigns';

const MIN_TILE_WIDTH = 240;
const MIN_ROW_WIDTH = 360;
const CELL_PADDING = 5;

/** The searchable list of designs; a grid on tablets. */
export function DesignBrowser(): ReactElement {
  const navigation = useNavigation();
  const deleteDesign = useDeleteDesign();
  const hasOwnedHoops = useHoopStore((state) => state.ownedHoops.length > 0);
  const [query, setQuery] = useState('');
  const [isFitFilterOn, setIsFitFilterOn] = useState(false);
  const [renamedDesign, setRenamedDesign] = useState<Design | null>(null);
  const designs = useFilteredDesigns(useDeferredValue(query), isFitFilterOn && hasOwnedHoops);

  const { isTablet } = useWindowLayout();
  const columnCount = Math.max(
    1,
    Math.floor(useWindowDimensions().width / (isTablet ? MIN_TILE_WIDTH : MIN_ROW_WIDTH)),
  );
  const openDesign = useCallback(
    (designId: string) => navigation.navigate('Viewer', { designId }),
    [navigation],
  );

  function clearFilters(): void {
    setQuery('');
    setIsFitFilterOn(false);
  }

  return (
    <>
      <FlatList
        key={columnCount}
        numColumns={columnCount}
        data={designs}
        keyExtractor={(design) => design.id}
        initialNumToRender={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.filters}>
            <View style={styles.search}>
              <SearchField label="Search designs" query={query} onChange={setQuery} />
            </View>
            {hasOwnedHoops && (
              <Chip
                label="Fits my hoops"
                icon={Scan}
                role="switch"
                isActive={isFitFilterOn}
                onPress={() => setIsFitFilterOn(!isFitFilterOn)}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={query.trim() ? 'No designs match your search' : 'No designs fit your hoops'}
          >
            <Button label="Show all designs" variant="secondary" onPress={clearFilters} />
          </EmptyState>
        }
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <DesignCard
              design={item}
              isTile={isTablet}
              onOpen={openDesign}
              onRename={setRenamedDesign}
              onDelete={deleteDesign}
            />
          </View>
        )}
      />
      {renamedDesign && (
        <RenameDialog design={renamedDesign} onClose={() => setRenamedDesign(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: spacing.md },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: CELL_PADDING,
  },
  search: { ...WRAPPING_FILL, flexBasis: 190 },
  cell: { padding: CELL_PADDING },
});
