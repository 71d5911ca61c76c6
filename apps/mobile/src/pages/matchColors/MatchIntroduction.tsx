import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ThreadSwatch } from '../../components/ThreadSwatch';
import { useSettings } from '../../contexts/StoreContext';
import { getThreadHex } from '../../designs/threadDisplay';
import { isMachineFunction } from '../../designs/threadEdits';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';
import type { DesignThread } from '../../types/design';

const MAX_SWATCH_COUNT = 6;

/** Shown while there is neither a list to search nor a match. */
export function MatchIntroduction({ threads }: { threads: readonly DesignThread[] }): ReactElement {
  const styles = useStyles();
  const { isMatchingOwnedThreads } = useSettings();
  const hexes = new Set(threads.filter((thread) => !isMachineFunction(thread)).map(getThreadHex));
  return (
    <EmptyState
      illustration={
        <View style={styles.swatches}>
          {[...hexes].slice(0, MAX_SWATCH_COUNT).map((hex) => (
            <ThreadSwatch key={hex} hex={hex} />
          ))}
        </View>
      }
      title={isMatchingOwnedThreads ? 'Sew with what you have' : 'Which thread do you use?'}
      description={
        isMatchingOwnedThreads
          ? 'Add the spools you own, and each color is matched to the closest one on your shelf.'
          : 'Choose one or more brand charts to find the closest spool for each color in this design.'
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatches: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
