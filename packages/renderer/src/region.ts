import {
  getBoundsCenter,
  UNITS_PER_MM,
  type Bounds,
  type Point,
  type SizeMm,
} from '@tambour/pattern';

/**
 * A pixel grid over design space. Design space is in mm, with its origin at the center of the
 * stitch bounds and y pointing down.
 */
export interface Region {
  leftMm: number;
  topMm: number;
  widthPx: number;
  heightPx: number;
  pixelsPerMm: number;
}

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Thread width and drop shadow extend this far beyond the needle points. */
export const DESIGN_PADDING_MM = 2.5;

const SQUARE_MARGIN_FACTOR = 1.1;

export function convertPatternToDesign(point: Point, stitchBounds: Bounds): Point {
  const center = getBoundsCenter(stitchBounds);
  return { x: (point.x - center.x) / UNITS_PER_MM, y: (point.y - center.y) / UNITS_PER_MM };
}

export function getRegionRectMm({ leftMm, topMm, widthPx, heightPx, pixelsPerMm }: Region): Rect {
  return { x: leftMm, y: topMm, width: widthPx / pixelsPerMm, height: heightPx / pixelsPerMm };
}

export function hasIntersection(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function createCenteredRegion(
  widthPx: number,
  heightPx: number,
  pixelsPerMm: number,
): Region {
  const leftMm = -widthPx / pixelsPerMm / 2;
  const topMm = -heightPx / pixelsPerMm / 2;
  return { leftMm, topMm, widthPx, heightPx, pixelsPerMm };
}

/** The whole design with its padding, at the highest resolution within both limits. */
export function createDesignRegion(
  size: SizeMm,
  maxSizePx: number,
  maxPixelsPerMm = Infinity,
): Region {
  const widthMm = size.widthMm + 2 * DESIGN_PADDING_MM;
  const heightMm = size.heightMm + 2 * DESIGN_PADDING_MM;
  const pixelsPerMm = Math.min(maxSizePx / Math.max(widthMm, heightMm), maxPixelsPerMm);
  const convertToPx = (lengthMm: number) => Math.min(Math.ceil(lengthMm * pixelsPerMm), maxSizePx);
  return createCenteredRegion(convertToPx(widthMm), convertToPx(heightMm), pixelsPerMm);
}

/** Side of the square that `renderPng` shows: the design with a margin. */
export function getSquareSideMm({ widthMm, heightMm }: SizeMm): number {
  return Math.max(widthMm, heightMm) * SQUARE_MARGIN_FACTOR + 2 * DESIGN_PADDING_MM;
}
