import type { Point, SizeMm } from '@tambour/pattern';

import {
  convertPatternToDesign,
  createDesignRegion,
  getRegionRectMm,
  type Region,
} from '../region';
import type { StitchMesh } from '../stitchMesh';
import { ImageLayer, type LayerOwner } from './imageLayer';
import { PlaybackKeyframes } from './playbackKeyframes';
import { countSewnChunks, MAX_TAIL_LENGTH, PlaybackTail } from './playbackTail';

const MAX_PIXELS_PER_MM = 15;
/** A seek counts as finished when no other one follows within this time. */
const SEEK_TIMEOUT_MS = 150;

/** The partly sewn design, at half the surface's size so that its keyframes stay small. */
export class PlaybackOverview {
  readonly layer: ImageLayer;
  readonly region: Region;
  readonly tail: PlaybackTail;
  playheadIndex = 0;
  sewnChunkCount = 0;
  private readonly keyframes: PlaybackKeyframes;
  private seekTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly owner: LayerOwner,
    private readonly mesh: StitchMesh,
    readonly threadHexes: readonly string[],
    designSize: SizeMm,
  ) {
    const sizePx = owner.queue.getSurface().width() / 2;
    this.layer = new ImageLayer(owner);
    this.region = createDesignRegion(designSize, sizePx, MAX_PIXELS_PER_MM);
    this.tail = new PlaybackTail(mesh, getRegionRectMm(this.region));
    this.keyframes = new PlaybackKeyframes({ mesh, threadHexes, region: this.region });
  }

  /** True shortly after the playhead moved in a way that appending to an image cannot follow. */
  get isSeeking(): boolean {
    return this.seekTimer !== null;
  }

  movePlayhead(playheadIndex: number): void {
    const chunkCount = countSewnChunks(this.mesh.chunks, playheadIndex);
    if (chunkCount < this.sewnChunkCount || playheadIndex - this.playheadIndex > MAX_TAIL_LENGTH) {
      this.restartSeekTimer();
    }
    this.playheadIndex = playheadIndex;
    this.sewnChunkCount = chunkCount;
    this.layer.request({ key: 'playback', chunkCount }, (surface) =>
      this.keyframes.render(surface, chunkCount, this.layer.current),
    );
  }

  getNeedlePosition(): Point {
    const { x, y, bounds } = this.mesh.pattern;
    const index = Math.max(this.playheadIndex - 1, 0);
    return convertPatternToDesign({ x: x[index], y: y[index] }, bounds);
  }

  dispose(): void {
    if (this.seekTimer !== null) clearTimeout(this.seekTimer);
    this.layer.clear();
    this.keyframes.dispose();
    this.tail.dispose();
  }

  private restartSeekTimer(): void {
    if (this.seekTimer !== null) clearTimeout(this.seekTimer);
    this.seekTimer = setTimeout(() => {
      this.seekTimer = null;
      this.owner.onChange();
    }, SEEK_TIMEOUT_MS);
  }
}
