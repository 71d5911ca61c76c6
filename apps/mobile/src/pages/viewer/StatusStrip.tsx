import { formatSize } from '@tambour/pattern';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useSettings } from '../../contexts/StoreContext';
import { formatStitchCount } from '../../designs/designText';
import { hasAssumedColor } from '../../designs/threadDisplay';
import { useHoopFit, type HoopFit } from '../../designs/useHoopFit';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { spacing, WRAPPING_FILL } from '../../theme/metrics';

export function StatusStrip(): ReactElement {
  const { units } = useSettings();
  const { design, pattern, threads } = useOpenDesign();
  const hoopFit = useHoopFit();
  return (
    <View testID="status-strip" style={styles.strip}>
      <Text variant="captionStrong">{formatSize(design.size, units)}</Text>
      <Text variant="caption" color="textMuted" style={styles.stitchCount}>
        {formatStitchCount(design)}
      </Text>
      {hoopFit && <VerdictTag {...hoopFit} />}
      {pattern && threads.some(hasAssumedColor) && <Tag tone="neutral" label="Assumed colors" />}
    </View>
  );
}

function VerdictTag({ hoop, result }: HoopFit): ReactElement {
  if (result.verdict === 'fits')
    return <Tag tone="success" icon={Check} label={`Fits ${hoop.label}`} />;
  return result.verdict === 'exceeds' ? (
    <Tag tone="error" label="Too big" />
  ) : (
    <Tag tone="warning" label="Fit can't be confirmed" />
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  stitchCount: WRAPPING_FILL,
});
