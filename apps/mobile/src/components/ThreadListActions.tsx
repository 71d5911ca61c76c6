import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { useOwnedThreadStore } from '../contexts/StoreContext';
import { clearOverrides } from '../designs/threadEdits';
import { formatThreadList } from '../designs/threadListText';
import { useOpenDesign } from '../designs/useOpenDesign';
import { resolveThreadKeys } from '../designs/useOwnedThreads';
import { useSaveThreadsWithUndo } from '../designs/useSaveThreadsWithUndo';
import { spacing } from '../theme/metrics';
import { Button } from './Button';
import { useAsyncAction } from './useAsyncAction';

/** The actions below the open design's thread list. */
export function ThreadListActions(): ReactElement {
  const services = useServices();
  const { design, threads } = useOpenDesign();
  const ownedThreadKeys = useOwnedThreadStore((state) => state.ownedThreadKeys);
  const saveThreadsWithUndo = useSaveThreadsWithUndo();
  const shareAction = useAsyncAction();

  const shareThreadList = (): Promise<void> =>
    services.shareText(
      formatThreadList(design.displayName, threads, resolveThreadKeys(ownedThreadKeys)),
    );

  return (
    <View style={styles.actions}>
      <Button
        label="Share thread list"
        variant="secondary"
        icon={Share}
        onPress={() => shareAction.run(shareThreadList, "Couldn't share the list. Try again.")}
      />
      {threads.some(({ override }) => override !== null) && (
        <Button
          label="Reset to file colors"
          variant="plain"
          icon={RotateCcw}
          onPress={() => saveThreadsWithUndo(clearOverrides(threads), 'Colors reset.')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.xs } });
