import { getThreadKey } from '@tambour/threads';
import { useDeferredValue, useState, type ReactElement } from 'react';

import { CardSectionList } from '../../components/CardSectionList';
import { ChartThreadRow } from '../../components/ChartThreadRow';
import { HexColorField } from '../../components/HexColorField';
import { NoThreadsFound } from '../../components/NoThreadsFound';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getThreadHex } from '../../designs/threadDisplay';
import type { DesignThread } from '../../types/design';
import { BasicColorPicker } from './BasicColorPicker';
import { StepCard } from './StepCard';
import { StepPreview } from './StepPreview';
import { useStepEdit } from './useStepEdit';
import { useThreadSuggestions } from './useThreadSuggestions';

const SCOPE_OPTIONS = [
  { value: 'step', label: 'This step only' },
  { value: 'color', label: 'Every step of this color' },
] as const;

interface StepEditorProps {
  threads: readonly DesignThread[];
  /** Constant for the life of the component: use it as the key. */
  threadIndex: number;
  onChange: (threads: DesignThread[]) => void;
  onPreviousStep: (() => void) | null;
}

export function StepEditor(props: StepEditorProps): ReactElement {
  const { threads, threadIndex } = props;
  const thread = threads[threadIndex];
  const [initialThreads] = useState(threads);
  const edit = useStepEdit(initialThreads, threadIndex, props.onChange);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  // Selecting a suggestion leaves this unchanged, so that the list does not move under the finger.
  const [referenceHex, setReferenceHex] = useState(getThreadHex(thread));
  const sections = useThreadSuggestions(deferredQuery, referenceHex, initialThreads);
  const { override } = thread;
  const selectedKey = override?.chartThread && getThreadKey(override.chartThread);

  function selectHex(hex: string): void {
    edit.changeOverride({ hex, chartThread: null });
    setReferenceHex(hex);
  }

  function restoreFileColor(): void {
    edit.changeOverride(null);
    setReferenceHex(thread.source.hex);
  }

  return (
    <CardSectionList
      sections={sections}
      getItemKey={getThreadKey}
      header={
        <>
          <StepCard
            thread={thread}
            stepCount={threads.length}
            targetIndexes={edit.targetIndexes}
            preview={
              <StepPreview
                initialThreads={initialThreads}
                threadIndexes={edit.targetIndexes}
                hex={getThreadHex(thread)}
              />
            }
            onPreviousStep={props.onPreviousStep}
            onRestoreFileColor={restoreFileColor}
          />
          {edit.sameColorIndexes.length > 1 && (
            <SegmentedControl
              accessibilityLabel="Steps to change"
              options={SCOPE_OPTIONS}
              value={edit.scope}
              onChange={edit.changeScope}
            />
          )}
          <SearchField
            label="Search code, name or brand"
            placeholder="Code or name"
            query={query}
            onChange={setQuery}
          />
          {deferredQuery === '' && (
            <>
              <BasicColorPicker selectedHex={override?.hex ?? null} onSelect={selectHex} />
              <HexColorField
                label="Custom color"
                hex={override?.hex ?? null}
                onChange={selectHex}
              />
            </>
          )}
        </>
      }
      emptyState={<NoThreadsFound />}
      renderRow={(chartThread) => (
        <ChartThreadRow
          kind="radio"
          thread={chartThread}
          isChecked={getThreadKey(chartThread) === selectedKey}
          onPress={() => edit.changeOverride({ hex: chartThread.hex, chartThread })}
        />
      )}
    />
  );
}
