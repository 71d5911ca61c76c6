import {
  AlphaType,
  ClipOp,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';

import type { Region } from './region';

/** An image and the part of design space that it covers. */
export interface RegionImage {
  image: SkImage;
  region: Region;
}

const SURFACE_SIZE_PX = 2048;
const SINGLE_PIXEL_INFO = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Premul,
};

/** A GPU surface for `createRenderer`. */
export function createOffscreenSurface(): SkSurface {
  const surface = Skia.Surface.MakeOffscreen(SURFACE_SIZE_PX, SURFACE_SIZE_PX);
  if (surface === null) throw new Error(`MakeOffscreen returned null for ${SURFACE_SIZE_PX} px.`);
  return surface;
}

function getPixelRect({ widthPx, heightPx }: Region) {
  return { x: 0, y: 0, width: widthPx, height: heightPx };
}

/** Clears the surface's top left corner for `region`, and returns a canvas that draws in mm. */
export function beginRegion(surface: SkSurface, region: Region): SkCanvas {
  const canvas = surface.getCanvas();
  // Drops the clip and transform of the previous region, which may have been canceled.
  canvas.restoreToCount(1);
  canvas.save();
  canvas.clipRect(getPixelRect(region), ClipOp.Intersect, false);
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(region.pixelsPerMm, region.pixelsPerMm);
  canvas.translate(-region.leftMm, -region.topMm);
  return canvas;
}

/** Blocks until the GPU has executed the pending draws, by reading one pixel back. */
export function waitForGpu(surface: SkSurface): void {
  surface.flush();
  surface.getCanvas().readPixels(0, 0, SINGLE_PIXEL_INFO);
}

/** The result is a texture of this thread's GPU context: draw it only on the same surface. */
export function snapshotRegion(surface: SkSurface, region: Region): RegionImage {
  surface.flush();
  return { image: surface.makeImageSnapshot(getPixelRect(region)), region };
}

/** Copies the region to a raster image, which can be displayed or encoded. */
export function readRegion(surface: SkSurface, region: Region): RegionImage {
  const snapshot = snapshotRegion(surface, region).image;
  try {
    const image = snapshot.makeNonTextureImage();
    if (image === null) throw new Error('makeNonTextureImage returned null.');
    return { image, region };
  } finally {
    snapshot.dispose();
  }
}

/** Uses `drawImageOptions` because the native `drawImageRectOptions` disables mipmaps. */
export function drawRegionImage(canvas: SkCanvas, { image, region }: RegionImage): void {
  const paint = Skia.Paint();
  // Antialiased edges would leave seams between adjacent tiles.
  paint.setAntiAlias(false);
  canvas.save();
  canvas.translate(region.leftMm, region.topMm);
  canvas.scale(1 / region.pixelsPerMm, 1 / region.pixelsPerMm);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
  canvas.restore();
  paint.dispose();
}
