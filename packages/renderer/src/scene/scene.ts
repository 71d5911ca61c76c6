import { renderDropShadow } from '../dropShadow';
import { createDesignRegion, type Region } from '../region';
import { renderPicture } from '../renderPicture';
import type { RenderJob, RenderQueue } from '../renderQueue';
import { getSourceSizeMm, type RenderSource } from '../renderSource';
import type { RegionImage } from '../surface';
import { DisposalQueue } from './disposalQueue';
import { ImageLayer, type LayerOwner } from './imageLayer';
import { renderOverview, type ProgressListener } from './renderOverview';
import {
  EMPTY_SCENE_FRAME,
  type SceneFrame,
  type SceneOptions,
  type SceneStatus,
} from './sceneFrame';
import { StitchLayers } from './stitchLayers';

const MAX_OVERVIEW_PIXELS_PER_MM = 32;

/** Keeps one design's cached images up to date, and publishes them as frames. */
export class Scene {
  private readonly overview: ImageLayer;
  private readonly shadow: ImageLayer;
  private readonly stitchLayers: StitchLayers | null;
  private readonly disposalQueue = new DisposalQueue();
  private options: SceneOptions | null = null;
  private frame = EMPTY_SCENE_FRAME;
  private isStopped = false;

  constructor(
    private readonly queue: RenderQueue,
    private readonly source: RenderSource,
    private readonly onFrame: (frame: SceneFrame) => void,
  ) {
    const owner: LayerOwner = {
      queue,
      deferDisposal: (image) => this.disposalQueue.add(image, this.frame.revision),
      onChange: () => this.refresh(),
      onError: (error) => this.reportFailure(error),
    };
    this.overview = new ImageLayer(owner);
    this.shadow = new ImageLayer(owner);
    this.stitchLayers = source.kind === 'stitches' ? new StitchLayers(owner, source.pattern) : null;
  }

  /** Nothing is rendered before the first call. */
  update(options: SceneOptions): void {
    this.options = options;
    this.refresh();
  }

  /** Disposes the objects that only frames older than `revision` reference. */
  releaseFramesBefore(revision: number): void {
    this.disposalQueue.disposeBefore(revision);
  }

  /** Cancels all jobs. The last frame stays drawable until `releaseFramesBefore(Infinity)`. */
  stop(): void {
    this.isStopped = true;
    this.overview.clear();
    this.shadow.clear();
    this.stitchLayers?.dispose();
  }

  private refresh(): void {
    const { options } = this;
    if (options === null || this.isStopped) return;
    try {
      const status = this.requestImages(options);
      this.publishFrame({
        status,
        progress: status === 'building' ? this.frame.progress : 1,
        shadow: this.shadow.current,
        overview: { cachedImage: this.overview.current, tailPicture: null },
        ...this.stitchLayers?.getFrameLayers(options),
      });
    } catch (error) {
      this.reportFailure(error);
    }
  }

  /** The other layers wait for the first complete overview. */
  private requestImages(options: SceneOptions): SceneStatus {
    const designSize = getSourceSizeMm(this.source);
    const surfaceSizePx = this.queue.getSurface().width();
    const region = createDesignRegion(designSize, surfaceSizePx, MAX_OVERVIEW_PIXELS_PER_MM);
    const chunkCount = this.stitchLayers?.mesh.chunks.length ?? 1;
    const key = options.threadHexes.join();
    this.overview.request({ key, chunkCount }, this.createOverviewJob(region, options));
    const overviewImage = this.overview.current;
    if (overviewImage?.chunkCount !== chunkCount) return 'building';

    this.shadow.request({ key: overviewImage.key, chunkCount }, (surface) =>
      renderDropShadow(surface, overviewImage, designSize),
    );
    this.stitchLayers?.requestImages(options, region);
    const layers = [this.overview, this.shadow, this.stitchLayers];
    return layers.some((layer) => layer?.isRendering) ? 'updating' : 'ready';
  }

  private createOverviewJob(region: Region, { threadHexes }: SceneOptions): RenderJob<RegionImage> {
    const { source, stitchLayers } = this;
    if (source.kind === 'picture') return (surface) => renderPicture(surface, source, region);
    const { mesh } = stitchLayers as StitchLayers;
    const showPartialImage: ProgressListener = (partialImage, progress) => {
      this.overview.replace({ ...partialImage, key: 'partial', chunkCount: 0 });
      this.publishFrame({ progress, overview: { cachedImage: partialImage, tailPicture: null } });
    };
    return (surface) =>
      renderOverview(
        surface,
        { mesh, chunks: mesh.chunks, threadHexes, region },
        this.frame.status === 'building' ? showPartialImage : null,
      );
  }

  private reportFailure(error: unknown): void {
    console.warn('The scene failed to render.', error);
    this.stop();
    this.publishFrame({ status: 'failed' });
  }

  private publishFrame(contents: Partial<SceneFrame>): void {
    const revision = this.frame.revision + 1;
    this.frame = { ...EMPTY_SCENE_FRAME, ...contents, revision };
    for (const picture of [this.frame.overview.tailPicture, this.frame.viewport?.tailPicture]) {
      if (picture) this.disposalQueue.add(picture, revision);
    }
    this.onFrame(this.frame);
  }
}
