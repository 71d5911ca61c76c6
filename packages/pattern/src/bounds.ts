import { UNITS_PER_MM, type Bounds } from './stitchPattern';

export interface SizeMm {
  widthMm: number;
  heightMm: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Width and height, rounded half-up to 0.1 mm. */
export function getSizeMm(bounds: Bounds): SizeMm {
  return {
    widthMm: Math.round(bounds.maxX - bounds.minX) / UNITS_PER_MM,
    heightMm: Math.round(bounds.maxY - bounds.minY) / UNITS_PER_MM,
  };
}

export function getBoundsCenter(bounds: Bounds): Point {
  return { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
}
