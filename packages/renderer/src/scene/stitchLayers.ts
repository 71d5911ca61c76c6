import { getSizeMm, type SizeMm, type StitchPattern } from '@tambour/pattern';

import type { Region } from '../region';
import { renderJumps } from '../renderJumps';
import { StitchMesh } from '../stitchMesh';
import { ImageLayer, type LayerImage, type LayerOwner } from './imageLayer';
import { renderPrefix } from './playbackKeyframes';
import { PlaybackOverview } from './playbackOverview';
import type { SceneFrame, SceneOptions } from './sceneFrame';
import { createViewportRegion } from './viewportRegion';

/** Below this resolution, the mipmapped overview is more accurate than the mesh. */
const MIN_VIEWPORT_PIXELS_PER_MM = 4;

/** The layers that depend on the camera or the playhead. A picture has none of them. */
export class StitchLayers {
  readonly mesh: StitchMesh;
  private readonly designSize: SizeMm;
  private readonly viewport: ImageLayer;
  private readonly jumps: ImageLayer;
  private playback: PlaybackOverview | null = null;

  constructor(
    private readonly owner: LayerOwner,
    pattern: StitchPattern,
  ) {
    this.mesh = new StitchMesh(pattern);
    this.designSize = getSizeMm(pattern.bounds);
    this.viewport = new ImageLayer(owner);
    this.jumps = new ImageLayer(owner);
  }

  get isRendering(): boolean {
    const layers = [this.viewport, this.jumps, this.playback?.layer];
    return layers.some((layer) => layer?.isRendering) || this.playback?.isSeeking === true;
  }

  /** Requests the images that are missing or outdated. */
  requestImages(options: SceneOptions, overviewRegion: Region): void {
    const surfaceSizePx = this.owner.queue.getSurface().width();
    const region = createViewportRegion(options.viewport, this.designSize, surfaceSizePx);
    this.updatePlayback(options);
    this.requestJumps(region, options);
    this.requestViewport(region, this.playback?.region ?? overviewRegion, options);
  }

  /** The parts of a frame that these layers add or replace. */
  getFrameLayers({ viewport, threadHexes }: SceneOptions): Partial<SceneFrame> {
    const { playback } = this;
    const viewportImage = this.viewport.current;
    if (playback === null) {
      const isComplete = viewportImage?.chunkCount === this.mesh.chunks.length;
      return {
        viewport: isComplete ? { cachedImage: viewportImage, tailPicture: null } : null,
        jumps: this.jumps.current,
      };
    }

    const recordTail = (image: LayerImage | null) =>
      playback.tail.recordPicture({
        startChunkIndex: image?.chunkCount ?? 0,
        playheadIndex: playback.playheadIndex,
        threadHexes,
        pixelsPerMm: viewport.camera.scale * viewport.pixelRatio,
      });
    const overviewImage = playback.layer.current;
    const viewportTail = viewportImage && recordTail(viewportImage);
    return {
      shadow: null,
      overview: { cachedImage: overviewImage, tailPicture: recordTail(overviewImage) },
      viewport: viewportImage &&
        viewportTail && { cachedImage: viewportImage, tailPicture: viewportTail },
      needlePosition: playback.getNeedlePosition(),
    };
  }

  /** Cancels every job before it disposes the mesh that they draw. */
  dispose(): void {
    this.viewport.clear();
    this.jumps.clear();
    this.playback?.dispose();
    this.mesh.dispose();
  }

  private updatePlayback({ playheadIndex, threadHexes }: SceneOptions): void {
    if (playheadIndex === null || this.playback?.threadHexes.join() !== threadHexes.join()) {
      this.playback?.dispose();
      this.playback = null;
    }
    if (playheadIndex === null) return;
    this.playback ??= new PlaybackOverview(this.owner, this.mesh, threadHexes, this.designSize);
    this.playback.movePlayhead(playheadIndex);
  }

  private requestJumps(region: Region | null, { jumpHex, viewport }: SceneOptions): void {
    if (region === null || jumpHex === null || this.playback !== null) return this.jumps.clear();
    const { pattern } = this.mesh;
    this.jumps.request({ key: JSON.stringify([region, jumpHex]), chunkCount: 0 }, (surface) =>
      renderJumps(surface, {
        pattern,
        region,
        lineHex: jumpHex,
        pointsPerMm: viewport.camera.scale,
      }),
    );
  }

  private requestViewport(
    region: Region | null,
    overviewRegion: Region,
    { threadHexes }: SceneOptions,
  ): void {
    const { mesh, viewport, playback } = this;
    const minPixelsPerMm = Math.min(MIN_VIEWPORT_PIXELS_PER_MM, overviewRegion.pixelsPerMm);
    if (region === null || region.pixelsPerMm < minPixelsPerMm) return viewport.clear();
    if (playback?.isSeeking) return viewport.cancel();

    const key = JSON.stringify([region, threadHexes]);
    const chunkCount = playback?.sewnChunkCount ?? mesh.chunks.length;
    viewport.request({ key, chunkCount }, (surface) => {
      const base = viewport.current?.key === key ? viewport.current : null;
      return renderPrefix(surface, { mesh, threadHexes, region }, chunkCount, base);
    });
  }
}
