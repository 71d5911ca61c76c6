import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { drawRegionImage, type RegionImage } from './surface';

/** A soft shadow for the embroidery's thickness, and a tight one where it meets the fabric. */
const SHADOWS = [
  { offsetXMm: 0.22, offsetYMm: 0.36, sigmaMm: 0.55, color: 'rgba(20, 12, 6, 0.26)' },
  { offsetXMm: 0.07, offsetYMm: 0.12, sigmaMm: 0.16, color: 'rgba(20, 12, 6, 0.36)' },
];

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
