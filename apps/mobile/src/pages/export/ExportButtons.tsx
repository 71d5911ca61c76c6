import type { FileNameParts } from '@tambour/formats';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { spacing } from '../../theme/metrics';
import { isPlanRefused, type ExportPlan } from './exportPlan';
import type { ExportActions } from './useExportActions';

interface ExportButtonsProps {
  formatLabel: string;
  /** Null while the warnings for the current choices are being computed. */
  plan: ExportPlan | null;
  fileName: FileNameParts;
  isDamaged: boolean;
  actions: ExportActions;
}

export function ExportButtons({
  formatLabel,
  plan,
  fileName,
  isDamaged,
  actions,
}: ExportButtonsProps): ReactElement {
  const isRefused = plan !== null && isPlanRefused(plan);
  return (
    <View style={styles.buttons}>
      <Button
        label={isDamaged ? 'Export incomplete design' : `Export ${formatLabel}`}
        icon={Share}
        isDisabled={isRefused}
        isBusy={plan === null || actions.runningAction === 'share'}
        onPress={() => plan && actions.sharePlan(plan, fileName)}
        style={styles.button}
      />
      <Button
        label={`Save ${isDamaged ? 'incomplete design ' : ''}to folder or USB drive`}
        variant="plain"
        isDisabled={isRefused}
        isBusy={actions.runningAction === 'save'}
        onPress={() => plan && actions.savePlan(plan, fileName)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons stand side by side where both fit, which saves height in landscape.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1, flexBasis: 280 },
});
