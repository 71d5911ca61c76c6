import {
  getFormat,
  hasOwnColors,
  findMachine,
  parseFileName,
  type ArchiveDesign,
  type ArchiveFile,
  type FormatId,
} from '@tambour/formats';
import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useSettingsStore } from '../../contexts/StoreContext';

interface FormatDialogProps {
  design: ArchiveDesign;
  chosenFile: ArchiveFile;
  onChoose: (formatId: FormatId, appliesToAll: boolean) => void;
  onClose: () => void;
}

export function FormatDialog(props: FormatDialogProps): ReactElement {
  const { design, chosenFile, onClose } = props;
  const [appliesToAll, setAppliesToAll] = useState(false);
  const machineBrand = useSettingsStore((state) => state.settings.machineBrand);
  const machine = findMachine(machineBrand);

  return (
    <Dialog
      title="Choose a format"
      description={parseFileName(chosenFile.entry.fileName).baseName}
      onDismiss={onClose}
      actions={[{ label: 'Cancel', variant: 'plain', onPress: onClose }]}
    >
      <Card>
        <SwitchRow title="Use for all designs" isOn={appliesToAll} onChange={setAppliesToAll} />
      </Card>
      <Card>
        {design.files.map((file) => (
          <ListRow
            key={file.formatId}
            kind="radio"
            title={getFormat(file.formatId).label}
            subtitle={
              machine?.formatIds.includes(file.formatId)
                ? `${describeContent(file)} · Your machine reads it`
                : describeContent(file)
            }
            isChecked={file === chosenFile}
            onPress={() => {
              props.onChoose(file.formatId, appliesToAll);
              onClose();
            }}
          />
        ))}
      </Card>
    </Dialog>
  );
}

function describeContent(file: ArchiveFile): string {
  if (file.outcome === 'previewOnly') return 'Preview only';
  if (file.outcome === 'damaged') return 'May be damaged';
  if (file.sidecarThreads) return 'Colors from its color list';
  return hasOwnColors(file) ? 'With colors' : 'No colors';
}
