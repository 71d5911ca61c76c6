import { decodeImage } from '@tambour/renderer';
import { useEffect, useMemo, type ReactElement } from 'react';

import { ImageRect } from './ImageRect';
import { runAfterCanvasUpdate } from './runAfterCanvasUpdate';

interface PlaceholderLayerProps {
  /** A square image from `renderPng`. */
  pngBytes: Uint8Array;
  sideMm: number;
}

export function PlaceholderLayer({ pngBytes, sideMm }: PlaceholderLayerProps): ReactElement | null {
  // Not `useImage`, which never disposes an image that loads after the unmount.
  const image = useMemo(() => decodeImage(pngBytes), [pngBytes]);
  useEffect(() => () => runAfterCanvasUpdate(() => image?.dispose()), [image]);

  const rect = { x: -sideMm / 2, y: -sideMm / 2, width: sideMm, height: sideMm };
  return image && <ImageRect image={image} rect={rect} />;
}
