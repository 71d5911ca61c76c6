import { useIsFocused, useNavigation } from '@react-navigation/native';
import { formatQuantity } from '@tambour/pattern';
import type { ReactElement } from 'react';

import type { ButtonProps } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ImportFailureList } from '../../components/ImportFailureList';
import { useImportStore } from '../../contexts/StoreContext';
import { describeImportResults } from '../../importing/importSummary';
import { showViewer } from '../../navigation/showViewer';

/** Waits while another page covers the Library: iOS cannot present a modal from a detached view. */
export function ImportFailureDialog(): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const summary = useImportStore((state) => state.failedSummary);
  const closeDialog = useImportStore((state) => state.dismissFailedSummary);
  if (summary === null || !isFocused) return null;

  const { results, failures } = summary;
  const viewDesign = (): void => {
    closeDialog();
    showViewer(navigation, results[0].designId);
  };
  const actions: ButtonProps[] =
    results.length === 1
      ? [
          { label: 'View design', onPress: viewDesign },
          { label: 'OK', variant: 'plain', onPress: closeDialog },
        ]
      : [{ label: 'OK', onPress: closeDialog }];

  return (
    <Dialog
      title={`Couldn't open ${formatQuantity(failures.length, 'file')}`}
      description={describeImportResults(summary) || undefined}
      onDismiss={closeDialog}
      actions={actions}
    >
      <ImportFailureList failures={failures} />
    </Dialog>
  );
}
