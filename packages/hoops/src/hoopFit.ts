import { UNITS_PER_MM, type StitchPattern } from '@tambour/pattern';

import {
  convertMmToTenths,
  createFitOutline,
  type FitOutline,
  type FoldedPoint,
} from './fitOutline';
import type { Hoop } from './hoop';

/** `unconfirmed`: the needle points are unknown, and the size alone does not decide. */
export type HoopFitVerdict = 'fits' | 'exceeds' | 'unconfirmed';

export interface HoopFitResult {
  verdict: HoopFitVerdict;
  /** How much the hoop must grow, rounded up to 0.1 mm. Both are 0 unless `verdict` is `exceeds`. */
  excessWidthMm: number;
  excessHeightMm: number;
}

/** To check one pattern against several hoops, create its outline once and use `checkOutlineFit`. */
export function checkHoopFit(pattern: StitchPattern, hoop: Hoop): HoopFitResult {
  return checkOutlineFit(createFitOutline(pattern), hoop);
}

/**
 * Checks the design, centered and unrotated, in integer tenths of a millimeter. An exact fit is a
 * fit. For an oval and an outline without a hull, the excess is the least that the size implies.
 */
export function checkOutlineFit(outline: FitOutline, hoop: Hoop): HoopFitResult {
  const width = convertMmToTenths(outline.widthMm);
  const height = convertMmToTenths(outline.heightMm);
  if (hoop.shape === 'rect') {
    return createFitResult(
      Math.max(0, width - convertMmToTenths(hoop.widthMm)),
      Math.max(0, height - convertMmToTenths(hoop.heightMm)),
    );
  }
  if (outline.hull !== null) return checkEllipseFit(outline.hull, hoop);

  const cornerResult = checkEllipseFit([[width, height]], hoop);
  if (cornerResult.verdict === 'fits') return cornerResult;
  const sideMidpoints: FoldedPoint[] = [
    [0, height],
    [width, 0],
  ];
  const sideResult = checkEllipseFit(sideMidpoints, hoop);
  return sideResult.verdict === 'exceeds' ? sideResult : { ...sideResult, verdict: 'unconfirmed' };
}

/** Evaluates (x / a)² + (y / b)² ≤ 1 multiplied by (ab)², which keeps every term an integer. */
function checkEllipseFit(points: readonly FoldedPoint[], hoop: Hoop): HoopFitResult {
  const hoopWidth = convertMmToTenths(hoop.widthMm);
  const hoopHeight = convertMmToTenths(hoop.heightMm);
  let maxSquaredNorm = 0;
  for (const point of points) {
    const scaledX = point[0] * hoopHeight;
    const scaledY = point[1] * hoopWidth;
    maxSquaredNorm = Math.max(maxSquaredNorm, scaledX * scaledX + scaledY * scaledY);
  }
  const boundaryNorm = hoopWidth * hoopHeight;
  if (maxSquaredNorm <= boundaryNorm * boundaryNorm) return createFitResult(0, 0);

  // The minimum of 1 covers an overshoot that is too small to survive the square root.
  const maxNorm = Math.sqrt(maxSquaredNorm);
  return createFitResult(
    Math.max(1, Math.ceil(maxNorm / hoopHeight) - hoopWidth),
    Math.max(1, Math.ceil(maxNorm / hoopWidth) - hoopHeight),
  );
}

function createFitResult(excessWidthTenths: number, excessHeightTenths: number): HoopFitResult {
  return {
    verdict: excessWidthTenths > 0 || excessHeightTenths > 0 ? 'exceeds' : 'fits',
    excessWidthMm: excessWidthTenths / UNITS_PER_MM,
    excessHeightMm: excessHeightTenths / UNITS_PER_MM,
  };
}
