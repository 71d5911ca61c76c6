import { ImageFormat, type SkSurface } from '@shopify/react-native-skia';
import type { SizeMm } from '@tambour/pattern';

import {
  createCenteredRegion,
  createDesignRegion,
  getRegionRectMm,
  getSquareSideMm,
} from './region';
import { encodeRegion } from './encodeRegion';
import { RenderQueue, type RenderJobOptions } from './renderQueue';
import { getSourceSizeMm, type RenderSource } from './renderSource';
import { Scene } from './scene/scene';
import type { SceneFrame } from './scene/sceneFrame';

export interface PngRequest extends RenderJobOptions {
  source: RenderSource;
  /** Null leaves the background transparent. */
  fabricHex: string | null;
  /** Clamped to the surface's size. */
  sizePx: number;
}

/** The image covers exactly `widthMm` × `heightMm`, which includes padding around the design. */
export interface BoundsJpeg extends SizeMm {
  jpegBytes: Uint8Array;
}

/** Each promise rejects with an error named `AbortError` when its `signal` aborts. */
export interface Renderer {
  /** A square image of the design, centered with a margin. */
  renderPng(request: PngRequest): Promise<Uint8Array>;
  /**
   * The design on white, at the highest resolution, centered on the stitch bounds. It is a JPEG
   * because a PDF embeds one without decoding it.
   */
  renderBoundsJpeg(request: { source: RenderSource; signal?: AbortSignal }): Promise<BoundsJpeg>;
  /** A square swatch, enlarged enough to show the weave. */
  renderFabricPng(request: { fabricHex: string; sizePx: number }): Promise<Uint8Array>;
  /** The cached images behind an interactive canvas. The caller stops the scene. */
  createScene(source: RenderSource, onFrame: (frame: SceneFrame) => void): Scene;
}

const SWATCH_SIDE_MM = 14;

function createSquareRegion(surface: SkSurface, sizePx: number, sideMm: number) {
  const sidePx = Math.min(Math.round(sizePx), surface.width());
  return createCenteredRegion(sidePx, sidePx, sidePx / sideMm);
}

/** `createSurface` is called by the first job, and its square surface serves every later one. */
export function createRenderer(createSurface: () => SkSurface): Renderer {
  const queue = new RenderQueue(createSurface);

  return {
    renderPng: ({ source, fabricHex, sizePx, ...options }) =>
      queue.enqueue((surface) => {
        const sideMm = getSquareSideMm(getSourceSizeMm(source));
        const region = createSquareRegion(surface, sizePx, sideMm);
        return encodeRegion(surface, region, source, fabricHex);
      }, options),

    renderBoundsJpeg: ({ source, signal }) =>
      queue.enqueue(
        function* (surface) {
          const region = createDesignRegion(getSourceSizeMm(source), surface.width());
          const { width: widthMm, height: heightMm } = getRegionRectMm(region);
          const jpegBytes = yield* encodeRegion(surface, region, source, null, ImageFormat.JPEG);
          return { jpegBytes, widthMm, heightMm };
        },
        { priority: 'interactive', signal },
      ),

    renderFabricPng: ({ fabricHex, sizePx }) =>
      queue.enqueue(
        (surface) => {
          const region = createSquareRegion(surface, sizePx, SWATCH_SIDE_MM);
          return encodeRegion(surface, region, null, fabricHex);
        },
        { priority: 'interactive' },
      ),

    createScene: (source, onFrame) => new Scene(queue, source, onFrame),
  };
}
