import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Spinner } from '../../components/Spinner';
import { useOpenDesignStore } from '../../contexts/StoreContext';
import { useDeleteDesign } from '../../designs/useDeleteDesign';
import { useGoBack } from '../../navigation/useGoBack';
import type { Design } from '../../types/design';

/** The Viewer while its stitch cache is being read, and when the design cannot be loaded. */
export function PendingViewer({ design }: { design: Design }): ReactElement {
  const hasLoadFailed = useOpenDesignStore((state) => state.hasLoadFailed);
  const deleteDesign = useDeleteDesign();
  const goBack = useGoBack();

  function deleteAndGoBack(): void {
    if (deleteDesign(design.id)) goBack();
  }

  return (
    <Screen title={design.displayName}>
      {hasLoadFailed ? (
        <ScrollContent>
          <EmptyState
            icon={FileX}
            title="This design's file is missing"
            description="Tambour's copy can no longer be read. Open the original file again to restore it with its fabric, hoop and threads."
          >
            <Button label="Delete from Library" variant="destructive" onPress={deleteAndGoBack} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <Spinner label="Opening the design…" />
      )}
    </Screen>
  );
}
