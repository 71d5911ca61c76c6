import type { ArchiveFile } from '@tambour/formats';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { radius } from '../../theme/metrics';
import type { ArchiveThumbnails } from './archiveThumbnails';

const THUMBNAIL_SIZE = 72;

interface ArchiveThumbnailProps {
  file: ArchiveFile;
  thumbnails: ArchiveThumbnails;
}

/** Requests its picture while it is mounted, so the rows that were scrolled past cost nothing. */
export function ArchiveThumbnail({ file, thumbnails }: ArchiveThumbnailProps): ReactElement {
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    thumbnails.loadThumbnail(file, signal).then(
      (loadedUri) => {
        if (!signal.aborted) setUri(loadedUri);
      },
      (error: unknown) => {
        if (!signal.aborted) console.warn(`Failed to render ${file.entry.fileName}.`, error);
      },
    );
    return () => controller.abort();
  }, [file, thumbnails]);

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: thumbnails.fabricHex }]}>
      {uri !== null && (
        <Image
          testID="archive-thumbnail"
          source={{ uri }}
          accessibilityIgnoresInvertColors
          style={styles.frame}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.control },
});
