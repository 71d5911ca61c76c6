import type { SkSurface } from '@shopify/react-native-skia';

import type { RenderSteps } from '../renderQueue';
import { renderStitches, type StitchPass } from '../renderStitches';
import type { RegionImage } from '../surface';
import type { LayerImage } from './imageLayer';

type MeshPass = Omit<StitchPass, 'chunks'>;

const MAX_KEYFRAME_COUNT = 12;
const MIN_KEYFRAME_INTERVAL = 3;

/** Renders the first `chunkCount` chunks, appending to `base` when it holds a prefix of them. */
export function renderPrefix(
  surface: SkSurface,
  pass: MeshPass,
  chunkCount: number,
  base: (RegionImage & { chunkCount: number }) | null,
): RenderSteps<RegionImage> {
  const prefix = base !== null && base.chunkCount <= chunkCount ? base : null;
  const chunks = pass.mesh.chunks.slice(prefix?.chunkCount ?? 0, chunkCount);
  return renderStitches(surface, { ...pass, chunks }, prefix);
}

/** Images of the partly sewn design at regular chunk intervals, so that a seek redraws few chunks. */
export class PlaybackKeyframes {
  private readonly keyframes: (RegionImage & { chunkCount: number })[] = [];
  private readonly interval: number;

  constructor(readonly pass: MeshPass) {
    const interval = Math.ceil(pass.mesh.chunks.length / MAX_KEYFRAME_COUNT);
    this.interval = Math.max(interval, MIN_KEYFRAME_INTERVAL);
  }

  /** Starts from the nearest keyframe, or from `previous` when that is nearer. */
  *render(
    surface: SkSurface,
    chunkCount: number,
    previous: LayerImage | null,
  ): RenderSteps<RegionImage> {
    const { keyframes, interval, pass } = this;
    const keyframeCount = Math.floor(chunkCount / interval);
    const selectBase = (keyframeIndex: number, maxChunkCount: number) => {
      const keyframe = keyframes[keyframeIndex] ?? null;
      const isPreviousNearer =
        previous !== null &&
        previous.chunkCount <= maxChunkCount &&
        previous.chunkCount > (keyframe?.chunkCount ?? 0);
      return isPreviousNearer ? previous : keyframe;
    };

    while (keyframes.length < keyframeCount) {
      const keyframeChunkCount = (keyframes.length + 1) * interval;
      const base = selectBase(keyframes.length - 1, keyframeChunkCount);
      const keyframe = yield* renderPrefix(surface, pass, keyframeChunkCount, base);
      keyframes.push({ ...keyframe, chunkCount: keyframeChunkCount });
    }
    return yield* renderPrefix(
      surface,
      pass,
      chunkCount,
      selectBase(keyframeCount - 1, chunkCount),
    );
  }

  dispose(): void {
    this.keyframes.splice(0).forEach(({ image }) => image.dispose());
  }
}
