import type { RenderJob, RenderQueue } from '../renderQueue';
import type { RegionImage } from '../surface';
import type { SkiaObject } from './disposalQueue';

export interface LayerContent {
  /** Identifies everything that the pixels depend on, except `chunkCount`. */
  key: string;
  /** How many of the mesh's chunks the image holds. */
  chunkCount: number;
}

export type LayerImage = RegionImage & LayerContent;

export interface LayerOwner {
  queue: RenderQueue;
  /** Takes over an image that a published frame may still reference. */
  deferDisposal(image: SkiaObject): void;
  /** Called when the scene should request its images again and publish a frame. */
  onChange(): void;
  onError(error: unknown): void;
}

/** One cached image and the job that renders its replacement. */
export class ImageLayer {
  current: LayerImage | null = null;
  private pendingJob: { key: string; controller: AbortController } | null = null;

  constructor(private readonly owner: LayerOwner) {}

  get isRendering(): boolean {
    return this.pendingJob !== null;
  }

  /**
   * Starts `job` unless the layer already holds `content`. A pending job with the same key is left
   * to finish, so that a moving playhead cannot starve the layer.
   */
  request(content: LayerContent, job: RenderJob<RegionImage>): void {
    if (this.pendingJob?.key === content.key) return;
    this.cancel();
    if (this.current?.key === content.key && this.current.chunkCount === content.chunkCount) return;

    const controller = new AbortController();
    const { signal } = controller;
    this.pendingJob = { key: content.key, controller };
    this.owner.queue
      .enqueue(job, { priority: 'interactive', signal })
      .then((result) => {
        if (signal.aborted) return result.image.dispose();
        this.pendingJob = null;
        this.replace({ ...result, ...content });
        this.owner.onChange();
      })
      .catch((error: unknown) => {
        if (!signal.aborted) this.owner.onError(error);
      });
  }

  replace(image: LayerImage | null): void {
    if (this.current !== null) this.owner.deferDisposal(this.current.image);
    this.current = image;
  }

  cancel(): void {
    this.pendingJob?.controller.abort();
    this.pendingJob = null;
  }

  clear(): void {
    this.cancel();
    this.replace(null);
  }
}
