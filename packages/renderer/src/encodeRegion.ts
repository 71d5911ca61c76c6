import { ImageFormat, Skia, type SkCanvas, type SkSurface } from '@shopify/react-native-skia';

import { drawDropShadow } from './dropShadow';
import type { Region } from './region';
import { renderPicture } from './renderPicture';
import type { RenderSteps } from './renderQueue';
import type { RenderSource } from './renderSource';
import { renderStitches } from './renderStitches';
import { drawWithShader, getFabricUniforms } from './shaders/effects';
import { FABRIC_SOURCE } from './shaders/fabricSource';
import { StitchMesh } from './stitchMesh';
import { beginRegion, drawRegionImage, readRegion, type RegionImage } from './surface';

const JPEG_QUALITY = 90;

function drawFabric(canvas: SkCanvas, fabricHex: string, pixelsPerMm: number): void {
  const { fabricColor, isTwill } = getFabricUniforms(fabricHex);
  drawWithShader(FABRIC_SOURCE, [...fabricColor, pixelsPerMm, isTwill], (paint) =>
    canvas.drawPaint(paint),
  );
}

function* renderDesign(
  surface: SkSurface,
  source: RenderSource,
  region: Region,
): RenderSteps<RegionImage> {
  if (source.kind === 'picture') return yield* renderPicture(surface, source, region);
  const mesh = new StitchMesh(source.pattern);
  try {
    const { threadHexes } = source;
    return yield* renderStitches(surface, { mesh, chunks: mesh.chunks, threadHexes, region });
  } finally {
    mesh.dispose();
  }
}

/** Encodes the fabric, the drop shadow and the design. A null layer is left out; a JPEG lies on white. */
export function* encodeRegion(
  surface: SkSurface,
  region: Region,
  source: RenderSource | null,
  fabricHex: string | null,
  format: ImageFormat = ImageFormat.PNG,
): RenderSteps<Uint8Array> {
  const design = source && (yield* renderDesign(surface, source, region));
  let result: RegionImage | undefined;
  try {
    const canvas = beginRegion(surface, region);
    if (format === ImageFormat.JPEG) canvas.clear(Skia.Color('white'));
    if (fabricHex !== null) drawFabric(canvas, fabricHex, region.pixelsPerMm);
    if (design !== null) {
      drawDropShadow(canvas, design);
      drawRegionImage(canvas, design);
    }
    result = readRegion(surface, region);
    yield;
    return result.image.encodeToBytes(format, format === ImageFormat.JPEG ? JPEG_QUALITY : 100);
  } finally {
    design?.image.dispose();
    result?.image.dispose();
  }
}
