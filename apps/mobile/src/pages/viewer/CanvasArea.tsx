import { formatQuantity, formatSize } from '@tambour/pattern';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../contexts/ServicesContext';
import { useOpenDesignStore, useSettings } from '../../contexts/StoreContext';
import { formatStitchCount } from '../../designs/designText';
import { useHoopFit } from '../../designs/useHoopFit';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { READABLE_COLUMN, spacing } from '../../theme/metrics';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { DesignCanvas } from './canvas/DesignCanvas';
import type { Playback } from './player/playbackStore';
import { useStoredThumbnail } from './useStoredThumbnail';
import { useVerdictHaptic } from './useVerdictHaptic';
import { ViewerBanners } from './ViewerBanners';

interface CanvasAreaProps {
  /** The height of the controls below the canvas, which a sheet covers first. */
  controlsHeight: number;
  playback: Playback | null;
}

/** The canvas with the banners above it. The design is fitted to the area that nothing covers. */
export function CanvasArea({ controlsHeight, playback }: CanvasAreaProps): ReactElement {
  const { playHapticTap } = useServices();
  const { units } = useSettings();
  const { design, threads, renderSource } = useOpenDesign();
  const showJumps = useOpenDesignStore((state) => state.showJumps);
  const markers = useOpenDesignStore((state) => state.markers);
  const sheetHeight = useOpenDesignStore((state) => state.sheetHeight);
  const [bannerHeight, setBannerHeight] = useState(0);

  const hoopFit = useHoopFit();
  const hoop = hoopFit?.hoop;
  const verdict = hoopFit?.result.verdict;
  const hoopOutline = useMemo(
    () => (hoop && verdict ? { ...hoop, verdict } : null),
    [hoop, verdict],
  );
  useVerdictHaptic(verdict);

  const overlapHeight = sheetHeight - controlsHeight - useSafeAreaInsets().bottom;
  // A sheet at the side covers the side panel, not the canvas.
  const coveredHeight = useWindowLayout().sidePanelWidth === null ? Math.max(0, overlapHeight) : 0;
  const insets = useMemo(
    () => ({ top: bannerHeight, bottom: coveredHeight }),
    [bannerHeight, coveredHeight],
  );
  const thumbnailPng = useStoredThumbnail(design);
  const summary = [
    design.displayName,
    formatSize(design.size, units),
    formatStitchCount(design),
    formatQuantity(threads.length, 'thread'),
  ];

  return (
    <View style={styles.area}>
      <DesignCanvas
        source={renderSource}
        fabricHex={design.fabricHex}
        hoopOutline={hoopOutline}
        showJumps={showJumps}
        markers={markers?.points ?? null}
        insets={insets}
        placeholderPng={thumbnailPng}
        playback={playback}
        accessibilityLabel={`Design preview: ${summary.join(', ')}`}
        onFit={playHapticTap}
      />
      <View
        onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
        style={styles.banners}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.bannerList}>
          <ViewerBanners />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  banners: { position: 'absolute', top: 0, left: 0, right: 0, maxHeight: '50%' },
  bannerList: {
    ...READABLE_COLUMN,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
});
