import { getThreadKey, listThreadCharts, searchThreads } from '@tambour/threads';
import CheckCheck from 'lucide-react-native/icons/check-check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CardSectionList } from '../../components/CardSectionList';
import { ChartThreadRow } from '../../components/ChartThreadRow';
import { Chip } from '../../components/Chip';
import { NoThreadsFound } from '../../components/NoThreadsFound';
import { Screen } from '../../components/screen/Screen';
import { SearchField } from '../../components/SearchField';
import { formatChartName } from '../../designs/chartText';
import { spacing } from '../../theme/metrics';
import type { PageProps } from '../../types/routes';
import { formatOwnedCount } from './listOwnedSections';
import { useOwnershipActions } from './useOwnershipActions';

/** Every thread of one chart, with the owned ones checked. */
export function OwnedChartPage({ navigation, route }: PageProps<'OwnedChart'>): ReactElement {
  const { chartId } = route.params;
  const { isThreadOwned, toggleThread, setOwnedWithUndo } = useOwnershipActions();
  const [query, setQuery] = useState('');
  const chart = listThreadCharts().find(({ id }) => id === chartId);
  if (chart === undefined) throw new Error(`No thread chart has the id ${chartId}.`);
  const ownedCount = chart.threads.filter(isThreadOwned).length;

  return (
    <Screen
      title={formatChartName(chart)}
      footer={<Button label="Done" onPress={() => navigation.popTo('OwnedThreads')} />}
    >
      <CardSectionList
        sections={[
          {
            key: chartId,
            title: formatOwnedCount({ chart, ownedCount }),
            data: searchThreads([chart], query),
          },
        ]}
        getItemKey={getThreadKey}
        header={
          <>
            <SearchField label="Search this chart" query={query} onChange={setQuery} />
            {/* Hidden during a search, where "all" could be read as all results. */}
            {query === '' && (
              <View style={styles.chips}>
                <Chip
                  label="Select all"
                  icon={CheckCheck}
                  isDisabled={ownedCount === chart.threadCount}
                  onPress={() => setOwnedWithUndo(chart.threads, true)}
                />
                <Chip
                  label="Remove all"
                  icon={X}
                  isDisabled={ownedCount === 0}
                  onPress={() => setOwnedWithUndo(chart.threads, false)}
                />
              </View>
            )}
          </>
        }
        emptyState={<NoThreadsFound />}
        renderRow={(thread) => (
          <ChartThreadRow
            kind="checkbox"
            thread={thread}
            subtitle={null}
            isChecked={isThreadOwned(thread)}
            onPress={() => toggleThread(thread)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
