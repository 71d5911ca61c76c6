import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Dialog } from './Dialog';

interface DiscardChangesGuardProps {
  hasUnsavedChanges: boolean;
  description: string;
}

/** Asks before the page is left, by any route, with unsaved changes. */
export function DiscardChangesGuard({
  hasUnsavedChanges,
  description,
}: DiscardChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) return null;
  const closeDialog = (): void => setBlockedAction(null);
  const discardChanges = (): void => {
    closeDialog();
    navigation.dispatch(blockedAction);
  };
  return (
    <Dialog
      title="Discard changes?"
      description={description}
      onDismiss={closeDialog}
      actions={[
        { label: 'Keep editing', onPress: closeDialog },
        { label: 'Discard', variant: 'destructive', onPress: discardChanges },
      ]}
    />
  );
}
