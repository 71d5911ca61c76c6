import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import type { StitchFinding } from './stitchFindings';

interface FindingRowProps {
  finding: StitchFinding;
  onShow: () => void;
}

export function FindingRow({ finding, onShow }: FindingRowProps): ReactElement {
  const { count, title, advice } = finding;
  if (count === 0) {
    return <ListRow title={title} leading={<Icon icon={CircleCheck} color="success" />} />;
  }
  return (
    <View style={styles.row}>
      <Icon icon={Eye} color="warning" />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {advice}
        </Text>
        <Touchable
          aria-label={`Show on design: ${title}`}
          onPress={() => onShow()}
          style={styles.action}
        >
          <Text variant="bodyStrong" color="accent">
            Show on design
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  text: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
