import { getThreadKey, listThreadCharts, searchThreads, type ChartThread } from '@tambour/threads';
import Plus from 'lucide-react-native/icons/plus';
import Spool from 'lucide-react-native/icons/spool';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { AddAndDoneButtons } from '../../components/AddAndDoneButtons';
import { Button } from '../../components/Button';
import { CardSectionList } from '../../components/CardSectionList';
import { ChartThreadRow } from '../../components/ChartThreadRow';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { NoThreadsFound } from '../../components/NoThreadsFound';
import { Screen } from '../../components/screen/Screen';
import { SearchField } from '../../components/SearchField';
import { formatChartName } from '../../designs/chartText';
import { useOwnedThreads } from '../../designs/useOwnedThreads';
import type { PageProps } from '../../types/routes';
import { formatOwnedCount, listOwnedSections, type ChartSummary } from './listOwnedSections';
import { useOwnershipActions } from './useOwnershipActions';

const ADD_LABEL = 'Add from a chart';

/** Lists the owned threads, or the search results from every chart. */
export function OwnedThreadsPage({ navigation }: PageProps<'OwnedThreads'>): ReactElement {
  const ownedThreads = useOwnedThreads();
  const { isThreadOwned, toggleThread, setOwnedWithUndo } = useOwnershipActions();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const results = useMemo(
    () => (deferredQuery === '' ? null : searchThreads(listThreadCharts(), deferredQuery)),
    [deferredQuery],
  );
  const ownedSections = useMemo(() => listOwnedSections(ownedThreads), [ownedThreads]);

  function renderRow(item: ChartSummary | ChartThread): ReactElement {
    if ('chart' in item) {
      return (
        <ListRow
          kind="link"
          title={formatChartName(item.chart)}
          subtitle={formatOwnedCount(item)}
          isTitleStrong
          onPress={() => navigation.navigate('OwnedChart', { chartId: item.chart.id })}
        />
      );
    }
    return (
      <ChartThreadRow
        kind="checkbox"
        thread={item}
        subtitle={results ? formatChartName(item) : null}
        isChecked={isThreadOwned(item)}
        // Outside a search the row disappears, so its removal needs Undo.
        onPress={() => (results ? toggleThread(item) : setOwnedWithUndo([item], false))}
      />
    );
  }

  const openChartPicker = (): void => navigation.navigate('OwnedChartPicker');
  const footer =
    ownedThreads.length === 0 ? (
      <Button label={ADD_LABEL} icon={Plus} onPress={openChartPicker} />
    ) : (
      <AddAndDoneButtons addLabel={ADD_LABEL} onAdd={openChartPicker} />
    );

  return (
    <Screen title="My threads" footer={query === '' && footer}>
      <CardSectionList
        sections={results ? [{ key: 'results', data: results }] : ownedSections}
        getItemKey={(item) => ('chart' in item ? item.chart.id : getThreadKey(item))}
        renderRow={renderRow}
        header={
          <SearchField
            label="Search code, name or brand"
            placeholder="Code or name"
            query={query}
            onChange={setQuery}
          />
        }
        emptyState={
          results ? (
            <NoThreadsFound />
          ) : (
            <EmptyState
              icon={Spool}
              title="No spools yet"
              description="Search for the number on a spool, or add a whole chart at once. Then you can match designs to the threads you own."
            />
          )
        }
      />
    </Screen>
  );
}
