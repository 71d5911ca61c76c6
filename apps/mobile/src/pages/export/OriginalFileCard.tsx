import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { Design } from '../../types/design';
import type { ExportActions } from './useExportActions';

interface OriginalFileCardProps {
  design: Design;
  actions: ExportActions;
}

export function OriginalFileCard({ design, actions }: OriginalFileCardProps): ReactElement {
  return (
    <Card>
      <ListRow
        title="Send original file"
        accessibilityLabel="Send original file"
        subtitle={`The ${design.formatId.toUpperCase()} file exactly as you opened it`}
        leading={<Icon icon={Send} color="accent" />}
        isDisabled={actions.runningAction === 'original'}
        onPress={() => actions.shareOriginal(design)}
      />
    </Card>
  );
}
