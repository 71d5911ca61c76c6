import { useIsFocused } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoreContext';
import { useTheme } from '../contexts/ThemeContext';
import { hasCurrentThumbnail } from '../storage/thumbnails';
import { radius } from '../theme/metrics';
import type { Design } from '../types/design';
import { Icon } from './Icon';

interface DesignThumbnailProps {
  design: Design;
  size: DimensionValue;
}

/** Shows the stored thumbnail, and requests a new one when it is outdated, missing or corrupt. */
export function DesignThumbnail({ design, size }: DesignThumbnailProps): ReactElement {
  const { documents } = useServices();
  const { thumbnailQueue } = useStores();
  const { colors } = useTheme();
  // Only the first failure is recorded, so a file that can never be decoded is rebuilt once, not in a loop.
  const [corruptPath, setCorruptPath] = useState<string | null>(null);
  const { id: designId, thumbnailPath, appearanceRevision } = design;
  const hasFailed = design.parseState === 'failed';
  const isOutdated = !hasFailed && (!hasCurrentThumbnail(design) || thumbnailPath === corruptPath);
  // A rebuild costs as much as opening the design, so the edits made in a page above share one.
  const isFocused = useIsFocused();
  const needsBuild = isOutdated && (isFocused || thumbnailPath === null);

  useEffect(() => {
    if (!needsBuild) return;
    const controller = new AbortController();
    thumbnailQueue.requestThumbnail({ designId, corruptPath, signal: controller.signal });
    return () => controller.abort();
  }, [thumbnailQueue, designId, appearanceRevision, corruptPath, needsBuild]);

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, backgroundColor: hasFailed ? colors.surfacePressed : design.fabricHex },
      ]}
    >
      {hasFailed && <Icon icon={FileX} color="textMuted" size={28} />}
      {!hasFailed && thumbnailPath !== null && (
        <Image
          testID="design-thumbnail"
          source={{ uri: documents.getUri(thumbnailPath) }}
          onError={() => setCorruptPath((firstPath) => firstPath ?? thumbnailPath)}
          accessibilityIgnoresInvertColors
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  image: { width: '100%', height: '100%' },
});
