import { formatQuantity } from '@tambour/pattern';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { useImportStore } from '../../contexts/StoreContext';

export function ImportFailureDialog(): ReactElement | null {
  const summary = useImportStore((state) => state.failedSummary);
  const setFailedSummary = useImportStore((state) => state.setFailedSummary);
  if (summary === null) return null;

  const { results, failures } = summary;
  const closeDialog = (): void => setFailedSummary(null);
  return (
    <Dialog
      title={`Couldn't open ${formatQuantity(failures.length, 'file')}`}
      description={
        results.length > 0
          ? `Added ${formatQuantity(results.length, 'design')} to your Library.`
          : undefined
      }
      onDismiss={closeDialog}
      actions={[{ label: 'OK', onPress: closeDialog }]}
    >
      <Card>
        {failures.map(({ fileName, reason }, index) => (
          <ListRow key={index} title={fileName} subtitle={reason} isTitleStrong />
        ))}
      </Card>
    </Dialog>
  );
}
