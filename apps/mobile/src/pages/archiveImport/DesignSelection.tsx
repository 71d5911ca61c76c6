import type { ArchiveDesign } from '@tambour/formats';
import { formatQuantity } from '@tambour/pattern';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { PAGE_LIST_PROPS } from '../../components/screen/ScrollContent';
import { useServices } from '../../contexts/ServicesContext';
import { useRenderer, useSettingsStore } from '../../contexts/StoreContext';
import type { ArchiveSessionState } from '../../stores/archiveSession';
import { ArchiveDesignRow } from './ArchiveDesignRow';
import { createArchiveThumbnails } from './archiveThumbnails';
import { FormatDialog } from './FormatDialog';
import { SelectionHeader } from './SelectionHeader';
import { useDesignChoices } from './useDesignChoices';

export function DesignSelection({ session }: { session: ArchiveSessionState }): ReactElement {
  const renderer = useRenderer();
  const { temporaryFiles } = useServices();
  const fabricHex = useSettingsStore((state) => state.settings.defaultFabricHex);
  const [thumbnails] = useState(() => createArchiveThumbnails(renderer, temporaryFiles, fabricHex));
  const [dialogDesign, setDialogDesign] = useState<ArchiveDesign | null>(null);
  const { choices, selectedIds, selectOnly, toggleDesign, chooseFormat } =
    useDesignChoices(session);
  const selectedFiles = choices
    .filter(({ design }) => selectedIds.has(design.id))
    .map(({ file }) => file);
  const hasSelection = selectedFiles.length > 0;

  return (
    <Screen
      title="Choose designs"
      footer={
        <Button
          label={
            hasSelection ? `Add ${formatQuantity(selectedFiles.length, 'design')}` : 'Add designs'
          }
          isDisabled={!hasSelection}
          onPress={() => session.submitSelection(selectedFiles)}
        />
      }
    >
      <FlatList
        {...PAGE_LIST_PROPS}
        data={choices}
        extraData={selectedIds}
        keyExtractor={({ design }) => String(design.id)}
        initialNumToRender={8}
        windowSize={3}
        ListHeaderComponent={
          <SelectionHeader
            archiveName={session.archiveName}
            failures={session.failures}
            choices={choices}
            selectedCount={selectedFiles.length}
            onSelectOnly={selectOnly}
          />
        }
        renderItem={({ item }) => (
          <ArchiveDesignRow
            {...item}
            isSelected={selectedIds.has(item.design.id)}
            thumbnails={thumbnails}
            onToggle={toggleDesign}
            onChooseFormat={setDialogDesign}
          />
        )}
      />
      {dialogDesign && (
        <FormatDialog
          design={dialogDesign}
          chosenFile={choices[dialogDesign.id].file}
          onChoose={(formatId, appliesToAll) =>
            chooseFormat(appliesToAll ? session.designs : [dialogDesign], formatId)
          }
          onClose={() => setDialogDesign(null)}
        />
      )}
    </Screen>
  );
}
