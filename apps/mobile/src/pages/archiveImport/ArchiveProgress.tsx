import { formatCount } from '@tambour/pattern';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { Text } from '../../components/Text';
import type { ArchiveSessionState } from '../../stores/archiveSession';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/metrics';

export function ArchiveProgress({ session }: { session: ArchiveSessionState }): ReactElement {
  const styles = useStyles();
  const { completedCount, totalCount } = session.progress;
  const isScanning = session.phase === 'scanning';
  const title = isScanning ? 'Looking for designs…' : 'Adding to your Library…';
  const countText = `${formatCount(completedCount + 1)} of ${formatCount(totalCount)}`;
  const percent = (100 * completedCount) / Math.max(totalCount, 1);

  return (
    <Screen
      title="Open ZIP"
      footer={<Button label="Cancel" variant="secondary" onPress={session.cancel} />}
    >
      <ScrollContent>
        <EmptyState icon={FileArchive} title={title} description={session.archiveName}>
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            style={styles.track}
          >
            <View style={[styles.fill, { width: `${percent}%` }]} />
          </View>
          <Text variant="caption" color="textMuted" isCentered isTabular>
            {totalCount === 0 ? 'Unzipping' : `${isScanning ? 'File' : 'Design'} ${countText}`}
          </Text>
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: spacing.sm,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
