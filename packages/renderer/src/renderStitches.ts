import type { SkSurface } from '@shopify/react-native-skia';

import { getRegionRectMm, hasIntersection, type Region } from './region';
import type { RenderSteps } from './renderQueue';
import { drawThread, type Chunk, type StitchMesh } from './stitchMesh';
import {
  beginRegion,
  drawRegionImage,
  readRegion,
  snapshotRegion,
  waitForGpu,
  type RegionImage,
} from './surface';

export interface StitchPass {
  mesh: StitchMesh;
  chunks: readonly Chunk[];
  threadHexes: readonly string[];
  region: Region;
}

/** From this resolution on, the shader's own edge antialiasing is enough. */
const DIRECT_PIXELS_PER_MM = 30;
/** Below this resolution, a directly drawn mesh shows moiré and darkens. */
const MIN_MESH_PIXELS_PER_MM = 8;
/** Bounds the GPU's backlog, so that no readback blocks for the duration of a whole design. */
const MAX_SUBMITTED_COMMAND_COUNT = 4096;

/** Draws the chunks in sewing order at the region's own resolution, one chunk per step. */
export function* drawChunks(
  surface: SkSurface,
  { mesh, chunks, threadHexes, region }: StitchPass,
  onChunkDrawn?: (drawnChunkCount: number) => void,
): RenderSteps<void> {
  const canvas = beginRegion(surface, region);
  const regionRect = getRegionRectMm(region);
  let submittedCommandCount = 0;
  for (let index = 0; index < chunks.length; index++) {
    const chunk = chunks[index];
    const vertices = mesh.getVertices(chunk);
    if (vertices !== null && hasIntersection(vertices.bounds(), regionRect)) {
      drawThread(canvas, vertices, threadHexes[chunk.blockIndex], region.pixelsPerMm);
      submittedCommandCount += chunk.endIndex - chunk.startIndex;
    }
    if (submittedCommandCount >= MAX_SUBMITTED_COMMAND_COUNT) {
      waitForGpu(surface);
      submittedCommandCount = 0;
    }
    onChunkDrawn?.(index + 1);
    yield;
  }
}

function getSupersamplingFactor(region: Region, surfaceSizePx: number): number {
  if (region.pixelsPerMm >= DIRECT_PIXELS_PER_MM) return 1;
  const preferredFactor = Math.ceil(MIN_MESH_PIXELS_PER_MM / region.pixelsPerMm);
  const singleTileFactor = Math.floor(surfaceSizePx / Math.max(region.widthPx, region.heightPx));
  return Math.max(2, Math.min(preferredFactor, singleTileFactor));
}

/** Covers `region`, which must fit the surface, with at most 2 × 2 tiles of a finer resolution. */
export function splitIntoTiles(region: Region, surfaceSizePx: number): Region[] {
  const factor = getSupersamplingFactor(region, surfaceSizePx);
  const tileSizePx = Math.floor(surfaceSizePx / factor);
  const tiles: Region[] = [];
  for (let topPx = 0; topPx < region.heightPx; topPx += tileSizePx) {
    for (let leftPx = 0; leftPx < region.widthPx; leftPx += tileSizePx) {
      tiles.push({
        leftMm: region.leftMm + leftPx / region.pixelsPerMm,
        topMm: region.topMm + topPx / region.pixelsPerMm,
        widthPx: factor * Math.min(tileSizePx, region.widthPx - leftPx),
        heightPx: factor * Math.min(tileSizePx, region.heightPx - topPx),
        pixelsPerMm: factor * region.pixelsPerMm,
      });
    }
  }
  return tiles;
}

/** Renders the chunks, supersampled, over `base` (the chunks before them) or over transparency. */
export function* renderStitches(
  surface: SkSurface,
  pass: StitchPass,
  base: RegionImage | null = null,
): RenderSteps<RegionImage> {
  const tiles: RegionImage[] = [];
  try {
    for (const region of splitIntoTiles(pass.region, surface.width())) {
      yield* drawChunks(surface, { ...pass, region });
      tiles.push(snapshotRegion(surface, region));
    }
    const canvas = beginRegion(surface, pass.region);
    if (base !== null) drawRegionImage(canvas, base);
    tiles.forEach((tile) => drawRegionImage(canvas, tile));
    return readRegion(surface, pass.region);
  } finally {
    tiles.forEach((tile) => tile.image.dispose());
  }
}
