import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { describePreviewOnly } from '../../designs/designText';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { useExportActions } from './useExportActions';

export function PreviewOnlyExport(): ReactElement {
  const { design } = useOpenDesign();
  const actions = useExportActions();
  return (
    <Screen
      title="Export"
      footer={
        <Button
          label="Send original file"
          icon={Share}
          isBusy={actions.runningAction !== null}
          onPress={() => actions.shareOriginal(design)}
        />
      }
    >
      <ScrollContent>
        <EmptyState
          icon={Lock}
          title="This design can't be converted"
          description={describePreviewOnly(design)}
        />
      </ScrollContent>
    </Screen>
  );
}
