import { formatQuantity } from '@tambour/pattern';
import { searchThreadCharts, type ThreadChart } from '@tambour/threads';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { formatChartName } from '../designs/chartText';
import { CardSectionList, type CardSection } from './CardSectionList';
import { EmptyState } from './EmptyState';
import { groupByBrand } from './groupByBrand';
import { ListRow, type ListRowProps } from './ListRow';
import { SearchField } from './SearchField';
import { Tag } from './Tag';

interface ChartListProps {
  getRowProps: (chart: ThreadChart) => Pick<ListRowProps, 'kind' | 'isChecked' | 'onPress'>;
}

/** Every thread chart, searchable and grouped by brand. Loads no chart. */
export function ChartList({ getRowProps }: ChartListProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <CardSectionList
      sections={createBrandSections(searchThreadCharts(query))}
      getItemKey={(chart) => chart.id}
      header={<SearchField label="Search brands" query={query} onChange={setQuery} />}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No charts found"
          description="Check the spelling, or search by the brand on the spool, such as Madeira."
        />
      }
      renderRow={(chart) => {
        const title = formatChartName(chart);
        const subtitle = formatQuantity(chart.threadCount, 'color');
        return (
          <ListRow
            title={title}
            subtitle={subtitle}
            trailing={chart.isHandFloss && <Tag label="Hand floss" tone="neutral" />}
            accessibilityLabel={`${title}, ${subtitle}${chart.isHandFloss ? ', hand floss' : ''}`}
            {...getRowProps(chart)}
          />
        );
      }}
    />
  );
}

function createBrandSections(charts: readonly ThreadChart[]): CardSection<ThreadChart>[] {
  return groupByBrand(charts).map(({ brand, items }) => ({
    key: brand,
    title: brand,
    data: items,
  }));
}
