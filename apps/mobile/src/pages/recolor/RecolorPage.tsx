import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { Screen } from '../../components/screen/Screen';
import { areThreadsEqual, isMachineFunction } from '../../designs/threadEdits';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { useSaveThreadsWithUndo } from '../../designs/useSaveThreadsWithUndo';
import { useGoBackWhen } from '../../navigation/useGoBackWhen';
import { spacing } from '../../theme/metrics';
import type { PageProps } from '../../types/routes';
import { StepEditor } from './StepEditor';

/** Edits the colors of any number of steps, one at a time, and saves them together. */
export function RecolorPage({ route }: PageProps<'Recolor'>): ReactElement {
  const { threads: savedThreads } = useOpenDesign();
  const saveThreadsWithUndo = useSaveThreadsWithUndo();
  const [threads, setThreads] = useState(savedThreads);
  const [threadIndex, setThreadIndex] = useState(route.params.threadIndex);
  const [isSaved, setIsSaved] = useState(false);
  const hasUnsavedChanges = !areThreadsEqual(threads, savedThreads);

  useGoBackWhen(isSaved);

  const editableIndexes = threads
    .filter((thread) => !isMachineFunction(thread))
    .map(({ index }) => index);
  const previousIndex = editableIndexes.filter((index) => index < threadIndex).at(-1);
  const nextIndex = editableIndexes.find((index) => index > threadIndex);

  return (
    <Screen
      title="Change color"
      footer={
        <View style={styles.actions}>
          {nextIndex !== undefined && (
            <Button
              label="Next step"
              variant="secondary"
              onPress={() => setThreadIndex(nextIndex)}
              style={styles.action}
            />
          )}
          <Button
            label="Save colors"
            isDisabled={!hasUnsavedChanges}
            onPress={() => setIsSaved(saveThreadsWithUndo(threads, 'Colors saved.'))}
            style={styles.action}
          />
        </View>
      }
    >
      <StepEditor
        key={threadIndex}
        threads={threads}
        threadIndex={threadIndex}
        onChange={setThreads}
        onPreviousStep={previousIndex === undefined ? null : () => setThreadIndex(previousIndex)}
      />
      <DiscardChangesGuard
        hasUnsavedChanges={hasUnsavedChanges}
        description="These colors haven't been saved."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
