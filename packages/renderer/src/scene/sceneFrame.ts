import type { SkPicture } from '@shopify/react-native-skia';
import type { Point } from '@tambour/pattern';

import type { RegionImage } from '../surface';
import type { Viewport } from './viewportRegion';

export interface SceneOptions {
  /** One per color block, compared by value; empty for a picture. */
  threadHexes: readonly string[];
  /** The camera at rest. It is not updated during a gesture. */
  viewport: Viewport;
  /** Color of the jump lines; null hides them. */
  jumpHex: string | null;
  /** During playback, the commands before this one are sewn; otherwise null. */
  playheadIndex: number | null;
}

export interface StitchLayerFrame {
  cachedImage: RegionImage | null;
  /** During playback, the stitches between the cached image and the playhead. */
  tailPicture: SkPicture | null;
}

/** `building`: no complete overview exists yet. `updating`: some image is being replaced. */
export type SceneStatus = 'building' | 'updating' | 'ready' | 'failed';

/** What a canvas draws, from bottom to top, in design space. */
export interface SceneFrame {
  /** Pass it to `Scene.releaseFramesBefore` once this frame is on screen. */
  revision: number;
  status: SceneStatus;
  /** Fraction of the first overview that is drawn. */
  progress: number;
  shadow: RegionImage | null;
  /** The whole design. It must be clipped out of the viewport image's region. */
  overview: StitchLayerFrame;
  /** The part of the design that was visible when the camera last settled, at full sharpness. */
  viewport: (StitchLayerFrame & { cachedImage: RegionImage }) | null;
  jumps: RegionImage | null;
  /** During playback, the last needle point. */
  needlePosition: Point | null;
}

export const EMPTY_SCENE_FRAME: SceneFrame = {
  revision: 0,
  status: 'building',
  progress: 0,
  shadow: null,
  overview: { cachedImage: null, tailPicture: null },
  viewport: null,
  jumps: null,
  needlePosition: null,
};
