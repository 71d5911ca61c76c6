import { rotateFitOutline, type FitOutline } from './fitOutline';
import { listHoops, type Hoop } from './hoop';
import { checkOutlineFit } from './hoopFit';

/** Remedies for a design that exceeds a hoop. Only a confirmed fit is ever advised. */
export interface FitAdvice {
  /** True when the design fits the same hoop after a rotation by 90°. */
  fitsWhenRotated: boolean;
  /** The smallest bundled hoop of the same brand that holds the unrotated design. */
  smallestBrandHoop: Hoop | null;
  /** The smallest of `ownedHoops` that holds the unrotated design. */
  smallestOwnedHoop: Hoop | null;
}

export function getFitAdvice(
  outline: FitOutline,
  hoop: Hoop,
  ownedHoops: readonly Hoop[],
): FitAdvice {
  const brandHoops = listHoops().filter(({ brand }) => brand === hoop.brand);
  return {
    fitsWhenRotated: checkOutlineFit(rotateFitOutline(outline, 90), hoop).verdict === 'fits',
    smallestBrandHoop: findSmallestFittingHoop(outline, brandHoops),
    smallestOwnedHoop: findSmallestFittingHoop(outline, ownedHoops),
  };
}

function findSmallestFittingHoop(outline: FitOutline, hoops: readonly Hoop[]): Hoop | null {
  const fittingHoops = hoops.filter((hoop) => checkOutlineFit(outline, hoop).verdict === 'fits');
  return fittingHoops.sort((left, right) => getBoxArea(left) - getBoxArea(right))[0] ?? null;
}

function getBoxArea({ widthMm, heightMm }: Hoop): number {
  return widthMm * heightMm;
}
