import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../contexts/ServicesContext';
import { useImportStore, useLibraryStore } from '../../contexts/StoreContext';
import { useImportFiles } from '../../importing/useImportFiles';
import { DesignBrowser } from './DesignBrowser';
import { EmptyLibrary } from './EmptyLibrary';
import { ImportFailureDialog } from './ImportFailureDialog';
import { loadSampleFiles } from './loadSampleFiles';
import { useLibraryMenu } from './useLibraryMenu';

export function LibraryPage(): ReactElement {
  const services = useServices();
  const isEmpty = useLibraryStore((state) => state.designs.length === 0);
  const progress = useImportStore((state) => state.progress);
  const importFiles = useImportFiles();
  const importAction = useAsyncAction();
  const menuItems = useLibraryMenu();

  useEffect(
    () => services.subscribeToIncomingFiles((files) => void importFiles(files)),
    [services, importFiles],
  );

  const openFiles = (): void =>
    importAction.run(
      async () => importFiles(await services.pickFiles()),
      "Couldn't open the file picker. Try again.",
    );
  const openSamples = (): void =>
    importAction.run(
      async () => importFiles(await loadSampleFiles(services), { showsFirstDesign: true }),
      "Couldn't open the samples. Try again.",
    );

  const progressLabel =
    progress &&
    (progress.totalCount > 1
      ? `Opening ${progress.completedCount + 1} of ${progress.totalCount}…`
      : 'Opening…');

  return (
    <Screen
      title="Library"
      isRoot
      menuItems={menuItems}
      footer={
        <>
          <Button
            label={progressLabel ?? 'Open file'}
            icon={FolderOpen}
            isBusy={progress !== null}
            onPress={openFiles}
          />
          {isEmpty && <Button label="Try a sample design" variant="plain" onPress={openSamples} />}
        </>
      }
    >
      {isEmpty ? <EmptyLibrary /> : <DesignBrowser />}
      <ImportFailureDialog />
    </Screen>
  );
}
