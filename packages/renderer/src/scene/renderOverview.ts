import type { SkSurface } from '@shopify/react-native-skia';

import type { RenderSteps } from '../renderQueue';
import { drawChunks, type StitchPass } from '../renderStitches';
import { readRegion, type RegionImage } from '../surface';

/** Receives the partly drawn overview, which it then owns, and the fraction that is drawn. */
export type ProgressListener = (partialImage: RegionImage, progress: number) => void;

const PROGRESS_INTERVAL_MS = 300;

/** Draws the mesh without supersampling; the canvas samples the result with mipmaps. */
export function* renderOverview(
  surface: SkSurface,
  pass: StitchPass,
  onProgress: ProgressListener | null,
): RenderSteps<RegionImage> {
  let lastProgressTimeMs = Date.now();
  yield* drawChunks(surface, pass, (drawnChunkCount) => {
    const progress = drawnChunkCount / pass.chunks.length;
    const isDue = Date.now() - lastProgressTimeMs >= PROGRESS_INTERVAL_MS;
    if (onProgress === null || !isDue || progress === 1) return;
    onProgress(readRegion(surface, pass.region), progress);
    lastProgressTimeMs = Date.now();
  });
  return readRegion(surface, pass.region);
}
