import type { PatternThread } from '@tambour/pattern';

import type { StitchPath } from './runningStitch';
import type { Transform, Vector } from './vector';

export interface Shape {
  thread: PatternThread;
  path: StitchPath;
  /** A polygon inside which the stitches of all shapes behind this one are removed. */
  silhouette?: readonly Vector[];
}

export interface Design {
  name: string;
  /** In sewing order. Each thread is sewn once. */
  threads: readonly PatternThread[];
  /** From back to front. */
  shapes: readonly Shape[];
}

export function transformShapes(shapes: readonly Shape[], transform: Transform): Shape[] {
  return shapes.map(({ thread, path, silhouette }) => ({
    thread,
    path: path.map(transform),
    silhouette: silhouette?.map(transform),
  }));
}

/** `shapes` followed by their reflection in the y axis. */
export function addMirrorImage(shapes: readonly Shape[]): Shape[] {
  return [...shapes, ...transformShapes(shapes, ([x, y]) => [-x, y])];
}
