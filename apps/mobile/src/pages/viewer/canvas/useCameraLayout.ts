import type { SizeMm } from '@tambour/pattern';
import type { CameraLayout } from '@tambour/renderer';
import { useMemo } from 'react';

export interface CanvasSize {
  width: number;
  height: number;
}

export interface CanvasInsets {
  top: number;
  bottom: number;
}

/** Memoized by value. `fitKey` changes with everything but the canvas's own size. */
export function useCameraLayout(
  { width, height }: CanvasSize,
  { top, bottom }: CanvasInsets,
  { widthMm, heightMm }: SizeMm,
  hoopSize: SizeMm | null,
): { layout: CameraLayout; fitKey: string } {
  const contentWidthMm = Math.max(widthMm, hoopSize?.widthMm ?? 0);
  const contentHeightMm = Math.max(heightMm, hoopSize?.heightMm ?? 0);
  return useMemo(
    () => ({
      layout: {
        visibleRect: { x: 0, y: top, width, height: Math.max(height - top - bottom, 0) },
        designSize: { widthMm, heightMm },
        contentSize: { widthMm: contentWidthMm, heightMm: contentHeightMm },
      },
      fitKey: [top, bottom, widthMm, heightMm, contentWidthMm, contentHeightMm].join(),
    }),
    [width, height, top, bottom, widthMm, heightMm, contentWidthMm, contentHeightMm],
  );
}
