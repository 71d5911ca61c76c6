import { useState, type ReactElement } from 'react';

import { useLibraryStore } from '../contexts/StoreContext';
import type { Design } from '../types/design';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

const MAX_DISPLAY_NAME_LENGTH = 255;

interface RenameDialogProps {
  design: Design;
  onClose: () => void;
}

export function RenameDialog({ design, onClose }: RenameDialogProps): ReactElement {
  const updateDesign = useLibraryStore((state) => state.updateDesign);
  const [text, setText] = useState(design.displayName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function saveName(): void {
    const displayName = text.trim();
    if (displayName === '') setErrorMessage('Enter a name.');
    else if (updateDesign(design.id, { displayName })) onClose();
    else setErrorMessage("Couldn't save this name.");
  }

  return (
    <Dialog
      title="Rename design"
      hasInput
      onDismiss={onClose}
      actions={[
        { label: 'Save', onPress: saveName },
        { label: 'Cancel', variant: 'plain', onPress: onClose },
      ]}
    >
      <TextField
        label="Name"
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setErrorMessage(null);
        }}
        onSubmitEditing={saveName}
        errorMessage={errorMessage}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
