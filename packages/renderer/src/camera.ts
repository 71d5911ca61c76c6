// Gestures call these functions on the UI thread. Each one needs the 'worklet' directive, and must
// be declared above its callers because worklets are not hoisted.
import type { Point, SizeMm } from '@tambour/pattern';

import type { Rect } from './region';

/** Maps design space to the screen: `screen = design * scale + (x, y)`, in points. */
export interface Camera {
  x: number;
  y: number;
  /** Points per mm. */
  scale: number;
}

export interface CameraLayout {
  /** The part of the canvas that nothing covers, in points. */
  visibleRect: Rect;
  designSize: SizeMm;
  /** What zoom 1 shows: the design and its hoop. */
  contentSize: SizeMm;
}

const MIN_ZOOM = 0.1;
const MAX_ZOOM = 40;
const FIT_MARGIN_PT = 24;
/** Keeps the fit scale finite and positive for a single stitch or a fully covered canvas. */
const MIN_CONTENT_SIZE_MM = 10;
const MIN_FIT_SIZE_PT = 48;
/** This much of the design stays visible on each axis. */
const MIN_OVERLAP_PT = 80;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

function getAxisFitScale(visibleSizePt: number, contentSizeMm: number): number {
  'worklet';
  const availableSizePt = Math.max(visibleSizePt - 2 * FIT_MARGIN_PT, MIN_FIT_SIZE_PT);
  return availableSizePt / Math.max(contentSizeMm, MIN_CONTENT_SIZE_MM);
}

function clampAxis(
  centerPt: number,
  designSizePt: number,
  startPt: number,
  sizePt: number,
): number {
  'worklet';
  const overlapPt = Math.min(MIN_OVERLAP_PT, designSizePt + FIT_MARGIN_PT, sizePt / 2);
  const overhangPt = designSizePt / 2 - overlapPt;
  return clamp(centerPt, startPt - overhangPt, startPt + sizePt + overhangPt);
}

export function getFitCamera({ visibleRect, contentSize }: CameraLayout): Camera {
  'worklet';
  return {
    x: visibleRect.x + visibleRect.width / 2,
    y: visibleRect.y + visibleRect.height / 2,
    scale: Math.min(
      getAxisFitScale(visibleRect.width, contentSize.widthMm),
      getAxisFitScale(visibleRect.height, contentSize.heightMm),
    ),
  };
}

export function convertScreenToDesign(camera: Camera, screenPoint: Point): Point {
  'worklet';
  return {
    x: (screenPoint.x - camera.x) / camera.scale,
    y: (screenPoint.y - camera.y) / camera.scale,
  };
}

/** Moves by `deltaPt`, as far as keeps part of the design visible. */
export function panCamera(camera: Camera, deltaPt: Point, layout: CameraLayout): Camera {
  'worklet';
  const { visibleRect: rect, designSize } = layout;
  const { scale } = camera;
  return {
    x: clampAxis(camera.x + deltaPt.x, designSize.widthMm * scale, rect.x, rect.width),
    y: clampAxis(camera.y + deltaPt.y, designSize.heightMm * scale, rect.y, rect.height),
    scale,
  };
}

/** Limits `requestedScale` to the zoom range, and shows `anchorMm` at `focalPointPt`. */
export function zoomCamera(
  requestedScale: number,
  anchorMm: Point,
  focalPointPt: Point,
  layout: CameraLayout,
): Camera {
  'worklet';
  const fitScale = getFitCamera(layout).scale;
  const scale = clamp(requestedScale, MIN_ZOOM * fitScale, MAX_ZOOM * fitScale);
  return panCamera({ x: -anchorMm.x * scale, y: -anchorMm.y * scale, scale }, focalPointPt, layout);
}
