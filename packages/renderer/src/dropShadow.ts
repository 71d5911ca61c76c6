import { Skia, type SkCanvas, type SkSurface } from '@shopify/react-native-skia';
import type { SizeMm } from '@tambour/pattern';

import { createDesignRegion } from './region';
import type { RenderSteps } from './renderQueue';
import { beginRegion, drawRegionImage, readRegion, type RegionImage } from './surface';

/** A soft shadow for the embroidery's thickness, and a tight one where it meets the fabric. */
const SHADOWS = [
  { offsetXMm: 0.22, offsetYMm: 0.36, sigmaMm: 0.55, color: 'rgba(20, 12, 6, 0.26)' },
  { offsetXMm: 0.07, offsetYMm: 0.12, sigmaMm: 0.16, color: 'rgba(20, 12, 6, 0.36)' },
];

const MAX_SHADOW_PIXELS_PER_MM = 12;

/** Draws the shadow of `design`, without the design itself, on a canvas in mm. */
export function drawDropShadow(canvas: SkCanvas, design: RegionImage): void {
  for (const { offsetXMm, offsetYMm, sigmaMm, color } of SHADOWS) {
    const filter = Skia.ImageFilter.MakeDropShadowOnly(
      offsetXMm,
      offsetYMm,
      sigmaMm,
      sigmaMm,
      Skia.Color(color),
    );
    const paint = Skia.Paint();
    paint.setImageFilter(filter);
    canvas.saveLayer(paint);
    drawRegionImage(canvas, design);
    canvas.restore();
    paint.dispose();
    filter.dispose();
  }
}

export function* renderDropShadow(
  surface: SkSurface,
  design: RegionImage,
  designSize: SizeMm,
): RenderSteps<RegionImage> {
  const region = createDesignRegion(designSize, surface.width(), MAX_SHADOW_PIXELS_PER_MM);
  drawDropShadow(beginRegion(surface, region), design);
  return readRegion(surface, region);
}
