import { getFormat } from '@tambour/formats';
import {
  estimateSewing,
  formatCount,
  formatDuration,
  formatSize,
  formatThreadLength,
} from '@tambour/pattern';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { DesignThumbnail } from '../../components/DesignThumbnail';
import { Text } from '../../components/Text';
import { useSettings } from '../../contexts/StoreContext';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { spacing } from '../../theme/metrics';
import { formatByteSize } from './formatByteSize';

const THUMBNAIL_SIZE = 72;
/** Below this window width, at the normal text size, the figures stand in two columns. */
const MIN_SINGLE_ROW_WIDTH = 375;

/** The size, counts and estimates. A preview-only design shows only what its file declares. */
export function SummaryCard(): ReactElement {
  const { units } = useSettings();
  const { design, pattern, threads } = useOpenDesign();
  const estimate = useMemo(() => pattern && estimateSewing(pattern), [pattern]);
  const areColorChangesKnown = pattern !== null || !threads[0].source.isAssumed;

  return (
    <Card>
      <View style={styles.header}>
        <DesignThumbnail design={design} size={THUMBNAIL_SIZE} />
        <View style={styles.headerText}>
          <Text variant="title">{formatSize(design.size, units)}</Text>
          <Text variant="caption" color="textMuted">
            {getFormat(design.formatId).label} · {formatByteSize(design.byteSize)}
          </Text>
        </View>
      </View>
      <FigureRow>
        <Figure
          label={pattern ? 'Stitches' : 'Stitches (includes jumps)'}
          value={formatCount(design.stitchCount)}
        />
        {pattern && (
          <Figure
            label={design.jumpCount === 1 ? 'Jump' : 'Jumps'}
            value={formatCount(design.jumpCount)}
          />
        )}
        {pattern && (
          <Figure
            label={design.trimCount === 1 ? 'Trim' : 'Trims'}
            value={formatCount(design.trimCount)}
          />
        )}
        {areColorChangesKnown && (
          <Figure
            label={design.colorChangeCount === 1 ? 'Color change' : 'Color changes'}
            value={formatCount(design.colorChangeCount)}
          />
        )}
      </FigureRow>
      {estimate && (
        <FigureRow>
          <Figure label="Sewing time" value={formatDuration(estimate.durationMinutes)} />
          <Figure label="Top thread" value={formatThreadLength(estimate.topThreadMeters, units)} />
          <Figure
            label="Bobbin thread"
            value={formatThreadLength(estimate.bobbinThreadMeters, units)}
          />
        </FigureRow>
      )}
    </Card>
  );
}

/** The padding is outside the row, because Yoga resolves a percent minWidth against the row's parent. */
function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.figureArea}>
      <View style={styles.figures}>{children}</View>
    </View>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.figure, isNarrow && styles.halfRow]}
    >
      <Text variant="figure">{value}</Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  headerText: { flex: 1 },
  figureArea: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  figure: { maxWidth: '100%' },
  halfRow: { minWidth: '46%' },
});
