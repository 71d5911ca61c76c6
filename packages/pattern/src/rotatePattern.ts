import type { SizeMm } from './bounds';
import type { StitchPattern } from './stitchPattern';

/** Clockwise, as the design is displayed. */
export type RotationDegrees = 0 | 90 | 180 | 270;

/** Rotates about the origin. Quarter turns only exchange and negate coordinates, so they are exact. */
export function rotatePattern(
  pattern: StitchPattern,
  rotationDegrees: RotationDegrees,
): StitchPattern {
  let rotated = pattern;
  for (let degrees = 0; degrees < rotationDegrees; degrees += 90) {
    rotated = rotateQuarterTurn(rotated);
  }
  return rotated;
}

export function rotateSize(size: SizeMm, rotationDegrees: RotationDegrees): SizeMm {
  const { widthMm, heightMm } = size;
  return rotationDegrees % 180 === 0
    ? { widthMm, heightMm }
    : { widthMm: heightMm, heightMm: widthMm };
}

export function addQuarterTurn(rotationDegrees: RotationDegrees): RotationDegrees {
  return ((rotationDegrees + 90) % 360) as RotationDegrees;
}

function rotateQuarterTurn(pattern: StitchPattern): StitchPattern {
  const { x, y, bounds } = pattern;
  const commandCount = x.length;
  const negatedY = new Float32Array(commandCount);
  // Subtraction from 0 avoids the -0 that unary negation produces.
  for (let index = 0; index < commandCount; index++) negatedY[index] = 0 - y[index];
  return {
    ...pattern,
    x: negatedY,
    y: x,
    bounds: { minX: 0 - bounds.maxY, maxX: 0 - bounds.minY, minY: bounds.minX, maxY: bounds.maxX },
  };
}
