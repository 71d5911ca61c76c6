import type { Hoop } from '@tambour/hoops';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useHoopStore } from '../../contexts/StoreContext';

interface DeleteHoopButtonProps {
  hoop: Hoop;
  onDeleted: () => void;
}

export function DeleteHoopButton({ hoop, onDeleted }: DeleteHoopButtonProps): ReactElement {
  const deleteCustomHoop = useHoopStore((state) => state.deleteCustomHoop);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  function deleteHoop(): void {
    closeDialog();
    if (deleteCustomHoop(hoop.id)) onDeleted();
  }

  return (
    <>
      <Button
        label="Delete this hoop"
        variant="destructive"
        icon={Trash}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={`Delete “${hoop.label}”?`}
          description="Designs that use this hoop stay in your Library, with no hoop chosen."
          onDismiss={closeDialog}
          actions={[
            { label: 'Delete', variant: 'destructive', onPress: deleteHoop },
            { label: 'Cancel', variant: 'plain', onPress: closeDialog },
          ]}
        />
      )}
    </>
  );
}
