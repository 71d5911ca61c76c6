import type { SizeMm } from '@tambour/pattern';

import type { Camera } from '../camera';
import { DESIGN_PADDING_MM, type Region } from '../region';

export interface Viewport {
  camera: Camera;
  widthPt: number;
  heightPt: number;
  pixelRatio: number;
}

/**
 * The visible part of the design, aligned with the screen's pixels; null when none is visible.
 * A viewport larger than the surface gets a lower resolution.
 */
export function createViewportRegion(
  { camera, widthPt, heightPt, pixelRatio }: Viewport,
  designSize: SizeMm,
  surfaceSizePx: number,
): Region | null {
  const pixelsPerPt = Math.min(pixelRatio, surfaceSizePx / Math.max(widthPt, heightPt));
  const getVisibleSpan = (centerPt: number, sizeMm: number, viewportSizePt: number) => {
    const halfSizePt = (sizeMm / 2 + DESIGN_PADDING_MM) * camera.scale;
    const startPx = Math.floor(Math.max(centerPt - halfSizePt, 0) * pixelsPerPt);
    const endPx = Math.round(Math.min(centerPt + halfSizePt, viewportSizePt) * pixelsPerPt);
    return { startMm: (startPx / pixelsPerPt - centerPt) / camera.scale, sizePx: endPx - startPx };
  };
  const horizontal = getVisibleSpan(camera.x, designSize.widthMm, widthPt);
  const vertical = getVisibleSpan(camera.y, designSize.heightMm, heightPt);
  if (horizontal.sizePx <= 0 || vertical.sizePx <= 0) return null;
  return {
    leftMm: horizontal.startMm,
    topMm: vertical.startMm,
    widthPx: horizontal.sizePx,
    heightPx: vertical.sizePx,
    pixelsPerMm: camera.scale * pixelsPerPt,
  };
}
