import { useImage } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';

import { ImageRect } from './ImageRect';
import { runAfterCanvasUpdate } from './runAfterCanvasUpdate';

interface PlaceholderLayerProps {
  /** A square image from `renderPng`. */
  uri: string;
  sideMm: number;
}

export function PlaceholderLayer({ uri, sideMm }: PlaceholderLayerProps): ReactElement | null {
  const image = useImage(uri);
  useEffect(() => () => runAfterCanvasUpdate(() => image?.dispose()), [image]);

  const rect = { x: -sideMm / 2, y: -sideMm / 2, width: sideMm, height: sideMm };
  return image && <ImageRect image={image} rect={rect} />;
}
