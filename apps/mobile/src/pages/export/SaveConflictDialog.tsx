import type { ReactElement } from 'react';

import { Dialog } from '../../components/Dialog';
import type { SaveConflict } from './useExportActions';

interface SaveConflictDialogProps {
  conflict: SaveConflict;
  onResolve: (fileName: string | null) => void;
}

export function SaveConflictDialog({
  conflict: { existingName, unusedName },
  onResolve,
}: SaveConflictDialogProps): ReactElement {
  return (
    <Dialog
      title="This name is already in use"
      description={`The folder has a file named ${existingName}. You can replace it, or keep both and save this one as ${unusedName}.`}
      actions={[
        { label: 'Keep both', onPress: () => onResolve(unusedName) },
        { label: 'Replace', variant: 'destructive', onPress: () => onResolve(existingName) },
        { label: 'Cancel', variant: 'plain', onPress: () => onResolve(null) },
      ]}
      onDismiss={() => onResolve(null)}
    />
  );
}
