import { CommandKind, getBoundsCenter, UNITS_PER_MM, type StitchPattern } from '@tambour/pattern';

import { writeQuad, type QuadBuffer } from './quadBuffer';
import { STITCH_QUAD } from './shaders/threadSource';

/** Knuth's multiplicative hash; its top 4 bits select one of 16 variants. */
const HASH_MULTIPLIER = 0x9e3779b1;
const VARIANT_SHIFT = 28;

/**
 * Writes one quad, in design space, for each stitch that ends at a command in
 * `[startIndex, endIndex)`, and returns their count. The range must not exceed `MAX_QUAD_COUNT`.
 */
export function writeStitchQuads(
  pattern: StitchPattern,
  startIndex: number,
  endIndex: number,
  { positions, textureCoordinates }: QuadBuffer,
): number {
  const { x, y, kinds } = pattern;
  const { x: centerX, y: centerY } = getBoundsCenter(pattern.bounds);
  const { stitch } = CommandKind;
  const { halfWidthMm, endPaddingMm, lengthStepMm, maxLengthStep, angleStepCount } = STITCH_QUAD;
  const { atan2, floor, imul, min, round, sqrt, PI } = Math;
  const mmPerUnit = 1 / UNITS_PER_MM;
  let quadCount = 0;

  for (let index = Math.max(startIndex, 1); index < endIndex; index++) {
    if (kinds[index] !== stitch || kinds[index - 1] !== stitch) continue;
    const deltaX = x[index] - x[index - 1];
    const deltaY = y[index] - y[index - 1];
    const length = sqrt(deltaX * deltaX + deltaY * deltaY);
    if (length === 0) continue;

    // The direction is flipped into [0, π), so shading does not depend on the sewing direction.
    const signedLength = deltaY < 0 || (deltaY === 0 && deltaX < 0) ? -length : length;
    const axisX = deltaX / signedLength;
    const axisY = deltaY / signedLength;
    const lengthMm = length * mmPerUnit;
    const middleX = (x[index] - deltaX / 2 - centerX) * mmPerUnit;
    const middleY = (y[index] - deltaY / 2 - centerY) * mmPerUnit;
    const extentX = axisX * (lengthMm / 2 + endPaddingMm);
    const extentY = axisY * (lengthMm / 2 + endPaddingMm);
    writeQuad(
      positions,
      quadCount,
      middleX - extentX,
      middleY - extentY,
      middleX + extentX,
      middleY + extentY,
      -axisY * halfWidthMm,
      axisX * halfWidthMm,
    );

    const lengthStep = min(round(lengthMm / lengthStepMm), maxLengthStep);
    const angleStep = min(floor((angleStepCount * atan2(axisY, axisX)) / PI), angleStepCount - 1);
    const variant = imul(imul(index, index), HASH_MULTIPLIER) >>> VARIANT_SHIFT;
    const cellX = 2 * lengthStep + 1;
    const cellY = 2 * (angleStep + angleStepCount * variant) + 1;
    writeQuad(textureCoordinates, quadCount, cellX - 0.5, cellY, cellX + 0.5, cellY, 0, 0.5);
    quadCount++;
  }
  return quadCount;
}
