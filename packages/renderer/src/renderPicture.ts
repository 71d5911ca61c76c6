import { ClipOp, Skia, type SkCanvas, type SkSurface } from '@shopify/react-native-skia';

import { decodeImage } from './decodeImage';
import type { Region } from './region';
import type { RenderSteps } from './renderQueue';
import type { PictureSource } from './renderSource';
import { beginRegion, readRegion, type RegionImage } from './surface';

/** The picture's opaque background is cropped this far outside the design. */
const CROP_MARGIN_MM = 0.5;
/** B and C of the Mitchell filter, which enlarges a small picture without visible pixels. */
const MITCHELL_COEFFICIENT = 1 / 3;

/** The design is centered in the picture, and its longer side fills it. */
function drawPicture(canvas: SkCanvas, source: PictureSource, imageBytes: Uint8Array): void {
  const image = decodeImage(imageBytes);
  if (image === null) throw new Error('imageBytes is not a decodable image.');

  const width = source.widthMm + 2 * CROP_MARGIN_MM;
  const height = source.heightMm + 2 * CROP_MARGIN_MM;
  const mmPerPixel =
    Math.max(source.widthMm, source.heightMm) / Math.max(image.width(), image.height());
  const paint = Skia.Paint();
  canvas.rotate(source.rotationDegrees, 0, 0);
  canvas.clipRect({ x: -width / 2, y: -height / 2, width, height }, ClipOp.Intersect, true);
  canvas.scale(mmPerPixel, mmPerPixel);
  canvas.translate(-image.width() / 2, -image.height() / 2);
  canvas.drawImageCubic(image, 0, 0, MITCHELL_COEFFICIENT, MITCHELL_COEFFICIENT, paint);
  paint.dispose();
  image.dispose();
}

export function* renderPicture(
  surface: SkSurface,
  source: PictureSource,
  region: Region,
): RenderSteps<RegionImage> {
  const canvas = beginRegion(surface, region);
  if (source.imageBytes !== null) drawPicture(canvas, source, source.imageBytes);
  return readRegion(surface, region);
}
